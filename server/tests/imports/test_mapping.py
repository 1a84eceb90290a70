import pytest

from tests.imports.factories import AMY_LINE, HEADER, create_csv
from tests.sites.factories import create_ticket_type


def list_guessed_fields(importer, *lines):
    columns = importer.preview_file(create_csv(*lines))["mapping"]["columns"]
    return [column["field"] for column in columns]


def create_columns(*fields):
    return [{"field": field, "ticketName": ""} for field in fields]


def test_common_headers_are_guessed(importer):
    header = "Employee Name,Mobile No.,Position,Team,Reports to"

    fields = list_guessed_fields(importer, header, AMY_LINE)

    assert fields == ["name", "phone", "role", "crew", "parent"]


def test_mobile_is_preferred_to_phone(importer):
    fields = list_guessed_fields(importer, f"{HEADER},Mobile", AMY_LINE)

    assert fields == ["name", "ignore", "role", "crew", "phone"]


def test_first_and_last_name_are_joined(importer):
    content = create_csv("Surname,First name,phone,role,crew", "Wu,Amy,0412345678,Fitter,A")

    assert importer.preview_file(content)["rows"][0]["name"] == "Amy Wu"


def test_training_matrix_columns_are_guessed_as_tickets(importer, site):
    create_ticket_type(site.id, "Dogging")
    header = f"{HEADER},EWP expiry,dogging,White Card,Start date"

    fields = list_guessed_fields(importer, header, f"{AMY_LINE},1/6/28,Yes,Yes,1/6/20")

    assert fields[4:] == ["ticketExpiry", "ticketExpiry", "ticketExpiry", "ignore"]


def test_ticket_column_takes_the_spelling_that_the_site_uses(importer, site):
    create_ticket_type(site.id, "First Aid")

    preview = importer.preview_file(create_csv(f"{HEADER},FIRSTAID EXPIRY", f"{AMY_LINE},Yes"))

    assert preview["rows"][0]["heldTickets"] == {"First Aid": None}


def test_unknown_headers_can_be_mapped(importer):
    content = create_csv("Who,Ring,Does,Gang", AMY_LINE)

    preview = importer.preview_file(content, columns=create_columns(*HEADER.split(",")))

    assert [row["name"] for row in preview["rows"]] == ["Amy Wu"]


def test_file_without_a_header_keeps_its_first_row(importer):
    preview = importer.preview_file(
        create_csv(AMY_LINE), columns=create_columns(*HEADER.split(","))
    )

    assert [row["rowNumber"] for row in preview["rows"]] == [1]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ("name,ignore,role,crew", "Choose the column that holds Mobile."),
        (f"{HEADER},crew", "More than one column is set to Crew. Keep just one."),
        (f"{HEADER},swing", "Swing needs a First day column. Choose one, or leave Swing out."),
        (f"{HEADER},ticketExpiry", "Give each ticket column a ticket name."),
    ],
)
def test_incomplete_mapping_is_explained(importer, fields, expected_error):
    columns = create_columns(*fields.split(","))

    preview = importer.preview_file(create_csv(HEADER, AMY_LINE), columns=columns)

    assert preview["mappingErrors"] == [expected_error]


def test_month_first_dates_stop_the_import(importer):
    content = create_csv(f"{HEADER},CPR expiry", f"{AMY_LINE},3/4/2028", f"{AMY_LINE},3/25/2028")

    [error] = importer.preview_file(content)["mappingErrors"]

    assert error.startswith(
        "Row 3 has “3/25/2028”, so the dates in this file seem to put the month"
    )


@pytest.mark.parametrize("mapping", ["{", "[]", '{"columns": 1}', "[" * 5000])
def test_malformed_mapping_is_refused(importer, mapping):
    response = importer.post_file("preview", create_csv(HEADER, AMY_LINE), mapping=mapping)

    assert response.status_code == 422
