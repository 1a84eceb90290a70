"""Who an audit line about several members is found by, and shown to."""

import pytest

from tests.attendance.factories import SHIFT_DATE, send_requests
from tests.backfill.factories import create_candidate, create_gap, send_offers
from tests.factories import create_crew_member
from tests.imports.factories import ImportClient, create_crew_csv
from tests.rosters.factories import publish_roster
from tests.sites.factories import create_linked_member


@pytest.fixture(autouse=True)
def evening_before_shift(set_time):
    set_time("2027-03-08 18:00")


def list_event_kinds(client, site, **query):
    events = client.get(f"/sites/{site.id}/audit", query_string=query).json["events"]
    return [event["kind"] for event in events]


def test_person_filter_matches_batch_edit_publish_and_send(client, site):
    member = create_crew_member(site)
    publish_roster(site, SHIFT_DATE, {member: "D", create_crew_member(site): "D"})
    send_requests(client, site)

    assert list_event_kinds(client, site, personId=member.id) == ["message", "publish", "edit"]


def test_person_filter_matches_import(client, site):
    importer = ImportClient(client, site)
    importer.commit_file(create_crew_csv(2))

    member_id = importer.get_members_by_name()["Member 0"]["id"]

    assert list_event_kinds(client, site, personId=member_id) == ["import"]


def test_person_filter_matches_offer_by_candidate(client, site):
    gap = create_gap(client, site)
    candidate = create_candidate(gap)
    send_offers(client, gap)

    assert list_event_kinds(client, site, personId=candidate.id, kind="offer") == ["offer"]


@pytest.mark.parametrize(
    ("candidate_crew_name", "expected_kinds"), [("A crew", ["offer"]), ("B crew", [])]
)
def test_supervisor_sees_offer_only_if_everyone_in_it_is_in_their_crew(
    client, create_client, site, candidate_crew_name, expected_kinds
):
    supervisor, _ = create_linked_member(site, access_level="supervisor")
    gap = create_gap(client, site)
    create_candidate(gap, crew_name=candidate_crew_name)
    send_offers(client, gap)

    assert list_event_kinds(create_client(supervisor), site, kind="offer") == expected_kinds
