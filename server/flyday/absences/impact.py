"""What approving each pending leave request would do to the crew that a user can see.

It reads the grid and not the published roster, because most leave falls in an unpublished quarter.
"""

import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from flyday.absences.models import Absence
from flyday.absences.schemas import AbsentMemberResponse, AwayPeriodResponse, LeaveImpactResponse
from flyday.database import db
from flyday.formatting import format_count
from flyday.rosters.day_codes import NOT_ROSTERED, ON_DAY_CODES
from flyday.rosters.effective_roster import read_date_range
from flyday.rosters.headcounts import (
    DAY_CODES_BY_SHIFT,
    build_minimums,
    count_on_shift,
    describe_minimum_scope,
    filter_by_role,
    get_absent_dates,
)
from flyday.rosters.overrides import apply_overrides, read_overrides
from flyday.rosters.rows import MemberRow
from flyday.rosters.schemas import RosterMinimumResponse
from flyday.rosters.versions import find_working_version
from flyday.rosters.warnings import get_match_dates
from flyday.sites.access import SiteAccess
from flyday.sites.models import CrewMember

MAX_LISTED_AWAY_COUNT = 8
ABSENCE_RUN_PATTERN = re.compile("LL*|SS*")


def load_rows(access: SiteAccess, start_date: date, end_date: date) -> list[MemberRow]:
    roster_range = (access.site.id, start_date, end_date, access.visible_member_ids)
    planned = read_date_range(find_working_version, *roster_range)
    overridden = apply_overrides(planned, read_overrides(*roster_range))
    members = db.session.execute(
        select(CrewMember.id, CrewMember.name, CrewMember.role, CrewMember.crew_name).filter_by(
            site_id=access.site.id
        )
    )
    return [
        MemberRow(member_id, name, role, crew_name, planned[member_id], overridden[member_id])
        for member_id, name, role, crew_name in members
        if member_id in planned
    ]


def list_leave_dates(leave_requests: list[Absence]) -> dict[UUID, list[date]]:
    dates_by_member_id = defaultdict(list)
    for leave in leave_requests:
        for day_index in range((leave.end_date - leave.start_date).days + 1):
            dates_by_member_id[leave.member_id].append(leave.start_date + timedelta(days=day_index))
    return dates_by_member_id


def clear_dates(
    rows: list[MemberRow], start_date: date, dates_by_member_id: dict[UUID, list[date]]
) -> list[MemberRow]:
    """Return rows, which begin on start_date, with each member not rostered on their dates."""

    def clear_row(row: MemberRow) -> MemberRow:
        day_codes = list(row.day_codes)
        for day in dates_by_member_id[row.member_id]:
            day_codes[(day - start_date).days] = NOT_ROSTERED
        return row._replace(day_codes="".join(day_codes))

    return [clear_row(row) if row.member_id in dates_by_member_id else row for row in rows]


def find_planned_away_periods(row: MemberRow, start_date: date) -> Iterator[AwayPeriodResponse]:
    """Yield the leave and sick days that were typed into the grid, which have no Absence."""
    for match in ABSENCE_RUN_PATTERN.finditer(row.planned_day_codes):
        first_date, last_date = get_match_dates(match, start_date)
        yield AwayPeriodResponse(
            member=AbsentMemberResponse(
                id=row.member_id, name=row.name, role=row.role, crew_name=row.crew_name
            ),
            kind="leave" if match[0].startswith("L") else "sick",
            status="approved",
            start_date=first_date,
            end_date=last_date,
        )


def list_others_away(leave: Absence, periods: list[AwayPeriodResponse]) -> list[AwayPeriodResponse]:
    """Return the periods that overlap leave: the same crew first, then the same role."""
    member, start_date, end_date = leave.member, leave.start_date, leave.end_date
    return sorted(
        (
            period
            for period in periods
            if period.start_date <= end_date
            and period.end_date >= start_date
            and period.member.id != member.id
        ),
        key=lambda period: (
            period.member.crew_name != member.crew_name,
            period.member.role != member.role,
            period.start_date,
        ),
    )


def describe_shortfalls(
    row: MemberRow, minimums: list[RosterMinimumResponse], days: slice
) -> Iterator[str]:
    """Yield a message per minimum that is unmet without the member on a day that they count."""
    for minimum in minimums:
        if not filter_by_role([row], minimum.role):
            continue
        short_counts = [
            count - 1
            for count, day_code in zip(minimum.headcounts[days], row.day_codes[days], strict=True)
            if day_code in DAY_CODES_BY_SHIFT[minimum.shift_type] and count <= minimum.count
        ]
        if short_counts:
            yield (
                f"Down to {min(short_counts)} {describe_minimum_scope(minimum)}. You need "
                f"{minimum.count}, and would be short for {format_count(len(short_counts), 'day')}."
            )


def assess_pending_leave(
    access: SiteAccess, active_absences: list[Absence]
) -> dict[UUID, LeaveImpactResponse]:
    pending_leave = [absence for absence in active_absences if absence.status == "pending"]
    if not pending_leave:
        return {}
    start_date = min(leave.start_date for leave in pending_leave)
    end_date = max(leave.end_date for leave in pending_leave)
    day_count = (end_date - start_date).days + 1
    rows = load_rows(access, start_date, end_date)
    day_codes_by_member_id = {row.member_id: row.day_codes for row in rows}
    attending_rows = clear_dates(
        rows, start_date, get_absent_dates(access.site, start_date, end_date)
    )
    attending_rows_by_member_id = {row.member_id: row for row in attending_rows}
    headcounts = count_on_shift(attending_rows, day_count, shift_type=None)
    rows_if_all_approved = clear_dates(attending_rows, start_date, list_leave_dates(pending_leave))
    headcounts_if_all_approved = count_on_shift(rows_if_all_approved, day_count, shift_type=None)
    # Minimums count the whole site, which a supervisor cannot see.
    sees_whole_site = access.visible_member_ids is None
    minimums = build_minimums(access.site.id, attending_rows, day_count) if sees_whole_site else []
    periods = [AwayPeriodResponse.model_validate(absence) for absence in active_absences]
    for row in rows:
        periods.extend(find_planned_away_periods(row, start_date))

    def assess_leave(leave: Absence, row: MemberRow) -> LeaveImpactResponse:
        days = slice((leave.start_date - start_date).days, (leave.end_date - start_date).days + 1)
        others_away = list_others_away(leave, periods)
        return LeaveImpactResponse(
            day_codes=day_codes_by_member_id[leave.member_id][days],
            headcounts=[
                count - 1 if day_code in ON_DAY_CODES else count
                for count, day_code in zip(headcounts[days], row.day_codes[days], strict=True)
            ],
            other_pending_count=sum(period.status == "pending" for period in others_away),
            headcounts_if_all_approved=headcounts_if_all_approved[days],
            shortfall_messages=list(describe_shortfalls(row, minimums, days)),
            others_away=others_away[:MAX_LISTED_AWAY_COUNT],
            others_away_count=len(others_away),
        )

    # A read takes no lock, so a member can have been archived since active_absences was loaded.
    return {
        leave.id: assess_leave(leave, attending_rows_by_member_id[leave.member_id])
        for leave in pending_leave
        if leave.member_id in attending_rows_by_member_id
    }
