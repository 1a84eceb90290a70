import pytest

from tests.attendance.fixtures import client, owner, set_time, site
from tests.backfill.factories import create_gap

__all__ = ["client", "owner", "set_time", "site"]


@pytest.fixture
def gap(client, site):
    return create_gap(client, site)
