"""Reads of roster versions and of the day codes that they store."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Text,
    func,
    literal,
    select,
    type_coerce,
)

from flyday.database import db
from flyday.errors import NotFoundError
from flyday.rosters.day_codes import DayCodesByMember, build_empty_quarter
from flyday.rosters.models import RosterRow, RosterVersion
from flyday.rosters.quarters import count_quarter_days, get_quarter_end
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember

# With the overrides that were in force at publication.
PUBLISHED_DAY_CODES = func.coalesce(RosterRow.overridden_day_codes, RosterRow.day_codes)


def list_versions(site_id: UUID, quarter_start: date) -> list[RosterVersion]:
    """Return the quarter's versions, newest first. Only the first can be a draft."""
    statement = select(RosterVersion).filter_by(site_id=site_id, quarter_start=quarter_start)
    return list(db.session.scalars(statement.order_by(RosterVersion.number.desc())))


def find_published_version(site_id: UUID, quarter_start: date) -> RosterVersion | None:
    """Return the quarter's latest published version."""
    return db.session.scalar(
        select(RosterVersion)
        .filter_by(site_id=site_id, quarter_start=quarter_start, status="published")
        .order_by(RosterVersion.number.desc())
        .limit(1)
    )


def find_working_version(site_id: UUID, quarter_start: date) -> RosterVersion | None:
    """Return the version behind the quarter's grid.

    That is its draft, else its latest published version, else the newest version of the nearest
    earlier quarter, whose presets the quarter continues.
    """
    return db.session.scalar(
        select(RosterVersion)
        .where(RosterVersion.site_id == site_id, RosterVersion.quarter_start <= quarter_start)
        .order_by(RosterVersion.quarter_start.desc(), RosterVersion.number.desc())
        .limit(1)
    )


def get_published_version(site_id: UUID, version_id: UUID) -> RosterVersion:
    version = db.session.scalar(
        select(RosterVersion).filter_by(id=version_id, site_id=site_id, status="published")
    )
    if version is None:
        raise NotFoundError("We couldn't find that roster version.")
    return version


def find_published_until_date(site_id: UUID) -> date | None:
    """Return the last day of the site's last published quarter."""
    quarter_start = db.session.scalar(
        select(func.max(RosterVersion.quarter_start)).filter_by(site_id=site_id, status="published")
    )
    return get_quarter_end(quarter_start) if quarter_start else None


def build_day_codes_column(version: RosterVersion, quarter_start: date) -> ColumnElement[str]:
    """Build the expression for the codes that a row of version gives in the quarter.

    A row of an earlier quarter continues its preset, or is empty if it has none. This is
    expand_cycle in SQL, so that one query reads or copies a whole crew.
    """
    if version.quarter_start == quarter_start:
        return RosterRow.day_codes.expression
    day_count = count_quarter_days(quarter_start)
    cycle_length = func.length(RosterRow.cycle_day_codes, type_=Integer)
    day_offset = type_coerce(quarter_start - RosterRow.anchor_date, Integer)
    # PostgreSQL's % keeps the sign of day_offset, which is negative before anchor_date.
    cycle_index = (day_offset % cycle_length + cycle_length) % cycle_length
    repeated_cycles = func.repeat(RosterRow.cycle_day_codes, day_count // cycle_length + 2)
    continued_day_codes = func.substr(repeated_cycles, cycle_index + 1, day_count, type_=Text)
    return func.coalesce(continued_day_codes, build_empty_quarter(quarter_start))


def select_empty_quarter(quarter_start: date) -> ColumnElement[str]:
    return literal(build_empty_quarter(quarter_start), Text)


def select_member_day_codes(
    version: RosterVersion, quarter_start: date, column: ColumnElement[str]
) -> ColumnElement[str]:
    """Build a column for a CrewMember query. A member without a row is not rostered.

    A subquery always uses the primary key. A join can take a quadratic plan on a new version,
    which has no planner statistics.
    """
    stored_day_codes = select(column).where(
        RosterRow.version_id == version.id, RosterRow.member_id == CrewMember.id
    )
    return func.coalesce(stored_day_codes.scalar_subquery(), select_empty_quarter(quarter_start))


def select_planned_day_codes(
    version: RosterVersion | None, quarter_start: date
) -> ColumnElement[str]:
    """Build a column for a CrewMember query: the member's quarter, without overrides."""
    if version is None:
        return select_empty_quarter(quarter_start)
    column = build_day_codes_column(version, quarter_start)
    return select_member_day_codes(version, quarter_start, column)


def select_published_day_codes(
    version: RosterVersion | None, quarter_start: date
) -> ColumnElement[str]:
    """Build a column for a CrewMember query: the member's quarter as it was published."""
    if version is None:
        return select_empty_quarter(quarter_start)
    return select_member_day_codes(version, quarter_start, PUBLISHED_DAY_CODES)


def read_planned_day_codes(
    version: RosterVersion | None, quarter_start: date, member_ids: Collection[UUID]
) -> DayCodesByMember:
    statement = select(CrewMember.id, select_planned_day_codes(version, quarter_start))
    return dict(db.session.execute(statement.where(match_members(CrewMember.id, member_ids))).all())
