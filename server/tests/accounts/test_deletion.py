from io import BytesIO
from uuid import uuid4

import jwt
import pytest
from PIL import Image
from sqlalchemy import Text, cast, delete, func, select

from flyday.auth.models import User
from flyday.database import Base, db
from flyday.planner.record_kinds import KIND_DEFINITIONS
from tests.factories import create_crew_member, create_site, create_user
from tests.notifications.factories import create_notification
from tests.planner.factories import create_planner_record, post_sync


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


def upload_photo(client):
    image_file = BytesIO()
    Image.new("RGB", (8, 8)).save(image_file, "JPEG")
    client.put(f"/ticket-photos/{uuid4()}", data=image_file.getvalue(), content_type="image/jpeg")


def find_tables_containing(text):
    return {
        table.name
        for table in Base.metadata.tables.values()
        if db.session.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(table.table_valued(), Text).contains(text))
        )
    }


def get_deletion_status(anonymous_client, token):
    return anonymous_client.post("/auth/deletion-status", json={"token": token}).json


def test_deletion_leaves_no_row_or_photo_of_the_user(client, user):
    for kind in KIND_DEFINITIONS:
        create_planner_record(user, kind)
    upload_photo(client)
    create_notification(user)
    create_crew_member(create_site(), user_id=user.id)
    assert {"planner_records", "ticket_photos"} <= find_tables_containing(str(user.id))

    client.delete("/me")

    assert find_tables_containing(str(user.id)) == set()


def test_deletion_revokes_every_token(client, user, create_client):
    second_device_client = create_client(user)

    client.delete("/me")

    assert [device.get("/me").status_code for device in (client, second_device_client)] == [
        401,
        401,
    ]


def test_another_device_learns_of_the_deletion_with_its_token(
    client, user, create_client, anonymous_client
):
    second_device_token = create_client(user).token

    client.delete("/me")

    assert get_deletion_status(anonymous_client, second_device_token) == {"isDeleted": True}


def test_revoked_session_is_not_reported_as_a_deletion(client, anonymous_client):
    client.post("/auth/logout")

    assert get_deletion_status(anonymous_client, client.token) == {"isDeleted": False}


def test_user_missing_after_a_restore_is_not_reported_as_deleted(client, user, anonymous_client):
    db.session.execute(delete(User).filter_by(id=user.id))
    db.session.commit()

    assert get_deletion_status(anonymous_client, client.token) == {"isDeleted": False}


def test_token_with_an_invalid_signature_reveals_no_deletion(client, anonymous_client):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, "x" * 32)

    client.delete("/me")

    assert get_deletion_status(anonymous_client, forged_token) == {"isDeleted": False}


def test_deletion_ends_the_share_link(client, user, anonymous_client):
    create_planner_record(user, "pattern")
    token = client.post("/share", json={"action": "create"}).json["token"]
    assert anonymous_client.get(f"/share/{token}").status_code == 200

    client.delete("/me")

    assert anonymous_client.get(f"/share/{token}").status_code == 404


def test_deletion_detaches_the_crew_record_and_keeps_it_active(client, user):
    site = create_site()
    member = create_crew_member(site, user_id=user.id)
    create_planner_record(user, "ticket", shared_with_site_id=site.id)
    create_planner_record(user, "preferences", followed_site_id=site.id)

    client.delete("/me")

    db.session.refresh(member)
    assert (member.user_id, member.archived_at) == (None, None)


def test_deletion_keeps_another_users_records(client, create_client):
    other_user = create_user()
    create_planner_record(other_user, "dayEntry")

    client.delete("/me")

    assert len(post_sync(create_client(other_user))["changes"]) == 1


def test_site_owner_is_asked_to_transfer_or_delete_the_site(client, user):
    create_site(user)

    response = client.delete("/me")

    assert response.status_code == 409
    assert response.json["message"] == "Transfer or delete Red Hill Mine first."
    assert client.get("/me").status_code == 200


def test_former_owner_can_delete_the_account_after_a_transfer(client, user):
    site = create_site(user)
    member = create_crew_member(site, user_id=create_user().id)
    client.post(f"/sites/{site.id}/transfer", json={"memberId": member.id})

    assert client.delete("/me").status_code == 204
