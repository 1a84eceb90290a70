import pytest

from tests.factories import create_crew_member
from tests.rosters.roster_client import RosterClient
from tests.sites.factories import create_linked_member


@pytest.fixture
def member(site):
    return create_crew_member(site, name="Bree Walsh")


@pytest.fixture
def other_crew_member(site):
    return create_crew_member(site, name="Hana Lee", crew_name="B crew", role="Operator")


@pytest.fixture
def roster(create_client, owner, site):
    return RosterClient(create_client(owner), site)


@pytest.fixture
def supervisor_roster(create_client, site):
    user, _ = create_linked_member(site, name="Alex Tan", access_level="supervisor")
    return RosterClient(create_client(user), site)
