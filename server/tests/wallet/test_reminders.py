import json
from datetime import UTC, date, datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from flyday.database import db
from flyday.notifications.delivery import deliver_due_notifications
from flyday.notifications.models import Notification
from flyday.planner.mutations import delete_record
from flyday.wallet.reminders import is_reminder_due, send_ticket_reminders
from tests.factories import create_user
from tests.notifications.factories import register_device
from tests.planner.factories import create_planner_record

CASES_PATH = Path(__file__).parents[3] / "test" / "fixtures" / "ticketReminderCases.json"


@pytest.fixture
def user(app, time_machine):
    time_machine.move_to(datetime(2027, 2, 28, tzinfo=UTC))
    return create_user()


@pytest.fixture
def run_job_at(time_machine):
    def run_job(timestamp):
        time_machine.move_to(datetime.fromisoformat(timestamp), tick=False)
        send_ticket_reminders()

    return run_job


def create_ticket(user, key=None, expiry_date="2027-03-31", expiry_set_at="2027-01-01T00:00Z"):
    return create_planner_record(
        user, "ticket", key, name="CPR", expiry_date=expiry_date, expiry_set_at=expiry_set_at
    )


def list_notification_titles():
    return list(db.session.scalars(select(Notification.title).order_by(Notification.created_at)))


def test_ticket_is_reminded_30_and_7_days_before_expiry(user, run_job_at):
    create_ticket(user)

    for day in range(1, 32):
        run_job_at(f"2027-03-{day:02d}T09:00+08:00")

    assert list_notification_titles() == ["CPR expires in 30 days", "CPR expires in 7 days"]


def test_reminder_on_the_expiry_date_says_today(user, run_job_at):
    create_ticket(user, expiry_set_at="2027-03-26T08:00+08:00")

    run_job_at("2027-03-31T09:00+08:00")

    assert list_notification_titles() == ["CPR expires today"]


@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_text()), ids=lambda case: case["name"])
def test_reminder_dates_agree_with_the_app_fixture(case):
    timezone = ZoneInfo("Australia/Perth")
    expiry_date = date.fromisoformat(case["expiryDate"])
    expiry_set_at = datetime.fromisoformat(case["localExpirySetTime"]).replace(tzinfo=timezone)
    expiry_noon = datetime.combine(expiry_date, time(12), timezone)

    reminder_dates = [
        str(expiry_date - timedelta(days=days_left))
        for days_left in range(40, -10, -1)
        if is_reminder_due(days_left, expiry_set_at, expiry_noon - timedelta(days=days_left))
    ]

    assert reminder_dates == case["expectedDates"]


@pytest.mark.parametrize(
    ("timestamp", "expected_count"), [("2027-03-01T08:59+11:00", 0), ("2027-03-01T09:00+11:00", 1)]
)
def test_reminder_waits_for_9_am_in_the_users_timezone(user, run_job_at, timestamp, expected_count):
    create_planner_record(user, "preferences", timezone="Australia/Sydney")
    create_ticket(user)

    run_job_at(timestamp)

    assert len(list_notification_titles()) == expected_count


def test_reminder_is_sent_once_however_often_the_job_runs(user, run_job_at):
    create_ticket(user)

    run_job_at("2027-03-01T15:00+08:00")
    run_job_at("2027-03-01T15:01+08:00")

    assert list_notification_titles() == ["CPR expires in 30 days"]


def test_reminder_whose_time_passed_before_the_ticket_was_added_is_skipped(user, run_job_at):
    create_ticket(user, expiry_set_at="2027-03-01T10:00+08:00")

    run_job_at("2027-03-01T10:01+08:00")

    assert list_notification_titles() == []


def test_renewed_ticket_is_reminded_for_its_new_date(user, run_job_at):
    ticket_key = create_ticket(user)
    run_job_at("2027-03-01T09:00+08:00")
    create_ticket(user, ticket_key, expiry_date="2028-03-31")

    run_job_at("2027-03-24T09:00+08:00")
    run_job_at("2028-03-01T09:00+08:00")

    assert list_notification_titles() == ["CPR expires in 30 days", "CPR expires in 30 days"]


def test_deleted_ticket_is_not_reminded(user, run_job_at):
    delete_record(user.id, "ticket", create_ticket(user))

    run_job_at("2027-03-01T09:00+08:00")

    assert list_notification_titles() == []


def test_user_who_turned_ticket_reminders_off_is_not_reminded(user, run_job_at):
    notifications = {"ticket": False, "roster": True, "leave": True, "gap": True}
    create_planner_record(user, "preferences", notifications=notifications)
    create_ticket(user)

    run_job_at("2027-03-01T09:00+08:00")

    assert list_notification_titles() == []


def test_reminder_is_pushed_only_to_a_device_without_local_reminders(
    user, run_job_at, create_client, fakes
):
    register_device(create_client(user), "local-token", schedules_local_reminders=True)
    register_device(create_client(user), "push-token", schedules_local_reminders=False)
    ticket_key = create_ticket(user)

    run_job_at("2027-03-01T09:00+08:00")
    deliver_due_notifications()

    sent_paths = [(token, push.path) for token, push in fakes.push_sender.sent_notifications]
    assert sent_paths == [("push-token", f"/planner/tickets/{ticket_key}")]
