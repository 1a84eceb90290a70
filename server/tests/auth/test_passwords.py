from datetime import timedelta

import pytest

from tests.factories import create_user

PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


@pytest.fixture
def user(app):
    return create_user(password=PASSWORD)


@pytest.fixture
def sign_in(anonymous_client):
    return lambda email, password: anonymous_client.post(
        "/auth/login", json={"email": email, "password": password}
    )


def test_login_returns_a_working_token(user, sign_in, anonymous_client):
    token = sign_in(user.email, PASSWORD).json["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == user.email


def test_wrong_password_and_unknown_account_get_the_same_answer(user, sign_in):
    known_response = sign_in(user.email, "wrong")
    unknown_response = sign_in("nobody@example.com", "wrong")

    assert known_response.status_code == unknown_response.status_code == 401
    assert known_response.json == unknown_response.json


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 429), (61, 200)])
def test_ten_failures_lock_the_password_for_an_hour(
    user, sign_in, time_machine, elapsed_minutes, expected_status
):
    for _ in range(10):
        sign_in(user.email, "wrong")
    time_machine.move_to(timedelta(minutes=elapsed_minutes))

    assert sign_in(user.email, PASSWORD).status_code == expected_status


def test_short_password_is_refused(create_client):
    response = create_client(create_user()).put("/me/password", json={"password": "123456789"})

    assert response.json["fieldErrors"] == {"password": "Use 10 to 128 characters."}


def test_password_change_needs_the_current_password(user, create_client):
    response = create_client(user).put("/me/password", json={"password": NEW_PASSWORD})

    assert list(response.json["fieldErrors"]) == ["currentPassword"]


def test_recent_code_sign_in_resets_the_password(user, create_client, sign_in):
    create_client(user, "code").put("/me/password", json={"password": NEW_PASSWORD})

    assert sign_in(user.email, NEW_PASSWORD).status_code == 200


def test_old_code_sign_in_needs_the_current_password(user, create_client, time_machine):
    client = create_client(user, "code")
    time_machine.move_to(timedelta(minutes=16))

    assert client.get("/me/password").json["needsCurrentPassword"] is True


def test_password_change_revokes_only_the_other_sessions(user, create_client):
    client, other_client = create_client(user), create_client(user)

    client.put("/me/password", json={"password": NEW_PASSWORD, "currentPassword": PASSWORD})

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)
