"""Problems in a quarter's roster. None of them blocks publishing."""

import re
from collections.abc import Iterator
from datetime import date, timedelta
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from flyday.formatting import format_date, format_date_range
from flyday.rosters.headcounts import describe_minimum_scope
from flyday.rosters.overrides import apply_overrides, read_overrides
from flyday.rosters.quarters import (
    ONE_DAY,
    get_next_quarter_start,
    get_previous_quarter_start,
    get_quarter_end,
)
from flyday.rosters.rows import MemberRow, QuarterRoster
from flyday.rosters.schemas import RosterMinimumResponse, RosterWarningResponse, WarningKind
from flyday.sites.access import SiteAccess
from flyday.sites.member_tickets import list_lapsing_tickets

NIGHT_TO_DAY_PATTERN = re.compile("ND")
ON_DAY_SPAN_PATTERN = re.compile("[DN](.*[DN])?")


class Violation(NamedTuple):
    kind: WarningKind
    member_id: UUID | None
    start_date: date
    end_date: date
    message: str


def get_match_dates(match: re.Match[str], first_date: date) -> tuple[date, date]:
    return first_date + timedelta(match.start()), first_date + timedelta(match.end() - 1)


def find_row_violations(
    row: MemberRow, day_codes: str, first_date: date, limit_days: int
) -> Iterator[Violation]:
    for match in re.finditer(f"D{{{limit_days + 1},}}", day_codes.replace("N", "D")):
        dates = get_match_dates(match, first_date)
        message = (
            f"{row.name} is on for {len(match[0])} days straight, "
            f"{format_date_range(*dates)}. The limit is {limit_days}."
        )
        yield Violation("fatigue", row.member_id, *dates, message)
    for match in NIGHT_TO_DAY_PATTERN.finditer(day_codes):
        dates = get_match_dates(match, first_date)
        message = f"{row.name} goes from a night straight to a day, {format_date_range(*dates)}."
        yield Violation("night_to_day", row.member_id, *dates, message)


def find_ticket_violations(site_id: UUID, roster: QuarterRoster) -> Iterator[Violation]:
    quarter_start = roster.quarter_start
    rows_by_member_id = {row.member_id: row for row in roster.rows}
    lapsing_tickets = list_lapsing_tickets(site_id, get_quarter_end(quarter_start))
    for member_id, ticket_name, last_valid_date in lapsing_tickets:
        row = rows_by_member_id.get(member_id)
        first_invalid_index = max(0, (last_valid_date - quarter_start).days + 1)
        if row and (match := ON_DAY_SPAN_PATTERN.search(row.day_codes, first_invalid_index)):
            dates = get_match_dates(match, quarter_start)
            problem = (
                f"with no {ticket_name} ticket"
                if last_valid_date == date.min
                else f"after their {ticket_name} ticket's expiry on "
                f"{last_valid_date.day} {last_valid_date:%b %Y}"
            )
            message = f"{row.name} is on from {format_date(dates[0])}, {problem}."
            yield Violation("ticket", member_id, *dates, message)


def find_headcount_violations(
    minimum: RosterMinimumResponse, quarter_start: date
) -> Iterator[Violation]:
    start_date = quarter_start
    for is_short, run in groupby(minimum.headcounts, key=lambda count: count < minimum.count):
        counts = list(run)
        end_date = start_date + timedelta(days=len(counts) - 1)
        if is_short:
            count_range = " to ".join(map(str, sorted({min(counts), max(counts)})))
            count_text = f"Only {count_range}" if any(counts) else "Nobody"
            message = (
                f"{count_text} {describe_minimum_scope(minimum)}, "
                f"{format_date_range(start_date, end_date)}. You need {minimum.count}."
            )
            yield Violation("headcount", None, start_date, end_date, message)
        start_date = end_date + ONE_DAY


def find_fatigue_violations(access: SiteAccess, roster: QuarterRoster) -> Iterator[Violation]:
    """Runs of on days are followed into the previous and the next quarter."""
    site, quarter_start = access.site, roster.quarter_start
    first_date = get_previous_quarter_start(quarter_start)
    last_date = get_quarter_end(get_next_quarter_start(quarter_start))
    overrides = read_overrides(site.id, first_date, last_date, access.visible_member_ids)
    three_quarters = apply_overrides(roster.three_quarter_day_codes, overrides)
    limit_days = site.fatigue_limit_days
    long_run = "D" * (limit_days + 1)
    for row in roster.rows:
        day_codes = three_quarters[row.member_id]
        # Most rows have no violation, and a substring search is much faster than a pattern.
        if "ND" in day_codes or long_run in day_codes.replace("N", "D"):
            yield from find_row_violations(row, day_codes, first_date, limit_days)


def build_warnings(
    access: SiteAccess, roster: QuarterRoster, minimums: list[RosterMinimumResponse]
) -> list[RosterWarningResponse]:
    """Return the violations that overlap the quarter, clipped to it and sorted by date."""
    quarter_start, quarter_end = roster.quarter_start, get_quarter_end(roster.quarter_start)
    violations = [
        *find_fatigue_violations(access, roster),
        *find_ticket_violations(access.site.id, roster),
    ]
    for minimum in minimums:
        violations.extend(find_headcount_violations(minimum, quarter_start))
    return [
        RosterWarningResponse(
            kind=violation.kind,
            member_id=violation.member_id,
            start_date=max(violation.start_date, quarter_start),
            end_date=min(violation.end_date, quarter_end),
            message=violation.message,
        )
        for violation in sorted(violations, key=lambda violation: violation.start_date)
        if violation.start_date <= quarter_end and violation.end_date >= quarter_start
    ]
