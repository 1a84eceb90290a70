"""The job that warns superintendents before their published roster runs out."""

from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from flyday.clock import get_current_time
from flyday.database import db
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


def claim_reminder(site: Site, quarter_start: date) -> bool:
    """Return True to only one caller, across processes."""
    statement = (
        insert(RosterEndReminder)
        .values(site_id=site.id, quarter_start=quarter_start)
        .on_conflict_do_nothing()
        .returning(RosterEndReminder.site_id)
    )
    return db.session.scalar(statement) is not None


def send_roster_end_reminders() -> None:
    # A site west of UTC can still be in the quarter that UTC left yesterday.
    quarter_start = get_quarter_start(get_current_time().date() - ONE_DAY)
    end_date = get_quarter_end(quarter_start)
    next_quarter_start = get_next_quarter_start(quarter_start)
    ending_site_ids = (
        select(RosterVersion.site_id)
        .filter_by(status="published")
        .group_by(RosterVersion.site_id)
        .having(func.max(RosterVersion.quarter_start) == quarter_start)
    )
    for site in db.session.scalars(select(Site).where(Site.id.in_(ending_site_ids))).all():
        is_due = end_date - REMINDER_LEAD_TIME <= site.get_today() <= end_date
        if is_due and claim_reminder(site, quarter_start):
            notify_users(
                get_superintendent_user_ids(site),
                "roster",
                title=f"The {site.name} roster ends on {format_date(end_date)}",
                body=f"Publish {format_quarter(next_quarter_start)} so that your crew know their "
                "swings and attendance requests keep going out.",
                path=f"/roster/grid?quarter={next_quarter_start}",
                site_id=site.id,
            )
            db.session.commit()
