import pytest

from tests.factories import create_site, create_user


@pytest.fixture
def owner(app):
    return create_user(display_name="Morgan Reid")


@pytest.fixture
def site(owner):
    return create_site(owner)


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)
