import pytest

from tests.factories import create_crew_member
from tests.imports.factories import HEADER, create_csv

CIRCLE_REASON = "which goes in a circle back to this person."
SKIPPED_REASON = "whose row has an error. Fix that row first."


def create_line(name, phone_suffix, parent=""):
    return f"{name},0413 000 00{phone_suffix},Fitter,A crew,{parent}"


def create_parent_csv(*lines):
    return create_csv(f"{HEADER},parent", *lines)


@pytest.mark.parametrize("parent", ["bob  LI", "+61413000002"])
def test_parent_in_a_later_row_is_found_by_name_or_phone(importer, parent):
    importer.commit_file(create_parent_csv(create_line("Amy", 1, parent), create_line("Bob Li", 2)))

    members = importer.get_members_by_name()
    assert members["Amy"]["parentId"] == members["Bob Li"]["id"]


def test_parent_can_be_on_the_site(importer, site):
    bob = create_crew_member(site, name="Bob")

    importer.commit_file(create_parent_csv(create_line("Amy", 1, "Bob")))

    assert importer.get_members_by_name()["Amy"]["parentId"] == str(bob.id)


def test_parent_on_the_site_is_valid_although_their_row_is_a_duplicate(importer, site):
    create_crew_member(site, name="Bob", phone="+61413000002")
    content = create_parent_csv(create_line("Amy", 1, "Bob"), create_line("Bob", 2))

    assert importer.list_errors(content)[0] == []


def test_unknown_parent_is_a_row_error(importer):
    errors = importer.list_errors(create_parent_csv(create_line("Amy", 1, "Bob")))

    assert errors == [["Reports to “Bob”, who isn't in this file or on this site."]]


def test_ambiguous_parent_is_a_row_error(importer, site):
    create_crew_member(site, name="Bob")
    content = create_parent_csv(create_line("Amy", 1, "Bob"), create_line("Bob", 2))

    assert importer.list_errors(content)[0] == [
        "Reports to “Bob”, but more than one person has that name. Use their mobile."
    ]


def test_skipped_parent_is_an_error_for_everyone_below(importer):
    content = create_parent_csv(
        create_line("Amy", 1, "Bob"), create_line("Bob", 2, "Cam"), create_line("Cam", "x")
    )

    assert importer.list_errors(content)[:2] == [
        [f"Reports to “Bob”, {SKIPPED_REASON}"],
        [f"Reports to “Cam”, {SKIPPED_REASON}"],
    ]


def test_circular_parents_are_row_errors(importer):
    content = create_parent_csv(
        create_line("Amy", 1, "Bob"), create_line("Bob", 2, "Amy"), create_line("Cam", 3, "Amy")
    )

    assert importer.list_errors(content) == [
        [f"Reports to “Bob”, {CIRCLE_REASON}"],
        [f"Reports to “Amy”, {CIRCLE_REASON}"],
        [f"Reports to “Amy”, {SKIPPED_REASON}"],
    ]


def test_own_name_as_parent_is_a_row_error(importer):
    errors = importer.list_errors(create_parent_csv(create_line("Amy", 1, "Amy")))

    assert errors == [[f"Reports to “Amy”, {CIRCLE_REASON}"]]


def test_update_cannot_close_a_cycle_through_the_site(importer, site):
    amy = create_crew_member(site, name="Amy", phone="+61413000001")
    create_crew_member(site, name="Bob", parent_id=amy.id)
    content = create_parent_csv(create_line("Amy", 1, "Bob"))

    errors = importer.list_errors(content, updatesExistingCrew=True)

    assert errors == [[f"Reports to “Bob”, {CIRCLE_REASON}"]]
