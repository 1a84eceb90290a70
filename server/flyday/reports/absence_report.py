from collections import defaultdict
from collections.abc import Iterable
from datetime import date, timedelta
from itertools import chain, pairwise, zip_longest
from statistics import median

from sqlalchemy import select

from flyday.backfill.models import Gap
from flyday.database import db
from flyday.planner.record_schemas import MAX_RUN_DAYS
from flyday.reports.absence_schemas import (
    AbsenceCountsResponse,
    AbsenceReportResponse,
    GapCountsResponse,
)
from flyday.reports.shift_outcomes import (
    NO_REPLY,
    NO_SHIFT,
    NO_SHOW,
    SAID_NO,
    SICK,
    OutcomeRow,
    load_outcome_rows,
)
from flyday.rosters.quarters import ONE_DAY
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import match_members

# The days read before the period, to number the days of a swing that began earlier.
LOOKBACK_DAY_COUNT = MAX_RUN_DAYS
TOTAL_KEY = "total"


def list_month_starts(today: date, month_count: int) -> list[date]:
    month_starts = [today.replace(day=1)]
    while len(month_starts) < month_count:
        month_starts.insert(0, (month_starts[0] - ONE_DAY).replace(day=1))
    return month_starts


def count_outcomes(key: str, outcome_strings: Iterable[str]) -> AbsenceCountsResponse:
    outcomes = "".join(outcome_strings)
    return AbsenceCountsResponse(
        key=key,
        shift_count=len(outcomes) - outcomes.count(NO_SHIFT),
        no_count=outcomes.count(SAID_NO),
        no_show_count=outcomes.count(NO_SHOW),
        no_reply_count=outcomes.count(NO_REPLY),
        sick_count=outcomes.count(SICK),
    )


def count_by_crew(rows: list[OutcomeRow]) -> list[AbsenceCountsResponse]:
    outcomes_by_crew = defaultdict(list)
    for crew_name, outcomes in rows:
        outcomes_by_crew[crew_name].append(outcomes)
    crews = [count_outcomes(name, outcomes_by_crew[name]) for name in sorted(outcomes_by_crew)]
    return [crew for crew in crews if crew.shift_count > 0]


def count_by_month(rows: list[OutcomeRow], month_starts: list[date]) -> list[AbsenceCountsResponse]:
    start_indexes = [(month_start - month_starts[0]).days for month_start in month_starts]
    index_ranges = pairwise([*start_indexes, None])
    return [
        count_outcomes(str(month_start), (row.outcomes[start_index:end_index] for row in rows))
        for month_start, (start_index, end_index) in zip(month_starts, index_ranges, strict=True)
    ]


def list_swings(outcomes_with_lookback: str) -> list[str]:
    """Return each swing's outcomes. Its days before the period become NO_SHIFT, and so pad it."""
    lookback = outcomes_with_lookback[:LOOKBACK_DAY_COUNT]
    period = outcomes_with_lookback[LOOKBACK_DAY_COUNT:]
    swings = period.split()
    if not period.startswith(NO_SHIFT):
        earlier_day_count = len(lookback.rpartition(NO_SHIFT)[2])
        swings[0] = NO_SHIFT * earlier_day_count + swings[0]
    return swings


def count_by_swing_day(rows_with_lookback: list[OutcomeRow]) -> list[AbsenceCountsResponse]:
    swings = [swing for row in rows_with_lookback for swing in list_swings(row.outcomes)]
    return [
        count_outcomes(str(day_number), outcomes)
        for day_number, outcomes in enumerate(zip_longest(*swings, fillvalue=NO_SHIFT), start=1)
    ]


def load_fill_times(
    access: SiteAccess, month_starts: list[date], end_date: date
) -> dict[date, list[timedelta | None]]:
    """Return, by month, the time to fill each gap that needed cover; None if it stayed open."""
    gaps = db.session.execute(
        select(Gap.date, Gap.opened_at, Gap.filled_at).where(
            Gap.site_id == access.site.id,
            Gap.date.between(month_starts[0], end_date),
            Gap.status.in_(["open", "filled"]),
            match_members(Gap.member_id, access.visible_member_ids),
        )
    )
    fill_times: dict[date, list[timedelta | None]] = {start: [] for start in month_starts}
    for day, opened_at, filled_at in gaps:
        fill_times[day.replace(day=1)].append(filled_at - opened_at if filled_at else None)
    return fill_times


def count_gaps(key: str, fill_times: list[timedelta | None]) -> GapCountsResponse:
    fill_minutes = [time / timedelta(minutes=1) for time in fill_times if time is not None]
    return GapCountsResponse(
        key=key,
        gap_count=len(fill_times),
        filled_count=len(fill_minutes),
        median_fill_minutes=round(median(fill_minutes)) if fill_minutes else None,
    )


def build_absence_report(access: SiteAccess, month_count: int) -> AbsenceReportResponse:
    today = access.site.get_today()
    month_starts = list_month_starts(today, month_count)
    lookback_start_date = month_starts[0] - timedelta(days=LOOKBACK_DAY_COUNT)
    rows_with_lookback = load_outcome_rows(access, lookback_start_date, today)
    rows = [row._replace(outcomes=row.outcomes[LOOKBACK_DAY_COUNT:]) for row in rows_with_lookback]
    fill_times = load_fill_times(access, month_starts, today)
    return AbsenceReportResponse(
        start_date=month_starts[0],
        end_date=today,
        total=count_outcomes(TOTAL_KEY, (row.outcomes for row in rows)),
        by_crew=count_by_crew(rows),
        by_month=count_by_month(rows, month_starts),
        by_swing_day=count_by_swing_day(rows_with_lookback),
        gap_total=count_gaps(TOTAL_KEY, list(chain(*fill_times.values()))),
        gaps_by_month=[count_gaps(str(start), times) for start, times in fill_times.items()],
    )
