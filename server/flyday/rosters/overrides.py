"""Accepted cover, approved leave and sick reports, which lie on top of every roster version.

Leave and sickness are stored for every date of their range and are in force only where the day
under them is an on day, so they also reach on days that are rostered later.
"""

from collections import defaultdict
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, delete, select

from flyday.database import db
from flyday.realtime import emit_site_event
from flyday.rosters.day_codes import ON_DAY_CODES, DayCodesByMember
from flyday.rosters.drafts import open_draft
from flyday.rosters.models import OverrideDayCode, RosterOverride
from flyday.rosters.quarters import get_quarter_start, list_quarter_starts
from flyday.sites.member_filter import MemberIds, match_members


class OverrideCell(NamedTuple):
    day_index: int
    day_code: str


OverridesByMember = dict[UUID, list[OverrideCell]]


def add_override(
    site_id: UUID,
    member_id: UUID,
    source_id: UUID,
    day_code: OverrideDayCode,
    start_date: date,
    end_date: date,
) -> None:
    """Override start_date to end_date inclusive. The caller holds the site lock and audits it.

    day_code is D or N for cover, which also opens a draft, L for leave and S for sickness.
    source_id identifies the override to cancel_override.
    """
    db.session.add_all(
        RosterOverride(
            source_id=source_id,
            date=start_date + timedelta(days=day_index),
            site_id=site_id,
            member_id=member_id,
            day_code=day_code,
        )
        for day_index in range((end_date - start_date).days + 1)
    )
    for quarter_start in list_quarter_starts(start_date, end_date):
        if day_code in ON_DAY_CODES:
            open_draft(site_id, quarter_start)
        else:
            emit_site_event("roster:update", site_id, quarter_start=quarter_start)


def cancel_override(site_id: UUID, source_id: UUID) -> None:
    """Restore the days under the override, if there is one. The caller holds the site lock."""
    dates = db.session.scalars(
        delete(RosterOverride)
        .filter_by(site_id=site_id, source_id=source_id)
        .returning(RosterOverride.date)
    )
    for quarter_start in set(map(get_quarter_start, dates)):
        emit_site_event("roster:update", site_id, quarter_start=quarter_start)


def read_overrides(
    site_id: UUID, start_date: date, end_date: date, member_ids: MemberIds = None
) -> OverridesByMember:
    """Return cells indexed from start_date, in the order to apply them: cover, sick, leave."""
    rows = db.session.execute(
        select(RosterOverride.member_id, RosterOverride.date, RosterOverride.day_code)
        .where(
            RosterOverride.site_id == site_id,
            RosterOverride.date.between(start_date, end_date),
            match_members(RosterOverride.member_id, member_ids),
        )
        .order_by(case({"S": 1, "L": 2}, value=RosterOverride.day_code, else_=0))
    )
    overrides = defaultdict(list)
    for member_id, override_date, day_code in rows.all():
        overrides[member_id].append(OverrideCell((override_date - start_date).days, day_code))
    return dict(overrides)


def get_active_overrides(day_codes: str, cells: list[OverrideCell]) -> dict[int, str]:
    """Return the day code by index of each of cells that is in force over day_codes."""
    active_overrides: dict[int, str] = {}
    for day_index, day_code in cells:
        underlying_day_code = active_overrides.get(day_index, day_codes[day_index])
        if day_code in ON_DAY_CODES or underlying_day_code in ON_DAY_CODES:
            active_overrides[day_index] = day_code
    return active_overrides


def override_row(planned_day_codes: str, cells: list[OverrideCell]) -> str:
    if not cells:
        return planned_day_codes
    day_codes = list(planned_day_codes)
    for day_index, day_code in get_active_overrides(planned_day_codes, cells).items():
        day_codes[day_index] = day_code
    return "".join(day_codes)


def apply_overrides(planned: DayCodesByMember, overrides: OverridesByMember) -> DayCodesByMember:
    return planned | {
        member_id: override_row(planned[member_id], cells)
        for member_id, cells in overrides.items()
        if member_id in planned
    }
