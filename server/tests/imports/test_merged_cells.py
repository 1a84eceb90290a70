from io import BytesIO

from openpyxl import load_workbook

from flyday.imports.tables import read_table
from tests.imports.factories import AMY_CELLS, HEADER_CELLS, create_xlsx

BEN_CELLS = ["Ben Li", "0412 345 679", "Rigger"]
CAT_CELLS = ["Cat Ng", "0412 345 670", "Driller"]


def merge_cells(content, sheet_name, cell_range):
    workbook = load_workbook(BytesIO(content))
    workbook[sheet_name].merge_cells(cell_range)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def list_crew_names(content):
    return [row.get_cell(3) for row in read_table(content).rows]


def test_merged_cell_counts_for_each_row_that_it_spans():
    content = create_xlsx(Crew=[HEADER_CELLS, AMY_CELLS, BEN_CELLS, CAT_CELLS])

    assert list_crew_names(merge_cells(content, "Crew", "D2:D3")) == ["A crew", "A crew", ""]


def test_merged_cell_adds_no_member_for_an_empty_row():
    content = create_xlsx(Crew=[HEADER_CELLS, AMY_CELLS, [], BEN_CELLS])

    assert list_crew_names(merge_cells(content, "Crew", "D2:D9")) == ["A crew", "A crew"]


def test_merged_header_is_not_repeated_as_a_value():
    content = create_xlsx(Crew=[HEADER_CELLS, BEN_CELLS])

    assert list_crew_names(merge_cells(content, "Crew", "D1:D2")) == [""]


def test_merged_cell_of_another_sheet_is_ignored():
    content = create_xlsx(Notes=[["Updated weekly"]], Crew=[HEADER_CELLS, AMY_CELLS, BEN_CELLS])

    assert list_crew_names(merge_cells(content, "Notes", "D2:D3")) == ["A crew", ""]
