"""Builds the app's holiday list from the holidays package and corrections.json."""

import json
from pathlib import Path
from typing import NamedTuple

from holidays import country_holidays

CORRECTIONS_PATH = Path(__file__).with_name("corrections.json")
STATE_CODES = ["ACT", "NSW", "NT", "QLD", "SA", "TAS", "VIC", "WA"]
FUTURE_YEAR_COUNT = 5


class Holiday(NamedTuple):
    region: str
    date: str
    name: str


def generate_holidays(current_year: int) -> list[Holiday]:
    """Return the full-day holidays from the year before current_year to FUTURE_YEAR_COUNT after."""
    years = range(current_year - 1, current_year + FUTURE_YEAR_COUNT + 1)
    holidays = {
        Holiday(f"AU-{state_code}", holiday_date.isoformat(), name)
        for state_code in STATE_CODES
        for holiday_date, name in country_holidays(
            "AU", subdiv=state_code, years=years, language="en_AU"
        ).items()
    }
    corrections = json.loads(CORRECTIONS_PATH.read_text())
    removed_holidays = {Holiday(**fields) for fields in corrections["removed"]}
    added_holidays = {Holiday(**fields) for fields in corrections["added"]}
    return sorted((holidays - removed_holidays) | added_holidays)
