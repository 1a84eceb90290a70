"""A worker's day codes. The app's domain/schedule.ts has the same rule; one fixture tests both."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import date, timedelta

from flyday.planner.record_schemas import DayEntryData, PatternData

DAY_CODES_BY_TYPE = {"on": "D", "off": "O", "travel": "T", "leave": "L", "sick": "S"}


@dataclass(frozen=True)
class DayCodeRange:
    """day_codes has one code for each day from start_date."""

    start_date: date
    day_codes: str

    def get_day_code(self, day: date) -> str:
        day_index = (day - self.start_date).days
        return self.day_codes[day_index] if 0 <= day_index < len(self.day_codes) else "-"


@dataclass(frozen=True)
class Schedule:
    patterns: Collection[PatternData]
    # Keyed by ISO date.
    day_entries: Mapping[str, DayEntryData]
    followed_roster: DayCodeRange | None


def get_pattern_day_code(patterns: Collection[PatternData], day: date) -> str:
    started_patterns = [pattern for pattern in patterns if pattern.effective_from_date <= day]
    if not started_patterns:
        return "-"
    pattern = max(started_patterns, key=lambda pattern: pattern.effective_from_date)
    return pattern.cycle_day_codes[(day - pattern.anchor_date).days % len(pattern.cycle_day_codes)]


def resolve_day_code(schedule: Schedule, day: date) -> str:
    """Return the code of the day entry, else of the followed roster, else of the pattern."""
    entry = schedule.day_entries.get(day.isoformat())
    if entry and entry.type:
        is_night = entry.type == "on" and entry.shift_type == "night"
        return "N" if is_night else DAY_CODES_BY_TYPE[entry.type]
    roster = schedule.followed_roster
    roster_day_code = roster.get_day_code(day) if roster else "-"
    if roster_day_code != "-":
        return roster_day_code
    return get_pattern_day_code(schedule.patterns, day)


def resolve_day_codes(schedule: Schedule, start_date: date, end_date: date) -> str:
    return "".join(
        resolve_day_code(schedule, start_date + timedelta(days=day_index))
        for day_index in range((end_date - start_date).days + 1)
    )
