"""Loads the rows of a published version and of a quarter's grid."""

from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from flyday.database import db
from flyday.rosters.day_codes import NOT_ROSTERED, clear_days_from
from flyday.rosters.models import RosterRow, RosterVersion
from flyday.rosters.overrides import OverridesByMember, override_row, read_overrides
from flyday.rosters.quarters import get_quarter_end
from flyday.rosters.versions import (
    find_published_version,
    find_working_version,
    select_planned_day_codes,
)
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember, Site


class MemberRow(NamedTuple):
    member_id: UUID
    name: str
    role: str
    crew_name: str
    planned_day_codes: str
    # planned_day_codes with the overrides on top.
    day_codes: str


@dataclass(frozen=True)
class QuarterRoster:
    """The part of a quarter's grid that one user can see."""

    quarter_start: date
    working_version: RosterVersion | None
    published_version: RosterVersion | None
    rows: list[MemberRow]
    # The grid hides these, and the next version keeps them.
    archived_rows: list[MemberRow]
    published_rows: list[MemberRow]
    overrides: OverridesByMember

    @property
    def next_version_rows(self) -> list[MemberRow]:
        return self.rows + self.archived_rows

    @property
    def has_draft(self) -> bool:
        """An unpublished quarter is draft 1 even before its first edit stores it."""
        return self.published_version is None or self.working_version is not self.published_version

    @property
    def revision(self) -> int:
        return self.working_version.revision if self.working_version else 0


def read_published_rows(access: SiteAccess, version: RosterVersion) -> list[MemberRow]:
    """Return the visible rows as they were published, sorted by crew and name."""
    rows = db.session.execute(
        select(
            RosterRow.member_id,
            RosterRow.name,
            RosterRow.role,
            RosterRow.crew_name,
            RosterRow.day_codes,
            func.coalesce(RosterRow.overridden_day_codes, RosterRow.day_codes),
        )
        .where(
            RosterRow.version_id == version.id,
            match_members(RosterRow.member_id, access.visible_member_ids),
        )
        .order_by(func.lower(RosterRow.crew_name), func.lower(RosterRow.name), RosterRow.member_id)
    )
    return list(map(MemberRow._make, rows.all()))


def build_archived_rows(
    site: Site, quarter_start: date, published_rows: list[MemberRow], overrides: OverridesByMember
) -> list[MemberRow]:
    """Return the published days of each archived member up to the day before their removal."""
    statement = select(CrewMember.id, CrewMember.archived_at).where(
        CrewMember.site_id == site.id, CrewMember.archived_at.is_not(None)
    )
    archive_times = dict(db.session.execute(statement).all())
    archived_rows = []
    for row in published_rows:
        if archived_at := archive_times.get(row.member_id):
            removal_index = (site.get_local_date(archived_at) - quarter_start).days
            planned = clear_days_from(row.planned_day_codes, removal_index)
            day_codes = override_row(planned, overrides.get(row.member_id, []))
            archived_rows.append(row._replace(planned_day_codes=planned, day_codes=day_codes))
    return [row for row in archived_rows if row.day_codes.strip(NOT_ROSTERED)]


def load_quarter_roster(access: SiteAccess, quarter_start: date) -> QuarterRoster:
    """Load a row for each visible active member, sorted by crew and name."""
    site_id, member_ids = access.site.id, access.visible_member_ids
    published_version = find_published_version(site_id, quarter_start)
    working_version = find_working_version(site_id, quarter_start)
    planned_column = select_planned_day_codes(working_version, quarter_start)
    members = db.session.execute(
        select(
            CrewMember.id, CrewMember.name, CrewMember.role, CrewMember.crew_name, planned_column
        )
        .filter_by(site_id=site_id, archived_at=None)
        .where(match_members(CrewMember.id, member_ids))
        .order_by(func.lower(CrewMember.crew_name), func.lower(CrewMember.name), CrewMember.id)
    ).all()
    overrides = read_overrides(site_id, quarter_start, get_quarter_end(quarter_start), member_ids)
    published_rows = read_published_rows(access, published_version) if published_version else []
    return QuarterRoster(
        quarter_start=quarter_start,
        working_version=working_version,
        published_version=published_version,
        rows=[
            MemberRow(
                member_id,
                name,
                role,
                crew_name,
                planned,
                override_row(planned, overrides.get(member_id, [])),
            )
            for member_id, name, role, crew_name, planned in members
        ],
        archived_rows=build_archived_rows(access.site, quarter_start, published_rows, overrides),
        published_rows=published_rows,
        overrides=overrides,
    )
