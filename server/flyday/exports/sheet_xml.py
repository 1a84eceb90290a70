"""Serializes worksheet rows, which openpyxl's own writer takes seconds to do for a large roster."""

import re
from datetime import date
from functools import lru_cache
from io import BytesIO
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl.utils import get_column_letter

from flyday.cooperation import iterate_cooperatively
from flyday.spreadsheets import EXCEL_EPOCH

SHEET_PART_NAME = "xl/worksheets/sheet1.xml"
SHEET_DATA_PATTERN = re.compile(rb"(?<=<sheetData>).*(?=</sheetData>)")
XML_ILLEGAL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

CellValue = str | int | date | None


@lru_cache
def escape_xml_text(text: str) -> str:
    return escape(XML_ILLEGAL_CHARACTER_PATTERN.sub("", text))


def build_cell_xml(reference: str, value: CellValue, style_id: int) -> str:
    """Text becomes an inline string, which a spreadsheet never evaluates as a formula."""
    attributes = f'r="{reference}" s="{style_id}"'
    if isinstance(value, str):
        text_xml = f'<t xml:space="preserve">{escape_xml_text(value)}</t>'
        return f'<c {attributes} t="inlineStr"><is>{text_xml}</is></c>'
    if value is None:
        return f"<c {attributes}/>"
    number = (value - EXCEL_EPOCH).days if isinstance(value, date) else value
    return f"<c {attributes}><v>{number}</v></c>"


def build_row_xml(row_number: int, cells: list[tuple[CellValue, int]], height: int | None) -> str:
    """cells holds each value with its style id. A height of None fits the content."""
    cells_xml = "".join(
        build_cell_xml(f"{get_column_letter(column_number)}{row_number}", value, style_id)
        for column_number, (value, style_id) in enumerate(cells, start=1)
    )
    height_attributes = f' ht="{height}" customHeight="1"' if height else ""
    return f'<row r="{row_number}"{height_attributes}>{cells_xml}</row>'


def insert_rows(workbook_file: BytesIO, rows_xml: list[str]) -> bytes:
    """Return a copy of the saved workbook with rows_xml as the data of its only sheet."""
    output = BytesIO()
    with ZipFile(workbook_file) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for part_name in source.namelist():
            if part_name != SHEET_PART_NAME:
                target.writestr(part_name, source.read(part_name))
        prefix, suffix = SHEET_DATA_PATTERN.split(source.read(SHEET_PART_NAME), maxsplit=1)
        with target.open(SHEET_PART_NAME, "w") as sheet_part:
            sheet_part.write(prefix)
            for row_xml in iterate_cooperatively(rows_xml):
                sheet_part.write(row_xml.encode())
            sheet_part.write(suffix)
    return output.getvalue()
