from datetime import date, timedelta

import pytest
from icalendar import Calendar

from tests.factories import create_user
from tests.planner.factories import create_planner_record


@pytest.fixture
def read_feed(token, anonymous_client):
    return lambda: Calendar.from_ical(anonymous_client.get(f"/share/{token}/calendar.ics").data)


def list_march_events(feed):
    return [
        (event["summary"], event.start, event.end)
        for event in feed.events
        if date(2027, 3, 1) <= event.start <= date(2027, 3, 28)
    ]


def test_swing_of_1_to_14_march_ends_on_15_march(read_feed):
    assert list_march_events(read_feed()) == [
        ("On site (days)", date(2027, 3, 1), date(2027, 3, 15)),
        ("Home", date(2027, 3, 15), date(2027, 3, 29)),
    ]


def test_leave_in_the_middle_splits_the_swing(worker, read_feed):
    create_planner_record(worker, "dayEntry", "2027-03-06", type="leave")
    create_planner_record(worker, "dayEntry", "2027-03-07", type="leave")

    assert list_march_events(read_feed())[:3] == [
        ("On site (days)", date(2027, 3, 1), date(2027, 3, 6)),
        ("Leave", date(2027, 3, 6), date(2027, 3, 8)),
        ("On site (days)", date(2027, 3, 8), date(2027, 3, 15)),
    ]


def test_swing_in_progress_is_included_from_its_first_day(read_feed):
    today = date(2027, 3, 9)

    start_dates = [event.start for event in read_feed().events if event.start <= today < event.end]

    assert start_dates == [date(2027, 3, 1)]


def test_unrostered_days_have_no_event(read_feed):
    assert read_feed().events[0].start == date(2026, 7, 1)


def test_event_uids_are_stable_between_requests(read_feed, time_machine):
    expected_uids = [event.uid for event in read_feed().events]

    time_machine.shift(timedelta(days=30))

    assert [event.uid for event in read_feed().events] == expected_uids


def test_feed_holds_no_note_or_token(worker, token, anonymous_client):
    create_planner_record(worker, "dayEntry", "2027-03-06", note="Saw the medic")

    response = anonymous_client.get(f"/share/{token}/calendar.ics")

    assert response.mimetype == "text/calendar"
    assert "medic" not in response.text
    assert token not in response.text


def test_feed_without_a_pattern_still_has_a_component(create_client):
    client = create_client(create_user())
    token = client.post("/share", json={"action": "create"}).json["token"]

    feed = Calendar.from_ical(client.get(f"/share/{token}/calendar.ics").data)

    assert [component.name for component in feed.subcomponents] == ["VTIMEZONE"]
