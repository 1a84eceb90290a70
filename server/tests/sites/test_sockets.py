from unittest.mock import patch

import pytest

from flyday.auth.sessions import authenticate_token
from flyday.clock import get_current_time
from flyday.realtime import socketio
from flyday.sites.sockets import close_revoked_sockets
from tests.factories import create_site, create_user
from tests.sites.factories import build_member_body, create_linked_member, get_member_path


def test_socket_receives_event_without_crew_data(client, connect_socket, site):
    socket = connect_socket(client, site)

    client.post(f"/sites/{site.id}/members", json=build_member_body())

    [event] = socket.get_received()
    assert event["args"] == [
        {
            "name": "crew:update",
            "siteId": str(site.id),
            "date": None,
            "quarterStart": None,
            "revision": None,
        }
    ]


def test_socket_receives_nothing_from_another_site(client, connect_socket, owner, site):
    socket = connect_socket(client, create_site(owner))

    client.post(f"/sites/{site.id}/members", json=build_member_body())

    assert socket.get_received() == []


def test_socket_accepts_supervisor(connect_socket, create_client, site):
    user, _ = create_linked_member(site, access_level="supervisor")

    assert connect_socket(create_client(user), site).is_connected()


def test_socket_refuses_outsider(connect_socket, create_client, site):
    assert not connect_socket(create_client(create_user()), site).is_connected()


def test_socket_refuses_worker(connect_socket, create_client, site):
    user, _ = create_linked_member(site)

    assert not connect_socket(create_client(user), site).is_connected()


def test_socket_refuses_archived_member(connect_socket, create_client, site):
    user, _ = create_linked_member(site, access_level="supervisor", archived_at=get_current_time())

    assert not connect_socket(create_client(user), site).is_connected()


@pytest.mark.parametrize("token", [None, "malformed"])
def test_socket_refuses_invalid_token(app, site, token):
    socket = socketio.test_client(app, auth={"token": token, "siteId": str(site.id)})

    assert not socket.is_connected()


@pytest.mark.parametrize("origin", ["http://192.168.1.20:8000", "https://api.example.com"])
def test_handshake_accepts_any_origin(anonymous_client, origin):
    response = anonymous_client.get(
        "/socket.io/?EIO=4&transport=polling", headers={"Origin": origin}
    )

    assert response.status_code == 200


@pytest.mark.parametrize("path_suffix", ["", "/link"], ids=["archive", "unlink"])
def test_ending_access_closes_socket(client, connect_socket, create_client, site, path_suffix):
    user, member = create_linked_member(site, access_level="supervisor")
    socket = connect_socket(create_client(user), site)

    response = client.delete(get_member_path(member) + path_suffix)

    assert response.status_code == 204
    assert not socket.is_connected()


def test_demotion_to_worker_closes_socket(client, connect_socket, create_client, site):
    user, member = create_linked_member(site, access_level="supervisor")
    socket = connect_socket(create_client(user), site)

    response = client.put(get_member_path(member), json=build_member_body(accessLevel="worker"))

    assert response.status_code == 200
    assert not socket.is_connected()


def test_transfer_closes_socket_of_old_owner(client, connect_socket, site):
    _, member = create_linked_member(site)
    socket = connect_socket(client, site)

    response = client.post(f"/sites/{site.id}/transfer", json={"memberId": member.id})

    assert response.status_code == 204
    assert not socket.is_connected()


def test_delete_site_closes_socket(client, connect_socket, site):
    socket = connect_socket(client, site)

    response = client.delete(f"/sites/{site.id}")

    assert response.status_code == 204
    assert not socket.is_connected()


def test_job_closes_socket_whose_disconnect_was_lost(client, connect_socket, create_client, site):
    user, member = create_linked_member(site, access_level="supervisor")
    socket = connect_socket(create_client(user), site)
    with patch.object(socketio.server, "disconnect"):
        client.delete(get_member_path(member))

    close_revoked_sockets()

    assert not socket.is_connected()


def test_job_keeps_socket_that_is_still_connecting(client, connect_socket, site):
    def authenticate_after_job(token):
        close_revoked_sockets()
        return authenticate_token(token)

    with patch("flyday.sites.sockets.authenticate_token", authenticate_after_job):
        socket = connect_socket(client, site)

    assert socket.is_connected()


def test_job_keeps_socket_with_access(client, connect_socket, site):
    socket = connect_socket(client, site)

    close_revoked_sockets()

    assert socket.is_connected()
