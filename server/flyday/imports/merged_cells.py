"""A workbook stores a merged cell's value only in its first row."""

import re
from dataclasses import replace

from openpyxl.worksheet.cell_range import CellRange

from flyday.cooperation import iterate_cooperatively
from flyday.imports.sheets import MergedRows, SheetRow

# openpyxl's read-only mode does not report merged cells.
MERGE_CELL_PATTERN = re.compile(rb'mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"')


def find_merged_rows(sheet_xml: bytes) -> MergedRows:
    references = iterate_cooperatively(MERGE_CELL_PATTERN.findall(sheet_xml))
    cell_ranges = (CellRange(reference.decode()) for reference in references)
    return {(cells.min_row, cells.min_col - 1): cells.max_row for cells in cell_ranges}


def fill_merged_cells(rows: list[SheetRow], merged_rows: MergedRows) -> list[SheetRow]:
    """Repeat each merged cell that starts in rows in the later rows that it spans."""
    if not merged_rows:
        return rows
    column_indexes = range(max(len(row.cells) for row in rows))
    filled_rows = [
        replace(row, cells=list(map(row.get_cell, column_indexes)))
        for row in iterate_cooperatively(rows)
    ]
    for column_index in iterate_cooperatively(column_indexes):
        text, last_row_number = "", 0
        for row in filled_rows:
            if row.number <= last_row_number:
                row.cells[column_index] = text
            else:
                text = row.cells[column_index]
                last_row_number = merged_rows.get((row.number, column_index), row.number)
    return filled_rows
