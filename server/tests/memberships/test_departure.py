from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from flyday.planner.reading import get_preferences, get_records
from flyday.planner.record_schemas import DayEntryData, PatternData, TicketData
from tests.absences.factories import read_day_codes
from tests.backfill.factories import create_gap, get_backfill
from tests.memberships.factories import put_own_absence
from tests.planner.factories import build_entry_mutation, create_planner_record, post_sync
from tests.sites.factories import create_required_ticket, get_member_path

EXPECTED_PAST_DAYS = {
    "2027-03-08": ("on", "day"),
    "2027-03-09": ("on", "day"),
    "2027-03-10": ("on", "night"),
}


@pytest.fixture(autouse=True)
def follow_site_until_march_11(worker, site, member, set_time):
    create_planner_record(worker, "preferences", followed_site_id=site.id)
    set_time("2027-03-11 09:00")


def get_day_types(user):
    entries = get_records(user.id, DayEntryData)
    return {key: (entry.type, entry.shift_type) for key, entry in entries.items()}


def test_leaving_keeps_past_days_as_entries(worker_client, worker, site):
    worker_client.delete(f"/memberships/{site.id}")

    assert get_day_types(worker) == EXPECTED_PAST_DAYS


def test_archiving_keeps_past_days_as_entries(client, worker, member):
    client.delete(get_member_path(member))

    assert get_day_types(worker) == EXPECTED_PAST_DAYS


def test_deleting_site_keeps_past_days_as_entries(client, worker, site):
    client.delete(f"/sites/{site.id}")

    assert get_day_types(worker) == EXPECTED_PAST_DAYS


def test_leaving_stops_following(worker_client, worker, site):
    worker_client.delete(f"/memberships/{site.id}")

    assert get_preferences(worker.id).followed_site_id is None


def test_leaving_keeps_member_on_site_roster(worker_client, site, member):
    worker_client.delete(f"/memberships/{site.id}")

    assert read_day_codes(member) == "DDNNOOD"


def test_leaving_unfollowed_site_writes_no_entries(worker_client, worker, site):
    create_planner_record(worker, "preferences", followed_site_id=None)

    worker_client.delete(f"/memberships/{site.id}")

    assert get_day_types(worker) == {}


def test_leaving_keeps_type_that_worker_set(worker_client, worker, site):
    create_planner_record(worker, "dayEntry", "2027-03-09", type="travel")

    worker_client.delete(f"/memberships/{site.id}")

    assert get_day_types(worker)["2027-03-09"] == ("travel", None)


def test_leaving_adds_type_to_entry_with_only_note(worker_client, worker, site):
    create_planner_record(worker, "dayEntry", "2027-03-09", type=None, note="Overtime")

    worker_client.delete(f"/memberships/{site.id}")

    entry = get_records(worker.id, DayEntryData)["2027-03-09"]
    assert (entry.type, entry.note) == ("on", "Overtime")


def test_edit_queued_offline_before_archiving_wins(client, worker_client, worker, member):
    offline_edit = build_entry_mutation("2027-03-09", datetime(2027, 3, 9, tzinfo=UTC))
    client.delete(get_member_path(member))

    post_sync(worker_client, [offline_edit])

    assert get_day_types(worker)["2027-03-09"] == ("sick", None)


def test_archived_member_loses_site_data_at_once(client, worker_client, site, member):
    client.delete(get_member_path(member))

    assert worker_client.get("/memberships").json == {"memberships": []}
    assert put_own_absence(worker_client, site, uuid4()).status_code == 404


def test_archived_member_keeps_own_planner(client, worker, site, member):
    pattern_key = create_planner_record(worker, "pattern")
    ticket_key = create_planner_record(worker, "ticket", shared_with_site_id=site.id)

    client.delete(get_member_path(member))

    assert list(get_records(worker.id, PatternData)) == [pattern_key]
    assert list(get_records(worker.id, TicketData)) == [ticket_key]


def test_unshared_ticket_no_longer_counts_for_eligibility(client, worker, site):
    gap = create_gap(client, site, day=date(2027, 3, 13), name="Hana Lee")
    create_required_ticket(gap.member, "First Aid")
    ticket_key = create_planner_record(worker, "ticket", shared_with_site_id=site.id)
    candidates_while_shared = get_backfill(client, gap)["candidates"]

    create_planner_record(worker, "ticket", ticket_key, shared_with_site_id=None)

    assert [candidate["name"] for candidate in candidates_while_shared] == ["Bree Walsh"]
    assert get_backfill(client, gap)["candidates"] == []
