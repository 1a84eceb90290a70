from collections.abc import Iterator
from contextlib import closing
from dataclasses import replace
from typing import TYPE_CHECKING, cast

from openpyxl import Workbook
from openpyxl.reader.excel import ExcelReader

from flyday.errors import ApiError, FieldError
from flyday.imports.errors import UnreadableFileError
from flyday.imports.headers import get_best_header_count
from flyday.imports.merged_cells import find_merged_rows
from flyday.imports.sheets import RawRow, Sheet, build_sheet, format_leading_rows
from flyday.imports.xlsx_archives import decompress_archive

if TYPE_CHECKING:
    from openpyxl.worksheet._read_only import ReadOnlyWorksheet

MAX_COMPARED_SHEET_COUNT = 20


def iterate_sheet_rows(workbook: Workbook, sheet_name: str) -> Iterator[RawRow]:
    worksheet = cast("ReadOnlyWorksheet", workbook[sheet_name])
    # Some programs declare a wrong size, which would hide cells or pad the sheet.
    worksheet.reset_dimensions()
    return iter(worksheet.values)


def choose_sheet_name(workbook: Workbook, sheet_names: list[str]) -> str:
    """Choose the first of the sheets with the most known headers."""

    def score_sheet(sheet_name: str) -> int:
        return get_best_header_count(format_leading_rows(iterate_sheet_rows(workbook, sheet_name)))

    return max(sheet_names[:MAX_COMPARED_SHEET_COUNT], key=score_sheet)


def read_sheet_xml(reader: ExcelReader, sheet_name: str) -> bytes:
    part_names = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
    return reader.archive.read(part_names[sheet_name])


def read_workbook_sheet(reader: ExcelReader, requested_name: str | None) -> Sheet:
    workbook = reader.wb
    sheet_names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    sheet_name = requested_name or choose_sheet_name(workbook, sheet_names)
    if sheet_name not in sheet_names:
        raise FieldError("sheetName", "That sheet isn't in this workbook. Pick another.")
    sheet = build_sheet(iterate_sheet_rows(workbook, sheet_name), sheet_name, sheet_names)
    return replace(sheet, merged_rows=find_merged_rows(read_sheet_xml(reader, sheet_name)))


def read_xlsx_sheet(content: bytes, sheet_name: str | None) -> Sheet:
    try:
        archive = decompress_archive(content)
        reader = ExcelReader(archive, read_only=True, data_only=True, keep_links=False)
        reader.read()
        with closing(reader.wb):
            return read_workbook_sheet(reader, sheet_name)
    except ApiError:
        raise
    # openpyxl has no exception type for a malformed workbook; it raises whatever its parsers do.
    except Exception as error:
        raise UnreadableFileError(
            "This file is damaged or isn't an Excel workbook. Open it in your spreadsheet "
            "program, save a copy as an Excel Workbook (.xlsx) and import the copy."
        ) from error
