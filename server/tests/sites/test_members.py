import pytest

from flyday.clock import get_current_time
from flyday.database import db
from flyday.messaging.models import OutboxMessage
from flyday.notifications.creation import notify_users
from flyday.planner.reading import find_record
from flyday.planner.record_schemas import TicketData
from tests.factories import create_crew_member, create_site, list_audit_texts, save_row
from tests.planner.factories import create_planner_record
from tests.sites.factories import (
    build_member_body,
    create_linked_member,
    get_member_path,
)

ending_access = pytest.mark.parametrize("path_suffix", ["", "/link"], ids=["archive", "unlink"])


def add_member(client, site, **fields):
    return client.post(f"/sites/{site.id}/members", json=build_member_body(**fields))


def update_member(client, member, **fields):
    body = build_member_body(name=member.name, phone=member.phone, accessLevel=member.access_level)
    return client.put(get_member_path(member), json=body | fields)


def get_members_by_name(client, site):
    members = client.get(f"/sites/{site.id}/members").json["members"]
    return {member["name"]: member for member in members}


def test_add_member_normalizes_phone(client, site):
    add_member(client, site, phone="(04) 9876-5432")

    assert get_members_by_name(client, site)["Bree Walsh"]["phone"] == "+61498765432"


def test_add_member_is_audited(client, site):
    add_member(client, site)

    assert list_audit_texts() == ["Morgan Reid added Bree Walsh to A crew as Fitter"]


def test_add_member_rejects_invalid_phone(client, site):
    response = add_member(client, site, phone="0412")

    assert response.json["fieldErrors"] == {
        "phone": "Enter a full mobile number, like 0412 345 678."
    }
    assert get_members_by_name(client, site) == {}


def test_add_member_rejects_duplicate_phone(client, site):
    create_crew_member(site, phone="+61498765432")

    response = add_member(client, site, phone="0498 765 432")

    assert response.json["fieldErrors"] == {"phone": "That mobile number is already on this site."}


def test_add_member_accepts_phone_of_archived_member(client, site):
    client.delete(get_member_path(create_crew_member(site, phone="+61498765432")))

    assert add_member(client, site, phone="0498 765 432").status_code == 201


def test_add_member_joins_existing_crew_whatever_the_case(client, site):
    create_crew_member(site, crew_name="A crew")

    assert add_member(client, site, crewName="a CREW").json["crewName"] == "A crew"


def test_add_member_rejects_parent_from_another_site(client, site):
    response = add_member(client, site, parentId=create_crew_member(create_site()).id)

    assert response.json["fieldErrors"] == {"parentId": "Pick someone who is on this site."}


def test_update_member_rejects_itself_as_parent(client, site):
    member = create_crew_member(site)

    response = update_member(client, member, parentId=member.id)

    assert response.json["fieldErrors"] == {"parentId": "They can't report to themselves."}


def test_update_member_rejects_cycle_in_hierarchy(client, site):
    root = create_crew_member(site, name="Alex")
    child = create_crew_member(site, parent_id=root.id)
    grandchild = create_crew_member(site, name="Cody", parent_id=child.id)

    response = update_member(client, root, parentId=grandchild.id)

    assert response.json["fieldErrors"] == {"parentId": "Cody is already under Alex."}


def test_update_member_audits_each_change(client, site):
    member = create_crew_member(site, name="Bree Walsh")

    update_member(client, member, role="Operator", crewName="B crew")

    assert list_audit_texts() == [
        "Morgan Reid changed Bree Walsh's role to Operator, crew to B crew"
    ]


def test_update_member_without_changes_is_not_audited(client, site):
    response = update_member(client, create_crew_member(site))

    assert response.status_code == 200
    assert list_audit_texts() == []


def test_supervisor_sees_own_crew_and_subtree(create_client, site):
    user, supervisor = create_linked_member(site, name="Alex", access_level="supervisor")
    create_crew_member(site, name="Bree")
    child = create_crew_member(site, name="Cody", crew_name="B crew", parent_id=supervisor.id)
    create_crew_member(site, name="Dev", crew_name="C crew", parent_id=child.id)
    create_crew_member(site, name="Erin", crew_name="B crew")

    assert list(get_members_by_name(create_client(user), site)) == ["Alex", "Bree", "Cody", "Dev"]


