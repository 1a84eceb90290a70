"""Replaces the root owner fixture in the packages whose tests use SHIFT_DATE."""

import pytest

from tests.factories import create_user


@pytest.fixture
def owner(app, set_time):
    """Also sets the clock to the evening before SHIFT_DATE."""
    set_time("2027-03-08 18:00")
    return create_user(display_name="Morgan Reid")
