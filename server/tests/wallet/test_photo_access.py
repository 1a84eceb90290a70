from dataclasses import dataclass

import pytest

from flyday.auth.models import User
from flyday.clock import get_current_time
from flyday.sites.models import CrewMember, Site
from flyday.wallet.models import TicketPhoto
from tests.factories import create_site, create_user, save_row
from tests.planner.factories import create_planner_record
from tests.sites.factories import create_linked_member
from tests.wallet.factories import create_ticket_photo


@dataclass
class PhotoShare:
    site: Site
    superintendent: User
    worker: User
    member: CrewMember
    ticket_key: str
    photo: TicketPhoto

    @property
    def path(self):
        return f"/sites/{self.site.id}/members/{self.member.id}/ticket-photos/{self.photo.id}"


@pytest.fixture
def share(app):
    superintendent = create_user()
    site = create_site(superintendent)
    worker, member = create_linked_member(site, crew_name="A crew")
    photo = create_ticket_photo(worker, content=b"jpeg")
    ticket_key = create_planner_record(
        worker, "ticket", photo_id=photo.id, shared_with_site_id=site.id
    )
    return PhotoShare(site, superintendent, worker, member, ticket_key, photo)


def test_owner_reads_their_photo(create_client, share):
    response = create_client(share.worker).get(f"/ticket-photos/{share.photo.id}")

    assert (response.mimetype, response.data) == ("image/jpeg", b"jpeg")


def test_photo_needs_a_token(anonymous_client, share):
    assert anonymous_client.get(f"/ticket-photos/{share.photo.id}").status_code == 401


def test_another_user_cannot_read_or_list_the_photo(create_client, share):
    client = create_client(create_user())

    assert client.get(f"/ticket-photos/{share.photo.id}").status_code == 404
    assert client.get("/ticket-photos").json == {"photoIds": []}


def test_superintendent_reads_a_shared_photo(create_client, share):
    assert create_client(share.superintendent).get(share.path).data == b"jpeg"


@pytest.mark.parametrize(
    ("access_level", "crew_name", "expected_status"),
    [("supervisor", "A crew", 200), ("supervisor", "B crew", 404), ("worker", "A crew", 403)],
)
def test_crew_member_reads_a_shared_photo_only_as_its_owners_supervisor(
    create_client, share, access_level, crew_name, expected_status
):
    reader, _ = create_linked_member(share.site, access_level=access_level, crew_name=crew_name)

    assert create_client(reader).get(share.path).status_code == expected_status


def test_unsharing_a_ticket_hides_its_photo(create_client, share):
    create_planner_record(share.worker, "ticket", share.ticket_key, photo_id=share.photo.id)

    assert create_client(share.superintendent).get(share.path).status_code == 404


def test_archiving_a_member_hides_their_photo(create_client, share):
    share.member.archived_at = get_current_time()
    save_row(share.member)

    assert create_client(share.superintendent).get(share.path).status_code == 404


def test_ticket_cannot_share_another_users_photo(create_client, share):
    share.photo = create_ticket_photo(create_user())
    create_planner_record(
        share.worker, "ticket", photo_id=share.photo.id, shared_with_site_id=share.site.id
    )

    assert create_client(share.superintendent).get(share.path).status_code == 404
