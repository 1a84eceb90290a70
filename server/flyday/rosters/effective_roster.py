"""A site's day codes over any date range.

The readers return one code per date from start_date to end_date inclusive, with "-" where
nothing is rostered. They return every member in member_ids, or every active member by default.
"""

from collections.abc import Callable
from datetime import date
from uuid import UUID

from sqlalchemy import select

from flyday.database import db
from flyday.rosters.day_codes import DayCodesByMember
from flyday.rosters.models import RosterVersion
from flyday.rosters.overrides import apply_overrides, read_overrides
from flyday.rosters.quarters import get_quarter_start, list_quarter_starts
from flyday.rosters.versions import (
    find_published_version,
    find_working_version,
    select_planned_day_codes,
)
from flyday.sites.member_filter import MemberIds, match_members
from flyday.sites.models import CrewMember


def get_effective_day_codes(
    site_id: UUID, start_date: date, end_date: date, member_ids: MemberIds = None
) -> DayCodesByMember:
    """Read the latest published versions, with overrides on top. This is what workers see."""
    planned = get_published_day_codes(site_id, start_date, end_date, member_ids)
    return apply_overrides(planned, read_overrides(site_id, start_date, end_date, member_ids))


def get_published_day_codes(
    site_id: UUID, start_date: date, end_date: date, member_ids: MemberIds = None
) -> DayCodesByMember:
    """Read the latest published versions, without overrides."""
    return read_date_range(find_published_version, site_id, start_date, end_date, member_ids)


def get_draft_day_codes(
    site_id: UUID, start_date: date, end_date: date, member_ids: MemberIds = None
) -> DayCodesByMember:
    """Read what the grid shows: each quarter's draft where it has one, with overrides on top."""
    planned = read_date_range(find_working_version, site_id, start_date, end_date, member_ids)
    return apply_overrides(planned, read_overrides(site_id, start_date, end_date, member_ids))


def read_date_range(
    find_version: Callable[[UUID, date], RosterVersion | None],
    site_id: UUID,
    start_date: date,
    end_date: date,
    member_ids: MemberIds,
) -> DayCodesByMember:
    quarter_columns = [
        select_planned_day_codes(find_version(site_id, quarter_start), quarter_start)
        for quarter_start in list_quarter_starts(start_date, end_date)
    ]
    statement = select(CrewMember.id, *quarter_columns).where(
        CrewMember.site_id == site_id, match_members(CrewMember.id, member_ids)
    )
    if member_ids is None:
        statement = statement.where(CrewMember.archived_at.is_(None))
    first_date = get_quarter_start(start_date)
    date_slice = slice((start_date - first_date).days, (end_date - first_date).days + 1)
    return {
        member_id: "".join(quarters)[date_slice]
        for member_id, *quarters in db.session.execute(statement).all()
    }
