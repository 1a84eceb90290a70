from datetime import UTC, datetime

import pytest

from tests.factories import create_user
from tests.planner.factories import create_planner_record


@pytest.fixture
def worker(app, time_machine):
    """A worker on day 9 of a 2/2 swing that runs from 1 to 14 March 2027."""
    time_machine.move_to(datetime(2027, 3, 9, tzinfo=UTC))
    user = create_user()
    create_planner_record(user, "pattern", anchor_date="2027-03-01")
    return user


@pytest.fixture
def client(worker, create_client):
    return create_client(worker)


@pytest.fixture
def token(client):
    return client.post("/share", json={"action": "create"}).json["token"]
