"""A sheet as rows of text, whichever file format it came from."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from itertools import islice
from sys import intern

from flyday.cell_text import clean_text
from flyday.cooperation import iterate_cooperatively
from flyday.imports.errors import FileLimitError
from flyday.imports.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_CELL_LENGTH,
    MAX_IMPORT_COLUMN_COUNT,
    MAX_IMPORT_ROW_COUNT,
    MAX_SCANNED_ROW_NUMBER,
)

RawRow = Sequence[object]
# The last row number of each merged cell, by its first row number and column index.
MergedRows = dict[tuple[int, int], int]


@dataclass(frozen=True)
class SheetRow:
    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    workbook_sheet_names: list[str]
    # Non-empty rows only.
    rows: list[SheetRow]
    has_unscanned_rows: bool
    merged_rows: MergedRows = field(default_factory=dict)


def format_cell(value: object) -> str:
    match value:
        case str():
            return clean_text(value[:MAX_CELL_LENGTH])
        case None:
            return ""
        case datetime():
            return value.date().isoformat()
        case float() if value.is_integer():
            return str(int(value))
        case _:
            return str(value)


def format_cells(raw_row: RawRow) -> list[str]:
    # A workbook stores repeated text once. Interning keeps that from multiplying in memory.
    return [intern(format_cell(value)) for value in raw_row[:MAX_IMPORT_COLUMN_COUNT]]


def format_leading_rows(raw_rows: Iterable[RawRow]) -> list[list[str]]:
    return [format_cells(raw_row) for raw_row in islice(raw_rows, HEADER_SEARCH_ROW_COUNT)]


def create_row_limit_error() -> FileLimitError:
    return FileLimitError(
        f"This file has more than {MAX_IMPORT_ROW_COUNT:,} rows, which is the limit. "
        "Split it into smaller files and import them one at a time."
    )


def build_sheet(raw_rows: Iterator[RawRow], name: str | None, sheet_names: list[str]) -> Sheet:
    rows: list[SheetRow] = []
    scanned_rows = iterate_cooperatively(islice(raw_rows, MAX_SCANNED_ROW_NUMBER))
    for row_number, raw_row in enumerate(scanned_rows, start=1):
        if any(raw_row[MAX_IMPORT_COLUMN_COUNT:]):
            raise FileLimitError(
                f"Row {row_number:,} has more than {MAX_IMPORT_COLUMN_COUNT} columns, which is "
                "the limit. Delete the columns you don't need and try again."
            )
        cells = format_cells(raw_row)
        if any(cells):
            rows.append(SheetRow(row_number, cells))
        if len(rows) > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise create_row_limit_error()
    return Sheet(name, sheet_names, rows, has_unscanned_rows=next(raw_rows, None) is not None)
