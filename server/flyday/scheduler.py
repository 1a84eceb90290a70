"""Periodic jobs. Each is idempotent, finds its due work in PostgreSQL and commits it."""

from collections.abc import Callable
from datetime import timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from flyday.auth.cleanup import delete_expired_credentials
from flyday.clock import get_current_time

JOB_INTERVALS: dict[Callable[[], None], timedelta] = {
    delete_expired_credentials: timedelta(hours=1),
}


def run_job(app: Flask, job: Callable[[], None]) -> None:
    with app.app_context():
        job()


def start_scheduler(app: Flask) -> None:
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
