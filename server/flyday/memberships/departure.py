"""Keeps a worker's past days in their planner when they lose the site that they follow."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from flyday.database import db
from flyday.memberships.own_roster import read_own_roster
from flyday.planner.mutations import (
    apply_mutations,
    load_records,
    lock_planner,
    save_records,
    serialize_data,
)
from flyday.planner.reading import get_preferences
from flyday.planner.record_schemas import SINGLETON_KEY
from flyday.planner.schemas import SyncMutation
from flyday.rosters.day_codes import NOT_ROSTERED
from flyday.sites.models import CrewMember, Site

BLANK_ENTRY: dict[str, object] = {"type": None, "shiftType": None, "hours": None, "note": None}
ENTRY_FIELDS_BY_DAY_CODE = {
    "D": {"type": "on", "shiftType": "day"},
    "N": {"type": "on", "shiftType": "night"},
    "O": {"type": "off"},
    "T": {"type": "travel"},
    "L": {"type": "leave"},
    "S": {"type": "sick"},
}
EARLIEST_UPDATE_TIME = datetime(2000, 1, 1, tzinfo=UTC)


def get_past_day_codes(member: CrewMember) -> dict[str, str]:
    """Return the code of each rostered day before the site's today, by ISO date."""
    roster = read_own_roster(member)
    if roster is None:
        return {}
    today = db.session.get_one(Site, member.site_id).get_today()
    past_day_count = max((today - roster.start_date).days, 0)
    return {
        str(roster.start_date + timedelta(days=day_index)): day_code
        for day_index, day_code in enumerate(roster.day_codes[:past_day_count])
        if day_code != NOT_ROSTERED
    }


def save_day_types(user_id: UUID, day_codes_by_date: dict[str, str]) -> None:
    """Give each date an entry of its code, unless the worker has set the type themselves."""
    records = load_records(user_id, [("dayEntry", key) for key in day_codes_by_date])
    mutations = []
    for key, day_code in day_codes_by_date.items():
        record = records.get(("dayEntry", key))
        entry = serialize_data(record.data if record else None) or BLANK_ENTRY
        if entry["type"] is not None:
            continue
        # The earliest time that is applied, so an edit still queued on an offline device wins.
        previous_update_time = record.updated_at if record else EARLIEST_UPDATE_TIME
        mutation = SyncMutation(
            kind="dayEntry",
            key=key,
            data=entry | ENTRY_FIELDS_BY_DAY_CODE[day_code],
            updated_at=previous_update_time + timedelta(milliseconds=1),
        )
        mutations.append(mutation)
    apply_mutations(user_id, mutations)


def handle_member_unlinking(member: CrewMember) -> None:
    if member.user_id is None:
        return
    lock_planner(member.user_id)
    preferences = get_preferences(member.user_id)
    if preferences.followed_site_id == member.site_id:
        save_day_types(member.user_id, get_past_day_codes(member))
        new_preferences = preferences.model_copy(update={"followed_site_id": None})
        save_records(member.user_id, {SINGLETON_KEY: new_preferences})
