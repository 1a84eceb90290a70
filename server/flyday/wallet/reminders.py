"""Ticket reminders. A phone schedules the same ones from domain/ticketReminders.ts."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from flyday.clock import get_current_time
from flyday.database import db, insert_if_absent, isolate_transaction
from flyday.notifications.creation import notify_users
from flyday.planner.models import PlannerRecord
from flyday.planner.reading import get_records_by_user
from flyday.planner.record_schemas import (
    DEFAULT_PREFERENCES,
    SINGLETON_KEY,
    PreferencesData,
    TicketData,
)
from flyday.wallet.models import SentTicketReminder

REMINDER_TIME = time(9)
DAYS_BEFORE_EXPIRY = (30, 7, 0)


def is_reminder_due(days_left: int, expiry_set_at: datetime | None, local_now: datetime) -> bool:
    """Return whether a ticket has a reminder on local_now's date whose time has come."""
    reminder_time = datetime.combine(local_now.date(), REMINDER_TIME, local_now.tzinfo)
    if days_left not in DAYS_BEFORE_EXPIRY or local_now < reminder_time:
        return False
    if expiry_set_at and expiry_set_at >= reminder_time:
        return False
    # The expiry date has a reminder only for a ticket that was too late for the 7-day one.
    return days_left > 0 or bool(
        expiry_set_at and expiry_set_at >= reminder_time - timedelta(days=7)
    )


def list_candidate_records(utc_date: date) -> list[PlannerRecord]:
    """Return the tickets that have a reminder today in any time zone."""
    expiry_dates = [
        (utc_date + timedelta(days=days_left + timezone_offset_days)).isoformat()
        for days_left in DAYS_BEFORE_EXPIRY
        for timezone_offset_days in (-1, 0, 1)
    ]
    statement = select(PlannerRecord).where(
        PlannerRecord.kind == "ticket",
        PlannerRecord.data["expiryDate"].as_string().in_(expiry_dates),
    )
    return list(db.session.scalars(statement))


def send_reminder_if_due(record: PlannerRecord, local_now: datetime) -> None:
    ticket = TicketData.model_validate(record.data)
    if ticket.expiry_date is None:
        return
    days_left = (ticket.expiry_date - local_now.date()).days
    if not is_reminder_due(days_left, ticket.expiry_set_at, local_now):
        return
    if insert_if_absent(
        SentTicketReminder,
        user_id=record.user_id,
        ticket_key=record.key,
        reminder_date=local_now.date(),
    ):
        expiry_text = f"in {days_left} days" if days_left else "today"
        notify_users(
            [record.user_id],
            "ticket",
            title=f"{ticket.name} expires {expiry_text}",
            body="Renew it, then update the date in your wallet.",
            path=f"/planner/tickets/{record.key}",
        )


def send_ticket_reminders() -> None:
    now = get_current_time()
    records = list_candidate_records(now.date())
    preferences_by_user = get_records_by_user(
        {record.user_id for record in records}, PreferencesData
    )
    for record in records:
        preferences = preferences_by_user[record.user_id].get(SINGLETON_KEY, DEFAULT_PREFERENCES)
        if preferences.notifications.ticket:
            with isolate_transaction(f"user_id={record.user_id}"):
                send_reminder_if_due(record, now.astimezone(ZoneInfo(preferences.timezone)))
