from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, timedelta

import pytest

from flyday.planner.record_kinds import KIND_DEFINITIONS
from tests.factories import create_user
from tests.planner.factories import build_entry_mutation, create_planner_record, post_sync

MONDAY = datetime(2027, 3, 8, tzinfo=UTC)
WEDNESDAY = datetime(2027, 3, 10, tzinfo=UTC)
FRIDAY = datetime(2027, 3, 12, tzinfo=UTC)
NEXT_YEAR = datetime(2028, 3, 8, tzinfo=UTC)


@pytest.fixture
def user(app, time_machine):
    time_machine.move_to(MONDAY, tick=False)
    return create_user()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


def get_entry_types(response):
    return {
        change["key"]: change["data"] and change["data"]["type"] for change in response["changes"]
    }


def get_statuses(response):
    return [result["status"] for result in response["results"]]


def build_entry_mutations(day_offsets):
    dates = [date(2020, 1, 1) + timedelta(days=offset) for offset in day_offsets]
    return [build_entry_mutation(entry_date.isoformat()) for entry_date in dates]


@pytest.mark.parametrize("kind", KIND_DEFINITIONS)
def test_pulled_record_of_each_kind_is_a_valid_mutation(client, user, create_client, kind):
    create_planner_record(user, kind)
    [record] = post_sync(client)["changes"]

    response = post_sync(create_client(create_user()), [record])

    assert response["changes"] == [record]


def test_pull_returns_only_changes_after_the_cursor(client):
    cursor = post_sync(client, [build_entry_mutation("2027-03-01")])["cursor"]
    post_sync(client, [build_entry_mutation("2027-03-02")])

    assert get_entry_types(post_sync(client, cursor=cursor)) == {"2027-03-02": "sick"}


def test_older_edit_is_superseded_and_gets_the_stored_record(client):
    post_sync(client, [build_entry_mutation(updated_at=MONDAY, type="leave")])

    response = post_sync(client, [build_entry_mutation(updated_at=MONDAY - timedelta(hours=1))])

    [result] = response["results"]
    assert (result["status"], result["record"]["data"]["type"]) == ("superseded", "leave")


def test_batch_with_two_edits_of_one_day_keeps_the_newer(client):
    first = build_entry_mutation(updated_at=MONDAY - timedelta(hours=1), type="leave")
    second = build_entry_mutation(updated_at=MONDAY, type="travel")

    assert get_entry_types(post_sync(client, [first, second])) == {"2027-03-10": "travel"}


def test_replaying_a_batch_changes_nothing(client):
    mutations = build_entry_mutations(range(3))
    cursor = post_sync(client, mutations)["cursor"]

    response = post_sync(client, mutations, cursor)

    assert (response["changes"], response["cursor"]) == ([], cursor)


def test_monday_edit_uploaded_on_friday_reaches_device_synced_on_wednesday(client, time_machine):
    time_machine.move_to(WEDNESDAY)
    cursor = post_sync(client, [build_entry_mutation("2027-03-01", WEDNESDAY)])["cursor"]
    time_machine.move_to(FRIDAY)
    post_sync(client, [build_entry_mutation("2027-03-02", MONDAY)])

    assert get_entry_types(post_sync(client, cursor=cursor)) == {"2027-03-02": "sick"}


def test_reset_day_stays_reset_when_another_device_returns_after_28_days(client, time_machine):
    time_machine.move_to(WEDNESDAY)
    post_sync(client, [build_entry_mutation(updated_at=WEDNESDAY) | {"data": None}])
    time_machine.shift(timedelta(days=28))

    response = post_sync(client, [build_entry_mutation(updated_at=MONDAY)])

    assert get_entry_types(response) == {"2027-03-10": None}


def test_clock_one_year_ahead_does_not_defeat_a_later_edit(client, time_machine):
    post_sync(client, [build_entry_mutation(updated_at=NEXT_YEAR, type="leave")])
    time_machine.shift(timedelta(seconds=1))

    response = post_sync(client, [build_entry_mutation(type="travel")])

    assert get_entry_types(response) == {"2027-03-10": "travel"}


def test_replay_from_a_clock_one_year_ahead_does_not_defeat_a_later_edit(client, time_machine):
    future_mutation = build_entry_mutation(updated_at=NEXT_YEAR, type="leave")
    post_sync(client, [future_mutation])
    time_machine.move_to(WEDNESDAY)
    post_sync(client, [build_entry_mutation(updated_at=WEDNESDAY, type="travel")])
    time_machine.move_to(FRIDAY)

    assert get_entry_types(post_sync(client, [future_mutation])) == {"2027-03-10": "travel"}


