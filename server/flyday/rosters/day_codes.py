"""Operations on strings that hold one day code per date."""

from collections.abc import Container
from datetime import date
from uuid import UUID

from flyday.rosters.quarters import count_quarter_days

NOT_ROSTERED = "-"
ON_DAY_CODES = "DN"
ABSENCE_DAY_CODES = "LS"
LABELS_BY_DAY_CODE = {
    "D": "days",
    "N": "nights",
    "O": "off",
    "T": "travel",
    "L": "leave",
    "S": "sick",
    "-": "not rostered",
}

DayCodesByMember = dict[UUID, str]


def build_empty_quarter(quarter_start: date) -> str:
    return NOT_ROSTERED * count_quarter_days(quarter_start)


def expand_cycle(cycle_day_codes: str, anchor_date: date, start_date: date, day_count: int) -> str:
    """Return day_count codes from start_date, for a cycle that starts on anchor_date."""
    offset = (start_date - anchor_date).days % len(cycle_day_codes)
    repeated_day_codes = cycle_day_codes * (day_count // len(cycle_day_codes) + 2)
    return repeated_day_codes[offset : offset + day_count]


def replace_range(
    day_codes: str, start_index: int, new_day_codes: str, skipped_indexes: Container[int]
) -> str:
    """Write new_day_codes over day_codes from start_index, except at skipped_indexes."""
    if skipped_indexes:
        new_day_codes = "".join(
            day_codes[index] if index in skipped_indexes else day_code
            for index, day_code in enumerate(new_day_codes, start_index)
        )
    return day_codes[:start_index] + new_day_codes + day_codes[start_index + len(new_day_codes) :]


def clear_days_from(day_codes: str, start_index: int) -> str:
    """Return day_codes with every day from start_index, which may be negative, not rostered."""
    return day_codes[: max(start_index, 0)].ljust(len(day_codes), NOT_ROSTERED)
