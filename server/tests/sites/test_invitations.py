import csv
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from flyday.clock import get_current_time
from flyday.database import db
from flyday.sites.invitations import delete_expired_invitations
from flyday.sites.models import Invitation
from tests.factories import create_crew_member, create_user
from tests.sites.factories import (
    build_member_body,
    create_linked_member,
    get_invitation_path,
    get_member_path,
    invite_member,
)


@pytest.fixture
def member(site):
    return create_crew_member(site, name="Alex Tan", access_level="supervisor")


@pytest.fixture
def invitee_client(create_client):
    return create_client(create_user())


def download_invitations(client, site):
    lines = client.post(f"/sites/{site.id}/invitations").data.decode("utf-8-sig").splitlines()
    return {row["name"]: row["invitation link"] for row in csv.DictReader(lines)}


def test_invitation_is_readable_before_sign_in(client, anonymous_client, member):
    response = anonymous_client.get(invite_member(client, member))

    assert response.json == {
        "siteId": str(member.site_id),
        "siteName": "Red Hill Mine",
        "memberName": "Alex Tan",
        "role": "Fitter",
        "crewName": "A crew",
        "accessLevel": "supervisor",
    }


def test_accept_invitation_grants_access_level_of_member(client, invitee_client, member):
    invitee_client.post(f"{invite_member(client, member)}/accept")

    assert invitee_client.get("/sites").json["sites"][0]["accessLevel"] == "supervisor"


def test_concurrent_acceptances_link_one_account(client, create_client, member):
    path = invite_member(client, member)
    clients = [create_client(create_user()) for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda invitee: invitee.post(f"{path}/accept"), clients)

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_new_invitation_leaves_earlier_one_valid(client, invitee_client, member):
    earlier_path = invite_member(client, member)

    invite_member(client, member)

    assert invitee_client.get(earlier_path).status_code == 200


def test_accept_invitation_ends_other_invitations_of_member(client, invitee_client, member):
    other_path = invite_member(client, member)

    invitee_client.post(f"{invite_member(client, member)}/accept")

    assert invitee_client.get(other_path).status_code == 404


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=13, hours=23), 200), (timedelta(days=14), 404)]
)
def test_invitation_lasts_14_days(client, invitee_client, member, age, expected_status):
    path = invite_member(client, member)

    with time_machine.travel(get_current_time() + age):
        assert invitee_client.post(f"{path}/accept").status_code == expected_status


def test_accept_invitation_rejects_user_already_on_site(client, create_client, site, member):
    user, _ = create_linked_member(site)

    response = create_client(user).post(f"{invite_member(client, member)}/accept")

    assert response.json["message"] == "You're already on this site. This link is for Alex Tan."


@pytest.mark.parametrize("path_suffix", ["", "/invitations"], ids=["archive", "cancel"])
def test_revoked_invitation_is_not_found(client, invitee_client, member, path_suffix):
    path = invite_member(client, member)

    client.delete(get_member_path(member) + path_suffix)

    assert invitee_client.post(f"{path}/accept").status_code == 404


def test_promotion_to_superintendent_ends_earlier_invitation(client, invitee_client, member):
    path = invite_member(client, member)

    client.put(get_member_path(member), json=build_member_body(accessLevel="superintendent"))

    assert invitee_client.post(f"{path}/accept").status_code == 404


def test_second_superintendent_cannot_invite_superintendent(create_client, site):
    user, _ = create_linked_member(site, access_level="superintendent")
    member = create_crew_member(site, access_level="superintendent")

    assert create_client(user).post(f"{get_member_path(member)}/invitations").status_code == 403


def test_invite_member_rejects_linked_member(client, site):
    _, member = create_linked_member(site)

    assert client.post(f"{get_member_path(member)}/invitations").status_code == 409


def test_download_has_a_link_for_each_unlinked_member(client, site, member):
    create_linked_member(site)

    [url] = download_invitations(client, site).values()

    assert client.get(get_invitation_path(url)).json["memberName"] == "Alex Tan"


def test_download_by_second_superintendent_omits_superintendents(create_client, site, member):
    user, _ = create_linked_member(site, access_level="superintendent")
    create_crew_member(site, access_level="superintendent")

    assert list(download_invitations(create_client(user), site)) == ["Alex Tan"]


def test_delete_expired_invitations_keeps_live_ones(client, site, member):
    invite_member(client, create_crew_member(site))

    with time_machine.travel(get_current_time() + timedelta(days=15)):
        invite_member(client, member)
        delete_expired_invitations()

    assert db.session.scalars(select(Invitation.member_id)).all() == [member.id]
