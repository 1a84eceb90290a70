from dataclasses import replace
from datetime import date

import pytest
from sqlalchemy import select

from flyday.attendance.jobs import mark_overdue_requests
from flyday.database import db
from flyday.notifications.models import Notification
from tests.attendance.factories import (
    SHIFT_DATE,
    create_asked_member,
    create_rostered_member,
    deliver_messages,
    get_attendance,
    get_status,
    list_gaps,
    record_answer,
    run_isolated,
    send_requests,
)
from tests.factories import create_crew_member, create_user
from tests.rosters.factories import edit_roster
from tests.sites.factories import create_linked_member


@pytest.fixture
def without_channel(app, fakes, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setitem(app.config, "DEPENDENCIES", replace(fakes, message_channel=None))
        yield


def test_attendance_lists_the_members_who_are_on(client, site):
    create_rostered_member(site, "N", name="Bree Walsh")
    create_rostered_member(site, "D", name="Alex Tan")
    create_rostered_member(site, "O")

    entries = get_attendance(client, site.id)["entries"]

    assert [(entry["name"], entry["shiftType"], entry["request"]) for entry in entries] == [
        ("Alex Tan", "day", None),
        ("Bree Walsh", "night", None),
    ]


def test_attendance_ignores_a_draft(client, site):
    edit_roster(site, SHIFT_DATE, {create_crew_member(site): "D"})

    attendance = get_attendance(client, site.id)

    assert (attendance["isPublished"], attendance["entries"]) == (False, [])


def test_supervisor_sees_only_their_crew_and_its_gaps(client, site, create_client):
    supervisor, _ = create_linked_member(site, access_level="supervisor")
    record_answer(client, create_rostered_member(site, name="Bree Walsh"), "no")
    record_answer(client, create_rostered_member(site, crew_name="B crew"), "no")
    supervisor_client = create_client(supervisor)

    entries = get_attendance(supervisor_client, site.id)["entries"]

    assert [entry["name"] for entry in entries] == ["Bree Walsh"]
    assert [gap["memberName"] for gap in list_gaps(supervisor_client, site)] == ["Bree Walsh"]


def test_request_names_the_site_and_the_shift(client, site):
    member = create_asked_member(client, site, "N", name="Bree Walsh")

    assert deliver_messages(member)[0].text == (
        "Hi Bree Walsh, you're rostered at Red Hill Mine for night shift on Tue 9 Mar. "
        "Are you coming in? Reply STOP to turn off these messages."
    )


def test_send_requests_creates_only_the_missing_ones(client, site):
    create_asked_member(client, site)
    create_rostered_member(site)

    assert send_requests(client, site).json == {"requestCount": 1}


def test_resend_asks_only_those_who_have_not_answered(client, site):
    silent_member = create_asked_member(client, site)
    confirmed_member = create_asked_member(client, site)
    record_answer(client, confirmed_member, "yes")

    send_requests(client, site, resend=True)

    assert len(deliver_messages(silent_member)) == 2
    assert len(deliver_messages(confirmed_member)) == 1


def test_resend_to_one_member_leaves_the_others(client, site):
    member = create_asked_member(client, site)
    create_asked_member(client, site)

    response = send_requests(client, site, resend=True, memberId=member.id)

    assert response.json == {"requestCount": 1}


def test_resend_returns_noreply_to_pending(client, site, set_time):
    member = create_asked_member(client, site)
    set_time("2027-03-09 05:12")
    run_isolated(mark_overdue_requests)

    send_requests(client, site, resend=True)
    run_isolated(mark_overdue_requests)

    assert get_status(client, member) == "pending"


def test_send_requests_rejects_a_past_date(client, site):
    response = send_requests(client, site, date(2027, 3, 7))

    assert response.json["message"] == "That day has passed, so requests can't go out."


def test_attendance_says_when_there_is_no_channel(client, site, without_channel):
    assert get_attendance(client, site.id)["hasMessageChannel"] is False


def test_request_without_a_channel_notifies_the_linked_account(client, site, without_channel):
    user = create_user()
    create_rostered_member(site, user_id=user.id)

    send_requests(client, site)

    bodies = db.session.scalars(select(Notification.body).filter_by(user_id=user.id)).all()
    assert "Red Hill Mine needs your Yes or No for Tue 9 Mar." in bodies


def test_phoned_answer_works_without_a_channel(client, site, without_channel):
    member = create_rostered_member(site)
    send_requests(client, site)

    record_answer(client, member, "yes")

    assert get_status(client, member) == "yes"
