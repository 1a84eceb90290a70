from datetime import date

import pytest

from tests.exports.downloads import download_csv_rows, download_export, download_sheet
from tests.factories import create_crew_member, create_site
from tests.imports.factories import ImportClient
from tests.sites.factories import create_crew_ticket, create_linked_member, create_required_ticket


def create_edge_case_crew(site):
    formula = create_crew_member(site, name="=1+1", role="@lead", crew_name="007")
    namesake = create_crew_member(site, name="Zoë O'Neil", parent_id=formula.id, crew_name="2/1")
    create_crew_member(site, name="Zoë O'Neil", phone="+6421234567", role='Fitter, "leading"')
    create_crew_member(site, name="'=quoted", parent_id=namesake.id)
    create_required_ticket(formula, 'Rigging, "basic"; A|B')
    create_required_ticket(formula, "CPR")
    create_crew_ticket(formula, "CPR", date(2028, 6, 1))
    create_crew_ticket(namesake, "Mobile")


def test_crew_csv_lists_members_with_ticket_expiries(client, site):
    lead = create_crew_member(site, name="Amy Wu", phone="+61412345678")
    create_crew_member(site, name="Bob Li", phone="+61412345679", parent_id=lead.id)
    create_required_ticket(lead, "CPR")
    create_crew_ticket(lead, "CPR", date(2028, 6, 1))

    assert download_csv_rows(client, site, "crew") == [
        ["Name", "Mobile", "Role", "Crew", "Reports to", "Required tickets", "CPR expiry"],
        ["Amy Wu", "'+61412345678", "Fitter", "A crew", "", "CPR", "2028-06-01"],
        ["Bob Li", "'+61412345679", "Fitter", "A crew", "Amy Wu", "", ""],
    ]


@pytest.mark.parametrize("kind", ["crew", "roster"])
def test_formula_name_stays_text_in_csv(client, site, kind):
    create_crew_member(site, name="=1+1")

    assert download_csv_rows(client, site, kind)[1][0] == "'=1+1"


@pytest.mark.parametrize("kind", ["crew", "roster"])
def test_formula_name_stays_text_in_xlsx(client, site, kind):
    create_crew_member(site, name="=1+1")

    cell = download_sheet(client, site, kind)["A"][-1]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_control_character_in_a_name_is_left_out_of_xlsx(client, site):
    create_crew_member(site, name="Amy\x07 Wu")

    assert download_sheet(client, site, "crew")["A2"].value == "Amy Wu"


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_exported_crew_imports_into_an_empty_site_unchanged(client, owner, site, file_format):
    create_edge_case_crew(site)
    empty_site = create_site(owner)

    content = download_export(client, site, "crew", format=file_format)
    ImportClient(client, empty_site).commit_file(content)

    expected_rows = download_csv_rows(client, site, "crew")
    assert sorted(download_csv_rows(client, empty_site, "crew")) == sorted(expected_rows)


@pytest.mark.parametrize("kind", ["crew", "roster"])
def test_supervisor_exports_only_their_crew(create_client, site, kind):
    outsider = create_crew_member(site, name="Bob Li", crew_name="B crew")
    user, _ = create_linked_member(
        site, name="Amy Wu", access_level="supervisor", parent_id=outsider.id
    )

    content = download_export(create_client(user), site, kind, format="csv")

    assert b"Amy Wu" in content
    assert b"Bob Li" not in content


def test_every_template_column_is_recognized(client, site):
    content = download_export(client, site, "template", format="csv") + b"Amy Wu"

    columns = ImportClient(client, site).preview_file(content)["mapping"]["columns"]

    assert [column["field"] for column in columns] == [
        *("name", "phone", "role", "crew", "parent", "tickets", "swing", "firstDay", "ticketExpiry")
    ]


def test_template_formats_the_mobile_column_as_text(client, site):
    assert download_sheet(client, site, "template").column_dimensions["B"].number_format == "@"
