"""What a publish changed for each worker."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from uuid import UUID

from sqlalchemy import select

from flyday.database import db
from flyday.formatting import format_date, format_date_range
from flyday.notifications.creation import notify_users
from flyday.rosters.day_codes import NOT_ROSTERED, build_empty_quarter
from flyday.rosters.diff import RowChange, list_changed_dates
from flyday.rosters.models import RosterVersion
from flyday.rosters.overrides import apply_overrides, read_overrides
from flyday.rosters.quarters import format_quarter, get_quarter_end
from flyday.rosters.versions import list_versions, read_planned_day_codes
from flyday.sites.models import CrewMember, Site

CALENDAR_PATH = "/planner/calendar"


@dataclass(frozen=True)
class MemberChanges:
    version: RosterVersion
    changed_dates: list[date]
    # True when the member had no days in the quarter before version.
    is_first_roster: bool


def find_latest_member_changes(
    site_id: UUID, member_id: UUID, quarter_start: date
) -> MemberChanges | None:
    """Compare the member's effective days before and after the quarter's latest publish."""
    versions = [
        version
        for version in list_versions(site_id, quarter_start)
        if version.status == "published"
    ]
    if not versions:
        return None
    empty_quarter = build_empty_quarter(quarter_start)
    overrides = read_overrides(site_id, quarter_start, get_quarter_end(quarter_start), [member_id])

    def read_day_codes(version: RosterVersion | None) -> str:
        stored = read_planned_day_codes(version, quarter_start, [member_id])
        return apply_overrides(stored, overrides)[member_id]

    old = read_day_codes(versions[1] if len(versions) > 1 else None)
    changed_dates = list_changed_dates(quarter_start, old, read_day_codes(versions[0]))
    return MemberChanges(versions[0], changed_dates, is_first_roster=old == empty_quarter)


# A crew shares its day codes, so most calls in one publish repeat.
@lru_cache(maxsize=256)
def describe_change(quarter_start: date, from_day_codes: str, to_day_codes: str) -> str:
    if not from_day_codes.strip(NOT_ROSTERED):
        return f"Your roster for {format_quarter(quarter_start)} is out."
    dates = list_changed_dates(quarter_start, from_day_codes, to_day_codes)
    if len(dates) == 1:
        return f"Your roster changed on {format_date(dates[0])}."
    return f"{len(dates)} of your days changed, {format_date_range(dates[0], dates[-1])}."


def notify_changed_members(site: Site, quarter_start: date, row_changes: list[RowChange]) -> None:
    """Notify the members in row_changes who have a linked account."""
    linked_members = db.session.execute(
        select(CrewMember.id, CrewMember.user_id).where(
            CrewMember.site_id == site.id, CrewMember.user_id.is_not(None)
        )
    )
    user_ids_by_member = dict(linked_members.all())
    user_ids_by_body = defaultdict(list)
    for row in row_changes:
        if user_id := user_ids_by_member.get(row.member_id):
            body = describe_change(quarter_start, row.from_day_codes, row.to_day_codes)
            user_ids_by_body[body].append(user_id)
    for body, user_ids in user_ids_by_body.items():
        title = f"New roster from {site.name}"
        notify_users(
            user_ids, "roster", title=title, body=body, path=CALENDAR_PATH, site_id=site.id
        )
