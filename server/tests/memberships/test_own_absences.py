from uuid import uuid4

import pytest

from tests.absences.factories import (
    decide_leave,
    get_membership,
    list_leave_notification_bodies,
    request_leave,
)
from tests.attendance.factories import send_requests
from tests.factories import create_user
from tests.memberships.factories import (
    answer_question,
    list_absence_statuses,
    put_own_absence,
    withdraw_leave,
)
from tests.sites.factories import create_linked_member


@pytest.fixture
def other_client(create_client, site):
    return create_client(create_linked_member(site)[0])


def test_resent_request_is_stored_and_announced_once(worker_client, owner, site):
    absence_id = uuid4()
    put_own_absence(worker_client, site, absence_id)

    response = put_own_absence(worker_client, site, absence_id)

    assert response.status_code == 204
    assert list_absence_statuses(worker_client) == ["pending"]
    assert len(list_leave_notification_bodies(owner.id)) == 1


def test_resent_request_keeps_decision(client, worker_client, site, member):
    absence_id = request_leave(member)
    decide_leave(client, site, absence_id, "decline")

    put_own_absence(worker_client, site, absence_id)

    assert list_absence_statuses(worker_client) == ["declined"]


def test_withdrawn_dates_can_be_requested_again(worker_client, site, member):
    withdraw_leave(worker_client, site, request_leave(member))

    put_own_absence(worker_client, site, uuid4())

    assert list_absence_statuses(worker_client) == ["pending", "withdrawn"]


def test_approved_leave_cannot_be_withdrawn(client, worker_client, site, member):
    absence_id = request_leave(member)
    decide_leave(client, site, absence_id)

    assert withdraw_leave(worker_client, site, absence_id).status_code == 409


def test_another_worker_reads_nothing_of_member(client, other_client, site, member):
    request_leave(member)
    send_requests(client, site)

    membership = get_membership(other_client)

    assert (membership["roster"], membership["absences"], membership["questions"]) == (None, [], [])


@pytest.mark.parametrize("send_request", [put_own_absence, withdraw_leave])
def test_another_worker_cannot_change_request(
    worker_client, other_client, site, member, send_request
):
    response = send_request(other_client, site, request_leave(member))

    assert response.status_code == 404
    assert list_absence_statuses(worker_client) == ["pending"]


@pytest.mark.parametrize(("is_signed_in", "expected_status"), [(True, 404), (False, 401)])
def test_outsider_is_refused_every_write(
    create_client, anonymous_client, site, member, is_signed_in, expected_status
):
    outsider_client = create_client(create_user()) if is_signed_in else anonymous_client

    responses = [
        put_own_absence(outsider_client, site, uuid4()),
        withdraw_leave(outsider_client, site, request_leave(member)),
        answer_question(outsider_client, site, {"id": uuid4()}, "yes"),
        outsider_client.delete(f"/memberships/{site.id}"),
    ]

    assert {response.status_code for response in responses} == {expected_status}
