import pytest

from flyday.imports.errors import FileLimitError, UnreadableFileError
from flyday.imports.tables import read_table
from flyday.imports.xlsx_limits import validate_large_part, validate_small_part
from tests.imports.factories import AMY_CELLS, HEADER_CELLS, create_xlsx, replace_sheet_xml

AMY_XLSX = create_xlsx(Crew=[HEADER_CELLS, AMY_CELLS])
SHEET_PART_NAME = "xl/worksheets/sheet1.xml"


def test_single_row_of_200000_cells_is_refused():
    row = b"<row>" + b"<c/>" * 200_000 + b"</row>"
    content = replace_sheet_xml(AMY_XLSX, b"</sheetData>", row + b"</sheetData>")

    with pytest.raises(FileLimitError):
        read_table(content)


def test_200000_cells_in_rows_of_200_are_read():
    rows = (b"<row>" + b"<c/>" * 200 + b"</row>") * 1000
    content = replace_sheet_xml(AMY_XLSX, b"</sheetData>", rows + b"</sheetData>")

    assert read_table(content).rows[0].cells == AMY_CELLS


def test_cell_limit_counts_cells_with_a_namespace_prefix():
    rows = (b"<x:row>" + b"<x:c/>" * 1000 + b"</x:row>") * 421

    with pytest.raises(FileLimitError):
        validate_large_part(SHEET_PART_NAME, b"<x:sheetData>" + rows + b"</x:sheetData>")


def create_attributes(attribute_count):
    return b"".join(b' a%d=""' % index for index in range(attribute_count))


@pytest.mark.parametrize(
    ("row_count", "attribute_count"),
    [(1, 400_000), (200, 2000), (1700, 900)],
    ids=["long tag", "many names", "many attributes"],
)
def test_sheet_with_too_many_attributes_is_refused(row_count, attribute_count):
    rows = b"<row%b/>" % create_attributes(attribute_count) * row_count

    with pytest.raises(FileLimitError):
        validate_large_part(SHEET_PART_NAME, b"<sheetData>" + rows + b"</sheetData>")


@pytest.mark.parametrize("row_count", [0, 200_000])
def test_xml_entity_is_refused(row_count):
    content = replace_sheet_xml(
        AMY_XLSX, b"<worksheet", b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet'
    )
    content = replace_sheet_xml(content, b"</sheetData>", b"<row/>" * row_count + b"</sheetData>")

    with pytest.raises(UnreadableFileError):
        read_table(content)


def test_xml_entity_is_refused_in_utf_16():
    part = '<!DOCTYPE a [<!ENTITY b "c">]><a/>'.encode("utf-16")

    with pytest.raises(ValueError, match="DOCTYPE"):
        validate_small_part(part)


def test_inline_string_keeps_markup_characters():
    cells = ['Amy "A" <Wu> & Co', "0412 345 678", "</t></is>", "007"]

    assert read_table(create_xlsx(Crew=[HEADER_CELLS, cells])).rows[0].cells == cells
