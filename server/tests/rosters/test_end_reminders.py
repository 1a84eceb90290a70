from datetime import date, datetime

import pytest
import time_machine
from sqlalchemy import select

from flyday.database import db
from flyday.notifications.models import Notification
from flyday.rosters.end_reminders import send_roster_end_reminders
from tests.rosters.factories import JANUARY_1, edit_roster, publish_roster
from tests.sites.factories import create_linked_member

DUE_TIME = "2027-03-17T00:30+08:00"


@pytest.fixture(autouse=True)
def published_version(site, member):
    return publish_roster(site, JANUARY_1, {member: "D"})


def run_reminder_job(timestamp):
    with time_machine.travel(datetime.fromisoformat(timestamp)):
        send_roster_end_reminders()
    return db.session.scalars(select(Notification)).all()


def test_reminder_is_sent_14_days_before_roster_ends():
    [notification] = run_reminder_job(DUE_TIME)

    assert notification.title == "The Red Hill Mine roster ends on Wed 31 Mar"
    assert notification.path == "/roster/grid?quarter=2027-04-01"


def test_reminder_is_not_sent_15_days_before():
    assert run_reminder_job("2027-03-16T23:30+08:00") == []


def test_reminder_is_sent_once():
    run_reminder_job(DUE_TIME)

    assert len(run_reminder_job("2027-03-18T00:30+08:00")) == 1


def test_reminder_goes_to_superintendents_only(site, owner):
    superintendent, _ = create_linked_member(site, access_level="superintendent")
    create_linked_member(site, access_level="supervisor")

    assert {item.user_id for item in run_reminder_job(DUE_TIME)} == {owner.id, superintendent.id}


def test_published_next_quarter_prevents_reminder(site, member):
    publish_roster(site, date(2027, 4, 1), {member: "D"})

    assert run_reminder_job(DUE_TIME) == []


def test_draft_of_next_quarter_does_not_prevent_reminder(site, member):
    edit_roster(site, date(2027, 4, 1), {member: "D"})

    assert len(run_reminder_job(DUE_TIME)) == 1
