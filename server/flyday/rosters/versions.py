"""Reads of roster versions and of the day codes that they store."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, func, literal, select, true
from sqlalchemy.orm import InstrumentedAttribute

from flyday.database import db
from flyday.errors import NotFoundError
from flyday.rosters.day_codes import DayCodesByMember, expand_cycle
from flyday.rosters.models import RosterRow, RosterVersion
from flyday.rosters.quarters import count_quarter_days, get_quarter_end


def match_members(
    column: InstrumentedAttribute[UUID | None], member_ids: Collection[UUID] | None
) -> ColumnElement[bool]:
    """Build a filter with one array parameter. None matches every member."""
    if member_ids is None:
        return true()
    return column == any_(literal(list(member_ids), ARRAY(Uuid)))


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


def has_published_version(site_id: UUID) -> bool:
    return find_published_until_date(site_id) is not None


def read_planned_day_codes(
    version: RosterVersion | None, quarter_start: date, member_ids: Collection[UUID] | None = None
) -> DayCodesByMember:
    """Return the quarter's codes without overrides, for the members that have any.

    A version of an earlier quarter gives the continuation of its presets.
    """
    if version is None:
        return {}
    filters = (RosterRow.version_id == version.id, match_members(RosterRow.member_id, member_ids))
    if version.quarter_start == quarter_start:
        rows = db.session.execute(select(RosterRow.member_id, RosterRow.day_codes).where(*filters))
        return dict(rows.all())

    presets = db.session.execute(
        select(RosterRow.member_id, RosterRow.cycle_day_codes, RosterRow.anchor_date).where(
            *filters
        )
    )
    day_count = count_quarter_days(quarter_start)
    return {
        member_id: expand_cycle(cycle_day_codes, anchor_date, quarter_start, day_count)
        for member_id, cycle_day_codes, anchor_date in presets
        if cycle_day_codes and anchor_date
    }
