from datetime import timedelta

import pytest

from tests.factories import create_site, create_user


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer nonsense", "Bearer a.b.c"])
def test_malformed_token_gets_401(anonymous_client, authorization):
    response = anonymous_client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_unused_session_expires_after_sixty_days(create_client, time_machine):
    client = create_client(create_user())
    time_machine.move_to(timedelta(days=60, minutes=1))

    assert client.get("/me").status_code == 401


def test_use_renews_the_same_token(create_client, time_machine):
    client = create_client(create_user())
    time_machine.move_to(timedelta(days=59))
    client.get("/me")
    time_machine.shift(timedelta(days=59))

    assert client.get("/me").status_code == 200


def test_sign_out_revokes_the_token(create_client):
    client = create_client(create_user())

    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_sign_out_closes_the_sessions_sockets(create_client, connect_socket):
    owner = create_user()
    client = create_client(owner)
    socket = connect_socket(client, create_site(owner))
    assert socket.is_connected()

    client.post("/auth/logout")

    assert not socket.is_connected()
