from threading import Event
from unittest.mock import patch

from sqlalchemy import event, func, select

from flyday.database import db
from flyday.messaging.delivery import claim_due_messages
from flyday.messaging.models import OutboxMessage
from flyday.messaging.outbox import delete_old_messages
from tests.attendance.factories import (
    create_asked_member,
    create_rostered_member,
    deliver_messages,
    get_request,
    record_answer,
    run_isolated,
    send_requests,
)


def test_send_requests_returns_without_calling_the_channel(client, site, fakes):
    create_rostered_member(site)

    response = send_requests(client, site)

    assert response.json == {"requestCount": 1}
    assert fakes.message_channel.sent_messages == []


def test_failed_send_stays_pending_with_its_cause(client, site, fakes):
    fakes.message_channel.is_down = True

    request = get_request(client, create_asked_member(client, site))

    assert (request["status"], request["failureCause"]) == ("pending", "WhatsApp can't be reached")


def test_only_relevant_messages_go_out_when_the_channel_returns(client, site, fakes, set_time):
    fakes.message_channel.is_down = True
    waiting_member = create_asked_member(client, site, "N")
    create_asked_member(client, site, "D")
    record_answer(client, create_asked_member(client, site, "N"), "yes")

    fakes.message_channel.is_down = False
    set_time("2027-03-09 13:00")

    assert [message.phone for message in deliver_messages()] == [waiting_member.phone]
    assert get_request(client, waiting_member)["failureCause"] is None


def test_failed_send_waits_before_its_retry(client, site, fakes):
    fakes.message_channel.is_down = True
    create_asked_member(client, site)

    fakes.message_channel.is_down = False

    assert deliver_messages() == []


def test_message_claimed_by_a_process_that_died_is_sent_later(client, site, set_time):
    create_rostered_member(site)
    send_requests(client, site)
    run_isolated(claim_due_messages)
    assert deliver_messages() == []

    set_time("2027-03-08 18:02")

    assert len(deliver_messages()) == 1


def test_old_messages_are_deleted_and_their_requests_stay(client, site, set_time):
    member = create_asked_member(client, site)
    set_time("2027-04-09 00:00")

    run_isolated(delete_old_messages)

    assert db.session.scalar(select(func.count(OutboxMessage.id))) == 0
    assert get_request(client, member)["sendCount"] == 1


def test_result_is_stored_while_another_send_is_still_running(client, site, fakes):
    """WhatsApp's report of a failure finds its message only by the stored provider_message_id."""
    slow_member = create_rostered_member(site, name="A")
    create_rostered_member(site, name="B")
    send_requests(client, site)
    result_stored = Event()
    wait_results = []

    def send_message(message):
        if message.phone == slow_member.phone:
            wait_results.append(result_stored.wait(timeout=5))
        return message.phone

    def detect_result(mapper, connection, message):
        if message.provider_message_id:
            result_stored.set()

    event.listen(OutboxMessage, "after_update", detect_result)
    with patch.object(fakes.message_channel, "send_message", send_message):
        deliver_messages()
    event.remove(OutboxMessage, "after_update", detect_result)

    assert wait_results == [True]
