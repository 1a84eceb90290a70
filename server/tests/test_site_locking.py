"""A site write acts on what is true once it holds the lock, not on what it read while waiting."""

from functools import partial

from sqlalchemy import update

from flyday.database import db
from flyday.planner.mutations import delete_record
from flyday.planner.reading import get_records
from flyday.planner.record_schemas import TicketData
from flyday.sites.models import Site
from tests.factories import create_user
from tests.lock_races import commit_before_lock
from tests.planner.factories import create_planner_record
from tests.sites.factories import create_linked_member, get_member_path
from tests.test_site_access import ENDPOINTS, call_endpoint, create_target_ids

WRITE_ENDPOINTS = [
    endpoint
    for endpoint in ENDPOINTS
    if endpoint.method != "GET" and endpoint.path != "/import/preview"
]


def set_site_owner(user_id):
    db.session.execute(update(Site).values(owner_user_id=user_id))
    db.session.commit()


def test_every_write_refuses_user_who_lost_access_while_waiting(
    create_client, owner, site, set_time
):
    set_time("2027-03-09 05:30")
    client = create_client(owner)
    target_ids = create_target_ids(site, client)
    transfer_site = partial(set_site_owner, create_user().id)
    statuses = {}

    for endpoint in WRITE_ENDPOINTS:
        set_site_owner(owner.id)
        with commit_before_lock(f"site:{site.id}", transfer_site):
            statuses[str(endpoint)] = call_endpoint(client, endpoint, target_ids).status_code

    assert statuses == dict.fromkeys(statuses, 404)


def test_unlinking_does_not_restore_ticket_deleted_while_waiting(client, site):
    user, member = create_linked_member(site)
    ticket_key = create_planner_record(user, "ticket", shared_with_site_id=site.id)
    delete_ticket = partial(delete_record, user.id, "ticket", ticket_key)

    with commit_before_lock(f"planner:{user.id}", delete_ticket):
        client.delete(f"{get_member_path(member)}/link")

    assert get_records(user.id, TicketData) == {}
