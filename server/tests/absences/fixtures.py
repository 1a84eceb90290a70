"""Fixtures that the absence and membership tests share. The clock is on 8 March 2027."""

import pytest

from tests.absences.factories import MARCH_8
from tests.factories import create_crew_member, create_user
from tests.rosters.factories import publish_roster


@pytest.fixture
def worker(site):
    return create_user(display_name="Bree Walsh")


@pytest.fixture
def member(site, worker):
    """The worker's crew record, published as DDNNOOD from 8 to 14 March."""
    linked_member = create_crew_member(site, name="Bree Walsh", user_id=worker.id)
    publish_roster(site, MARCH_8, {linked_member: "DDNNOOD"})
    return linked_member


@pytest.fixture
def worker_client(create_client, worker, member):
    return create_client(worker)


@pytest.fixture
def supervisor(site):
    user = create_user(display_name="Alex Tan")
    create_crew_member(site, name="Alex Tan", user_id=user.id, access_level="supervisor")
    return user


@pytest.fixture
def supervisor_client(create_client, supervisor):
    return create_client(supervisor)
