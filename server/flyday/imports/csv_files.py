import csv
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from flyday.imports.errors import UnreadableFileError
from flyday.imports.headers import get_best_header_count
from flyday.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_COLUMN_COUNT
from flyday.imports.sheets import Sheet, build_sheet
from flyday.spreadsheets import unescape_csv_text

DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 64 * 1024
NOT_UTF8_MESSAGE = (
    "This file isn't UTF-8 text, so names could come out wrong. In Excel, choose Save As, then "
    "“CSV UTF-8” or “Excel Workbook (.xlsx)”."
)


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise UnreadableFileError(NOT_UTF8_MESSAGE) from error


def choose_delimiter(text: str) -> str:
    """Choose the delimiter that reveals the most known headers, then the most cells.

    csv.Sniffer is misled by title rows and by the separators inside a tickets cell.
    """
    sample_lines = text[:DELIMITER_SAMPLE_LENGTH].splitlines()
    lines = list(islice(filter(None, sample_lines), HEADER_SEARCH_ROW_COUNT))

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = [line.split(delimiter, MAX_IMPORT_COLUMN_COUNT) for line in lines]
        return get_best_header_count(rows), sum(map(len, rows))

    return max(DELIMITERS, key=score_delimiter)


def iterate_csv_rows(text: str) -> Iterator[list[str]]:
    # Without strict, an unclosed quote would silently merge the remaining rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=None),
        delimiter=choose_delimiter(text),
        skipinitialspace=True,
        strict=True,
    )
    row_number = 1
    try:
        for cells in reader:
            yield list(map(unescape_csv_text, cells))
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            f'Row {row_number:,} has a stray quotation mark (") or a very long cell. '
            "Fix that row, or save the file as an Excel Workbook (.xlsx)."
        ) from error


def read_csv_sheet(content: bytes) -> Sheet:
    return build_sheet(iterate_csv_rows(decode_text(content)), name=None, sheet_names=[])
