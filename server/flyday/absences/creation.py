"""New leave requests and sick reports. Every function needs lock_site."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from flyday.absences.models import ACTIVE_STATUSES, Absence
from flyday.absences.notices import notify_absent_member, notify_managers, record_absence_change
from flyday.absences.roster_effects import apply_absence
from flyday.absences.schemas import AbsenceRequest
from flyday.attendance.requests import find_request
from flyday.database import db
from flyday.errors import ApiError, FieldError, NotFoundError
from flyday.formatting import format_date_range
from flyday.rosters.day_codes import ON_DAY_CODES
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.sites.access import SiteAccess
from flyday.sites.models import CrewMember

# The app's domain/absenceRules.ts has the same limits, because its form also works offline.
MAX_DAY_COUNTS = {"leave": 366, "sick": 60}
# Long enough for a request that waited on a phone through a four-week swing.
MAX_BACKDATED_DAY_COUNT = 35
MAX_ADVANCE_DAY_COUNT = 730

TITLES_BY_KIND = {"leave": "Leave request", "sick": "Sick report"}


def validate_dates(request: AbsenceRequest, today: date) -> None:
    start_offset = (request.start_date - today).days
    day_count = (request.end_date - request.start_date).days + 1
    if start_offset < -MAX_BACKDATED_DAY_COUNT:
        raise FieldError("startDate", f"Start no more than {MAX_BACKDATED_DAY_COUNT} days ago.")
    if start_offset > MAX_ADVANCE_DAY_COUNT:
        raise FieldError("startDate", "Start within the next 2 years.")
    if day_count < 1:
        raise FieldError("endDate", "Pick a last day that is on or after the first day.")
    if day_count > MAX_DAY_COUNTS[request.kind]:
        raise FieldError("endDate", f"Pick up to {MAX_DAY_COUNTS[request.kind]} days at a time.")


def require_no_overlap(member: CrewMember, request: AbsenceRequest) -> None:
    other = db.session.scalar(
        select(Absence)
        .filter_by(member_id=member.id, kind=request.kind)
        .where(Absence.status.in_(ACTIVE_STATUSES))
        .where(Absence.start_date <= request.end_date, Absence.end_date >= request.start_date)
    )
    if other:
        date_text = format_date_range(other.start_date, other.end_date)
        label = TITLES_BY_KIND[other.kind].lower()
        raise FieldError("startDate", f"There is already a {label} for {date_text}.")


def add_absence(
    access: SiteAccess, member: CrewMember, absence_id: UUID, request: AbsenceRequest
) -> Absence:
    validate_dates(request, access.site.get_today())
    require_no_overlap(member, request)
    absence = Absence(
        id=absence_id,
        site=access.site,
        member=member,
        kind=request.kind,
        status="approved" if request.kind == "sick" else "pending",
        start_date=request.start_date,
        end_date=request.end_date,
        note=request.note.strip(),
    )
    db.session.add(absence)
    db.session.flush()
    return absence


def submit_own_absence(
    access: SiteAccess, member: CrewMember, absence_id: UUID, request: AbsenceRequest
) -> None:
    """The device chooses absence_id, so a request that is sent again changes nothing."""
    if existing := db.session.get(Absence, absence_id):
        if existing.member_id != member.id:
            raise NotFoundError()
        return
    absence = add_absence(access, member, absence_id, request)
    verb = "requested" if absence.kind == "leave" else "sent"
    text = record_absence_change(absence, access.user, verb)
    notify_managers(absence, access.user, TITLES_BY_KIND[absence.kind], text)
    if absence.status == "approved":
        apply_absence(absence)


def record_absence(access: SiteAccess, member: CrewMember, request: AbsenceRequest) -> Absence:
    """Enter an absence on member's behalf. Leave that a supervisor enters still needs approval."""
    absence = add_absence(access, member, uuid4(), request)
    absence.recorded_by_name = access.user.display_name
    if access.access_level == "superintendent":
        absence.status = "approved"
    verb = "recorded" if absence.status == "approved" else "requested"
    text = record_absence_change(absence, access.user, verb)
    notify_absent_member(absence, access.user, verb)
    if access.access_level == "supervisor":
        notify_managers(absence, access.user, TITLES_BY_KIND[absence.kind], text)
    if absence.status == "approved":
        apply_absence(absence)
    return absence


def record_rest_of_swing(access: SiteAccess, member: CrewMember, no_show_date: date) -> Absence:
    """Record a sick report from no_show_date to the last of the on days that directly follow."""
    attendance_request = find_request(member.id, no_show_date)
    if attendance_request is None or attendance_request.status != "noshow":
        raise ApiError(409, "not_no_show", f"{member.name} isn't marked as a no-show.")
    search_end_date = no_show_date + timedelta(days=MAX_DAY_COUNTS["sick"] - 1)
    roster = get_effective_day_codes(member.site_id, no_show_date, search_end_date, [member.id])
    later_day_codes = roster[member.id][1:]
    remaining_day_count = len(later_day_codes) - len(later_day_codes.lstrip(ON_DAY_CODES))
    if remaining_day_count == 0:
        raise ApiError(409, "swing_ended", f"{member.name} has no more shifts in this swing.")
    request = AbsenceRequest(
        kind="sick",
        start_date=no_show_date,
        end_date=no_show_date + timedelta(days=remaining_day_count),
        note="Off for the rest of the swing after a no-show",
    )
    return record_absence(access, member, request)
