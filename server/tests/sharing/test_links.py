import re

import pytest

from flyday.dependencies import get_settings
from tests.factories import create_user

NOT_SHARED = (404, {"code": "not_shared", "message": "This calendar is not shared"})

for_page_and_feed = pytest.mark.parametrize("path", ["/share/{}", "/share/{}/calendar.ics"])


def test_swing_is_private_by_default(client):
    assert client.get("/share").json == {"isPublic": False, "token": None, "url": None}


def test_create_link_makes_the_swing_public_at_the_web_app(client, token):
    expected_url = f"{get_settings().web_app_url}/share/{token}"

    assert client.get("/share").json == {"isPublic": True, "token": token, "url": expected_url}


def test_token_has_128_bits(token):
    assert re.fullmatch("[0-9a-f]{32}", token)


def test_repeated_create_keeps_the_token(client, token):
    assert client.post("/share", json={"action": "create"}).json["token"] == token


@for_page_and_feed
def test_revoked_link_is_not_shared(client, token, anonymous_client, path):
    client.post("/share", json={"action": "revoke"})

    response = anonymous_client.get(path.format(token))

    assert (response.status_code, response.json) == NOT_SHARED


@for_page_and_feed
def test_private_swing_is_not_shared(client, token, anonymous_client, path):
    client.patch("/share", json={"isPublic": False})

    response = anonymous_client.get(path.format(token))

    assert (response.status_code, response.json) == NOT_SHARED


@for_page_and_feed
def test_unknown_link_is_not_shared(anonymous_client, path):
    response = anonymous_client.get(path.format("unknown"))

    assert (response.status_code, response.json) == NOT_SHARED


def test_link_works_again_when_the_swing_returns_to_public(client, token, anonymous_client):
    client.patch("/share", json={"isPublic": False})
    client.patch("/share", json={"isPublic": True})

    assert anonymous_client.get(f"/share/{token}").status_code == 200


def test_new_link_does_not_restore_a_revoked_link(client, token, anonymous_client):
    client.post("/share", json={"action": "revoke"})
    client.post("/share", json={"action": "create"})

    assert anonymous_client.get(f"/share/{token}").status_code == 404


def test_revoke_by_another_user_leaves_the_link_active(token, create_client, anonymous_client):
    create_client(create_user()).post("/share", json={"action": "revoke"})

    assert anonymous_client.get(f"/share/{token}").status_code == 200


@pytest.mark.parametrize("method", ["GET", "POST", "PATCH"])
def test_share_settings_need_a_session(anonymous_client, method):
    assert anonymous_client.open("/share", method=method).status_code == 401


def test_unknown_action_changes_nothing(client, token):
    response = client.post("/share", json={"action": "delete"})

    assert response.status_code == 422
    assert client.get("/share").json["token"] == token


@for_page_and_feed
def test_response_forbids_caching_referrers_and_indexing(token, anonymous_client, path):
    headers = anonymous_client.get(path.format(token)).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
