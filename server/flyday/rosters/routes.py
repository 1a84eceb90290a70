from datetime import date
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from pydantic import TypeAdapter, ValidationError

from flyday.auth.sessions import token_auth
from flyday.clock import get_current_time
from flyday.database import db
from flyday.errors import FieldError
from flyday.rosters.diff import build_diff, list_row_changes
from flyday.rosters.editing import (
    apply_preset_to_members,
    discard_draft,
    edit_draft,
    restore_version,
)
from flyday.rosters.headcounts import replace_minimums
from flyday.rosters.presets import Preset
from flyday.rosters.publishing import publish_version
from flyday.rosters.reading import (
    build_version,
    read_edited_roster,
    read_roster,
    read_version,
    read_version_list,
)
from flyday.rosters.rows import load_quarter_roster, read_published_rows
from flyday.rosters.schemas import (
    QuarterStart,
    RosterDiffPageQuery,
    RosterDiffQuery,
    RosterDiffResponse,
    RosterEditRequest,
    RosterEditResponse,
    RosterMinimumsRequest,
    RosterPresetRequest,
    RosterPublishRequest,
    RosterResponse,
    RosterVersionDetailResponse,
    RosterVersionListQuery,
    RosterVersionListResponse,
    RosterVersionResponse,
)
from flyday.rosters.versions import get_published_version
from flyday.sites.access import require_superintendent, require_supervisor
from flyday.sites.locking import lock_site

blueprint = APIBlueprint("rosters", __name__, url_prefix="/sites/<uuid:site_id>")

quarter_start_adapter = TypeAdapter[date](QuarterStart)


def parse_quarter_start(path_segment: str) -> date:
    try:
        return quarter_start_adapter.validate_python(path_segment)
    except ValidationError as error:
        raise FieldError("quarterStart", error.errors()[0]["msg"]) from error


@blueprint.get("/rosters/<quarter_start>")
@blueprint.auth_required(token_auth)
@blueprint.output(RosterResponse)
def get_roster(site_id: UUID, quarter_start: str) -> RosterResponse:
    return read_roster(require_supervisor(site_id), parse_quarter_start(quarter_start))


@blueprint.post("/rosters/<quarter_start>/edits")
@blueprint.auth_required(token_auth)
@blueprint.input(RosterEditRequest, arg_name="body")
@blueprint.output(RosterEditResponse)
def edit_roster(site_id: UUID, quarter_start: str, body: RosterEditRequest) -> RosterEditResponse:
    lock_site(site_id)
    access = require_supervisor(site_id)
    start_date = parse_quarter_start(quarter_start)
    revision_change = edit_draft(access, start_date, body.edits)
    db.session.commit()
    return read_edited_roster(access, start_date, body, revision_change)


@blueprint.post("/rosters/<quarter_start>/presets")
@blueprint.auth_required(token_auth)
@blueprint.input(RosterPresetRequest, arg_name="body")
@blueprint.output(RosterResponse)
def apply_roster_preset(
    site_id: UUID, quarter_start: str, body: RosterPresetRequest
) -> RosterResponse:
    lock_site(site_id)
    access = require_supervisor(site_id)
    start_date = parse_quarter_start(quarter_start)
    preset = Preset(body.cycle_day_codes, body.anchor_date, body.start_date)
    apply_preset_to_members(access, start_date, body.member_ids, preset)
    db.session.commit()
    return read_roster(access, start_date)


@blueprint.get("/rosters/<quarter_start>/changes")
@blueprint.auth_required(token_auth)
@blueprint.input(RosterDiffPageQuery, location="query", arg_name="query")
@blueprint.output(RosterDiffResponse)
def get_draft_changes(
    site_id: UUID, quarter_start: str, query: RosterDiffPageQuery
) -> RosterDiffResponse:
    roster = load_quarter_roster(require_supervisor(site_id), parse_quarter_start(quarter_start))
    return build_diff(roster.quarter_start, roster.row_changes, query.offset)


@blueprint.post("/rosters/<quarter_start>/publish")
@blueprint.auth_required(token_auth)
@blueprint.input(RosterPublishRequest, arg_name="body")
@blueprint.output(RosterVersionResponse)
def publish_roster(
    site_id: UUID, quarter_start: str, body: RosterPublishRequest
) -> RosterVersionResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    start_date = parse_quarter_start(quarter_start)
    version = publish_version(access, start_date, body.revision, get_current_time())
    db.session.commit()
    return build_version(access, version)


@blueprint.delete("/rosters/<quarter_start>/draft")
@blueprint.auth_required(token_auth)
@blueprint.output(RosterResponse)
def discard_roster_draft(site_id: UUID, quarter_start: str) -> RosterResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    start_date = parse_quarter_start(quarter_start)
    discard_draft(access, start_date)
    db.session.commit()
    return read_roster(access, start_date)


@blueprint.put("/roster-minimums")
@blueprint.auth_required(token_auth)
@blueprint.input(RosterMinimumsRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def set_roster_minimums(site_id: UUID, body: RosterMinimumsRequest) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    replace_minimums(access, body.minimums)
    db.session.commit()
    return ""


@blueprint.get("/roster-versions")
@blueprint.auth_required(token_auth)
@blueprint.input(RosterVersionListQuery, location="query", arg_name="query")
@blueprint.output(RosterVersionListResponse)
def list_roster_versions(site_id: UUID, query: RosterVersionListQuery) -> RosterVersionListResponse:
    return read_version_list(require_supervisor(site_id), query.quarter_start)


@blueprint.get("/roster-versions/<uuid:version_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(RosterVersionDetailResponse)
def get_roster_version(site_id: UUID, version_id: UUID) -> RosterVersionDetailResponse:
    access = require_supervisor(site_id)
    return read_version(access, get_published_version(site_id, version_id))


@blueprint.post("/roster-versions/<uuid:version_id>/restore")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def restore_roster_version(site_id: UUID, version_id: UUID) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    restore_version(access, get_published_version(site_id, version_id))
    db.session.commit()
    return ""


@blueprint.get("/roster-diff")
@blueprint.auth_required(token_auth)
@blueprint.input(RosterDiffQuery, location="query", arg_name="query")
@blueprint.output(RosterDiffResponse)
def compare_roster_versions(site_id: UUID, query: RosterDiffQuery) -> RosterDiffResponse:
    access = require_supervisor(site_id)
    from_version = get_published_version(site_id, query.from_version_id)
    to_version = get_published_version(site_id, query.to_version_id)
    if from_version.quarter_start != to_version.quarter_start:
        raise FieldError("toVersionId", "Pick two versions of the same quarter.")
    row_changes = list_row_changes(
        read_published_rows(from_version, access.visible_member_ids),
        read_published_rows(to_version, access.visible_member_ids),
    )
    return build_diff(to_version.quarter_start, row_changes, query.offset)
