import pytest

from tests.factories import create_user


@pytest.fixture
def client(create_client):
    return create_client(create_user())


def test_nul_character_is_refused(client):
    assert client.patch("/me", json={"displayName": "a\0b"}).status_code == 422


def test_text_that_spells_a_nul_escape_is_kept(client):
    response = client.patch("/me", json={"displayName": r"a\u0000b"})

    assert response.json["displayName"] == r"a\u0000b"


def test_lone_surrogate_is_refused(client):
    assert client.patch("/me", data=r'{"displayName": "\ud800"}').status_code == 400


def test_deeply_nested_json_is_refused(client):
    assert client.patch("/me", data="[" * 100_000 + "]" * 100_000).status_code == 400


def test_oversized_json_names_the_limit(client):
    response = client.patch("/me", json={"displayName": "a" * 2_100_000})

    assert response.status_code == 413
    assert response.json["message"] == "That is too large. The limit is 2 MB."


def test_invalid_field_gets_its_own_message(client):
    response = client.patch("/me", json={"displayName": "a" * 121})

    assert response.json["fieldErrors"] == {"displayName": "Use 120 characters or fewer."}


def test_unknown_path_uses_the_error_shape(client):
    assert client.get("/missing").json == {"code": "not_found", "message": "We couldn't find that."}
