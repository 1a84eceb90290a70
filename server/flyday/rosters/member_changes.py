"""What a publish changed for each worker."""

from collections import defaultdict
from datetime import date
from functools import lru_cache

from sqlalchemy import select

from flyday.database import db
from flyday.formatting import format_date, format_date_range
from flyday.notifications.creation import notify_users
from flyday.rosters.day_codes import NOT_ROSTERED
from flyday.rosters.diff import list_changed_dates
from flyday.rosters.quarters import format_quarter
from flyday.rosters.rows import RowChange
from flyday.sites.models import CrewMember, Site

CALENDAR_PATH = "/planner/calendar"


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
