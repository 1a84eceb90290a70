"""The job that warns superintendents before their published roster runs out."""

from datetime import date, timedelta

from sqlalchemy import func, select

from flyday.clock import get_current_time
from flyday.database import db, insert_if_absent, isolate_transaction
from flyday.formatting import format_date
from flyday.notifications.creation import notify_users
from flyday.rosters.models import RosterEndReminder, RosterVersion
from flyday.rosters.quarters import (
    ONE_DAY,
    format_quarter,
    get_next_quarter_start,
    get_quarter_end,
    get_quarter_start,
)
from flyday.sites.access import get_superintendent_user_ids
from flyday.sites.models import Site

REMINDER_LEAD_TIME = timedelta(days=14)


def send_reminder_if_due(site: Site, quarter_start: date) -> None:
    end_date = get_quarter_end(quarter_start)
    next_quarter_start = get_next_quarter_start(quarter_start)
    is_due = end_date - REMINDER_LEAD_TIME <= site.get_today() <= end_date
    if is_due and insert_if_absent(RosterEndReminder, site_id=site.id, quarter_start=quarter_start):
        notify_users(
            get_superintendent_user_ids(site),
            "roster",
            title=f"The {site.name} roster ends on {format_date(end_date)}",
            body=f"Publish {format_quarter(next_quarter_start)} so that your crew know their "
            "swings and attendance requests keep going out.",
            path=f"/roster/grid?quarter={next_quarter_start}",
            site_id=site.id,
        )


def send_roster_end_reminders() -> None:
    # A site west of UTC can still be in the quarter that UTC left yesterday.
    quarter_start = get_quarter_start(get_current_time().date() - ONE_DAY)
    ending_site_ids = db.session.scalars(
        select(RosterVersion.site_id)
        .filter_by(status="published")
        .group_by(RosterVersion.site_id)
        .having(func.max(RosterVersion.quarter_start) == quarter_start)
    ).all()
    for site_id in ending_site_ids:
        with isolate_transaction(f"site_id={site_id}"):
            send_reminder_if_due(db.session.get_one(Site, site_id), quarter_start)
