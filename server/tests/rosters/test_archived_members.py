from datetime import date

import pytest

from tests.rosters.factories import JANUARY_1, create_override, edit_roster, publish_roster
from tests.sites.factories import build_member_body, get_member_path


@pytest.fixture(autouse=True)
def removal_time(set_time):
    """The UTC date is still 2 January."""
    set_time("2027-01-03 06:00")


def archive_member(roster, member):
    roster.client.delete(get_member_path(member))


def get_day_codes_by_name(roster, version):
    rows = roster.get_version(version).json["rows"]
    return {row["name"]: row["dayCodes"].rstrip("-") for row in rows}


def test_next_version_keeps_days_before_removal(roster, site, member, other_crew_member):
    publish_roster(site, JANUARY_1, {member: "DNNNN"})
    archive_member(roster, member)

    version = publish_roster(site, JANUARY_1, {other_crew_member: "O"})

    assert get_day_codes_by_name(roster, version) == {"Bree Walsh": "DN", "Hana Lee": "O"}


def test_only_days_from_removal_count_as_removed(roster, site, member, other_crew_member):
    first_version = publish_roster(site, JANUARY_1, {member: "DDDDD"})
    archive_member(roster, member)

    second_version = publish_roster(site, JANUARY_1, {other_crew_member: "O"})

    assert roster.compare_versions(first_version, second_version).json["removedCellCount"] == 3


def test_draft_changes_count_only_days_from_removal(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DDDDD"})

    archive_member(roster, member)

    assert roster.read_draft_changes()["removedCellCount"] == 3


def test_kept_days_are_no_change_in_a_later_draft(roster, site, member, other_crew_member):
    publish_roster(site, JANUARY_1, {member: "DDDDD"})
    archive_member(roster, member)
    publish_roster(site, JANUARY_1, {other_crew_member: "O"})

    edit_roster(site, JANUARY_1, {other_crew_member: "N"})

    assert roster.read_roster()["draft"]["changedCellCount"] == 1


def test_kept_days_include_sickness(roster, site, member, other_crew_member):
    publish_roster(site, JANUARY_1, {member: "DDDDD"})
    create_override(member, "S", date(2027, 1, 2), date(2027, 1, 4))
    archive_member(roster, member)

    version = publish_roster(site, JANUARY_1, {other_crew_member: "O"})

    assert get_day_codes_by_name(roster, version)["Bree Walsh"] == "DS"


def test_unpublished_edits_of_archived_member_are_dropped(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DD"})
    edit_roster(site, JANUARY_1, {member: "NN"})
    archive_member(roster, member)

    assert roster.publish_draft().json["changedCellCount"] == 0


def test_later_quarter_has_no_row_for_archived_member(roster, site, member, other_crew_member):
    publish_roster(site, date(2027, 4, 1), {member: "DD"})
    archive_member(roster, member)

    version = publish_roster(site, date(2027, 4, 1), {other_crew_member: "O"})

    assert get_day_codes_by_name(roster, version) == {"Hana Lee": "O"}


def test_adding_same_name_and_phone_restores_roster_row(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DDDDD"})
    archive_member(roster, member)

    body = build_member_body(name="bree walsh", phone=member.phone)
    roster.client.post(f"{roster.site_url}/members", json=body)

    assert [row["dayCodes"][:6] for row in roster.read_roster()["rows"]] == ["DDDDD-"]


def test_adding_another_name_with_same_phone_creates_new_member(roster, site, member):
    archive_member(roster, member)

    body = build_member_body(name="Dev Patel", phone=member.phone)
    response = roster.client.post(f"{roster.site_url}/members", json=body)

    assert response.json["id"] != str(member.id)
