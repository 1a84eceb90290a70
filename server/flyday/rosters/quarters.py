from datetime import date, timedelta

ONE_DAY = timedelta(days=1)
MAX_QUARTER_DAY_COUNT = 92


def get_quarter_start(day: date) -> date:
    return date(day.year, day.month - (day.month - 1) % 3, 1)


def get_previous_quarter_start(quarter_start: date) -> date:
    return get_quarter_start(quarter_start - ONE_DAY)


def get_next_quarter_start(quarter_start: date) -> date:
    return get_quarter_start(quarter_start + timedelta(days=MAX_QUARTER_DAY_COUNT))


def get_quarter_end(quarter_start: date) -> date:
    return get_next_quarter_start(quarter_start) - ONE_DAY


def count_quarter_days(quarter_start: date) -> int:
    return (get_next_quarter_start(quarter_start) - quarter_start).days


def list_quarter_starts(start_date: date, end_date: date) -> list[date]:
    """Return the first day of each quarter that overlaps start_date to end_date inclusive."""
    quarter_starts = []
    quarter_start = get_quarter_start(start_date)
    while quarter_start <= end_date:
        quarter_starts.append(quarter_start)
        quarter_start = get_next_quarter_start(quarter_start)
    return quarter_starts


def format_quarter(quarter_start: date) -> str:
    """Return "Q3 Jul–Sep 2027"."""
    number = quarter_start.month // 3 + 1
    return f"Q{number} {quarter_start:%b}–{get_quarter_end(quarter_start):%b %Y}"
