import pytest

from flyday.attendance.requests import find_request
from flyday.billing.subscriptions import set_user_plan
from tests.factories import create_crew_member
from tests.planner.factories import create_planner_record
from tests.rosters.factories import publish_roster
from tests.sites.factories import invite_member
from tests.test_site_access import SHIFT_DATE, create_target_ids


@pytest.fixture
def real_values(client, owner, site, set_time):
    """Identifiers of existing rows by snake_case name, so that input reaches past each lookup."""
    set_time(f"{SHIFT_DATE} 05:30")
    set_user_plan(owner.id, "paid", actor_id=None)
    own_member = create_crew_member(site, user_id=owner.id)
    publish_roster(site, SHIFT_DATE, {own_member: "D"})
    client.post(f"/sites/{site.id}/attendance/send", json={"date": str(SHIFT_DATE)})
    create_planner_record(owner, "pattern")
    values = create_target_ids(site, client) | {
        "question_id": find_request(own_member.id, SHIFT_DATE).id,
        "ticket_id": create_planner_record(owner, "ticket"),
        "token": client.post("/share", json={"action": "create"}).json["token"],
        "invitation_token": invite_member(client, create_crew_member(site)).split("/")[-1],
        "email": owner.email,
    }
    return {name: str(value) for name, value in values.items()}
