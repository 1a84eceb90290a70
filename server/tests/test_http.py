import gzip
import logging

import pytest
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from flyday import production
from flyday.database import db
from tests.factories import create_crew_member


@pytest.fixture
def request_with_database_error(anonymous_client):
    def request_health(error):
        def raise_error(_statement):
            raise error

        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setattr(db.session, "execute", raise_error)
            return anonymous_client.get("/health")

    return request_health


def test_health_reports_ok(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_database_outage_gets_503(request_with_database_error):
    response = request_with_database_error(OperationalError("", None, ConnectionError()))

    assert response.status_code == 503


def test_unexpected_exception_is_logged_without_its_text(request_with_database_error, caplog):
    request_with_database_error(ValueError("sam@example.com"))

    assert "ValueError on route=/health" in caplog.text
    assert "sam@example.com" not in caplog.text


def test_request_log_omits_the_query(anonymous_client, caplog):
    with caplog.at_level(logging.INFO):
        anonymous_client.get("/health?token=secret")

    assert "method=GET route=/health status=200" in caplog.text
    assert "secret" not in caplog.text


def test_large_response_is_compressed(client, site):
    for _ in range(5):
        create_crew_member(site)
    path = f"/sites/{site.id}/members"

    response = client.get(path, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == client.get(path).data


def test_error_response_has_security_headers(anonymous_client):
    assert anonymous_client.get("/missing").headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [("http://localhost:8081", "http://localhost:8081"), ("https://other.example", None)],
)
def test_cors_allows_only_the_web_app(anonymous_client, origin, expected_header):
    response = anonymous_client.get("/health", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


@pytest.mark.parametrize("missing_name", ["DATABASE_URL", "SECRET_KEY", "SMTP_HOST"])
def test_production_refuses_to_start_without_a_required_setting(monkeypatch, missing_name):
    for name in ["DATABASE_URL", "SECRET_KEY", "WEB_APP_URL", "SMTP_HOST", "SMTP_SENDER"]:
        monkeypatch.setenv(name, "x" * 32)
    monkeypatch.delenv(missing_name)

    with pytest.raises(ValidationError, match="Field required"):
        production.create_app()
