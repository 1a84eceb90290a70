from datetime import date

from tests.absences.factories import MARCH_8, get_membership, record_absence
from tests.factories import create_crew_member
from tests.rosters.factories import edit_roster, publish_roster
from tests.rosters.roster_client import RosterClient
from tests.sites.factories import create_linked_member


def list_changes(client):
    changes = get_membership(client)["rosterChanges"]
    return [(change["date"], change["fromDayCode"], change["toDayCode"]) for change in changes]


def test_roster_is_published_row_with_overrides(client, worker_client, member):
    record_absence(client, member)

    assert get_membership(worker_client)["roster"] == {
        "startDate": "2027-03-08",
        "dayCodes": "DLLNOOD",
    }


def test_roster_omits_draft_edits(worker_client, site, member):
    edit_roster(site, MARCH_8, {member: "OOO"})

    assert get_membership(worker_client)["roster"]["dayCodes"] == "DDNNOOD"


def test_roster_is_null_before_first_publish(create_client, site):
    user, _ = create_linked_member(site)

    assert get_membership(create_client(user))["roster"] is None


def test_preset_is_published_one_and_not_draft(client, worker_client, site, member):
    roster = RosterClient(client, site)
    roster.apply_preset(member, "DDO", "2027-03-15", "2027-03-15")
    roster.publish_draft()

    roster.apply_preset(member, "NNO", "2027-03-16", "2027-03-16")

    assert get_membership(worker_client)["preset"] == {
        "anchorDate": "2027-03-15",
        "cycleDayCodes": "DDO",
    }


def test_first_roster_has_no_changes(worker_client):
    assert list_changes(worker_client) == []


def test_changes_list_days_that_publish_changed(worker_client, site, member):
    publish_roster(site, date(2027, 3, 11), {member: "NT"})

    assert list_changes(worker_client) == [("2027-03-12", "O", "T")]


def test_changes_outlast_publish_for_another_member(worker_client, site, member):
    publish_roster(site, MARCH_8, {member: "O"})

    publish_roster(site, MARCH_8, {create_crew_member(site): "D"})

    assert list_changes(worker_client) == [("2027-03-08", "D", "O")]


def test_change_under_leave_is_not_listed(client, worker_client, site, member):
    record_absence(client, member)

    publish_roster(site, date(2027, 3, 9), {member: "N"})

    assert list_changes(worker_client) == []


def test_changes_expire_after_60_days(create_client, worker, site, member, set_time):
    publish_roster(site, MARCH_8, {member: "O"})

    set_time("2027-05-08 00:00")

    assert list_changes(create_client(worker)) == []
