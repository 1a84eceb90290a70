from datetime import timedelta
from unittest.mock import patch

import pytest

from flyday.dependencies import Dependencies
from flyday.interfaces import PushNotification
from flyday.notifications.delivery import deliver_due_notifications
from tests.factories import create_site, create_user
from tests.notifications.factories import create_notification, register_device
from tests.planner.factories import create_planner_record


@pytest.fixture
def user(app):
    return create_user(email="sam@example.com")


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def without_push_sender(app, fakes):
    with patch.dict(app.config, DEPENDENCIES=Dependencies(fakes.email_sender)):
        yield


def get_pushed_device_tokens(fakes):
    return [device_token for device_token, _ in fakes.push_sender.sent_notifications]


def deliver_during_mail_outage(fakes):
    with patch.object(fakes.email_sender, "send_email", side_effect=OSError):
        deliver_due_notifications()


def test_registered_device_gets_a_push_and_no_email(client, user, fakes):
    register_device(client)
    create_notification(user)

    deliver_due_notifications()

    expected_push = PushNotification("Roster changed", "2 days changed.", "/planner/calendar")
    assert fakes.push_sender.sent_notifications == [("device-1", expected_push)]
    assert fakes.email_sender.sent_emails == []


def test_user_without_a_device_gets_one_email_with_a_link(user, fakes):
    create_notification(user)

    deliver_due_notifications()
    deliver_due_notifications()

    [email] = fakes.email_sender.sent_emails
    assert (email.recipient, email.subject) == ("sam@example.com", "Roster changed")
    assert "/planner/calendar" in email.body


def test_site_notification_links_through_the_notifications_screen(client, user, fakes):
    register_device(client)
    create_notification(user, "gap", site_id=create_site(user).id)

    deliver_due_notifications()

    [notification] = client.get("/notifications").json["notifications"]
    [(_, push)] = fakes.push_sender.sent_notifications
    assert push.path == f"/notifications?open={notification['id']}"


def test_switched_off_kind_is_listed_but_not_sent(client, user, fakes):
    switches = {"ticket": True, "roster": False, "leave": True, "gap": True}
    create_planner_record(user, "preferences", notifications=switches)
    create_notification(user, "roster")
    create_notification(user, "leave", title="Leave approved")

    deliver_due_notifications()

    assert [email.subject for email in fakes.email_sender.sent_emails] == ["Leave approved"]
    assert client.get("/notifications").json["unreadCount"] == 2


def test_ticket_reminder_skips_a_device_that_schedules_its_own(create_client, user, fakes):
    register_device(create_client(user), "device-1", schedules_local_reminders=True)
    register_device(create_client(user), "device-2", schedules_local_reminders=False)
    create_notification(user, "ticket")

    deliver_due_notifications()

    assert get_pushed_device_tokens(fakes) == ["device-2"]


def test_gap_is_sent_before_an_older_roster_change(user, fakes):
    create_notification(user, "roster")
    create_notification(user, "gap", title="Gap opened")

    deliver_due_notifications()

    subjects = [email.subject for email in fakes.email_sender.sent_emails]
    assert subjects == ["Gap opened", "Roster changed"]


def test_unregistering_the_only_device_switches_to_email(client, user, fakes):
    register_device(client)
    client.delete("/me/push-device")
    create_notification(user)

    deliver_due_notifications()

    assert (get_pushed_device_tokens(fakes), len(fakes.email_sender.sent_emails)) == ([], 1)


def test_signing_out_stops_pushes_to_that_device(client, user, fakes):
    register_device(client)
    client.post("/auth/logout")
    create_notification(user)

    deliver_due_notifications()

    assert get_pushed_device_tokens(fakes) == []


def test_device_gets_nothing_of_the_user_who_registered_it_before(
    client, user, create_client, fakes
):
    register_device(client)
    register_device(create_client(create_user()))
    create_notification(user)

    deliver_due_notifications()

    assert get_pushed_device_tokens(fakes) == []


def test_failed_push_is_retried(client, user, fakes, time_machine):
    register_device(client)
    create_notification(user)
    with patch.object(fakes.push_sender, "send_notification", side_effect=OSError):
        deliver_due_notifications()
    time_machine.move_to(timedelta(minutes=3))

    deliver_due_notifications()

    assert get_pushed_device_tokens(fakes) == ["device-1"]


@pytest.mark.parametrize(
    ("delay", "expected_email_count"),
    [(timedelta(minutes=1), 0), (timedelta(minutes=3), 1), (timedelta(hours=25), 0)],
)
def test_failed_email_is_retried_from_two_minutes_to_a_day(
    user, fakes, time_machine, delay, expected_email_count
):
    create_notification(user)
    deliver_during_mail_outage(fakes)
    time_machine.move_to(delay)

    deliver_due_notifications()

    assert len(fakes.email_sender.sent_emails) == expected_email_count


def test_device_without_a_push_token_gets_a_roster_change_by_email(client, user, fakes):
    register_device(client, device_token=None)
    create_notification(user)

    deliver_due_notifications()

    assert len(fakes.email_sender.sent_emails) == 1


def test_registering_without_a_push_token_keeps_another_users_device(
    client, user, create_client, fakes
):
    register_device(client, device_token=None)
    register_device(create_client(create_user()), device_token=None)
    create_notification(user, "ticket")

    deliver_due_notifications()

    assert fakes.email_sender.sent_emails == []


@pytest.mark.usefixtures("without_push_sender")
def test_deployment_without_a_push_sender_says_so(client):
    assert register_device(client).json == {"isRegistered": False}


@pytest.mark.usefixtures("without_push_sender")
def test_ticket_reminder_that_a_phone_schedules_is_not_emailed(client, user, fakes):
    register_device(client)
    create_notification(user, "ticket")

    deliver_due_notifications()

    assert fakes.email_sender.sent_emails == []


@pytest.mark.usefixtures("without_push_sender")
def test_ticket_reminder_is_emailed_to_a_user_without_a_phone(user, fakes):
    create_notification(user, "ticket")

    deliver_due_notifications()

    assert len(fakes.email_sender.sent_emails) == 1


@pytest.mark.usefixtures("without_push_sender")
@pytest.mark.parametrize("record_kind", ["ticket", "preferences"])
def test_ticket_reminder_is_emailed_if_the_phone_has_not_synced_a_change(
    client, user, fakes, time_machine, record_kind
):
    register_device(client)
    time_machine.move_to(timedelta(hours=2))
    create_planner_record(user, record_kind)
    create_notification(user, "ticket")

    deliver_due_notifications()

    assert len(fakes.email_sender.sent_emails) == 1
