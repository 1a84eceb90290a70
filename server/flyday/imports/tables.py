"""Turns an uploaded file into headers and data rows."""

import re
from dataclasses import dataclass

from flyday.imports.csv_files import read_csv_sheet
from flyday.imports.errors import FileLimitError, UnreadableFileError
from flyday.imports.headers import count_known_headers
from flyday.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_FILE_BYTES, MAX_IMPORT_ROW_COUNT
from flyday.imports.merged_cells import fill_merged_cells
from flyday.imports.sheets import Sheet, SheetRow, create_row_limit_error
from flyday.imports.xlsx_files import read_xlsx_sheet
from flyday.request_guards import MEGABYTE

ZIP_SIGNATURE = b"PK\x03\x04"
# Both .xls files and password-protected .xlsx files are OLE compound files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
MIN_KNOWN_HEADER_COUNT = 2
PHONE_LIKE_PATTERN = re.compile(r"[+(]*\d[\d ()-]{7,}")
ABSENT_HEADER_ROW = SheetRow(number=0, cells=[])


@dataclass(frozen=True)
class Table:
    sheet: Sheet
    # One per column; empty for a column without a header.
    headers: list[str]
    rows: list[SheetRow]

    def list_column_values(self, column_index: int) -> list[str]:
        """Return the distinct non-empty cells of a column, in row order."""
        return list(dict.fromkeys(filter(None, (row.get_cell(column_index) for row in self.rows))))


def read_sheet(content: bytes, sheet_name: str | None) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        raise FileLimitError(
            f"This file is over {MAX_FILE_BYTES // MEGABYTE} MB, which is the limit. "
            "Copy just the crew list into a new file and import that."
        )
    if content.startswith(OLE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
        raise UnreadableFileError(
            "This workbook is protected with a password. In Excel, remove it under File, Info, "
            "Protect Workbook, then save and try again."
        )
    if content.startswith(OLE_SIGNATURE):
        raise UnreadableFileError(
            "This is an old Excel file (.xls). In Excel, choose Save As, then "
            "“Excel Workbook (.xlsx)”, and import that."
        )
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_sheet(content, sheet_name)
    return read_csv_sheet(content)


def find_header_row(rows: list[SheetRow]) -> SheetRow:
    """Return the row with the most known headers, or else the row above the first phone."""
    best_row = max(rows, key=lambda row: count_known_headers(row.cells))
    if count_known_headers(best_row.cells) >= MIN_KNOWN_HEADER_COUNT:
        return best_row
    for previous_row, row in zip([ABSENT_HEADER_ROW, *rows], rows, strict=False):
        if any(map(PHONE_LIKE_PATTERN.fullmatch, row.cells)):
            return previous_row
    return rows[0]


def read_table(content: bytes, sheet_name: str | None = None) -> Table:
    sheet = read_sheet(content, sheet_name)
    source = "This file" if sheet.name is None else f"The sheet “{sheet.name}”"
    if not sheet.rows:
        raise UnreadableFileError(f"{source} is empty. Choose one with your crew in it.")

    header_row = find_header_row(sheet.rows[:HEADER_SEARCH_ROW_COUNT])
    # A list that is laid out for printing repeats its header.
    rows = [
        row
        for row in sheet.rows
        if row.number > header_row.number and row.cells != header_row.cells
    ]
    if not rows:
        raise UnreadableFileError(f"{source} has no crew under its headings. Add a row for each.")
    if len(rows) > MAX_IMPORT_ROW_COUNT:
        raise create_row_limit_error()
    column_count = max(len(row.cells) for row in [header_row, *rows])
    headers = [header_row.get_cell(index) for index in range(column_count)]
    return Table(sheet, headers, fill_merged_cells(rows, sheet.merged_rows))
