import pytest

from flyday.attendance.jobs import mark_overdue_requests
from tests.attendance.factories import (
    create_asked_member,
    create_rostered_member,
    deliver_messages,
    get_status,
    press_button,
    run_isolated,
    send_requests,
    type_reply,
)
from tests.factories import create_crew_member, create_site, list_audit_texts


@pytest.mark.parametrize("queue_time", ["2027-03-08 18:00", "2027-03-09 06:00"])
@pytest.mark.parametrize(
    ("check_time", "expected_status"),
    [("2027-03-09 09:29", "pending"), ("2027-03-09 09:31", "noreply")],
)
def test_request_delayed_past_the_cutoff_gets_two_hours_from_its_send(
    client, site, fakes, set_time, queue_time, check_time, expected_status
):
    set_time(queue_time)
    fakes.message_channel.is_down = True
    member = create_asked_member(client, site)
    set_time("2027-03-09 07:30")
    run_isolated(mark_overdue_requests)
    fakes.message_channel.is_down = False
    deliver_messages()

    set_time(check_time)
    run_isolated(mark_overdue_requests)

    assert get_status(client, member) == expected_status


def test_failed_batch_is_audited_in_one_line(client, site, fakes):
    create_rostered_member(site)
    create_rostered_member(site)
    send_requests(client, site)
    fakes.message_channel.is_down = True

    deliver_messages()

    assert list_audit_texts("message")[1:] == [
        "Flyday couldn't message 2 crew members and will try again: WhatsApp can't be reached"
    ]


def test_failed_retry_is_not_audited_again(client, site, fakes, set_time):
    fakes.message_channel.is_down = True
    create_asked_member(client, site)
    set_time("2027-03-08 18:05")

    deliver_messages()

    assert len(list_audit_texts("message")) == 2


def test_message_blocked_by_stop_is_audited(client, site):
    type_reply(create_rostered_member(site, name="Bree Walsh"), "STOP")
    send_requests(client, site)

    deliver_messages()

    expected_text = "Flyday couldn't message Bree Walsh: They replied STOP"
    assert list_audit_texts("message")[-1] == expected_text


def test_acknowledgement_is_audited(client, site):
    press_button(create_asked_member(client, site, name="Bree Walsh"), "Yes")

    assert list_audit_texts("attendance")[-1] == (
        "Flyday replied to Bree Walsh: “Thanks, you're confirmed for day shift on Tue 9 Mar.”"
    )


def test_acknowledgement_is_not_audited_on_another_site_of_the_phone(client, owner, site):
    member = create_asked_member(client, site)
    other_site = create_site(owner)
    create_crew_member(other_site, phone=member.phone)

    press_button(member, "Yes")

    assert client.get(f"/sites/{other_site.id}/audit").json["events"] == []
