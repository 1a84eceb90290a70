"""A member's row of the effective roster, and what recent publishes changed in it."""

from collections.abc import Iterator
from datetime import date, timedelta
from itertools import pairwise

from sqlalchemy import ColumnElement, and_, func, select

from flyday.clock import get_current_time
from flyday.database import db
from flyday.memberships.schemas import OwnPresetResponse, OwnRosterChangeResponse, OwnRosterResponse
from flyday.rosters.day_codes import NOT_ROSTERED
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.rosters.models import RosterRow, RosterVersion
from flyday.rosters.overrides import override_row, read_overrides
from flyday.rosters.quarters import get_quarter_end
from flyday.sites.models import CrewMember

# Longer than a swing without signal.
CHANGE_HISTORY_PERIOD = timedelta(days=60)


def match_published_rows(member: CrewMember) -> ColumnElement[bool]:
    return and_(
        RosterRow.member_id == member.id,
        RosterRow.version_id == RosterVersion.id,
        RosterVersion.status == "published",
    )


def read_own_roster(member: CrewMember) -> OwnRosterResponse | None:
    """Return the codes from the member's first rostered day to their last."""
    first_quarter_start, last_quarter_start = db.session.execute(
        select(func.min(RosterVersion.quarter_start), func.max(RosterVersion.quarter_start)).where(
            match_published_rows(member)
        )
    ).one()
    if first_quarter_start is None:
        return None
    day_codes = get_effective_day_codes(
        member.site_id, first_quarter_start, get_quarter_end(last_quarter_start), [member.id]
    )[member.id]
    leading_day_count = len(day_codes) - len(day_codes.lstrip(NOT_ROSTERED))
    if leading_day_count == len(day_codes):
        return None
    return OwnRosterResponse(
        start_date=first_quarter_start + timedelta(days=leading_day_count),
        day_codes=day_codes.strip(NOT_ROSTERED),
    )


def find_own_preset(member: CrewMember) -> OwnPresetResponse | None:
    latest_row = db.session.scalar(
        select(RosterRow)
        .where(match_published_rows(member))
        .order_by(RosterVersion.quarter_start.desc(), RosterVersion.number.desc())
        .limit(1)
    )
    if latest_row is None or latest_row.cycle_day_codes is None:
        return None
    return OwnPresetResponse.model_validate(latest_row)


def find_quarter_changes(
    member: CrewMember, quarter_start: date
) -> Iterator[OwnRosterChangeResponse]:
    """Compare each published version with the one before. A first roster is not a change."""
    versions = db.session.execute(
        select(RosterRow.day_codes, RosterVersion.published_at)
        .where(match_published_rows(member), RosterVersion.quarter_start == quarter_start)
        .order_by(RosterVersion.number)
    ).all()
    quarter_end = get_quarter_end(quarter_start)
    overrides = read_overrides(member.site_id, quarter_start, quarter_end, [member.id])
    cells = overrides.get(member.id, [])
    for (old_day_codes, _), (new_day_codes, published_at) in pairwise(versions):
        if not old_day_codes.strip(NOT_ROSTERED):
            continue
        code_pairs = zip(
            override_row(old_day_codes, cells), override_row(new_day_codes, cells), strict=True
        )
        for day_index, (from_day_code, to_day_code) in enumerate(code_pairs):
            if from_day_code != to_day_code:
                yield OwnRosterChangeResponse(
                    date=quarter_start + timedelta(days=day_index),
                    from_day_code=from_day_code,
                    to_day_code=to_day_code,
                    published_at=published_at,
                )


def list_recent_changes(member: CrewMember) -> list[OwnRosterChangeResponse]:
    start_time = get_current_time() - CHANGE_HISTORY_PERIOD
    quarter_starts = db.session.scalars(
        select(RosterVersion.quarter_start)
        .where(match_published_rows(member), RosterVersion.published_at >= start_time)
        .distinct()
    ).all()
    changes = [
        change
        for quarter_start in quarter_starts
        for change in find_quarter_changes(member, quarter_start)
        if change.published_at >= start_time
    ]
    return sorted(changes, key=lambda change: change.published_at)
