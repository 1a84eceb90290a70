"""Changes to an existing absence. Every function needs lock_site."""

from flyday.absences.models import Absence
from flyday.absences.notices import notify_absent_member, notify_managers, record_absence_change
from flyday.absences.roster_effects import apply_absence, revert_absence
from flyday.absences.schemas import AbsenceVerdictRequest
from flyday.auth.models import User
from flyday.errors import ApiError, ForbiddenError
from flyday.rosters.quarters import ONE_DAY

RECOMMENDATION_VERBS = {"approve": "recommended approving", "decline": "recommended declining"}


def require_pending(absence: Absence) -> None:
    if absence.status != "pending":
        raise ApiError(409, "not_pending", f"That request has already been {absence.status}.")


def recommend_leave(absence: Absence, actor: User, request: AbsenceVerdictRequest) -> None:
    require_pending(absence)
    if absence.member.user_id == actor.id:
        raise ForbiddenError("You can't recommend your own leave.")
    absence.recommendation = request.verdict
    absence.recommended_by_name = actor.display_name
    absence.recommendation_note = request.note.strip()
    text = record_absence_change(absence, actor, RECOMMENDATION_VERBS[request.verdict])
    notify_managers(absence, actor, "Leave ready to decide", text)


def decide_leave(absence: Absence, actor: User, request: AbsenceVerdictRequest) -> None:
    require_pending(absence)
    absence.status = "approved" if request.verdict == "approve" else "declined"
    absence.decided_by_name = actor.display_name
    absence.decision_note = request.note.strip()
    record_absence_change(absence, actor, absence.status)
    notify_absent_member(absence, actor, absence.status)
    if absence.status == "approved":
        apply_absence(absence)


def withdraw_leave(absence: Absence, actor: User) -> None:
    if absence.status == "withdrawn":
        return
    require_pending(absence)
    absence.status = "withdrawn"
    record_absence_change(absence, actor, "withdrew")


def require_approved(absence: Absence) -> None:
    if absence.status != "approved":
        raise ApiError(409, "not_approved", f"That can't be cancelled: it is {absence.status}.")


def cancel_absence(absence: Absence, actor: User) -> None:
    require_approved(absence)
    absence.status = "cancelled"
    absence.decided_by_name = actor.display_name
    absence.decision_note = ""
    record_absence_change(absence, actor, "cancelled")
    notify_absent_member(absence, actor, "cancelled")
    revert_absence(absence, absence.start_date)


def shorten_absence(absence: Absence, actor: User) -> None:
    """Put the member back on the roster from today, and keep the days already taken."""
    require_approved(absence)
    today = absence.site.get_today()
    if not absence.start_date < today <= absence.end_date:
        raise ApiError(409, "not_in_progress", "Only time off that is under way can end early.")
    record_absence_change(absence, actor, "cut short")
    notify_absent_member(absence, actor, "cut short")
    revert_absence(absence, today)
    absence.end_date = today - ONE_DAY