def test_clock_one_year_ahead_can_overwrite_its_own_edit(client):
    post_sync(client, [build_entry_mutation(updated_at=NEXT_YEAR, type="leave")])
    second = build_entry_mutation(updated_at=NEXT_YEAR + timedelta(seconds=1), type="travel")

    assert get_entry_types(post_sync(client, [second])) == {"2027-03-10": "travel"}


def test_rejected_mutation_does_not_block_the_rest_of_its_batch(client):
    mutations = [build_entry_mutation("2027-03-01", hours=25), build_entry_mutation("2027-03-02")]

    response = post_sync(client, mutations)

    assert get_statuses(response) == ["rejected", "applied"]
    assert get_entry_types(response) == {"2027-03-02": "sick"}


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"note": "x" * 2001}, "Note: Use 2,000 characters or fewer."),
        ({"hours": 25}, "Hours can't be more than 24."),
        ({"hours": -1}, "Hours can't be less than 0."),
        ({"date": "1999-12-31"}, "Its date isn't between 2000 and 2099."),
    ],
)
def test_rejection_names_the_field_and_its_limit(client, fields, expected_message):
    response = post_sync(client, [build_entry_mutation(**fields)])

    assert response["results"][0]["message"] == expected_message


@pytest.mark.parametrize("fields", [{"type": "holiday"}, {"hours": "twelve"}])
def test_rejection_of_a_malformed_value_has_no_validator_text(client, fields):
    response = post_sync(client, [build_entry_mutation(**fields)])

    expected_message = "Flyday couldn't read it. If this happens again, update the app."
    assert response["results"][0]["message"] == expected_message


@pytest.mark.parametrize(
    ("kind", "key"),
    [
        ("dayEntry", "2027-02-30"),
        ("dayEntry", "20270310"),
        ("dayEntry", "2100-01-01"),
        ("ticket", "first-aid"),
        ("ticket", "AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA"),
        ("habitLog", "2027-03-10"),
        ("preferences", "second"),
    ],
)
def test_malformed_key_is_rejected(client, kind, key):
    mutation = build_entry_mutation() | {"kind": kind, "key": key, "data": None}

    assert get_statuses(post_sync(client, [mutation])) == ["rejected"]


@pytest.mark.parametrize(
    "updated_at", ["2027-03-08T00:00:00", "0001-01-01T00:00:00+10:00", "9999-12-31T23:00:00-10:00"]
)
def test_naive_or_extreme_update_time_gets_422(client, updated_at):
    mutation = build_entry_mutation() | {"updatedAt": updated_at}

    assert client.post("/sync", json={"mutations": [mutation], "cursor": None}).status_code == 422


def test_batch_over_500_mutations_is_refused_with_the_limit(client):
    body = {"mutations": build_entry_mutations(range(501)), "cursor": None}

    response = client.post("/sync", json=body)

    assert response.status_code == 422
    assert "500" in response.json["message"]


def test_changes_are_paged(client):
    for start_offset in (0, 400, 800):
        post_sync(client, build_entry_mutations(range(start_offset, start_offset + 400)))

    first_page = post_sync(client)
    second_page = post_sync(client, cursor=first_page["cursor"])

    assert (len(first_page["changes"]), first_page["hasMore"]) == (1000, True)
    assert (len(second_page["changes"]), second_page["hasMore"]) == (200, False)


def test_concurrent_batches_get_distinct_revisions(create_client, user):
    clients = [create_client(user) for _ in range(4)]
    batches = [build_entry_mutations(range(index * 50, index * 50 + 50)) for index in range(4)]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(post_sync, clients, batches))

    response = post_sync(clients[0])
    assert (len(response["changes"]), response["cursor"]["revision"]) == (200, 200)


def test_rotating_the_epoch_restarts_every_cursor(app, client):
    cursor = post_sync(client, [build_entry_mutation()])["cursor"]

    app.test_cli_runner().invoke(args=["rotate-sync-epoch"])

    response = post_sync(client, cursor=cursor)
    assert response["cursor"]["epoch"] != cursor["epoch"]
    assert get_entry_types(response) == {"2027-03-10": "sick"}


def test_second_user_pulls_nothing_of_the_firsts(client, create_client):
    post_sync(client, [build_entry_mutation()])

    assert post_sync(create_client(create_user()))["changes"] == []


def test_second_user_cannot_overwrite_the_firsts_record(client, create_client):
    post_sync(client, [build_entry_mutation(updated_at=MONDAY - timedelta(hours=1))])

    post_sync(create_client(create_user()), [build_entry_mutation(type="leave")])

    assert get_entry_types(post_sync(client)) == {"2027-03-10": "sick"}


def test_sync_needs_a_token(anonymous_client):
    assert anonymous_client.post("/sync", json={"mutations": [], "cursor": None}).status_code == 401
