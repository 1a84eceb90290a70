from datetime import date, timedelta

import pytest

from flyday.attendance.jobs import mark_overdue_requests, send_due_requests
from tests.attendance.factories import (
    SHIFT_DATE,
    create_asked_member,
    create_rostered_member,
    deliver_messages,
    get_status,
    record_answer,
    run_concurrently,
    run_isolated,
)
from tests.factories import create_site, list_audit_texts

# (time zone, shift date, 18:00 the day before in UTC, 05:00 in UTC). Daylight saving ends early
# on 4 April 2027 and starts early on 3 October 2027.
SITE_TIMES = [
    ("Australia/Perth", date(2027, 4, 4), "2027-04-03 10:00", "2027-04-03 21:00"),
    ("Australia/Perth", date(2027, 10, 3), "2027-10-02 10:00", "2027-10-02 21:00"),
    ("Australia/Adelaide", date(2027, 4, 4), "2027-04-03 07:30", "2027-04-03 19:30"),
    ("Australia/Adelaide", date(2027, 4, 5), "2027-04-04 08:30", "2027-04-04 19:30"),
    ("Australia/Adelaide", date(2027, 10, 3), "2027-10-02 08:30", "2027-10-02 18:30"),
    ("Australia/Sydney", date(2027, 4, 4), "2027-04-03 07:00", "2027-04-03 19:00"),
    ("Australia/Sydney", date(2027, 10, 3), "2027-10-02 08:00", "2027-10-02 18:00"),
    ("Australia/Sydney", date(2027, 10, 4), "2027-10-03 07:00", "2027-10-03 18:00"),
]


def run_scheduler():
    """Return the phones that have been messaged so far."""
    run_isolated(send_due_requests)
    run_isolated(mark_overdue_requests)
    return sorted(message.phone for message in deliver_messages())


@pytest.mark.parametrize(("timezone", "day", "send_time", "cutoff_time"), SITE_TIMES)
def test_requests_go_out_at_1800_site_time(
    owner, set_time, time_machine, timezone, day, send_time, cutoff_time
):
    member = create_rostered_member(create_site(owner, timezone=timezone), day=day)
    set_time(send_time, "UTC")
    time_machine.shift(timedelta(minutes=-1))
    assert run_scheduler() == []

    set_time(send_time, "UTC")

    assert run_scheduler() == [member.phone]


@pytest.mark.parametrize(("timezone", "day", "send_time", "cutoff_time"), SITE_TIMES)
def test_requests_become_noreply_at_0500_site_time(
    owner, create_client, set_time, time_machine, timezone, day, send_time, cutoff_time
):
    set_time(send_time, "UTC")
    client = create_client(owner)
    member = create_rostered_member(create_site(owner, timezone=timezone), day=day)
    run_scheduler()
    set_time(cutoff_time, "UTC")
    time_machine.shift(timedelta(minutes=-1))
    run_scheduler()
    assert get_status(client, member, day) == "pending"

    set_time(cutoff_time, "UTC")
    run_scheduler()

    assert get_status(client, member, day) == "noreply"


def test_two_schedulers_send_one_request_per_member(app, site, fakes):
    members = [create_rostered_member(site) for _ in range(5)]

    run_concurrently(app, [run_scheduler, run_scheduler])

    sent_phones = [message.phone for message in fakes.message_channel.sent_messages]
    assert sorted(sent_phones) == [member.phone for member in members]


def test_server_that_is_down_from_1755_to_1820_still_sends(site, set_time):
    member = create_rostered_member(site)
    set_time("2027-03-08 17:55")
    run_scheduler()

    set_time("2027-03-08 18:20")

    assert run_scheduler() == [member.phone]


def test_server_that_is_down_overnight_sends_only_requests_that_have_not_closed(owner, set_time):
    set_time("2027-03-08 17:00")
    site = create_site(owner)
    create_rostered_member(site, "D")
    night_member = create_rostered_member(site, "N")

    set_time("2027-03-09 13:00")

    assert run_scheduler() == [night_member.phone]


def test_new_site_is_not_asked_about_a_day_that_has_started(owner, set_time):
    set_time("2027-03-09 09:00")
    create_rostered_member(create_site(owner))

    assert run_scheduler() == []


def test_member_published_on_after_1800_is_asked(site):
    first_member = create_rostered_member(site)
    run_scheduler()

    second_member = create_rostered_member(site)

    assert run_scheduler() == [first_member.phone, second_member.phone]


@pytest.mark.parametrize("day_code", ["O", "T", "L", "S"])
def test_member_who_is_not_on_is_not_asked(site, day_code):
    create_rostered_member(site, day_code)

    assert run_scheduler() == []


def test_manual_mode_sends_nothing(owner):
    create_rostered_member(create_site(owner, attendance_mode="manual"))

    assert run_scheduler() == []


def test_swing_start_mode_asks_only_before_the_first_day(owner):
    site = create_site(owner, attendance_mode="swing_start")
    starting_member = create_rostered_member(site, before="OT")
    create_rostered_member(site, "N", before="DD")

    assert run_scheduler() == [starting_member.phone]


@pytest.mark.parametrize(("answers", "expected_count"), [(["no"], 1), (["no", "yes"], 0)])
def test_swing_start_mode_asks_daily_after_a_no_until_a_yes(owner, client, answers, expected_count):
    member = create_rostered_member(create_site(owner, attendance_mode="swing_start"), before="DDD")
    for day_index, answer in enumerate(answers):
        record_answer(client, member, answer, SHIFT_DATE + timedelta(days=day_index - 3))

    assert len(run_scheduler()) == expected_count


@pytest.mark.parametrize(
    ("time", "expected_status"), [("2027-03-09 07:59", "pending"), ("2027-03-09 08:01", "noreply")]
)
def test_request_sent_after_the_cutoff_gets_two_hours(
    client, site, set_time, time, expected_status
):
    set_time("2027-03-09 06:00")
    member = create_asked_member(client, site)

    set_time(time)
    run_scheduler()

    assert get_status(client, member) == expected_status


def test_a_night_of_requests_makes_two_audit_lines(site, set_time):
    for _ in range(4):
        create_rostered_member(site)

    run_scheduler()
    set_time("2027-03-09 05:00")
    run_scheduler()

    assert list_audit_texts("message") == [
        "Flyday asked 4 crew members to confirm for Tue 9 Mar",
        "No reply from 4 crew members for Tue 9 Mar",
    ]
