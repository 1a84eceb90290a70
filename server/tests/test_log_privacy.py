import logging
from unittest.mock import patch

from flyday.scheduler import run_job


def test_job_failure_is_logged_without_its_text(app, caplog):
    email = "sam@example.com"

    def raise_error():
        raise ValueError(email)

    run_job(app, raise_error)

    assert "ValueError on job=raise_error" in caplog.text
    assert email not in caplog.text


def test_socket_failure_is_logged_without_its_text(client, connect_socket, site, caplog):
    with patch("flyday.sites.sockets.find_site_access", side_effect=ValueError("sam@example.com")):
        socket = connect_socket(client, site)

    assert not socket.is_connected()
    assert "ValueError on a socket" in caplog.text
    assert "sam@example.com" not in caplog.text


def test_request_log_omits_a_token_in_the_path(anonymous_client, caplog):
    with caplog.at_level(logging.INFO):
        anonymous_client.get("/share/secret")

    assert "route=/share/<token>" in caplog.text
    assert "secret" not in caplog.text
