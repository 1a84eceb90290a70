import json
from datetime import date
from pathlib import Path

import pytest

from flyday.planner.record_schemas import DayEntryData, PatternData
from flyday.sharing.schedule import DayCodeRange, Schedule, resolve_day_codes
from tests.planner.factories import DEFAULT_FIELDS

CASES_PATH = Path(__file__).parents[3] / "test" / "fixtures" / "scheduleCases.json"


def build_schedule(case):
    default_pattern = PatternData(**DEFAULT_FIELDS["pattern"]).model_dump(by_alias=True)
    roster = case["followedRoster"]
    return Schedule(
        patterns=[PatternData(**default_pattern | fields) for fields in case["patterns"]],
        day_entries={
            fields["date"]: DayEntryData(**fields, hours=None, note=None)
            for fields in case["dayEntries"]
        },
        followed_roster=roster
        and DayCodeRange(date.fromisoformat(roster["startDate"]), roster["dayCodes"]),
    )


@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_text()), ids=lambda case: case["name"])
def test_resolve_day_codes_agrees_with_the_app_fixture(case):
    start_date, end_date = map(date.fromisoformat, (case["startDate"], case["endDate"]))

    assert resolve_day_codes(build_schedule(case), start_date, end_date) == case["expectedDayCodes"]
