from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import insert

from flyday.database import db
from flyday.dependencies import Dependencies
from flyday.sites.models import CrewMember
from tests.factories import create_crew_member, create_site, create_user
from tests.sites.factories import (
    build_member_body,
    build_site_body,
    create_linked_member,
    get_member_path,
)


@pytest.fixture
def site(owner):
    return create_site(owner, plan="free")


def create_members(site, member_count):
    columns = {"site_id": site.id, "name": "Member", "role": "Fitter", "crew_name": "A crew"}
    rows = [columns | {"phone": f"+61400{number:06d}"} for number in range(member_count)]
    db.session.execute(insert(CrewMember), rows)
    db.session.commit()


def add_member(client, site, phone="0498 765 432"):
    return client.post(f"/sites/{site.id}/members", json=build_member_body(phone=phone))


def purchase_plan(client, user):
    return client.post("/billing/purchases", json={"receipt": f"fake-receipt:{user.id}"})


def list_plans(client):
    return [site["plan"] for site in client.get("/sites").json["sites"]]


def test_free_site_accepts_10th_member(client, site):
    create_members(site, 9)

    assert add_member(client, site).status_code == 201


def test_free_site_refuses_11th_member(client, site):
    create_members(site, 10)

    response = add_member(client, site)

    assert (response.status_code, response.json["code"]) == (403, "plan_required")


def test_archived_member_does_not_count_towards_limit(client, site):
    create_members(site, 9)
    client.delete(get_member_path(create_crew_member(site)))

    assert add_member(client, site).status_code == 201


def test_concurrent_additions_stop_at_free_limit(create_client, owner, site):
    create_members(site, 9)
    clients = [create_client(owner), create_client(owner)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(add_member, clients, [site, site], ["0498765431", "0498765432"])

    assert sorted(response.status_code for response in responses) == [201, 403]


def test_paid_site_refuses_member_past_5000(client, owner):
    site = create_site(owner, plan="paid")
    create_members(site, 5000)

    assert add_member(client, site).json["message"] == "A site can have up to 5,000 crew members."


def test_second_site_requires_plan(client, site):
    response = client.post("/sites", json=build_site_body())

    assert (response.status_code, response.json["code"]) == (403, "plan_required")


def test_purchase_unlocks_11th_member(client, owner, site):
    create_members(site, 10)

    purchase_plan(client, owner)

    assert add_member(client, site).status_code == 201


def test_purchase_covers_second_site(client, owner, site):
    purchase_plan(client, owner)

    client.post("/sites", json=build_site_body())

    assert list_plans(client) == ["paid", "paid"]


def test_receipt_can_be_sent_again(client, owner, site):
    purchase_plan(client, owner)

    assert purchase_plan(client, owner).status_code == 204


def test_forged_receipt_unlocks_nothing(client, site):
    response = client.post("/billing/purchases", json={"receipt": "paid"})

    assert response.json["code"] == "invalid_receipt"
    assert list_plans(client) == ["free"]


def test_receipt_of_another_user_unlocks_nothing(client, site):
    purchase_plan(client, create_user())

    assert list_plans(client) == ["free"]


def test_purchase_by_second_superintendent_leaves_site_free(client, create_client, site):
    user, _ = create_linked_member(site, access_level="superintendent")

    purchase_plan(create_client(user), user)

    assert list_plans(client) == ["free"]


def test_patch_site_ignores_plan(client, site):
    client.patch(f"/sites/{site.id}", json={"plan": "paid"})

    assert list_plans(client) == ["free"]


def test_purchase_is_refused_without_receipt_verifier(app, client, fakes, monkeypatch, owner):
    with monkeypatch.context() as patch:
        patch.setitem(app.config, "DEPENDENCIES", Dependencies(fakes.email_sender))
        response = purchase_plan(client, owner)

    assert response.json["code"] == "billing_unavailable"


def test_set_plan_command_upgrades_sites_of_account(app, client, owner, site):
    app.test_cli_runner().invoke(args=["billing", "set-plan", owner.email.upper(), "paid"])

    assert list_plans(client) == ["paid"]


def test_set_plan_command_downgrades_sites_of_account(app, client, owner, site):
    purchase_plan(client, owner)

    app.test_cli_runner().invoke(args=["billing", "set-plan", owner.email, "free"])

    assert list_plans(client) == ["free"]


def test_set_plan_command_reports_unknown_account(app):
    result = app.test_cli_runner().invoke(args=["billing", "set-plan", "x@example.com", "paid"])

    assert result.output == "Error: No account has the e-mail address x@example.com\n"
