import pytest

from tests.attendance.fixtures import owner
from tests.backfill.factories import create_gap

__all__ = ["owner"]


@pytest.fixture
def gap(client, site):
    return create_gap(client, site)
