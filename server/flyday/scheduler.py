"""Periodic jobs. Each is idempotent, finds its due work in PostgreSQL and commits it."""

from collections.abc import Callable
from datetime import timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from flyday.attendance.jobs import mark_overdue_requests, send_due_requests
from flyday.auth.cleanup import delete_expired_credentials
from flyday.backfill.offers import advance_all_rounds
from flyday.clock import get_current_time
from flyday.database import isolate_transaction
from flyday.messaging.delivery import deliver_due_messages
from flyday.messaging.outbox import delete_old_messages
from flyday.notifications.delivery import deliver_due_notifications
from flyday.rosters.end_reminders import send_roster_end_reminders
from flyday.sites.invitations import delete_expired_invitations
from flyday.sites.sockets import close_revoked_sockets
from flyday.wallet.photo_cleanup import delete_unreferenced_photos
from flyday.wallet.reminders import send_ticket_reminders

JOB_INTERVALS: dict[Callable[[], None], timedelta] = {
    delete_expired_credentials: timedelta(hours=1),
    delete_expired_invitations: timedelta(hours=1),
    close_revoked_sockets: timedelta(seconds=5),
    send_roster_end_reminders: timedelta(hours=1),
    deliver_due_messages: timedelta(seconds=1),
    send_due_requests: timedelta(seconds=30),
    mark_overdue_requests: timedelta(seconds=30),
    advance_all_rounds: timedelta(seconds=15),
    delete_old_messages: timedelta(hours=1),
    deliver_due_notifications: timedelta(seconds=5),
    send_ticket_reminders: timedelta(minutes=1),
    delete_unreferenced_photos: timedelta(hours=6),
}


def run_job(app: Flask, job: Callable[[], None]) -> None:
    # APScheduler would log an exception's message, which can hold personal data.
    with app.app_context(), isolate_transaction(f"job={job.__name__}"):
        job()


def start_scheduler(app: Flask) -> BackgroundScheduler:
    # APScheduler skips a run that starts over one second late unless misfire_grace_time is None.
    scheduler = BackgroundScheduler(job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    scheduler.start()
    return scheduler
