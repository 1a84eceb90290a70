from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import create_user
from tests.planner.factories import post_sync


@pytest.fixture
def client(create_client):
    return create_client(create_user())


def build_profile_mutation(display_name, updated_at):
    return {
        "kind": "profile",
        "key": "default",
        "data": {"displayName": display_name},
        "updatedAt": updated_at.isoformat(),
    }


def test_synced_profile_renames_the_user(client):
    post_sync(client, [build_profile_mutation("Sam Lee", datetime.now(UTC))])

    assert client.get("/me").json["displayName"] == "Sam Lee"


def test_older_offline_name_does_not_replace_a_newer_one(client):
    client.patch("/me", json={"displayName": "Sam Lee"})

    post_sync(client, [build_profile_mutation("Sammy", datetime.now(UTC) - timedelta(days=1))])

    assert client.get("/me").json["displayName"] == "Sam Lee"


def test_name_set_through_the_api_is_synced_to_devices(client):
    client.patch("/me", json={"displayName": "Sam Lee"})

    [change] = post_sync(client)["changes"]

    assert (change["kind"], change["data"]) == ("profile", {"displayName": "Sam Lee"})
