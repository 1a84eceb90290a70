from datetime import date
from uuid import UUID

from sqlalchemy import select

from flyday.clock import get_current_time
from flyday.database import db
from flyday.planner.reading import get_preferences, get_records
from flyday.planner.record_schemas import DayEntryData, PatternData
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.sharing.schedule import DayCodeRange, Schedule, resolve_day_codes
from flyday.sites.models import CrewMember

PAST_YEAR_COUNT = 1
FUTURE_YEAR_COUNT = 2


def find_followed_roster(user_id: UUID, start_date: date, end_date: date) -> DayCodeRange | None:
    site_id = get_preferences(user_id).followed_site_id
    if site_id is None:
        return None
    member_id = db.session.scalar(
        select(CrewMember.id).filter_by(site_id=site_id, user_id=user_id, archived_at=None)
    )
    if member_id is None:
        return None
    day_codes_by_member = get_effective_day_codes(site_id, start_date, end_date, [member_id])
    return DayCodeRange(start_date, day_codes_by_member[member_id])


def read_shared_calendar(user_id: UUID) -> DayCodeRange:
    """Return the day codes of user_id for whole calendar years around the current one."""
    current_year = get_current_time().year
    start_date = date(current_year - PAST_YEAR_COUNT, 1, 1)
    end_date = date(current_year + FUTURE_YEAR_COUNT, 12, 31)
    schedule = Schedule(
        patterns=get_records(user_id, PatternData).values(),
        day_entries=get_records(user_id, DayEntryData),
        followed_roster=find_followed_roster(user_id, start_date, end_date),
    )
    return DayCodeRange(start_date, resolve_day_codes(schedule, start_date, end_date))
