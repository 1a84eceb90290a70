"""The iCalendar subscription of a shared swing."""

from datetime import date, timedelta
from itertools import groupby
from uuid import UUID

from icalendar import Calendar, Event, Timezone

from flyday.clock import get_current_time
from flyday.sharing.schedule import DayCodeRange

CALENDAR_NAME = "Flyday swing"
REFRESH_INTERVAL = timedelta(hours=6)
SUMMARIES_BY_DAY_CODE = {
    "D": "On site (days)",
    "N": "On site (nights)",
    "O": "Home",
    "T": "Travel",
    "L": "Leave",
    "S": "Sick",
}


def build_event(feed_id: UUID, day_code: str, start_date: date, exclusive_end_date: date) -> Event:
    event = Event()
    event.add("uid", f"{start_date:%Y%m%d}-{feed_id}@flyday")
    event.add("dtstamp", get_current_time())
    event.add("dtstart", start_date)
    event.add("dtend", exclusive_end_date)
    event.add("summary", SUMMARIES_BY_DAY_CODE[day_code])
    # The worker's swing must not mark the subscriber as busy.
    event.add("transp", "TRANSPARENT")
    return event


def build_events(feed_id: UUID, day_code_range: DayCodeRange) -> list[Event]:
    """Return one all-day event for each run of equal codes, except unrostered runs."""
    events = []
    start_date = day_code_range.start_date
    for day_code, run in groupby(day_code_range.day_codes):
        next_start_date = start_date + timedelta(days=len(list(run)))
        if day_code != "-":
            events.append(build_event(feed_id, day_code, start_date, next_start_date))
        start_date = next_start_date
    return events


def build_feed(feed_id: UUID, day_code_range: DayCodeRange) -> bytes:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Flyday//Shared swing//EN")
    calendar.calendar_name = CALENDAR_NAME
    calendar.refresh_interval = REFRESH_INTERVAL
    for event in build_events(feed_id, day_code_range):
        calendar.add_component(event)
    if not calendar.subcomponents:
        # A calendar without any component is invalid.
        calendar.add_component(Timezone.from_tzid("UTC"))
    feed: bytes = calendar.to_ical()
    return feed
