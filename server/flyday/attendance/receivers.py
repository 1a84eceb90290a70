"""Keeps attendance in step with changes to the roster, the crew and cover."""

from datetime import date
from uuid import UUID

from flyday.attendance.absent_members import list_absences
from flyday.attendance.answers import store_answer
from flyday.attendance.cancellation import cancel_member_attendance
from flyday.attendance.deliveries import handle_delivery_attempted
from flyday.attendance.jobs import repeat_scheduled_send
from flyday.attendance.models import ABSENT_STATUSES, AttendanceRequest
from flyday.attendance.reconciliation import reconcile_requests
from flyday.attendance.requests import ensure_request, find_request, get_send_time, list_requests
from flyday.backfill.gaps import cancel_gap, change_gap_shift
from flyday.backfill.models import Gap
from flyday.backfill.signals import cover_assigned, cover_cancelled
from flyday.clock import get_current_time
from flyday.database import db
from flyday.messaging.signals import delivery_attempted
from flyday.rosters.quarters import get_quarter_end
from flyday.rosters.signals import absences_requested, roster_published
from flyday.schemas import MAX_DATE
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember, Site
from flyday.sites.signals import member_archived


def handle_roster_published(site: Site, *, quarter_start: date, member_ids: set[UUID]) -> None:
    today = site.get_today()
    requests = list_requests(
        AttendanceRequest.site_id == site.id,
        AttendanceRequest.date.between(max(today, quarter_start), get_quarter_end(quarter_start)),
        match_members(AttendanceRequest.member_id, member_ids),
    )
    reconcile_requests(site, requests)
    repeat_scheduled_send(site)


def handle_member_archived(member: CrewMember) -> None:
    site = db.session.get_one(Site, member.site_id)
    cancel_member_attendance(member, site.get_today(), MAX_DATE)


def handle_cover_assigned(gap: Gap, *, member: CrewMember) -> None:
    """Count cover as a Yes once the date's requests have gone out. Earlier cover gets asked."""
    now = get_current_time()
    if get_send_time(gap.site, gap.date) <= now:
        store_answer(ensure_request(gap.site, member, gap.date), "yes", "cover", now)


def handle_cover_cancelled(gap: Gap, *, member: CrewMember) -> None:
    if cover_request := find_request(member.id, gap.date):
        reconcile_requests(gap.site, [cover_request])
    if gap.status != "open":
        return
    absent_request = find_request(gap.member_id, gap.date)
    if absent_request is None or absent_request.status not in ABSENT_STATUSES:
        cancel_gap(gap)
    elif absent_request.shift_type != gap.shift_type:
        change_gap_shift(gap, absent_request.shift_type)


def handle_absences_requested(
    site: Site, *, start_date: date, end_date: date
) -> set[tuple[UUID, date]]:
    return list_absences(site.id, start_date, end_date)


def connect_receivers() -> None:
    absences_requested.connect(handle_absences_requested)
    delivery_attempted.connect(handle_delivery_attempted)
    roster_published.connect(handle_roster_published)
    member_archived.connect(handle_member_archived)
    cover_assigned.connect(handle_cover_assigned)
    cover_cancelled.connect(handle_cover_cancelled)
