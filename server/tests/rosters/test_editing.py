import pytest

from flyday.clock import get_current_time
from tests.factories import create_crew_member, create_site, list_audit_texts
from tests.rosters.factories import JANUARY_1, publish_roster


def test_new_site_has_empty_first_draft(roster, member):
    response = roster.read_roster()

    assert response["draft"] == {
        "number": 1,
        "revision": 0,
        "changedCellCount": 0,
        "canDiscard": False,
    }
    assert response["rows"][0]["dayCodes"] == "-" * 90
    assert response["publishedUntilDate"] is None


def test_rows_are_sorted_by_crew_then_name(roster, site, other_crew_member, member):
    create_crew_member(site, name="zac Miller")

    names = [row["name"] for row in roster.read_roster()["rows"]]

    assert names == ["Bree Walsh", "zac Miller", "Hana Lee"]


def test_edits_apply_in_order(roster, member):
    roster.send_edits((member, "2027-01-02", "DDDD"), (member, "2027-01-03", "N-"))

    assert roster.read_day_codes(member) == "-DN-D"


@pytest.mark.parametrize(
    ("quarter_start", "last_date"), [("2027-07-01", "2027-09-30"), ("2027-10-01", "2027-12-31")]
)
def test_day_92_can_be_rostered(roster, member, quarter_start, last_date):
    quarter = roster.select_quarter(quarter_start)

    quarter.send_edits((member, last_date, "D"))

    assert quarter.read_day_codes(member) == "-" * 91 + "D"


@pytest.mark.parametrize(
    ("start_date", "day_codes"),
    [("2026-12-31", "DD"), ("2027-03-31", "DD"), ("2027-01-05", "X"), ("2027-01-05", "D\n")],
)
def test_invalid_edit_rejects_whole_batch(roster, member, start_date, day_codes):
    response = roster.send_edits((member, "2027-01-01", "N"), (member, start_date, day_codes))

    assert response.status_code == 422
    assert roster.read_day_codes(member) == ""


@pytest.mark.parametrize("quarter_start", ["2027-02-01", "1999-10-01", "2100-01-01", "soon"])
def test_invalid_quarter_start_is_rejected(roster, quarter_start):
    assert roster.select_quarter(quarter_start).read_roster()["code"] == "invalid_input"


def test_edit_rejects_member_of_another_site(roster):
    outsider = create_crew_member(create_site())

    assert roster.send_edits((outsider, "2027-01-01", "D")).status_code == 404


def test_edit_rejects_archived_member(roster, site):
    archived_member = create_crew_member(site, archived_at=get_current_time())

    assert roster.send_edits((archived_member, "2027-01-01", "D")).status_code == 404


def test_edit_that_changes_nothing_creates_no_draft(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DD"})

    assert roster.send_edits((member, "2027-01-01", "D")).json["draft"] is None


def test_only_changed_rows_carry_published_day_codes(roster, site, member, other_crew_member):
    publish_roster(site, JANUARY_1, {member: "DD", other_crew_member: "NN"})

    rows = roster.send_edits((member, "2027-01-02", "O")).json["rows"]

    assert [row["publishedDayCodes"] for row in rows] == ["DD" + "-" * 88, None]


@pytest.mark.parametrize(
    ("day_codes", "expected_action"),
    [
        ("LLL", "set Bree Walsh to leave on 5–7 Mar"),
        ("DNO", "changed 3 cells for Bree Walsh on 5–7 Mar"),
    ],
)
def test_edit_of_one_member_is_audited_by_name(roster, member, day_codes, expected_action):
    roster.send_edits((member, "2027-03-05", day_codes))

    assert list_audit_texts() == [f"Morgan Reid {expected_action} in draft 1 for Q1 Jan–Mar 2027"]


def test_edit_batch_writes_one_audit_line(roster, member, other_crew_member):
    roster.send_edits((member, "2027-01-01", "DD"), (other_crew_member, "2027-01-01", "N"))

    assert list_audit_texts() == [
        "Morgan Reid changed 3 cells for 2 people in draft 1 for Q1 Jan–Mar 2027"
    ]


def test_edit_emits_roster_update(roster, site, member, connect_socket):
    socket = connect_socket(roster.client, site)

    roster.send_edits((member, "2027-01-01", "D"))

    [event] = socket.get_received()
    assert (event["name"], event["args"][0]["quarterStart"]) == ("roster:update", "2027-01-01")


def test_discard_returns_to_published_version(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DD"})
    roster.send_edits((member, "2027-01-01", "NN"))

    response = roster.discard_draft()

    assert response.json["draft"] is None
    assert roster.read_day_codes(member) == "DD"


def test_discard_without_draft_is_a_conflict(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DD"})

    assert roster.discard_draft().status_code == 409


def test_restore_replaces_draft_with_earlier_version(roster, site, member, other_crew_member):
    first_version = publish_roster(site, JANUARY_1, {member: "DD"})
    publish_roster(site, JANUARY_1, {member: "NN"})
    roster.send_edits((other_crew_member, "2027-01-01", "T"))

    roster.restore_version(first_version)

    assert [row["dayCodes"][:2] for row in roster.read_roster()["rows"]] == ["DD", "--"]
    assert roster.list_versions()["draftNumber"] == 3


def test_restore_rejects_version_of_another_site(roster):
    other_site = create_site()
    version = publish_roster(other_site, JANUARY_1, {create_crew_member(other_site): "D"})

    assert roster.restore_version(version).status_code == 404


def test_edit_on_the_current_revision_returns_only_its_rows(roster, member, other_crew_member):
    revision = roster.send_edits((other_crew_member, "2027-01-01", "D")).json["draft"]["revision"]

    body = roster.send_edits((member, "2027-01-01", "D"), base_revision=revision).json

    assert [row["name"] for row in body["rows"]] == ["Bree Walsh"]
    assert body["hasAllRows"] is False


def test_edit_on_the_current_revision_counts_every_member(roster, member, other_crew_member):
    revision = roster.send_edits((other_crew_member, "2027-01-01", "D")).json["draft"]["revision"]

    body = roster.send_edits((member, "2027-01-01", "D"), base_revision=revision).json

    assert body["headcounts"]["day"][0] == 2


def test_edit_after_another_editors_change_returns_every_row(roster, member, other_crew_member):
    revision = roster.send_edits((member, "2027-01-01", "D")).json["draft"]["revision"]
    roster.send_edits((other_crew_member, "2027-01-01", "N"))

    body = roster.send_edits((member, "2027-01-02", "D"), base_revision=revision).json

    assert [row["name"] for row in body["rows"]] == ["Bree Walsh", "Hana Lee"]
    assert body["hasAllRows"] is True
