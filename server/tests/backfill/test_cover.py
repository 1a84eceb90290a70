from datetime import date
from functools import partial

import pytest

from flyday.rosters.versions import find_published_version, find_working_version
from tests.attendance.factories import (
    SHIFT_DATE,
    build_button_reply,
    deliver_messages,
    deliver_reply,
    get_attendance,
    get_status,
    list_gap_notification_bodies,
    list_gaps,
    press_button,
    record_answer,
    run_concurrently,
)
from tests.backfill.factories import (
    assign_cover,
    create_candidate,
    create_candidates,
    create_gap,
    get_day_codes,
    get_gap_status,
    get_gap_url,
    get_offer_statuses,
    send_offers,
)
from tests.rosters.factories import edit_roster, publish_roster

QUARTER_START = date(2027, 1, 1)


@pytest.fixture
def offered_members(client, gap):
    members = create_candidates(gap, 3)
    send_offers(client, gap)
    return members


def test_first_accept_puts_the_gaps_shift_in_a_new_draft(client, site):
    gap = create_gap(client, site, "N")
    member = create_candidate(gap)
    send_offers(client, gap)

    press_button(member, "Yes")

    assert get_day_codes(gap, member) == ("N", "N")
    assert find_working_version(site.id, QUARTER_START).status == "draft"


def test_first_accept_cancels_the_other_offers(client, gap, offered_members):
    press_button(offered_members[1], "Yes")

    assert get_offer_statuses(client, gap) == {"A": "cancelled", "B": "accepted", "C": "cancelled"}


def test_accept_notifies_the_superintendent(owner, offered_members):
    press_button(offered_members[0], "Yes")

    expected_body = "A is covering Bree Walsh's day shift on Tue 9 Mar."
    assert list_gap_notification_bodies(owner)[-1] == expected_body


def test_accept_reaches_the_sites_sockets(client, site, offered_members, connect_socket):
    socket = connect_socket(client, site)

    press_button(offered_members[0], "Yes")

    assert "offer:update" in {event["name"] for event in socket.get_received()}


def test_accept_counts_as_a_yes_to_attendance(client, offered_members):
    press_button(offered_members[0], "Yes")

    assert get_status(client, offered_members[0]) == "yes"


def test_later_yes_is_told_that_the_shift_is_filled(offered_members):
    press_button(offered_members[0], "Yes")

    press_button(offered_members[1], "Yes")

    assert (
        deliver_messages(offered_members[1])[-1].text == "Thanks, but that shift has been filled."
    )


def test_three_simultaneous_accepts_fill_the_gap_once(app, client, gap, offered_members):
    replies = [build_button_reply(member, "Yes") for member in offered_members]

    run_concurrently(app, [partial(deliver_reply, reply) for reply in replies])

    assert sorted(get_offer_statuses(client, gap).values()) == [
        "accepted",
        "cancelled",
        "cancelled",
    ]
    assert sorted(get_day_codes(gap, member)[0] for member in offered_members) == ["D", "O", "O"]


def test_one_member_cannot_fill_two_gaps_on_a_date(app, client, site, gap):
    gaps = [gap, create_gap(client, site, name="Dev Patel")]
    member = create_candidate(gap)
    replies = []
    for each_gap in gaps:
        send_offers(client, each_gap)
        replies.append(build_button_reply(member, "Yes"))

    run_concurrently(app, [partial(deliver_reply, reply) for reply in replies])

    assert sorted(get_gap_status(client, each_gap) for each_gap in gaps) == ["filled", "open"]


def test_accept_cancels_the_members_other_offers_for_the_date(client, site, gap, offered_members):
    send_offers(client, create_gap(client, site, name="Dev Patel"))

    press_button(offered_members[0], "Yes")

    assert get_offer_statuses(client, gap) == {"A": "cancelled", "B": "sent", "C": "sent"}


def test_yes_after_expiry_fills_nothing(client, gap, offered_members, set_time):
    set_time("2027-03-08 20:01")

    press_button(offered_members[0], "Yes")

    assert get_gap_status(client, gap) == "open"
    assert get_day_codes(gap, offered_members[0]) == ("O", "O")


def test_accept_rechecks_eligibility(client, site, gap, offered_members):
    edit_roster(site, date(2027, 3, 8), {offered_members[0]: "N"})

    press_button(offered_members[0], "Yes")

    assert get_offer_statuses(client, gap) == {"A": "cancelled", "B": "sent", "C": "sent"}


