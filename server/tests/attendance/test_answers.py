from datetime import date

import pytest

from flyday.attendance.absent_members import list_absences
from flyday.attendance.answers import record_sick_days
from flyday.attendance.jobs import mark_overdue_requests
from flyday.database import db
from tests.attendance.factories import (
    SHIFT_DATE,
    build_button_reply,
    create_asked_member,
    create_rostered_member,
    deliver_reply,
    get_request,
    get_status,
    list_gap_notification_bodies,
    list_gaps,
    press_button,
    record_answer,
    run_isolated,
    set_no_show,
)
from tests.factories import list_audit_texts


@pytest.fixture
def member(client, site):
    return create_asked_member(client, site, name="Bree Walsh")


def test_no_reply_sets_the_status_and_opens_a_gap(client, site, member):
    press_button(member, "No")

    assert get_status(client, member) == "no"
    [gap] = list_gaps(client, site)
    assert (gap["date"], gap["shiftType"], gap["reason"]) == ("2027-03-09", "day", "no")


def test_no_reply_reaches_the_sites_sockets(client, site, member, connect_socket):
    socket = connect_socket(client, site)

    press_button(member, "No")

    event_names = {event["name"] for event in socket.get_received()}
    assert event_names == {"attendance:update", "gap:opened", "roster:update"}


def test_gap_notifies_the_superintendent(owner, member):
    press_button(member, "No")

    assert list_gap_notification_bodies(owner) == ["Bree Walsh said No to day shift on Tue 9 Mar."]


def test_answers_are_audited(client, member):
    press_button(member, "No")
    record_answer(client, member, "yes")

    assert list_audit_texts("attendance") == [
        "Bree Walsh said No to day shift on Tue 9 Mar",
        "Flyday replied to Bree Walsh: "
        "“Thanks for letting us know you can't make day shift on Tue 9 Mar.”",
        "Morgan Reid recorded a Yes from Bree Walsh for day shift on Tue 9 Mar",
    ]


def test_older_answer_that_arrives_later_does_not_win(client, member):
    older_reply = build_button_reply(member, "No")
    press_button(member, "Yes")

    deliver_reply(older_reply)

    assert get_status(client, member) == "yes"


def test_answer_after_the_cutoff_counts(client, member, set_time):
    set_time("2027-03-09 05:30")
    run_isolated(mark_overdue_requests)

    press_button(member, "Yes")

    assert get_status(client, member) == "yes"


@pytest.mark.parametrize(
    ("day_code", "send_time", "answer_time", "expected_status"),
    [
        ("D", "04:00", "11:59", "yes"),
        ("D", "04:00", "12:00", "pending"),
        ("N", "04:00", "21:59", "yes"),
        ("N", "04:00", "22:00", "pending"),
        ("D", "15:00", "16:59", "yes"),
        ("D", "15:00", "17:01", "pending"),
    ],
)
def test_request_closes(client, site, set_time, day_code, send_time, answer_time, expected_status):
    set_time(f"2027-03-09 {send_time}")
    member = create_asked_member(client, site, day_code)

    set_time(f"2027-03-09 {answer_time}")
    press_button(member, "Yes")

    assert get_status(client, member) == expected_status


def test_phoned_answer_rejects_a_member_who_is_off(client, site):
    response = record_answer(client, create_rostered_member(site, "O", name="Nia Owens"), "no")

    assert response.json["message"] == "Nia Owens isn't rostered on for Tue 9 Mar."


def test_no_show_opens_a_gap(client, site, member, set_time):
    set_time("2027-03-09 05:30")

    set_no_show(client, member)

    assert [gap["reason"] for gap in list_gaps(client, site)] == ["noshow"]


def test_no_show_rejects_a_future_date(client, member):
    assert set_no_show(client, member).json["code"] == "date_in_future"


def test_members_yes_does_not_clear_a_no_show(client, member, set_time):
    set_time("2027-03-09 05:30")
    set_no_show(client, member)

    press_button(member, "Yes")

    assert get_status(client, member) == "noshow"


def test_clearing_a_no_show_restores_the_status_and_closes_the_gap(client, site, member, set_time):
    set_time("2027-03-09 05:30")
    set_no_show(client, member)

    set_no_show(client, member, is_no_show=False)

    assert get_status(client, member) == "noreply"
    assert list_gaps(client, site) == []


def test_clearing_a_no_show_leaves_an_unasked_member_unasked(client, site, set_time):
    set_time("2027-03-09 05:30")
    member = create_rostered_member(site)
    set_no_show(client, member)

    set_no_show(client, member, is_no_show=False)

    assert get_request(client, member) is None


def test_sick_days_open_a_gap_each_with_one_notification(client, owner, site, member):
    record_sick_days(site, member, {SHIFT_DATE: "day", date(2027, 3, 10): "night"})
    db.session.commit()

    assert [gap["shiftType"] for gap in list_gaps(client, site)] == ["day", "night"]
    assert list_gap_notification_bodies(owner) == ["Bree Walsh is off sick for 2 shifts, 9–10 Mar."]


def test_yes_never_overrides_a_sick_day(client, site, member):
    record_sick_days(site, member, {SHIFT_DATE: "day"})
    db.session.commit()

    press_button(member, "Yes")
    record_answer(client, member, "yes")

    assert get_status(client, member) == "no"


def test_only_absent_members_are_listed_as_absences(client, site, member):
    press_button(member, "No")
    record_answer(client, create_rostered_member(site), "yes")

    assert list_absences(site.id, SHIFT_DATE, SHIFT_DATE) == {(member.id, SHIFT_DATE)}
