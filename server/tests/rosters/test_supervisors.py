import pytest

from tests.rosters.factories import JANUARY_1, publish_roster


@pytest.fixture
def version(site, member, other_crew_member):
    return publish_roster(site, JANUARY_1, {member: "DD", other_crew_member: "D" * 30})


def test_supervisor_reads_only_own_crew(roster, supervisor_roster, version):
    roster.set_minimums((None, None, 5))

    response = supervisor_roster.read_roster()

    assert [row["name"] for row in response["rows"]] == ["Alex Tan", "Bree Walsh"]
    assert response["headcounts"]["day"][:3] == [1, 1, 0]
    assert response["warnings"] == response["minimums"] == []


def test_supervisor_sees_only_own_crew_in_version(supervisor_roster, version):
    rows = supervisor_roster.get_version(version).json["rows"]

    assert [row["name"] for row in rows] == ["Alex Tan", "Bree Walsh"]


def test_supervisor_sees_only_own_crew_in_diff(
    supervisor_roster, site, member, other_crew_member, version
):
    second_version = publish_roster(site, JANUARY_1, {member: "O", other_crew_member: "O"})

    changes = supervisor_roster.compare_versions(version, second_version).json["changes"]

    assert [change["memberName"] for change in changes] == ["Bree Walsh"]


def test_supervisor_edit_keeps_other_crews_in_new_draft(roster, supervisor_roster, member, version):
    supervisor_roster.send_edits((member, "2027-01-02", "N"))

    assert [row["dayCodes"][:2] for row in roster.read_roster()["rows"]] == ["--", "DN", "DD"]


def test_supervisor_cannot_edit_other_crew(supervisor_roster, other_crew_member):
    assert supervisor_roster.send_edits((other_crew_member, "2027-01-01", "N")).status_code == 403


def test_supervisor_cannot_apply_preset_to_other_crew(supervisor_roster, other_crew_member):
    assert supervisor_roster.apply_preset(other_crew_member, "DO", "2027-01-01").status_code == 403


def test_supervisor_cannot_publish(supervisor_roster, member):
    supervisor_roster.send_edits((member, "2027-01-01", "N"))

    assert supervisor_roster.publish_draft().status_code == 403
