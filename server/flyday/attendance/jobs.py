"""The scheduled 18:00 send and 05:00 cut-off."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from flyday.attendance.models import (
    ABSENT_STATUSES,
    UNANSWERED_STATUSES,
    AttendanceRequest,
    AttendanceRun,
)
from flyday.attendance.requests import get_rostered_shifts, get_send_time, send_requests
from flyday.audit.recording import record_audit_event
from flyday.backfill.shifts import get_closing_time
from flyday.clock import get_current_time
from flyday.database import db
from flyday.formatting import format_count, format_date
from flyday.realtime import emit_site_event
from flyday.rosters.quarters import ONE_DAY
from flyday.sites.locking import lock_site
from flyday.sites.models import Site

# The longest swing that a pattern allows.
FOLLOW_UP_PERIOD = timedelta(days=60)


def get_follow_up_member_ids(site_id: UUID, day: date) -> set[UUID]:
    """Return the members with a No or no-show before day and no Yes since."""
    rows = db.session.execute(
        select(AttendanceRequest.member_id, AttendanceRequest.status)
        .where(
            AttendanceRequest.site_id == site_id,
            AttendanceRequest.date.between(day - FOLLOW_UP_PERIOD, day - ONE_DAY),
            AttendanceRequest.status.not_in(UNANSWERED_STATUSES),
        )
        .order_by(AttendanceRequest.date)
    )
    latest_statuses = dict(rows.all())
    return {member_id for member_id, status in latest_statuses.items() if status in ABSENT_STATUSES}


def send_scheduled_requests(site: Site, day: date) -> None:
    if site.attendance_mode == "manual":
        return
    skipped_ids: set[UUID] = set()
    if site.attendance_mode == "swing_start":
        mid_swing_ids = get_rostered_shifts(site.id, day - ONE_DAY).keys()
        skipped_ids = mid_swing_ids - get_follow_up_member_ids(site.id, day)
    now = get_current_time()
    shift_types = {
        member_id: shift_type
        for member_id, shift_type in get_rostered_shifts(site.id, day).items()
        if member_id not in skipped_ids and now < get_closing_time(site, day, shift_type)
    }
    if shift_types:
        send_requests(site, day, shift_types)


def list_due_dates(site: Site) -> list[date]:
    """Today is due so that a server that was down overnight catches up."""
    today = site.get_today()
    due_dates = []
    if site.created_at <= get_send_time(site, today):
        due_dates.append(today)
    if get_send_time(site, today + ONE_DAY) <= get_current_time():
        due_dates.append(today + ONE_DAY)
    return due_dates


def claim_run(site_id: UUID, day: date) -> bool:
    """Return False if another process has sent the site's requests for day."""
    statement = insert(AttendanceRun).values(site_id=site_id, date=day).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(AttendanceRun.date)) is not None


def repeat_scheduled_send(site: Site) -> None:
    """Make the scheduler ask anyone who became expected tomorrow after the 18:00 send."""
    db.session.execute(
        delete(AttendanceRun)
        .filter_by(site_id=site.id)
        .where(AttendanceRun.date > site.get_today())
    )


def send_due_requests() -> None:
    is_recent = AttendanceRun.date >= get_current_time().date() - ONE_DAY
    runs = db.session.execute(select(AttendanceRun.site_id, AttendanceRun.date).where(is_recent))
    finished_runs = {(site_id, day) for site_id, day in runs}
    for site in db.session.scalars(select(Site)).all():
        for day in list_due_dates(site):
            if (site.id, day) in finished_runs:
                continue
            lock_site(site.id)
            if claim_run(site.id, day):
                send_scheduled_requests(site, day)
            db.session.commit()


def mark_overdue_requests() -> None:
    is_overdue = (AttendanceRequest.status == "pending") & (
        AttendanceRequest.reply_due_at <= get_current_time()
    )
    site_dates = select(AttendanceRequest.site_id, AttendanceRequest.date).where(is_overdue)
    for site_id, day in db.session.execute(site_dates.distinct()).all():
        lock_site(site_id)
        request_ids = db.session.scalars(
            update(AttendanceRequest)
            .filter_by(site_id=site_id, date=day)
            .where(is_overdue)
            .values(status="noreply")
            .returning(AttendanceRequest.id)
        ).all()
        if request_ids:
            crew_text = format_count(len(request_ids), "crew member")
            text = f"No reply from {crew_text} for {format_date(day)}"
            record_audit_event(site_id, "message", text)
            emit_site_event("attendance:update", site_id, date=day)
        db.session.commit()