def test_owner_grants_superintendent_access(client, create_client, site):
    user, member = create_linked_member(site)

    update_member(client, member, accessLevel="superintendent")

    assert add_member(create_client(user), site).status_code == 201


@pytest.mark.parametrize(
    ("old_level", "new_level"), [("worker", "superintendent"), ("superintendent", "worker")]
)
def test_second_superintendent_cannot_change_superintendent_access(
    create_client, site, old_level, new_level
):
    user, _ = create_linked_member(site, access_level="superintendent")
    member = create_crew_member(site, access_level=old_level)

    assert update_member(create_client(user), member, accessLevel=new_level).status_code == 403


@ending_access
def test_second_superintendent_cannot_end_superintendent_access(create_client, site, path_suffix):
    user, _ = create_linked_member(site, access_level="superintendent")
    _, member = create_linked_member(site, access_level="superintendent")

    assert create_client(user).delete(get_member_path(member) + path_suffix).status_code == 403


def test_archive_member_moves_children_to_its_parent(client, site):
    root = create_crew_member(site, name="Alex")
    archived_member = create_crew_member(site, name="Bree", parent_id=root.id)
    create_crew_member(site, name="Cody", parent_id=archived_member.id)

    client.delete(get_member_path(archived_member))

    members = get_members_by_name(client, site)
    assert {name: member["parentId"] for name, member in members.items()} == {
        "Alex": None,
        "Cody": str(root.id),
    }


def test_unlink_member_keeps_member_on_site(client, site):
    _, member = create_linked_member(site, name="Bree")

    client.delete(f"{get_member_path(member)}/link")

    assert get_members_by_name(client, site)["Bree"]["isLinked"] is False


@ending_access
def test_ending_access_refuses_next_request(client, create_client, site, path_suffix):
    user, member = create_linked_member(site, access_level="supervisor")

    client.delete(get_member_path(member) + path_suffix)

    assert create_client(user).get(f"/sites/{site.id}/members").status_code == 404


@ending_access
def test_ending_access_ends_ticket_shares(client, site, path_suffix):
    user, member = create_linked_member(site)
    ticket_key = create_planner_record(user, "ticket", shared_with_site_id=site.id)

    client.delete(get_member_path(member) + path_suffix)

    assert find_record(user.id, TicketData, ticket_key).shared_with_site_id is None


@ending_access
def test_ending_access_deletes_site_notifications(client, create_client, site, path_suffix):
    user, member = create_linked_member(site, access_level="superintendent")
    notify_users([user.id], "gap", title="Bree said No", body="", path="/", site_id=site.id)
    member_client = create_client(user)

    client.delete(get_member_path(member) + path_suffix)

    assert member_client.get("/notifications").json["notifications"] == []


def test_rename_crew_renames_only_its_members(client, site):
    create_crew_member(site, name="Alex", crew_name="A crew")
    create_crew_member(site, name="Bree", crew_name="B crew")

    client.post(f"/sites/{site.id}/crews/rename", json={"crewName": "A crew", "newName": "Mill"})

    members = get_members_by_name(client, site).values()
    assert [member["crewName"] for member in members] == ["Mill", "B crew"]


def test_rename_crew_rejects_name_of_another_crew(client, site):
    create_crew_member(site, crew_name="A crew")
    create_crew_member(site, crew_name="B crew")
    body = {"crewName": "A crew", "newName": "b crew"}

    response = client.post(f"/sites/{site.id}/crews/rename", json=body)

    assert response.json["fieldErrors"] == {"newName": "Another crew already has that name."}


def test_unsent_message_goes_to_corrected_phone(client, site):
    member = create_crew_member(site)
    message = save_row(
        OutboxMessage(site_id=site.id, phone=member.phone, text="", expires_at=get_current_time())
    )

    update_member(client, member, phone="0498 765 432")

    db.session.refresh(message)
    assert message.phone == "+61498765432"
