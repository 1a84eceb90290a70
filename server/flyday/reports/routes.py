from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from flyday.auth.sessions import token_auth
from flyday.reports.absence_report import build_absence_report
from flyday.reports.absence_schemas import AbsenceReportQuery, AbsenceReportResponse
from flyday.reports.audit_feed import list_audit_people, read_audit_feed
from flyday.reports.fly_list import build_fly_list, build_fly_list_rows
from flyday.reports.schemas import (
    AuditFeedQuery,
    AuditFeedResponse,
    AuditPeopleResponse,
    FlyListQuery,
    FlyListResponse,
)
from flyday.sites.access import require_supervisor
from flyday.spreadsheets import CSV_MEDIA_TYPE, FILE_SCHEMA, send_csv

blueprint = APIBlueprint("reports", __name__, url_prefix="/sites/<uuid:site_id>")


@blueprint.get("/audit")
@blueprint.auth_required(token_auth)
@blueprint.input(AuditFeedQuery, location="query", arg_name="query")
@blueprint.output(AuditFeedResponse)
def get_audit_feed(site_id: UUID, query: AuditFeedQuery) -> AuditFeedResponse:
    return read_audit_feed(require_supervisor(site_id), query)


@blueprint.get("/audit/people")
@blueprint.auth_required(token_auth)
@blueprint.output(AuditPeopleResponse)
def get_audit_people(site_id: UUID) -> AuditPeopleResponse:
    return AuditPeopleResponse(people=list_audit_people(require_supervisor(site_id)))


@blueprint.get("/fly-list")
@blueprint.auth_required(token_auth)
@blueprint.input(FlyListQuery, location="query", arg_name="query")
@blueprint.output(FlyListResponse)
def get_fly_list(site_id: UUID, query: FlyListQuery) -> FlyListResponse:
    return build_fly_list(require_supervisor(site_id), query.date)


@blueprint.get("/fly-list/csv")
@blueprint.auth_required(token_auth)
@blueprint.input(FlyListQuery, location="query", arg_name="query")
@blueprint.output(FILE_SCHEMA, content_type=CSV_MEDIA_TYPE)
def export_fly_list(site_id: UUID, query: FlyListQuery) -> Response:
    fly_list = build_fly_list(require_supervisor(site_id), query.date)
    return send_csv(build_fly_list_rows(fly_list), f"fly-list-{query.date}.csv")


@blueprint.get("/absence-report")
@blueprint.auth_required(token_auth)
@blueprint.input(AbsenceReportQuery, location="query", arg_name="query")
@blueprint.output(AbsenceReportResponse)
def get_absence_report(site_id: UUID, query: AbsenceReportQuery) -> AbsenceReportResponse:
    return build_absence_report(require_supervisor(site_id), query.month_count)
