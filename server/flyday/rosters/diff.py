"""Compares two sets of rows for the same quarter."""

from collections import Counter
from collections.abc import Iterator
from datetime import date, timedelta
from itertools import groupby, islice
from typing import NamedTuple, get_args

from flyday.rosters.day_codes import NOT_ROSTERED
from flyday.rosters.rows import MemberRow, RowChange
from flyday.rosters.schemas import ChangeKind, RosterChangeResponse, RosterDiffResponse

MAX_UNMERGED_CELL_COUNT = 50
PAGE_SIZE = 200


class ChangeRun(NamedTuple):
    row: RowChange
    start_index: int
    day_count: int


def list_row_changes(from_rows: list[MemberRow], to_rows: list[MemberRow]) -> list[RowChange]:
    """Return the rows that differ. A missing row counts as not rostered."""
    unmatched_rows = {row.member_id: row for row in from_rows}
    row_changes = []
    for row in to_rows:
        from_row = unmatched_rows.pop(row.member_id, None)
        from_day_codes = from_row.day_codes if from_row else NOT_ROSTERED * len(row.day_codes)
        if from_day_codes != row.day_codes:
            row_changes.append(RowChange(row.member_id, row.name, from_day_codes, row.day_codes))
    for row in unmatched_rows.values():
        empty_row = NOT_ROSTERED * len(row.day_codes)
        if row.day_codes != empty_row:
            row_changes.append(RowChange(row.member_id, row.name, row.day_codes, empty_row))
    return row_changes


def classify_change(from_day_code: str, to_day_code: str) -> ChangeKind:
    if from_day_code == NOT_ROSTERED:
        return "added"
    return "removed" if to_day_code == NOT_ROSTERED else "changed"


def count_cells_by_kind(row_changes: list[RowChange]) -> Counter[ChangeKind]:
    from_day_codes = "".join(row.from_day_codes for row in row_changes)
    to_day_codes = "".join(row.to_day_codes for row in row_changes)
    cell_counts: Counter[ChangeKind] = Counter()
    for (old, new), count in Counter(zip(from_day_codes, to_day_codes, strict=True)).items():
        if old != new:
            cell_counts[classify_change(old, new)] += count
    return cell_counts


def count_changed_cells(row_changes: list[RowChange]) -> int:
    return count_cells_by_kind(row_changes).total()


def list_changed_dates(quarter_start: date, from_day_codes: str, to_day_codes: str) -> list[date]:
    return [
        quarter_start + timedelta(days=day_index)
        for day_index, (old, new) in enumerate(zip(from_day_codes, to_day_codes, strict=True))
        if old != new
    ]


def iterate_runs(row: RowChange, kind: ChangeKind, merges_days: bool) -> Iterator[ChangeRun]:
    """Yield the row's changes of one kind. merges_days joins adjacent cells that change alike."""
    end_index = 0
    for (old, new), cells in groupby(zip(row.from_day_codes, row.to_day_codes, strict=True)):
        start_index, end_index = end_index, end_index + len(list(cells))
        if old == new or classify_change(old, new) != kind:
            continue
        if merges_days:
            yield ChangeRun(row, start_index, end_index - start_index)
        else:
            yield from (ChangeRun(row, index, 1) for index in range(start_index, end_index))


def build_change(quarter_start: date, run: ChangeRun) -> RosterChangeResponse:
    from_day_code = run.row.from_day_codes[run.start_index]
    to_day_code = run.row.to_day_codes[run.start_index]
    return RosterChangeResponse(
        kind=classify_change(from_day_code, to_day_code),
        member_id=run.row.member_id,
        member_name=run.row.name,
        start_date=quarter_start + timedelta(days=run.start_index),
        end_date=quarter_start + timedelta(days=run.start_index + run.day_count - 1),
        from_day_code=from_day_code,
        to_day_code=to_day_code,
    )


def build_diff(
    quarter_start: date, row_changes: list[RowChange], offset: int = 0
) -> RosterDiffResponse:
    """Return the totals and the page of changes at offset, ordered by kind, name and date."""
    row_changes = sorted(row_changes, key=lambda row_change: row_change.name.casefold())
    cell_counts = count_cells_by_kind(row_changes)
    merges_days = cell_counts.total() > MAX_UNMERGED_CELL_COUNT
    runs = (
        run
        for kind in get_args(ChangeKind)
        if cell_counts[kind]
        for row in row_changes
        for run in iterate_runs(row, kind, merges_days)
    )
    page = list(islice(runs, offset, offset + PAGE_SIZE))
    return RosterDiffResponse(
        changed_cell_count=cell_counts["changed"],
        added_cell_count=cell_counts["added"],
        removed_cell_count=cell_counts["removed"],
        changes=[build_change(quarter_start, run) for run in page],
        next_offset=offset + PAGE_SIZE if next(runs, None) else None,
    )
