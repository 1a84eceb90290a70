import pytest
import time_machine
from sqlalchemy import select

from dev.seed import seed_database
from dev.seed.logins import SUPERINTENDENT_LOGIN
from flyday.auth.models import User
from flyday.database import db
from flyday.planner.reading import find_record
from flyday.planner.record_schemas import TicketData
from tests.factories import create_crew_member, create_site, create_user, list_audit_texts
from tests.planner.factories import create_planner_record
from tests.sites.factories import build_site_body, create_linked_member


def list_sites(client):
    return client.get("/sites").json["sites"]


def transfer_site(client, member):
    return client.post(f"/sites/{member.site_id}/transfer", json={"memberId": member.id})


def test_create_site_makes_user_the_owner_of_a_free_site(client):
    client.post("/sites", json=build_site_body())

    [site] = list_sites(client)
    assert (site["name"], site["plan"], site["isOwner"]) == ("Red Hill Mine", "free", True)


def test_create_site_audits_messaging_consent(client):
    client.post("/sites", json=build_site_body())

    assert list_audit_texts() == [
        "Morgan Reid created Red Hill Mine and confirmed that its crew have agreed to be messaged"
    ]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("timezone", "Mars/Olympus"),
        ("timezone", "localtime"),
        ("country", "XX"),
        ("hasMessagingConsent", False),
    ],
)
def test_create_site_rejects_invalid_field(client, field_name, value):
    response = client.post("/sites", json=build_site_body(**{field_name: value}))

    assert list(response.json["fieldErrors"]) == [field_name]
    assert list_sites(client) == []


@time_machine.travel("2027-03-09T16:30Z")
def test_site_today_is_the_date_in_its_time_zone(create_client):
    user = create_user()
    create_site(user, timezone="Australia/Perth")

    assert list_sites(create_client(user))[0]["today"] == "2027-03-10"


def test_patch_site_changes_only_the_sent_fields(client, site):
    [original_site] = list_sites(client)

    client.patch(f"/sites/{site.id}", json={"fatigueLimitDays": 14})

    assert list_sites(client) == [original_site | {"fatigueLimitDays": 14}]


def test_patch_site_audits_only_changed_values(client, site):
    client.patch(f"/sites/{site.id}", json={"name": "Red Hill Mine", "autoSendOffers": True})

    assert list_audit_texts() == ["Morgan Reid turned on automatic offers"]


@pytest.mark.parametrize("body", [{"name": None}, {"fatigueLimitDays": 0}, {"holidayRegion": "X"}])
def test_patch_site_rejects_invalid_field(client, site, body):
    response = client.patch(f"/sites/{site.id}", json=body)

    assert list(response.json["fieldErrors"]) == list(body)


def test_transfer_site_moves_ownership_to_linked_member(client, create_client, site):
    user, member = create_linked_member(site)

    transfer_site(client, member)

    assert list_sites(create_client(user))[0]["isOwner"] is True
    assert list_sites(client) == []


def test_transfer_site_applies_the_plan_of_the_new_owner(client, create_client, site):
    user, member = create_linked_member(site)

    transfer_site(client, member)

    assert list_sites(create_client(user))[0]["plan"] == "free"


def test_transfer_site_rejects_unlinked_member(client, site):
    response = transfer_site(client, create_crew_member(site, name="Bree Walsh"))

    assert response.json["message"] == "Bree Walsh needs to accept an invitation first."


def test_transfer_site_rejects_second_site_for_free_user(client, site):
    user, member = create_linked_member(site)
    create_site(user, plan="free")

    assert transfer_site(client, member).status_code == 422


def test_second_superintendent_cannot_transfer_site(create_client, site):
    user, member = create_linked_member(site, access_level="superintendent")

    assert transfer_site(create_client(user), member).status_code == 403


def test_second_superintendent_cannot_delete_site(create_client, site):
    user, _ = create_linked_member(site, access_level="superintendent")

    assert create_client(user).delete(f"/sites/{site.id}").status_code == 403


def test_delete_site_keeps_shared_wallet_ticket_unshared(client, site):
    user, _ = create_linked_member(site)
    ticket_key = create_planner_record(user, "ticket", shared_with_site_id=site.id)

    client.delete(f"/sites/{site.id}")

    assert find_record(user.id, TicketData, ticket_key).shared_with_site_id is None


def test_delete_site_removes_site_with_rosters_and_history(create_client):
    seed_database()
    owner = db.session.scalar(select(User).filter_by(email=SUPERINTENDENT_LOGIN.email))
    client = create_client(owner)

    response = client.delete(f"/sites/{list_sites(client)[0]['id']}")

    assert response.status_code == 204
    assert list_sites(client) == []
