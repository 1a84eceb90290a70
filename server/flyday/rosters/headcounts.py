from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from flyday.database import db
from flyday.realtime import emit_site_event
from flyday.rosters.day_codes import NOT_ROSTERED, replace_range
from flyday.rosters.models import HeadcountMinimum
from flyday.rosters.quarters import get_quarter_end
from flyday.rosters.rows import MemberRow
from flyday.rosters.schemas import RosterHeadcountsResponse, RosterMinimum, RosterMinimumResponse
from flyday.rosters.signals import absences_requested
from flyday.schemas import ShiftType
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_user_action
from flyday.sites.models import Site

DAY_CODES_BY_SHIFT = {"day": "D", "night": "N", None: "DN"}
LABELS_BY_SHIFT = {"day": "on days", "night": "on nights", None: "on site"}


def get_absent_dates(site: Site, start_date: date, end_date: date) -> dict[UUID, list[date]]:
    absent_dates = defaultdict(list)
    for _, absences in absences_requested.send(site, start_date=start_date, end_date=end_date):
        for member_id, absent_date in absences:
            absent_dates[member_id].append(absent_date)
    return dict(absent_dates)


def clear_absent_days(site: Site, quarter_start: date, rows: list[MemberRow]) -> list[MemberRow]:
    """Return rows without the days on which the member is known not to come."""
    absent_dates = get_absent_dates(site, quarter_start, get_quarter_end(quarter_start))
    present_rows = []
    for row in rows:
        for absent_date in absent_dates.get(row.member_id, []):
            day_index = (absent_date - quarter_start).days
            row = row._replace(day_codes=replace_range(row.day_codes, day_index, NOT_ROSTERED, ()))
        present_rows.append(row)
    return present_rows


def count_on_shift(
    rows: list[MemberRow], day_count: int, shift_type: ShiftType | None
) -> list[int]:
    """Count per day. A shift_type of None counts both shifts."""
    cells = "".join(row.day_codes for row in rows)
    columns = (cells[day_index::day_count] for day_index in range(day_count))
    return [sum(map(column.count, DAY_CODES_BY_SHIFT[shift_type])) for column in columns]


def build_headcounts(rows: list[MemberRow], day_count: int) -> RosterHeadcountsResponse:
    return RosterHeadcountsResponse(
        day=count_on_shift(rows, day_count, "day"), night=count_on_shift(rows, day_count, "night")
    )


def build_minimums(
    site_id: UUID, rows: list[MemberRow], day_count: int
) -> list[RosterMinimumResponse]:
    minimums = db.session.scalars(
        select(HeadcountMinimum)
        .filter_by(site_id=site_id)
        .order_by(HeadcountMinimum.role.nulls_first(), HeadcountMinimum.shift_type.nulls_first())
    )
    return [
        RosterMinimumResponse(
            role=minimum.role,
            shift_type=minimum.shift_type,
            count=minimum.count,
            headcounts=count_on_shift(
                filter_by_role(rows, minimum.role), day_count, minimum.shift_type
            ),
        )
        for minimum in minimums
    ]


def filter_by_role(rows: list[MemberRow], role: str | None) -> list[MemberRow]:
    if role is None:
        return rows
    return [row for row in rows if row.role.casefold() == role.casefold()]


def describe_minimum_scope(minimum: RosterMinimum) -> str:
    """Return "on site" or "on nights as Fitter"."""
    shift_label = LABELS_BY_SHIFT[minimum.shift_type]
    return f"{shift_label} as {minimum.role}" if minimum.role else shift_label


def replace_minimums(access: SiteAccess, minimums: list[RosterMinimum]) -> None:
    site_id = access.site.id
    db.session.execute(delete(HeadcountMinimum).filter_by(site_id=site_id))
    db.session.add_all(
        HeadcountMinimum(site_id=site_id, **minimum.model_dump()) for minimum in minimums
    )
    summary = ", ".join(
        f"{minimum.count} {describe_minimum_scope(minimum)}" for minimum in minimums
    )
    action = f"set the minimum crew to {summary}" if minimums else "removed the minimum crew"
    record_user_action(access, "site", action)
    emit_site_event("roster:update", site_id)
