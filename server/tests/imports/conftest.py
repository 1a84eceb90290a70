import pytest

from tests.imports.factories import ImportClient


@pytest.fixture
def importer(create_client, owner, site):
    return ImportClient(create_client(owner), site)
