"""Dates as people type them and as spreadsheets save them. Numeric dates are day-first."""

import re
from datetime import date, timedelta
from functools import lru_cache

from flyday.cell_text import quote_text
from flyday.imports.errors import CellError
from flyday.schemas import MAX_DATE, MIN_DATE
from flyday.spreadsheets import EXCEL_EPOCH

MAX_DATE_TEXT_LENGTH = 60
MONTH_NAMES = [
    *("january", "february", "march", "april", "may", "june"),
    *("july", "august", "september", "october", "november", "december"),
]
MONTH_NUMBERS = {
    spelling: month_number
    for month_number, name in enumerate(MONTH_NAMES, start=1)
    for spelling in (name, name[:3], name[:4])
}

IGNORED_TEXT_PATTERN = re.compile(
    r"""^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*      # a weekday
    | (?<=\d)(?:st|nd|rd|th)\b(?:\ of\b)?           # an ordinal suffix
    | [\ t]\d{1,2}:\d\d.*                           # a time
    """,
    re.VERBOSE,
)
TOKEN_PATTERN = re.compile(r"\d+|[^\W\d_]+")
SERIAL_NUMBER_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})[/.-](\d{1,2})[/.-]\d{2,4}\b")
DAY, YEAR = r"(?P<day>\d{1,2})", r"(?P<year>\d{4}|\d{2})"
DATE_PATTERNS = [
    re.compile(rf"(?P<year>\d{{4}}) (?P<month>\d\d?|[a-z]+) {DAY}"),
    re.compile(rf"{DAY} (?P<month>\d\d?|[a-z]+) {YEAR}"),
    re.compile(rf"(?P<month>[a-z]+) {DAY} {YEAR}"),
    re.compile(r"(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)"),
]


def build_date(year: str, month: str, day: str) -> date | None:
    full_year = int(year if len(year) == 4 else f"20{year}")
    try:
        return date(full_year, MONTH_NUMBERS.get(month) or int(month), int(day))
    except ValueError:
        return None


# Crews share first days and course dates.
@lru_cache(maxsize=4096)
def find_date(text: str) -> date | None:
    if len(text) > MAX_DATE_TEXT_LENGTH:
        return None
    if serial_match := SERIAL_NUMBER_PATTERN.fullmatch(text):
        return EXCEL_EPOCH + timedelta(days=int(serial_match[1]))
    tokens = " ".join(TOKEN_PATTERN.findall(IGNORED_TEXT_PATTERN.sub("", text.lower())))
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(tokens):
            return build_date(**match.groupdict())
    return None


def parse_date(text: str) -> date:
    parsed_date = find_date(text)
    if parsed_date is None:
        raise CellError(f"{quote_text(text)} isn't a date. Put the day first, like 25/03/2027.")
    if not MIN_DATE <= parsed_date <= MAX_DATE:
        raise CellError(f"{quote_text(text)} isn't a date from {MIN_DATE.year} to {MAX_DATE.year}.")
    return parsed_date


def is_only_day_first(text: str) -> bool:
    """Return whether text is like 25/03/2027, which cannot be read month-first."""
    match = NUMERIC_DATE_PATTERN.match(text)
    return match is not None and int(match[2]) <= len(MONTH_NAMES) < int(match[1])


def is_only_month_first(text: str) -> bool:
    """Return whether text is like 03/25/2027, which cannot be read day-first."""
    match = NUMERIC_DATE_PATTERN.match(text)
    return match is not None and int(match[1]) <= len(MONTH_NAMES) < int(match[2])
