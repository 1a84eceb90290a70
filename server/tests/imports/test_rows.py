import pytest

from tests.factories import create_crew_member
from tests.imports.factories import AMY_LINE, HEADER, create_csv


def preview_row(importer, extra_headers, extra_cells, **mapping_changes):
    content = create_csv(f"{HEADER},{extra_headers}", f"{AMY_LINE},{extra_cells}")
    return importer.preview_file(content, **mapping_changes)["rows"][0]


@pytest.mark.parametrize("phone", ["0412 345 678", "(04) 1234-5678", "412345678", "61412345678"])
def test_phone_is_normalized(importer, phone):
    preview = importer.preview_file(create_csv(HEADER, f"Amy Wu,{phone},Fitter,A crew"))

    assert preview["rows"][0]["phone"] == "+61412345678"


def test_phone_in_scientific_notation_says_how_to_fix_the_column(importer):
    [[error]] = importer.list_errors(create_csv(HEADER, "Amy Wu,6.14123E+10,Fitter,A crew"))

    assert "Format the phone column as Text" in error


def test_every_error_of_a_row_is_listed(importer):
    [errors] = importer.list_errors(create_csv(HEADER, f"{'x' * 121},,#REF!,"))

    assert errors == [
        "Name is over the limit of 120 characters.",
        "Mobile is missing.",
        "Role shows the formula error #REF!. Fix the formula.",
        "Crew is missing.",
    ]


def test_duplicate_phone_in_the_file_is_a_row_error(importer):
    errors = importer.list_errors(create_csv(HEADER, AMY_LINE, "Bob Li,+61412345678,Rigger,B"))

    assert errors == [[], ["That mobile number is already in row 2."]]


def test_phone_already_on_the_site_is_a_row_error(importer, site):
    create_crew_member(site, name="Bob Li", phone="+61412345678")

    errors = importer.list_errors(create_csv(HEADER, AMY_LINE))

    assert errors == [["That mobile number is already on this site, for Bob Li."]]


def test_crew_takes_the_spelling_that_the_site_uses(importer, site):
    create_crew_member(site, crew_name="A Crew")

    assert importer.preview_file(create_csv(HEADER, AMY_LINE))["rows"][0]["crewName"] == "A Crew"


def test_required_tickets_split_on_every_separator_without_repeats(importer):
    row = preview_row(importer, "tickets", '"CPR; First Aid,MSIC | first aid;"')

    assert row["requiredTickets"] == ["CPR", "First Aid", "MSIC"]


@pytest.mark.parametrize(
    ("cell", "expected_tickets"),
    [("1/6/2028", {"CPR": "2028-06-01"}), ("YES", {"CPR": None}), ("No", {}), ("N/A", {})],
)
def test_ticket_column_takes_a_date_or_yes(importer, cell, expected_tickets):
    assert preview_row(importer, "CPR expiry", cell)["heldTickets"] == expected_tickets


def test_other_text_in_a_ticket_column_is_a_row_error(importer):
    row = preview_row(importer, "CPR expiry", "Booked")

    assert row["errors"] == ["CPR: “Booked” isn't an expiry date, Yes or No."]


def test_ticket_column_overrules_holds_required_tickets(importer):
    row = preview_row(importer, "tickets,CPR expiry", "CPR;MSIC,No", holdsRequiredTickets=True)

    assert row["heldTickets"] == {"MSIC": None}


@pytest.mark.parametrize(
    ("cells", "expected_error"),
    [
        ("3/3,1/3/2027", "Swing “3/3” has no pattern. Choose one under Columns."),
        ("8/6,", "First day is missing, and a swing needs one."),
        ("8/6,soon", "First day “soon” isn't a date. Put the day first, like 25/03/2027."),
        ("8/6,31/12/2099", "First day “31/12/2099” is more than a year away."),
    ],
)
def test_unusable_swing_is_a_row_error(importer, cells, expected_error):
    swings = [{"label": "8/6", "cycleDayCodes": "DDDDDDDDOOOOOO", "anchorDate": None}]

    row = preview_row(importer, "swing,first day", cells, swings=swings)

    assert row["errors"] == [expected_error]
