"""A user's own crew record on each site. No route here takes a member id."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from flyday.absences.creation import submit_own_absence
from flyday.absences.decisions import withdraw_leave
from flyday.absences.listing import get_absence
from flyday.absences.models import Absence
from flyday.absences.schemas import AbsenceRequest
from flyday.auth.sessions import get_current_user, token_auth
from flyday.database import db
from flyday.errors import ApiError
from flyday.memberships.departure import handle_member_unlinking
from flyday.memberships.listing import list_memberships
from flyday.memberships.questions import answer_question
from flyday.memberships.schemas import (
    MembershipListResponse,
    ShiftAnswerRequest,
    ShiftAnswerResponse,
)
from flyday.sites.access import SiteAccess, find_site_access
from flyday.sites.locking import lock_site
from flyday.sites.member_removal import unlink_member
from flyday.sites.models import CrewMember
from flyday.sites.signals import member_unlinking

blueprint = APIBlueprint("memberships", __name__, url_prefix="/memberships")
member_unlinking.connect(handle_member_unlinking)


def lock_membership(site_id: UUID) -> tuple[SiteAccess, CrewMember]:
    lock_site(site_id)
    access = find_site_access(site_id, get_current_user())
    if access is None or access.member is None:
        raise ApiError(404, "site_not_found", "You're not on this site's crew.")
    return access, access.member


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.output(MembershipListResponse)
def get_memberships() -> MembershipListResponse:
    return MembershipListResponse(memberships=list_memberships(get_current_user()))


@blueprint.delete("/<uuid:site_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_membership(site_id: UUID) -> str:
    unlink_member(*lock_membership(site_id))
    db.session.commit()
    return ""


@blueprint.put("/<uuid:site_id>/questions/<uuid:question_id>/answer")
@blueprint.auth_required(token_auth)
@blueprint.input(ShiftAnswerRequest, arg_name="body")
@blueprint.output(ShiftAnswerResponse)
def put_shift_answer(
    site_id: UUID, question_id: UUID, body: ShiftAnswerRequest
) -> ShiftAnswerResponse:
    _, member = lock_membership(site_id)
    result = answer_question(member, question_id, body.answer)
    db.session.commit()
    return ShiftAnswerResponse.model_validate(result)


@blueprint.put("/<uuid:site_id>/absences/<uuid:absence_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(AbsenceRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def put_own_absence(site_id: UUID, absence_id: UUID, body: AbsenceRequest) -> str:
    access, member = lock_membership(site_id)
    submit_own_absence(access, member, absence_id, body)
    db.session.commit()
    return ""


@blueprint.post("/<uuid:site_id>/absences/<uuid:absence_id>/withdrawal")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def post_withdrawal(site_id: UUID, absence_id: UUID) -> str:
    access, member = lock_membership(site_id)
    withdraw_leave(get_absence(Absence.member_id == member.id, absence_id), access.user)
    db.session.commit()
    return ""
