"""What an approved absence does to the roster, attendance and gaps. Needs lock_site."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from flyday.absences.models import Absence, AbsenceKind
from flyday.attendance.answers import record_sick_days
from flyday.attendance.cancellation import (
    cancel_member_attendance,
    cancel_member_cover,
    withdraw_sick_days,
)
from flyday.attendance.jobs import repeat_scheduled_send
from flyday.attendance.models import AttendanceRequest
from flyday.attendance.reconciliation import get_day_codes_without_sickness
from flyday.backfill.shifts import SHIFT_TYPES_BY_DAY_CODE
from flyday.database import db
from flyday.rosters.models import OverrideDayCode
from flyday.rosters.overrides import add_override, cancel_override
from flyday.schemas import ShiftType
from flyday.sites.member_filter import match_members
from flyday.sites.models import Site

DAY_CODES_BY_KIND: dict[AbsenceKind, OverrideDayCode] = {"leave": "L", "sick": "S"}


def add_absence_override(absence: Absence, end_date: date) -> None:
    day_code = DAY_CODES_BY_KIND[absence.kind]
    add_override(
        absence.site_id, absence.member_id, absence.id, day_code, absence.start_date, end_date
    )


def get_missed_shifts(report: Absence) -> dict[date, ShiftType]:
    """Return the shifts that the member would work during report if they were not sick."""
    member_id = report.member_id
    day_codes = get_day_codes_without_sickness(
        report.site_id, report.start_date, report.end_date, [member_id]
    )[member_id]
    return {
        report.start_date + timedelta(days=day_index): SHIFT_TYPES_BY_DAY_CODE[day_code]
        for day_index, day_code in enumerate(day_codes)
        if day_code in SHIFT_TYPES_BY_DAY_CODE
    }


def record_missed_shifts(report: Absence) -> None:
    """Answer No and open a gap for each missed shift that is not yet recorded as sick."""
    statement = select(AttendanceRequest.date).filter_by(
        member_id=report.member_id, answer_source="sick"
    )
    recorded_dates = set(db.session.scalars(statement))
    new_shifts = {
        day: shift_type
        for day, shift_type in get_missed_shifts(report).items()
        if day not in recorded_dates
    }
    if new_shifts:
        record_sick_days(report.site, report.member, new_shifts)


def reapply_sick_reports(site: Site, member_ids: set[UUID]) -> None:
    """Extend the members' current sick reports to on days that were rostered after the report."""
    statement = (
        select(Absence)
        .filter_by(site_id=site.id, kind="sick", status="approved")
        .where(Absence.end_date >= site.get_today(), match_members(Absence.member_id, member_ids))
    )
    for report in db.session.scalars(statement).all():
        record_missed_shifts(report)


def handle_roster_published(site: Site, *, quarter_start: date, member_ids: set[UUID]) -> None:
    reapply_sick_reports(site, member_ids)


def apply_absence(absence: Absence) -> None:
    add_absence_override(absence, absence.end_date)
    if absence.kind == "leave":
        cancel_member_attendance(absence.member, absence.start_date, absence.end_date)
    else:
        first_open_date = max(absence.start_date, absence.site.get_today())
        cancel_member_cover(absence.member, first_open_date, absence.end_date)
        record_missed_shifts(absence)


def revert_absence(absence: Absence, return_date: date) -> None:
    """Undo apply_absence for return_date and the days after it."""
    cancel_override(absence.site_id, absence.id)
    if return_date > absence.start_date:
        add_absence_override(absence, return_date - timedelta(days=1))
    if absence.kind == "sick":
        withdraw_sick_days(absence.member, return_date, absence.end_date)
    else:
        reapply_sick_reports(absence.site, {absence.member_id})
        repeat_scheduled_send(absence.site)
