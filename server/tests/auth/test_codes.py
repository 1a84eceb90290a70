import re
from datetime import timedelta

import pytest

from flyday.auth.models import SignInCode
from flyday.database import db
from tests.factories import create_user

EMAIL = "sam@example.com"
WRONG_CODE = "abcdef"


@pytest.fixture
def request_code(anonymous_client, fakes):
    def request_and_read_code(email=EMAIL):
        anonymous_client.post("/auth/code/request", json={"email": email})
        return re.search(r"\d{6}", fakes.email_sender.sent_emails[-1].body)[0]

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code: anonymous_client.post(
        "/auth/code/verify", json={"email": EMAIL, "code": code}
    )


def test_first_code_creates_an_account_without_a_name(request_code, verify_code):
    user = verify_code(request_code()).json["user"]

    assert (user["email"], user["displayName"]) == (EMAIL, "")


def test_email_is_case_insensitive(request_code, verify_code):
    user = create_user(email=EMAIL)

    response = verify_code(request_code(" Sam@Example.COM "))

    assert response.json["user"]["id"] == str(user.id)


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).status_code == 422


def test_code_expires_after_ten_minutes(request_code, verify_code, time_machine):
    code = request_code()
    time_machine.move_to(timedelta(minutes=10, seconds=1))

    assert verify_code(code).json["message"] == "That code has expired. Ask for a new one."


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(WRONG_CODE)

    assert verify_code(code).status_code == expected_status


def test_new_codes_do_not_reset_the_hourly_failure_limit(request_code, verify_code):
    for _ in range(10):
        code = request_code()
        verify_code(WRONG_CODE)

    assert verify_code(code).status_code == 429


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert db.session.get(SignInCode, EMAIL).code_hash != code


def test_one_address_gets_twenty_codes_an_hour(anonymous_client, fakes):
    for _ in range(21):
        anonymous_client.post("/auth/code/request", json={"email": EMAIL})

    assert len(fakes.email_sender.sent_emails) == 20


def test_mail_server_failure_is_reported(anonymous_client, fakes, monkeypatch):
    def refuse_email(_email):
        raise ConnectionRefusedError

    monkeypatch.setattr(fakes.email_sender, "send_email", refuse_email)

    assert anonymous_client.post("/auth/code/request", json={"email": EMAIL}).status_code == 503
