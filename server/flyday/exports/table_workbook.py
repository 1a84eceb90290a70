"""A plain table as a workbook with a frozen, filterable header."""

from dataclasses import replace
from datetime import date

from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from flyday.cooperation import iterate_cooperatively
from flyday.exports.sheet_xml import CellValue
from flyday.exports.workbooks import (
    DATE_FORMAT,
    GRID_BORDER,
    NAVY,
    TEXT_FORMAT,
    WHITE,
    CellStyle,
    SheetWriter,
)

MIN_COLUMN_WIDTH = 16
MAX_COLUMN_WIDTH = 44
COLUMN_PADDING = 2
HEADER_ROW_HEIGHT = 48

TEXT_STYLE = CellStyle(font_size=11, overflow="wrap", border=GRID_BORDER, number_format=TEXT_FORMAT)
DATE_STYLE = replace(TEXT_STYLE, number_format=DATE_FORMAT)
HEADER_STYLE = replace(TEXT_STYLE, fill_color=NAVY, text_color=WHITE, is_bold=True)


def measure_column_width(values: list[CellValue]) -> float:
    text_length = max((len(str(value or "")) for value in values), default=0)
    return min(max(text_length + COLUMN_PADDING, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)


def build_table_workbook(title: str, rows: list[list[CellValue]]) -> bytes:
    """The first of rows is the header."""
    headers, *data_rows = rows
    widths = [measure_column_width(values) for _, *values in zip(*rows, strict=True)]
    writer = SheetWriter(title, widths)
    writer.set_up_printing(Worksheet.PAPERSIZE_A4, header_row_count=1)
    writer.sheet.freeze_panes = "B2"
    writer.sheet.auto_filter.ref = f"A1:{get_column_letter(len(headers))}{len(rows)}"
    # In rows that the user adds, a phone keeps its leading zero and 2/1 does not become a date.
    for column in writer.sheet.column_dimensions.values():
        column.number_format = TEXT_FORMAT

    writer.append_row([(header, HEADER_STYLE) for header in headers], HEADER_ROW_HEIGHT)
    for row in iterate_cooperatively(data_rows):
        writer.append_row(
            [(value, DATE_STYLE if isinstance(value, date) else TEXT_STYLE) for value in row]
        )
    return writer.save_bytes()
