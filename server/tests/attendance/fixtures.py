"""Fixtures that the attendance, backfill, messaging and replies tests share."""

from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.factories import create_site, create_user


@pytest.fixture
def set_time(time_machine):
    def set_site_time(local_time, timezone="Australia/Perth"):
        instant = datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(timezone))
        time_machine.move_to(instant.timestamp(), tick=True)

    return set_site_time


@pytest.fixture
def owner(app, set_time):
    """Also sets the clock to the evening before SHIFT_DATE."""
    set_time("2027-03-08 18:00")
    return create_user(display_name="Morgan Reid")


@pytest.fixture
def site(owner):
    return create_site(owner)


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)