def test_no_after_accepting_reopens_the_gap(client, gap, offered_members):
    press_button(offered_members[0], "Yes")

    press_button(offered_members[0], "No")

    assert get_gap_status(client, gap) == "open"
    assert get_day_codes(gap, offered_members[0]) == ("O", "O")


def test_older_no_that_arrives_after_accepting_changes_nothing(client, gap, offered_members):
    older_reply = build_button_reply(offered_members[0], "No")
    press_button(offered_members[0], "Yes")

    deliver_reply(older_reply)

    assert get_gap_status(client, gap) == "filled"


def test_cover_survives_discarding_the_draft(client, site, gap, offered_members):
    press_button(offered_members[0], "Yes")

    response = client.delete(f"/sites/{site.id}/rosters/{QUARTER_START}/draft")

    assert response.status_code == 200
    assert get_day_codes(gap, offered_members[0]) == ("D", "D")


def test_cover_survives_restoring_an_earlier_version(client, site, gap, offered_members):
    earlier_version = find_published_version(site.id, QUARTER_START)
    press_button(offered_members[0], "Yes")
    publish_roster(site, date(2027, 3, 20), {offered_members[0]: "D"})

    response = client.post(f"/sites/{site.id}/roster-versions/{earlier_version.id}/restore")

    assert response.status_code == 204
    assert get_day_codes(gap, offered_members[0]) == ("D", "D")


def test_cover_survives_publishing_again(site, gap, offered_members):
    press_button(offered_members[0], "Yes")

    publish_roster(site, SHIFT_DATE, {offered_members[0]: "OO", gap.member: "OO"})

    assert get_day_codes(gap, offered_members[0]) == ("D", "D")


def test_yes_after_cover_has_accepted_is_flagged(client, site, gap, offered_members):
    press_button(offered_members[0], "Yes")

    record_answer(client, gap.member, "yes")

    [flagged_gap] = list_gaps(client, site)
    assert (flagged_gap["status"], flagged_gap["isMemberReturning"]) == ("filled", True)


def test_direct_assignment_fills_the_gap_and_tells_the_member(client, gap):
    member = create_candidate(gap)

    assign_cover(client, gap, member)

    assert get_day_codes(gap, member) == ("D", "D")
    assert deliver_messages(member)[-1].template_name == "flyday_cover_assigned"


def test_direct_assignment_rejects_an_ineligible_member(client, gap):
    response = assign_cover(client, gap, create_candidate(gap, before="N"))

    assert response.json["message"] == "Nia Owens can't cover this shift. Works the night before."


def test_direct_assignment_rejects_a_filled_gap(client, gap, offered_members):
    press_button(offered_members[0], "Yes")

    assert assign_cover(client, gap, offered_members[1]).json["code"] == "gap_not_open"


def test_cancelling_cover_restores_the_day_off_and_reopens_the_gap(client, gap, offered_members):
    press_button(offered_members[0], "Yes")

    client.delete(f"{get_gap_url(gap)}/cover")

    assert get_gap_status(client, gap) == "open"
    entries = get_attendance(client, gap.site_id)["entries"]
    assert [entry["name"] for entry in entries] == ["Bree Walsh"]


def test_cancelling_cover_closes_the_gap_if_the_member_is_coming(client, gap, offered_members):
    press_button(offered_members[0], "Yes")
    record_answer(client, gap.member, "yes")

    client.delete(f"{get_gap_url(gap)}/cover")

    assert get_gap_status(client, gap) == "closed"


def test_cancelling_cover_replaces_an_unsent_assignment_message(client, gap):
    member = create_candidate(gap)
    assign_cover(client, gap, member)

    client.delete(f"{get_gap_url(gap)}/cover")

    assert [message.template_name for message in deliver_messages()] == ["flyday_cover_cancelled"]


def test_yes_after_declining_fills_the_gap(client, gap, offered_members):
    for member in offered_members:
        press_button(member, "No")

    press_button(offered_members[0], "Yes")

    assert get_gap_status(client, gap) == "filled"


def test_yes_after_declining_a_withdrawn_offer_fills_nothing(client, gap, offered_members):
    press_button(offered_members[0], "No")
    client.delete(f"{get_gap_url(gap)}/offers")

    press_button(offered_members[0], "Yes")

    assert get_gap_status(client, gap) == "open"


def test_yes_after_declining_a_day_shift_does_not_take_the_night(site, gap, offered_members):
    press_button(offered_members[0], "No")
    publish_roster(site, SHIFT_DATE, {gap.member: "N"})

    press_button(offered_members[0], "Yes")

    assert get_day_codes(gap, offered_members[0]) == ("O", "O")
