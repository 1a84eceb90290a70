import pytest

from flyday.attendance.answers import record_sick_days
from flyday.attendance.cancellation import cancel_member_attendance, withdraw_sick_days
from flyday.attendance.jobs import send_due_requests
from flyday.attendance.requests import find_request
from flyday.database import db
from tests.attendance.factories import (
    SHIFT_DATE,
    create_asked_member,
    create_rostered_member,
    deliver_messages,
    get_request,
    get_status,
    list_gaps,
    press_button,
    run_isolated,
    set_no_show,
)
from tests.backfill.factories import (
    assign_cover,
    create_candidate,
    create_gap,
    get_gap_status,
    get_gap_url,
    get_offer_statuses,
    send_offers,
)
from tests.rosters.factories import (
    JANUARY_1,
    create_override,
    edit_roster,
    publish_draft,
    publish_roster,
)


def publish_off(client, site, member):
    publish_roster(site, SHIFT_DATE, {member: "O"})


def approve_leave(client, site, member):
    create_override(member, "L", SHIFT_DATE)
    cancel_member_attendance(member, SHIFT_DATE, SHIFT_DATE)
    db.session.commit()


def archive_member(client, site, member):
    client.delete(f"/sites/{site.id}/members/{member.id}")


@pytest.mark.parametrize("remove_member", [publish_off, approve_leave, archive_member])
def test_removing_the_absent_member_cancels_the_request_gap_and_offers(client, site, remove_member):
    gap = create_gap(client, site)
    create_candidate(gap)
    send_offers(client, gap)
    db.session.refresh(gap)

    remove_member(client, site, gap.member)

    assert find_request(gap.member_id, SHIFT_DATE) is None
    assert get_gap_status(client, gap) == "cancelled"
    assert get_offer_statuses(client, gap) == {"Nia Owens": "cancelled"}


@pytest.mark.parametrize("remove_member", [approve_leave, archive_member])
def test_removing_a_candidate_cancels_their_offer(client, site, remove_member):
    gap = create_gap(client, site)
    candidate = create_candidate(gap)
    send_offers(client, gap)
    db.session.refresh(gap)

    remove_member(client, site, candidate)

    assert get_offer_statuses(client, gap) == {"Nia Owens": "cancelled"}


@pytest.mark.parametrize("remove_member", [approve_leave, archive_member])
def test_removing_the_cover_reopens_the_gap(client, site, remove_member):
    gap = create_gap(client, site)
    candidate = create_candidate(gap)
    assign_cover(client, gap, candidate)
    db.session.refresh(gap)

    remove_member(client, site, candidate)

    assert get_gap_status(client, gap) == "open"


def test_publishing_the_absent_member_onto_nights_moves_the_gap(client, site):
    gap = create_gap(client, site)

    publish_roster(site, SHIFT_DATE, {gap.member: "N"})

    assert [gap["shiftType"] for gap in list_gaps(client, site)] == ["night"]


def test_yes_to_a_day_shift_does_not_confirm_the_night_that_replaces_it(client, site):
    member = create_asked_member(client, site)
    press_button(member, "Yes")
    deliver_messages()

    publish_roster(site, SHIFT_DATE, {member: "N"})
    run_isolated(send_due_requests)

    assert get_status(client, member) == "pending"
    assert "night shift on Tue 9 Mar" in deliver_messages(member)[-1].text


def test_publishing_a_sick_member_onto_nights_moves_the_gap(client, site):
    member = create_rostered_member(site)
    edit_roster(site, SHIFT_DATE, {member: "N"})
    record_sick_days(site, member, {SHIFT_DATE: "day"})
    create_override(member, "S", SHIFT_DATE)

    publish_draft(site, JANUARY_1)

    assert [gap["shiftType"] for gap in list_gaps(client, site)] == ["night"]


def test_gap_reopens_on_the_shift_published_while_it_was_filled(client, site):
    gap = create_gap(client, site)
    assign_cover(client, gap, create_candidate(gap))
    publish_roster(site, SHIFT_DATE, {gap.member: "N"})

    response = client.delete(f"{get_gap_url(gap)}/cover")

    assert response.json["gap"]["shiftType"] == "night"


def test_publishing_other_days_keeps_a_sick_gap(client, site):
    member = create_rostered_member(site)
    record_sick_days(site, member, {SHIFT_DATE: "day"})
    create_override(member, "S", SHIFT_DATE)

    publish_roster(site, SHIFT_DATE, {member: "DDD"})

    assert [gap["reason"] for gap in list_gaps(client, site)] == ["sick"]


def test_withdrawing_a_sick_day_closes_its_gap(client, site):
    member = create_rostered_member(site)
    record_sick_days(site, member, {SHIFT_DATE: "day"})

    withdraw_sick_days(member, SHIFT_DATE, SHIFT_DATE)
    db.session.commit()

    assert (get_request(client, member), list_gaps(client, site)) == (None, [])


def test_withdrawing_a_sick_day_keeps_a_no_show(client, site, set_time):
    set_time("2027-03-09 06:00")
    member = create_rostered_member(site)
    set_no_show(client, member)
    record_sick_days(site, member, {SHIFT_DATE: "day"})

    withdraw_sick_days(member, SHIFT_DATE, SHIFT_DATE)
    db.session.commit()

    assert [gap["reason"] for gap in list_gaps(client, site)] == ["noshow"]
