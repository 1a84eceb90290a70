"""Dates and counts as users read them, in en-AU style."""

from datetime import date


def format_date(day: date) -> str:
    """Return "Tue 9 Mar"."""
    return f"{day:%a} {day.day} {day:%b}"


def format_full_date(day: date) -> str:
    """Return "9 Mar 2027"."""
    return f"{day.day} {day:%b %Y}"


def format_date_range(start_date: date, end_date: date) -> str:
    """Return "5 Mar", "5–7 Mar" or "28 Feb – 3 Mar"."""
    end_text = f"{end_date.day} {end_date:%b}"
    if start_date == end_date:
        return end_text
    if (start_date.year, start_date.month) == (end_date.year, end_date.month):
        return f"{start_date.day}–{end_text}"
    return f"{start_date.day} {start_date:%b} – {end_text}"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """Return "1 day" or "2,000 days"."""
    return f"{count:,} {singular if count == 1 else plural or singular + 's'}"
