"""Infers a member's flights from their day codes."""

import re

SICK_DAYS_IN_CAMP_PATTERN = re.compile("(?<=[DN])S+")
# The travel day before a swing, or else its first shift.
FLY_IN_PATTERN = re.compile("T(?=[DN])|(?<=[^DNT])[DN]")
# The travel day after a swing, or else its last day shift or the morning after its last night.
FLY_OUT_PATTERN = re.compile("(?<=D)T|D(?=[^DNT])|(?<=N)[^DN]")


def fill_camp_days(day_codes: str) -> str:
    """Mark as D the days in camp with no shift: sickness mid-swing and a day-to-night change."""
    day_codes = SICK_DAYS_IN_CAMP_PATTERN.sub(lambda match: "D" * len(match[0]), day_codes)
    return day_codes.replace("DON", "DDN")


def find_fly_in_indexes(day_codes: str) -> list[int]:
    return [match.start() for match in FLY_IN_PATTERN.finditer(fill_camp_days(day_codes))]


def find_fly_out_indexes(day_codes: str) -> list[int]:
    return [match.start() for match in FLY_OUT_PATTERN.finditer(fill_camp_days(day_codes))]
