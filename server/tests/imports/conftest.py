import pytest

from tests.factories import create_site, create_user
from tests.imports.factories import ImportClient


@pytest.fixture
def owner(app):
    return create_user(display_name="Morgan Reid")


@pytest.fixture
def site(owner):
    return create_site(owner)


@pytest.fixture
def importer(create_client, owner, site):
    return ImportClient(create_client(owner), site)
