import tracemalloc
from contextlib import suppress

import pytest

from flyday.imports.errors import FileLimitError
from flyday.imports.tables import read_table
from tests.imports.factories import (
    AMY_CELLS,
    AMY_LINE,
    HEADER,
    HEADER_CELLS,
    create_crew_csv,
    create_csv,
    create_xlsx,
    replace_sheet_xml,
)

MEGABYTE = 1024 * 1024
CLEAN_TEXT = f"{HEADER}\nZoë Ngā,0412 345 678,Fitter,A crew\n"
OLE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
AMY_XLSX = create_xlsx(Crew=[HEADER_CELLS, AMY_CELLS])

EQUIVALENT_TEXTS = {
    "clean": CLEAN_TEXT,
    "byte order mark": "\ufeff" + CLEAN_TEXT,
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n"),
    "CR": CLEAN_TEXT.replace("\n", "\r"),
    "semicolons": CLEAN_TEXT.replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "header case and spacing": CLEAN_TEXT.replace(HEADER, " NAME , Phone\u00a0,ROLE,  Crew"),
    "title rows": "Red Hill Mine, crew list\nUpdated 5 March\n\n" + CLEAN_TEXT.replace(",", ";"),
    "empty rows": CLEAN_TEXT.replace("\n", "\n,,,\n\n"),
    "empty columns": CLEAN_TEXT.replace(",", ",,"),
    "repeated header": f"{CLEAN_TEXT}{HEADER}\n",
    "decomposed accents": CLEAN_TEXT.replace("ë", "e\u0308"),
    "invisible characters": CLEAN_TEXT.replace(
        "0412 345 678", "\u202a0412\u00a0345\u200b678\u202c"
    ),
    "NUL": CLEAN_TEXT.replace("Fitter", "Fit\0ter"),
    "phone as a decimal": CLEAN_TEXT.replace("0412 345 678", "412345678.0"),
    "phone with grouping": CLEAN_TEXT.replace("0412 345 678", '"412,345,678"'),
}

REFUSED_FILES = {
    "empty": (b"", 422, "This file is empty"),
    "header only": (HEADER.encode(), 422, "no crew under its headings"),
    "Windows-1252": (f"{HEADER}\nZoë".encode("cp1252"), 422, "“CSV UTF-8”"),
    "UTF-16": (CLEAN_TEXT.encode("utf-16"), 422, "“CSV UTF-8”"),
    "unclosed quote": (create_csv(HEADER, f'"{AMY_LINE}', AMY_LINE), 422, "Row 2 has a stray"),
    "xls": (OLE_SIGNATURE, 422, "old Excel file (.xls)"),
    "encrypted": (OLE_SIGNATURE + "EncryptedPackage".encode("utf-16-le"), 422, "password"),
    "truncated xlsx": (AMY_XLSX[:900], 422, "damaged"),
    "malformed XML": (replace_sheet_xml(AMY_XLSX, b"</sheetData>", b"<"), 422, "damaged"),
    "2,001 rows": (create_crew_csv(2001), 413, "more than 2,000 rows"),
    "201 columns": (create_csv(HEADER + ",x" * 197, AMY_LINE), 413, "more than 200 columns"),
    "just over 5 MB": (b"x" * (5 * MEGABYTE + 1), 413, "5 MB"),
    "far over 5 MB": (b"x" * (6 * MEGABYTE), 413, "5 MB"),
}


def summarize_rows(preview):
    fields = ("name", "phone", "role", "crewName", "errors")
    return [tuple(row[field] for field in fields) for row in preview["rows"]]


def measure_peak_megabytes(content):
    tracemalloc.start()
    with suppress(FileLimitError):
        read_table(content)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes / MEGABYTE


@pytest.mark.parametrize("variant", EQUIVALENT_TEXTS)
def test_saved_variant_reads_like_a_clean_file(importer, variant):
    preview = importer.preview_file(EQUIVALENT_TEXTS[variant].encode())

    assert summarize_rows(preview) == [("Zoë Ngā", "+61412345678", "Fitter", "A crew", [])]


@pytest.mark.parametrize("variant", REFUSED_FILES)
def test_unreadable_file_is_refused_with_its_cause(importer, variant):
    content, expected_status, expected_text = REFUSED_FILES[variant]

    response = importer.post_file("preview", content)

    assert response.status_code == expected_status
    assert expected_text in response.json["message"]


def test_row_numbers_count_title_and_empty_rows(importer):
    content = create_xlsx(Crew=[["Crew list"], [], HEADER_CELLS, [], AMY_CELLS])

    assert importer.preview_file(content)["rows"][0]["rowNumber"] == 5


@pytest.mark.parametrize("number", [412345678, 61412345678, 412345678.0])
def test_xlsx_phone_stored_as_a_number_is_normalized(importer, number):
    content = create_xlsx(Crew=[HEADER_CELLS, ["Amy Wu", number, "Fitter", "A crew"]])

    assert importer.preview_file(content)["rows"][0]["phone"] == "+61412345678"


def test_default_sheet_is_the_one_with_crew_headers(importer):
    content = create_xlsx(Cover=[["Red Hill Mine"]], Crew=[HEADER_CELLS, AMY_CELLS])

    preview = importer.preview_file(content)

    assert (preview["sheetName"], preview["sheetNames"]) == ("Crew", ["Cover", "Crew"])


def test_sheet_name_selects_another_sheet(importer):
    bob_cells = ["Bob Li", "0412 000 111", "Rigger", "B crew"]
    content = create_xlsx(Days=[HEADER_CELLS, AMY_CELLS], Nights=[HEADER_CELLS, bob_cells])

    response = importer.post_file("preview", content, sheetName="Nights")

    assert response.json["rows"][0]["name"] == "Bob Li"


def test_unknown_sheet_name_is_refused(importer):
    response = importer.post_file("preview", AMY_XLSX, sheetName="Missing")

    assert list(response.json["fieldErrors"]) == ["sheetName"]


def test_understated_sheet_dimension_hides_no_cells():
    content = replace_sheet_xml(AMY_XLSX, b'ref="A1:D2"', b'ref="A1"')

    assert read_table(content).rows[0].cells == AMY_CELLS


def test_zip_bomb_is_refused_without_unzipping():
    content = replace_sheet_xml(AMY_XLSX, b"<sheetData>", b"<sheetData>" + b" " * (51 * MEGABYTE))

    with pytest.raises(FileLimitError) as error_info:
        read_table(content)

    assert "more than 50 MB" in error_info.value.message
    assert measure_peak_megabytes(content) < 1


def test_sheet_with_millions_of_cells_is_refused_before_parsing():
    content = replace_sheet_xml(AMY_XLSX, b"</row>", b"<c/>" * 1_000_000 + b"</row>")

    with pytest.raises(FileLimitError) as error_info:
        read_table(content)

    assert "too many cells" in error_info.value.message


def test_million_empty_rows_are_read_in_bounded_memory():
    empty_rows = b"".join(b'<row r="%d" ht="15"/>' % number for number in range(3, 1_000_003))
    content = replace_sheet_xml(AMY_XLSX, b"</sheetData>", empty_rows + b"</sheetData>")

    table = read_table(content)

    assert [row.cells for row in table.rows] == [AMY_CELLS]
    assert measure_peak_megabytes(content) < 100


def test_preview_says_when_distant_rows_were_not_read(importer):
    content = create_csv(HEADER, AMY_LINE, "\n" * 20_000, AMY_LINE)

    assert "Nothing below row 20,000 was read" in importer.preview_file(content)["notice"]
