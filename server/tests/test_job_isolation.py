"""A job that fails for one site, user or message still serves the others."""

from datetime import date
from unittest.mock import patch

from sqlalchemy import select, update

from flyday.attendance.jobs import send_due_requests
from flyday.backfill.offers import advance_all_rounds
from flyday.database import db
from flyday.messaging.models import OutboxMessage
from flyday.notifications.delivery import deliver_due_notifications
from flyday.notifications.models import Notification
from flyday.planner.models import PlannerRecord
from flyday.rosters.end_reminders import send_roster_end_reminders
from flyday.wallet.reminders import send_ticket_reminders
from tests.attendance.factories import (
    create_rostered_member,
    deliver_messages,
    run_isolated,
    send_requests,
)
from tests.backfill.factories import create_candidates, create_gap, get_offer_statuses, send_offers
from tests.factories import create_site, create_user, save_row
from tests.notifications.factories import create_notification
from tests.planner.factories import create_planner_record


def corrupt_site(site):
    site.timezone = "Removed/Zone"
    save_row(site)


def list_notified_user_ids():
    return list(db.session.scalars(select(Notification.user_id)))


def test_failing_site_does_not_stop_requests(app, set_time):
    set_time("2027-03-08 18:00")
    corrupt_site(create_site())
    member = create_rostered_member(create_site())

    run_isolated(send_due_requests)

    assert [message.phone for message in deliver_messages()] == [member.phone]


def test_failure_is_logged_with_the_site_and_without_its_text(site, caplog):
    corrupt_site(site)

    run_isolated(send_due_requests)

    assert f"site_id={site.id}" in caplog.text
    assert "Removed/Zone" not in caplog.text


def test_failing_site_does_not_stop_rounds_of_offers(owner, create_client, set_time):
    set_time("2027-03-08 18:00")
    client = create_client(owner)
    failing_gap, gap = (create_gap(client, create_site(owner)) for _ in range(2))
    for offered_gap in (failing_gap, gap):
        create_candidates(offered_gap, 4)
        send_offers(client, offered_gap)
    corrupt_site(failing_gap.site)
    set_time("2027-03-08 20:05")

    run_isolated(advance_all_rounds)

    assert get_offer_statuses(client, gap)["D"] == "sent"


def test_failing_site_does_not_stop_roster_end_reminders(app, set_time):
    set_time("2027-03-20 09:00")
    failing_site = create_site()
    create_rostered_member(failing_site)
    corrupt_site(failing_site)
    site = create_site()
    create_rostered_member(site)

    run_isolated(send_roster_end_reminders)

    assert list_notified_user_ids() == [site.owner_user_id]


def test_invalid_ticket_does_not_stop_ticket_reminders(app, set_time):
    set_time("2027-03-01 09:30")
    failing_user, user = create_user(), create_user()
    create_planner_record(failing_user, "ticket")
    db.session.execute(update(PlannerRecord).values(data={"expiryDate": "2027-03-31"}))
    create_planner_record(user, "ticket", expiry_date=date(2027, 3, 31), expiry_set_at=None)

    run_isolated(send_ticket_reminders)

    assert list_notified_user_ids() == [user.id]


def test_unexpected_email_error_does_not_stop_notifications(fakes):
    create_notification(create_user())
    create_notification(create_user())

    with patch.object(fakes.email_sender, "send_email", side_effect=[ValueError, None]) as send:
        run_isolated(deliver_due_notifications)

    assert send.call_count == 2


def test_unexpected_channel_error_does_not_lose_other_results(
    owner, site, create_client, fakes, set_time
):
    set_time("2027-03-08 18:00")
    create_rostered_member(site)
    create_rostered_member(site)
    send_requests(create_client(owner), site)

    with patch.object(fakes.message_channel, "send_message", side_effect=[ValueError, "id-2"]):
        deliver_messages()

    assert sorted(db.session.scalars(select(OutboxMessage.status))) == ["queued", "sent"]
