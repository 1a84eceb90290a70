from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import contains_eager

from flyday.absences.impact import assess_pending_leave
from flyday.absences.models import ACTIVE_STATUSES, Absence
from flyday.absences.schemas import CrewAbsenceListResponse, CrewAbsenceResponse
from flyday.database import db
from flyday.errors import NotFoundError
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember

MAX_HISTORY_COUNT = 100


def match_visible_absences(access: SiteAccess) -> ColumnElement[bool]:
    is_visible_member = match_members(Absence.member_id, access.visible_member_ids)
    return (Absence.site_id == access.site.id) & is_visible_member


def select_absences(scope: ColumnElement[bool]) -> Select[Absence]:
    return (
        select(Absence)
        .join(Absence.member)
        .options(contains_eager(Absence.member))
        .where(scope, CrewMember.archived_at.is_(None))
    )


def get_absence(scope: ColumnElement[bool], absence_id: UUID) -> Absence:
    absence = db.session.scalar(select_absences(scope).where(Absence.id == absence_id))
    if absence is None:
        raise NotFoundError("We couldn't find that request.")
    return absence


def list_absences(scope: ColumnElement[bool], today: date) -> list[Absence]:
    """Return every pending or unfinished absence, soonest first, then the latest of the others."""
    is_current = (Absence.status == "pending") | (
        (Absence.status == "approved") & (Absence.end_date >= today)
    )
    statement = select_absences(scope)
    current = statement.where(is_current).order_by(Absence.start_date, Absence.created_at)
    history = statement.where(~is_current).order_by(Absence.end_date.desc(), Absence.created_at)
    return [*db.session.scalars(current), *db.session.scalars(history.limit(MAX_HISTORY_COUNT))]


def list_crew_absences(access: SiteAccess) -> CrewAbsenceListResponse:
    absences = list_absences(match_visible_absences(access), access.site.get_today())
    active_absences = [absence for absence in absences if absence.status in ACTIVE_STATUSES]
    return CrewAbsenceListResponse(
        absences=[CrewAbsenceResponse.model_validate(absence) for absence in absences],
        impacts=assess_pending_leave(access, active_absences),
        own_member_id=access.member.id if access.member else None,
    )
