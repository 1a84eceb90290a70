"""Loads the rows of a published version and of a quarter's grid."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from flyday.database import db
from flyday.rosters.day_codes import NOT_ROSTERED, DayCodesByMember, clear_days_from
from flyday.rosters.models import RosterRow, RosterVersion
from flyday.rosters.overrides import OverridesByMember, override_row, read_overrides
from flyday.rosters.quarters import (
    get_next_quarter_start,
    get_previous_quarter_start,
    get_quarter_end,
)
from flyday.rosters.versions import (
    PUBLISHED_DAY_CODES,
    find_published_version,
    find_working_version,
    select_planned_day_codes,
    select_published_day_codes,
)
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import MemberIds, match_members
from flyday.sites.models import CrewMember


class MemberRow(NamedTuple):
    member_id: UUID
    name: str
    role: str
    crew_name: str
    planned_day_codes: str
    # planned_day_codes with the overrides on top.
    day_codes: str


class RowChange(NamedTuple):
    member_id: UUID
    name: str
    from_day_codes: str
    to_day_codes: str


@dataclass(frozen=True)
class QuarterRoster:
    """The part of a quarter's grid that one user can see."""

    quarter_start: date
    working_version: RosterVersion | None
    published_version: RosterVersion | None
    rows: list[MemberRow]
    # The grid hides these, and the next version keeps them.
    archived_rows: list[MemberRow]
    # From published_version to the next version.
    row_changes: list[RowChange]
    overrides: OverridesByMember
    # The previous, this and the next quarter of each of rows, without overrides.
    three_quarter_day_codes: DayCodesByMember

    @property
    def has_draft(self) -> bool:
        """An unpublished quarter is draft 1 even before its first edit stores it."""
        return self.published_version is None or self.working_version is not self.published_version

    @property
    def revision(self) -> int:
        return self.working_version.revision if self.working_version else 0


def read_published_rows(version: RosterVersion, member_ids: MemberIds) -> list[MemberRow]:
    """Return the rows as they were published, sorted by crew and name."""
    rows = db.session.execute(
        select(
            RosterRow.member_id,
            RosterRow.name,
            RosterRow.role,
            RosterRow.crew_name,
            RosterRow.day_codes,
            PUBLISHED_DAY_CODES,
        )
        .where(RosterRow.version_id == version.id, match_members(RosterRow.member_id, member_ids))
        .order_by(func.lower(RosterRow.crew_name), func.lower(RosterRow.name), RosterRow.member_id)
    )
    return list(map(MemberRow._make, rows.all()))


def iterate_archived_rows(
    access: SiteAccess, version: RosterVersion, overrides: OverridesByMember
) -> Iterator[tuple[MemberRow, str]]:
    """Yield each archived member's row up to the day before their removal, and as published."""
    statement = select(CrewMember.id, CrewMember.archived_at).where(
        CrewMember.site_id == access.site.id,
        CrewMember.archived_at.is_not(None),
        match_members(CrewMember.id, access.visible_member_ids),
    )
    removal_dates = {
        member_id: access.site.get_local_date(archived_at)
        for member_id, archived_at in db.session.execute(statement)
        if archived_at
    }
    for row in read_published_rows(version, removal_dates) if removal_dates else []:
        removal_index = (removal_dates[row.member_id] - version.quarter_start).days
        planned = clear_days_from(row.planned_day_codes, removal_index)
        day_codes = override_row(planned, overrides.get(row.member_id, []))
        yield row._replace(planned_day_codes=planned, day_codes=day_codes), row.day_codes


def select_working_day_codes(site_id: UUID, quarter_start: date) -> ColumnElement[str]:
    return select_planned_day_codes(find_working_version(site_id, quarter_start), quarter_start)


def load_quarter_roster(access: SiteAccess, quarter_start: date) -> QuarterRoster:
    """Load a row for each visible active member, sorted by crew and name."""
    site_id, member_ids = access.site.id, access.visible_member_ids
    published_version = find_published_version(site_id, quarter_start)
    working_version = find_working_version(site_id, quarter_start)
    members = db.session.execute(
        select(
            CrewMember.id,
            CrewMember.name,
            CrewMember.role,
            CrewMember.crew_name,
            select_planned_day_codes(working_version, quarter_start),
            select_published_day_codes(published_version, quarter_start),
            select_working_day_codes(site_id, get_previous_quarter_start(quarter_start)),
            select_working_day_codes(site_id, get_next_quarter_start(quarter_start)),
        )
        .filter_by(site_id=site_id, archived_at=None)
        .where(match_members(CrewMember.id, member_ids))
        .order_by(func.lower(CrewMember.crew_name), func.lower(CrewMember.name), CrewMember.id)
    ).all()
    overrides = read_overrides(site_id, quarter_start, get_quarter_end(quarter_start), member_ids)

    rows, archived_rows, row_changes = [], [], []
    three_quarter_day_codes = {}
    for member_id, name, role, crew_name, planned, published, previous, following in members:
        three_quarter_day_codes[member_id] = previous + planned + following
        day_codes = override_row(planned, overrides.get(member_id, []))
        rows.append(MemberRow(member_id, name, role, crew_name, planned, day_codes))
        if day_codes != published:
            row_changes.append(RowChange(member_id, name, published, day_codes))
    if published_version:
        for row, published in iterate_archived_rows(access, published_version, overrides):
            if row.day_codes.strip(NOT_ROSTERED):
                archived_rows.append(row)
            if row.day_codes != published:
                row_changes.append(RowChange(row.member_id, row.name, published, row.day_codes))
    return QuarterRoster(
        quarter_start=quarter_start,
        working_version=working_version,
        published_version=published_version,
        rows=rows,
        archived_rows=archived_rows,
        row_changes=row_changes,
        overrides=overrides,
        three_quarter_day_codes=three_quarter_day_codes,
    )
