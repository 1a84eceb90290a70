"""The scheduled 18:00 send and 05:00 cut-off."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update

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
from flyday.database import db, insert_if_absent, isolate_transaction
from flyday.formatting import format_count, format_date
from flyday.planner.record_schemas import MAX_RUN_DAYS
from flyday.realtime import emit_site_event
from flyday.rosters.quarters import ONE_DAY
from flyday.sites.locking import lock_site
from flyday.sites.models import Site

FOLLOW_UP_PERIOD = timedelta(days=MAX_RUN_DAYS)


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
    lock_site(site.id)
    is_first_run = insert_if_absent(AttendanceRun, site_id=site.id, date=day)
    if not is_first_run or site.attendance_mode == "manual":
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
    sites_by_id = {site.id: site for site in db.session.scalars(select(Site))}
    for site_id, site in sites_by_id.items():
        with isolate_transaction(f"site_id={site_id}"):
            for day in list_due_dates(site):
                if (site_id, day) not in finished_runs:
                    send_scheduled_requests(site, day)


def match_overdue_requests() -> ColumnElement[bool]:
    return and_(
        AttendanceRequest.status == "pending", AttendanceRequest.reply_due_at <= get_current_time()
    )


def mark_no_replies(site_id: UUID, day: date) -> None:
    lock_site(site_id)
    member_ids = db.session.scalars(
        update(AttendanceRequest)
        .filter_by(site_id=site_id, date=day)
        .where(match_overdue_requests())
        .values(status="noreply")
        .returning(AttendanceRequest.member_id)
    ).all()
    if member_ids:
        crew_text = format_count(len(member_ids), "crew member")
        text = f"No reply from {crew_text} for {format_date(day)}"
        record_audit_event(site_id, "message", text, member_ids=member_ids)
        emit_site_event("attendance:update", site_id, date=day)


def mark_overdue_requests() -> None:
    site_dates = select(AttendanceRequest.site_id, AttendanceRequest.date).distinct()
    for site_id, day in db.session.execute(site_dates.where(match_overdue_requests())).all():
        with isolate_transaction(f"site_id={site_id}"):
            mark_no_replies(site_id, day)
