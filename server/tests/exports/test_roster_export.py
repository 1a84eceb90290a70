from datetime import date

import pytest

from tests.exports.downloads import download_csv_rows, download_sheet
from tests.factories import create_crew_member, create_site
from tests.rosters.factories import edit_roster, publish_roster

QUARTER_START = date(2027, 7, 1)


@pytest.fixture
def amy(site):
    return create_crew_member(site, name="Amy Wu")


@pytest.fixture
def version(site, amy):
    bob = create_crew_member(site, name="Bob Li", crew_name="B crew")
    return publish_roster(site, QUARTER_START, {amy: "DNOTLS", bob: "DDD"})


@pytest.fixture
def sheet(client, site, version):
    return download_sheet(client, site, "roster", versionId=version.id)


def get_day_cells(sheet, label):
    return next(row[2:] for row in sheet.iter_rows() if row[0].value == label)


def get_day_values(sheet, label, day_count):
    return [cell.value for cell in get_day_cells(sheet, label)[:day_count]]


def test_csv_has_a_column_for_each_day_of_the_quarter(client, site, version):
    header, amy_row, _ = download_csv_rows(client, site, "roster", versionId=version.id)

    assert (header[3], header[-1], len(header)) == ("2027-07-01", "2027-09-30", 95)
    assert amy_row[:10] == ["Amy Wu", "Fitter", "A crew", "D", "N", "O", "T", "L", "S", ""]


def test_earlier_version_exports_as_it_was_published(client, site, amy, version):
    publish_roster(site, QUARTER_START, {amy: "O"})

    assert download_csv_rows(client, site, "roster", versionId=version.id)[1][3] == "D"


def test_draft_is_labelled_as_a_draft(client, site, amy, version):
    edit_roster(site, QUARTER_START, {amy: "O"})

    sheet = download_sheet(client, site, "roster", quarterStart=QUARTER_START)

    assert sheet["A2"].value.startswith("DRAFT 2, not published")
    assert get_day_values(sheet, "Amy Wu", 2) == ["O", "N"]


def test_version_of_another_site_is_not_found(client, owner, version):
    response = client.get(f"/sites/{create_site(owner).id}/export/roster?versionId={version.id}")

    assert response.status_code == 404


def test_xlsx_names_the_site_quarter_and_version(sheet):
    assert sheet["A1"].value == "Red Hill Mine roster · Q3 Jul–Sep 2027"
    assert sheet["A2"].value.startswith("Version 1, published by Morgan Reid on ")


def test_xlsx_cells_are_lettered(sheet):
    assert get_day_values(sheet, "Amy Wu", 7) == ["D", "N", "O", "T", "L", "S", None]


def test_xlsx_gives_each_day_type_its_own_colour(sheet):
    assert len({cell.fill.fgColor.rgb for cell in get_day_cells(sheet, "Amy Wu")[:6]}) == 6


def test_xlsx_counts_the_site_by_shift(sheet):
    headcounts = [get_day_values(sheet, label, 4) for label in ("On site", "Days", "Nights")]

    assert headcounts == [[2, 2, 1, 0], [2, 1, 1, 0], [0, 1, 0, 0]]


def test_xlsx_counts_each_crew(sheet):
    assert get_day_values(sheet, "A crew · 1", 3) == [1, 1, 0]


def test_xlsx_has_a_legend(sheet):
    legend = "".join(cell.value or "" for cell in sheet[3])

    assert legend == "D DaysN NightsO OffT TravelL LeaveS Sick"


def test_xlsx_freezes_names_and_dates(sheet):
    assert sheet.freeze_panes == "C8"


def test_xlsx_prints_one_page_wide_with_headers_on_every_page(sheet):
    assert sheet.sheet_properties.pageSetUpPr.fitToPage
    assert (sheet.page_setup.orientation, sheet.page_setup.fitToHeight) == ("landscape", 0)
    assert sheet.print_title_rows == "$1:$7"
