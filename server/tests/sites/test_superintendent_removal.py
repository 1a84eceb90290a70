"""What a user loses with superintendent access."""

import pytest

from tests.factories import create_crew_member, create_user
from tests.notifications.factories import create_notification
from tests.sites.factories import (
    build_member_body,
    create_linked_member,
    get_member_path,
    invite_member,
)


def archive_member(client, member):
    client.delete(get_member_path(member))


def unlink_member(client, member):
    client.delete(f"{get_member_path(member)}/link")


def demote_member(client, member):
    client.put(get_member_path(member), json=build_member_body(accessLevel="worker"))


@pytest.mark.parametrize("remove_access", [archive_member, unlink_member, demote_member])
def test_invitations_issued_by_former_superintendent_end(
    client, create_client, site, remove_access
):
    user, member = create_linked_member(site, access_level="superintendent")
    invitation_path = invite_member(create_client(user), create_crew_member(site))

    remove_access(client, member)

    assert create_client(create_user()).post(f"{invitation_path}/accept").status_code == 404


def test_invitations_issued_by_former_owner_end(client, site):
    _, new_owner = create_linked_member(site)
    invitation_path = invite_member(client, create_crew_member(site, access_level="superintendent"))

    client.post(f"/sites/{site.id}/transfer", json={"memberId": new_owner.id})

    assert client.post(f"{invitation_path}/accept").status_code == 404


def test_invitations_issued_by_others_stay_valid(client, site):
    _, member = create_linked_member(site, access_level="superintendent")
    invitation_path = invite_member(client, create_crew_member(site))

    archive_member(client, member)

    assert client.get(invitation_path).status_code == 200


def test_owner_who_archives_own_crew_record_keeps_issued_invitations(client, owner, site):
    invitation_path = invite_member(client, create_crew_member(site))

    archive_member(client, create_crew_member(site, user_id=owner.id))

    assert client.get(invitation_path).status_code == 200


def test_demotion_deletes_site_notifications(client, create_client, site):
    user, member = create_linked_member(site, access_level="superintendent")
    create_notification(user, "gap", body="Hana Lee is off sick.", site_id=site.id)

    demote_member(client, member)

    assert create_client(user).get("/notifications").json["notifications"] == []


def test_restored_superintendent_has_only_the_requested_access(client, site):
    member = create_crew_member(site, name="Bree Walsh", access_level="superintendent")
    archive_member(client, member)

    response = client.post(f"/sites/{site.id}/members", json=build_member_body(phone=member.phone))

    assert (response.json["id"], response.json["accessLevel"]) == (str(member.id), "worker")
