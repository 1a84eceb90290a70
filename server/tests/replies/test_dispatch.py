from datetime import date

import pytest

from flyday.attendance.requests import find_request
from tests.attendance.factories import (
    SHIFT_DATE,
    build_button_reply,
    build_reply,
    create_asked_member,
    create_rostered_member,
    deliver_messages,
    deliver_reply,
    get_request,
    get_status,
    press_button,
    send_requests,
    type_reply,
)
from tests.backfill.factories import create_candidate, create_gap, get_gap_status, send_offers
from tests.factories import save_row

NEXT_DATE = date(2027, 3, 10)


@pytest.fixture
def member(client, site):
    return create_asked_member(client, site, after="D")


@pytest.fixture
def twice_asked_member(client, site, member):
    send_requests(client, site, NEXT_DATE)
    deliver_messages()
    return member


def get_statuses(client, member):
    return [get_status(client, member, day) for day in (SHIFT_DATE, NEXT_DATE)]


def test_typed_reply_answers_the_only_pending_request(client, member):
    type_reply(member, "yep")

    assert get_status(client, member) == "yes"
    assert deliver_messages()[-1].text == "Thanks, you're confirmed for day shift on Tue 9 Mar."


def test_typed_reply_changes_an_earlier_answer(client, member):
    type_reply(member, "yep")

    type_reply(member, "nah")

    assert get_status(client, member) == "no"


def test_typed_reply_accepts_an_offer(client, site):
    gap = create_gap(client, site)
    candidate = create_candidate(gap)
    send_offers(client, gap)

    type_reply(candidate, "👍")

    assert get_gap_status(client, gap) == "filled"


def test_unclear_reply_changes_nothing_and_gets_a_question(client, member):
    type_reply(member, "no worries")

    assert get_status(client, member) == "pending"
    assert deliver_messages()[-1].text.startswith("Sorry, is that a Yes or a No?")


def test_reply_that_fits_two_requests_changes_nothing_and_gets_a_question(
    client, twice_asked_member
):
    type_reply(twice_asked_member, "yes")

    assert get_statuses(client, twice_asked_member) == ["pending", "pending"]
    assert deliver_messages()[-1].text.startswith("Which shift is that for?")


def test_reply_that_fits_a_request_and_an_offer_changes_nothing(client, site):
    member = create_asked_member(client, site, after="O")
    gap = create_gap(client, site, day=NEXT_DATE)
    send_offers(client, gap)

    type_reply(member, "yes")

    assert (get_status(client, member), get_gap_status(client, gap)) == ("pending", "open")


def test_typed_reply_prefers_the_unanswered_request(client, twice_asked_member):
    press_button(twice_asked_member, "Yes")

    type_reply(twice_asked_member, "no")

    assert get_statuses(client, twice_asked_member) == ["no", "yes"]


def test_quoted_reply_answers_the_quoted_request(client, twice_asked_member):
    quoted_id = find_request(twice_asked_member.id, SHIFT_DATE).message.provider_message_id

    deliver_reply(build_reply(twice_asked_member, "yes", context_message_id=quoted_id))

    assert get_statuses(client, twice_asked_member) == ["yes", "pending"]


def test_reaction_to_an_acknowledgement_changes_nothing(client, member):
    press_button(member, "No")

    deliver_reply(build_reply(member, "👍", context_message_id="acknowledgement", is_reaction=True))

    assert get_status(client, member) == "no"


def test_button_reply_needs_no_phone(client, member):
    deliver_reply(build_button_reply(member, "Yes", phone=None))

    assert get_status(client, member) == "yes"


def test_button_on_a_members_old_number_changes_nothing(client, member):
    reply = build_button_reply(member, "No")
    member.phone = "+61491570156"
    save_row(member)

    deliver_reply(reply)

    assert get_status(client, member) == "pending"


def test_unknown_number_gets_no_response(member):
    deliver_reply(build_reply(member, "yes", phone="+61491570156"))

    assert [message.phone for message in deliver_messages()] == [member.phone]


def test_stop_keeps_requests_from_the_phone(client, site):
    member = create_rostered_member(site)
    type_reply(member, "STOP")

    send_requests(client, site)

    assert [message.template_name for message in deliver_messages()] == [None]
    assert get_request(client, member)["failureCause"] == "They replied STOP"


def test_start_sends_the_requests_that_stop_held_back(client, site):
    member = create_rostered_member(site)
    type_reply(member, "STOP")
    send_requests(client, site)
    deliver_messages()

    type_reply(member, "START")

    assert "flyday_attendance_request" in [message.template_name for message in deliver_messages()]


def test_older_start_does_not_undo_a_stop(client, site):
    member = create_rostered_member(site)
    older_reply = build_reply(member, "START")
    type_reply(member, "STOP")

    deliver_reply(older_reply)
    send_requests(client, site)

    assert [message.template_name for message in deliver_messages()] == [None]
