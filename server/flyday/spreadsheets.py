"""File downloads, and CSV whose text a spreadsheet program does not evaluate."""

import csv
import re
from collections.abc import Iterable
from datetime import date
from io import BytesIO, StringIO

from apiflask import FileSchema
from flask import Response, send_file

# A spreadsheet stores a date as the number of days since this one.
EXCEL_EPOCH = date(1899, 12, 30)
CSV_MEDIA_TYPE = "text/csv"
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# The schema for a download route's output decorator.
FILE_SCHEMA = FileSchema()

# Leading apostrophes are part of the pattern so that unescape_csv_text is an exact inverse.
EVALUATED_TEXT_PATTERN = re.compile(
    r"""'*\s*(?:
        [=+\-@]                     # a formula
        | (?:0\d+|\d{12,})$         # digits that a number would lose
        | \d+(?:[./:eE-]\d+)+$      # text such as 2/1, which would become a date or a number
    )""",
    re.VERBOSE,
)

CsvValue = str | int | float | date | None


def escape_csv_text(text: str) -> str:
    return f"'{text}" if EVALUATED_TEXT_PATTERN.match(text) else text


def unescape_csv_text(text: str) -> str:
    return text[1:] if text.startswith("'") and EVALUATED_TEXT_PATTERN.match(text) else text


def build_csv(rows: Iterable[Iterable[CsvValue]]) -> bytes:
    """Encode rows with the byte order mark that Excel needs. Pass dates as date, not as str."""
    output = StringIO()
    csv.writer(output).writerows(
        [escape_csv_text(value) if isinstance(value, str) else value for value in row]
        for row in rows
    )
    return output.getvalue().encode("utf-8-sig")


def send_download(content: bytes, media_type: str, file_name: str) -> Response:
    """file_name must not contain user text. The app names the saved file itself."""
    return send_file(BytesIO(content), media_type, as_attachment=True, download_name=file_name)


def send_csv(rows: Iterable[Iterable[CsvValue]], file_name: str) -> Response:
    return send_download(build_csv(rows), CSV_MEDIA_TYPE, file_name)
