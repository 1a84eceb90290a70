from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from flyday.absences.creation import record_absence, record_rest_of_swing
from flyday.absences.decisions import cancel_absence, decide_leave, recommend_leave, shorten_absence
from flyday.absences.listing import get_absence, list_crew_absences, match_visible_absences
from flyday.absences.roster_effects import handle_roster_published
from flyday.absences.schemas import (
    AbsenceCancellationRequest,
    AbsenceResponse,
    AbsenceVerdictRequest,
    CrewAbsenceListResponse,
    CrewAbsenceRequest,
    RestOfSwingRequest,
)
from flyday.auth.sessions import token_auth
from flyday.database import db
from flyday.errors import ForbiddenError
from flyday.rosters.signals import roster_published
from flyday.sites.access import require_superintendent, require_supervisor
from flyday.sites.locking import lock_site
from flyday.sites.members import get_active_member

blueprint = APIBlueprint("absences", __name__, url_prefix="/sites/<uuid:site_id>/absences")
roster_published.connect(handle_roster_published)


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.output(CrewAbsenceListResponse)
def get_absences(site_id: UUID) -> CrewAbsenceListResponse:
    return list_crew_absences(require_supervisor(site_id))


@blueprint.post("")
@blueprint.auth_required(token_auth)
@blueprint.input(CrewAbsenceRequest, arg_name="body")
@blueprint.output(AbsenceResponse, status_code=201)
def post_absence(site_id: UUID, body: CrewAbsenceRequest) -> AbsenceResponse:
    lock_site(site_id)
    access = require_supervisor(site_id)
    member = get_active_member(site_id, body.member_id)
    if not access.can_see_member(member.id):
        raise ForbiddenError("You can only record time off for your own crew.")
    absence = record_absence(access, member, body)
    db.session.commit()
    return AbsenceResponse.model_validate(absence)


@blueprint.post("/rest-of-swing")
@blueprint.auth_required(token_auth)
@blueprint.input(RestOfSwingRequest, arg_name="body")
@blueprint.output(AbsenceResponse, status_code=201)
def post_rest_of_swing(site_id: UUID, body: RestOfSwingRequest) -> AbsenceResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    absence = record_rest_of_swing(access, get_active_member(site_id, body.member_id), body.date)
    db.session.commit()
    return AbsenceResponse.model_validate(absence)


@blueprint.put("/<uuid:absence_id>/recommendation")
@blueprint.auth_required(token_auth)
@blueprint.input(AbsenceVerdictRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def put_recommendation(site_id: UUID, absence_id: UUID, body: AbsenceVerdictRequest) -> str:
    lock_site(site_id)
    access = require_supervisor(site_id)
    recommend_leave(get_absence(match_visible_absences(access), absence_id), access.user, body)
    db.session.commit()
    return ""


@blueprint.post("/<uuid:absence_id>/decision")
@blueprint.auth_required(token_auth)
@blueprint.input(AbsenceVerdictRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def post_decision(site_id: UUID, absence_id: UUID, body: AbsenceVerdictRequest) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    decide_leave(get_absence(match_visible_absences(access), absence_id), access.user, body)
    db.session.commit()
    return ""


@blueprint.post("/<uuid:absence_id>/cancellation")
@blueprint.auth_required(token_auth)
@blueprint.input(AbsenceCancellationRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def post_cancellation(site_id: UUID, absence_id: UUID, body: AbsenceCancellationRequest) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    absence = get_absence(match_visible_absences(access), absence_id)
    if body.keeps_past_days:
        shorten_absence(absence, access.user)
    else:
        cancel_absence(absence, access.user)
    db.session.commit()
    return ""
