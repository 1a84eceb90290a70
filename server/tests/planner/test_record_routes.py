import pytest

from tests.factories import create_user
from tests.planner.factories import build_entry_data, create_planner_record, post_sync

TICKET_BODY = {
    "name": "Confined Space",
    "issuer": None,
    "number": "CS-1",
    "issueDate": "1998-05-01",
    "expiryDate": "2027-05-01",
    "expirySetAt": None,
    "photoId": None,
    "sharedWithSiteId": None,
}


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


def test_put_day_entry_reaches_a_syncing_device(client):
    cursor = post_sync(client)["cursor"]

    client.put("/day-entries/2027-03-10", json=build_entry_data(type="leave"))

    [change] = post_sync(client, cursor=cursor)["changes"]
    assert (change["key"], change["data"]["type"]) == ("2027-03-10", "leave")


def test_list_day_entries_filters_by_date(client, user):
    for date in ("2027-02-28", "2027-03-31", "2027-03-01", "2027-04-01"):
        create_planner_record(user, "dayEntry", date)

    response = client.get("/day-entries?startDate=2027-03-01&endDate=2027-03-31")

    assert [entry["date"] for entry in response.json["entries"]] == ["2027-03-01", "2027-03-31"]


def test_deleted_day_entry_is_not_listed(client, user):
    create_planner_record(user, "dayEntry", "2027-03-10")

    client.delete("/day-entries/2027-03-10")

    assert client.get("/day-entries").json == {"entries": []}


@pytest.mark.parametrize(
    ("date", "hours", "expected_field"), [("2027-03-10", 25, "hours"), ("2027-02-30", 8, "date")]
)
def test_invalid_day_entry_marks_its_field_and_saves_nothing(client, date, hours, expected_field):
    response = client.put(f"/day-entries/{date}", json=build_entry_data(hours=hours))

    assert list(response.json["fieldErrors"]) == [expected_field]
    assert post_sync(client)["changes"] == []


def test_created_ticket_is_listed(client):
    ticket_id = client.post("/tickets", json=TICKET_BODY).json["id"]

    assert client.get("/tickets").json == {"tickets": [TICKET_BODY | {"id": ticket_id}]}


def test_put_ticket_replaces_its_fields(client, user):
    ticket_id = create_planner_record(user, "ticket")

    client.put(f"/tickets/{ticket_id}", json=TICKET_BODY)

    assert client.get(f"/tickets/{ticket_id}").json["name"] == "Confined Space"


def test_deleted_ticket_syncs_as_a_tombstone(client, user):
    ticket_id = create_planner_record(user, "ticket")

    client.delete(f"/tickets/{ticket_id}")

    [change] = post_sync(client)["changes"]
    assert (change["key"], change["data"]) == (ticket_id, None)


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_second_user_cannot_reach_the_firsts_ticket(user, create_client, method):
    ticket_id = create_planner_record(user, "ticket")
    second_client = create_client(create_user())

    response = second_client.open(f"/tickets/{ticket_id}", method=method, json=TICKET_BODY)

    assert response.status_code == 404


def test_second_user_lists_nothing_of_the_firsts(user, create_client):
    create_planner_record(user, "ticket")
    create_planner_record(user, "dayEntry")
    second_client = create_client(create_user())

    assert second_client.get("/tickets").json == {"tickets": []}
    assert second_client.get("/day-entries").json == {"entries": []}
