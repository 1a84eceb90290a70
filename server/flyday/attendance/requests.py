"""Creates and sends attendance requests. Every write needs lock_site."""

from collections.abc import Collection, Sequence
from datetime import date, datetime, time
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select

from flyday.attendance.models import UNANSWERED_STATUSES, AttendanceRequest
from flyday.audit.recording import record_audit_event
from flyday.auth.models import User
from flyday.backfill.notices import MY_CREW_PATH
from flyday.backfill.shifts import (
    LATE_SEND_TIMEOUT,
    SHIFT_TYPES_BY_DAY_CODE,
    combine_site_time,
    format_shift,
    get_closing_time,
    get_manual_closing_time,
    queue_shift_message,
)
from flyday.clock import get_current_time
from flyday.database import db
from flyday.errors import ApiError
from flyday.formatting import format_count, format_date
from flyday.messaging.outbox import cancel_unsent_messages, has_message_channel
from flyday.messaging.templates import ATTENDANCE_REQUEST_TEMPLATE
from flyday.notifications.creation import notify_users
from flyday.realtime import emit_site_event
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.rosters.quarters import ONE_DAY
from flyday.schemas import ShiftType
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember, Site

SEND_TIME = time(18)
CUTOFF_TIME = time(5)


def get_send_time(site: Site, day: date) -> datetime:
    return combine_site_time(site, day - ONE_DAY, SEND_TIME)


def get_reply_due_time(site: Site, day: date) -> datetime:
    """Return when a request that is sent now becomes noreply."""
    now = get_current_time()
    cutoff_time = combine_site_time(site, day, CUTOFF_TIME)
    return cutoff_time if now < cutoff_time else now + LATE_SEND_TIMEOUT


def list_requests(*conditions: ColumnElement[bool]) -> list[AttendanceRequest]:
    statement = select(AttendanceRequest).where(*conditions).order_by(AttendanceRequest.date)
    return list(db.session.scalars(statement))


def find_request(member_id: UUID, day: date) -> AttendanceRequest | None:
    return db.session.scalar(select(AttendanceRequest).filter_by(member_id=member_id, date=day))


def get_rostered_shifts(
    site_id: UUID, day: date, member_ids: Collection[UUID] | None = None
) -> dict[UUID, ShiftType]:
    """Return the shift of each member who is on in the effective roster."""
    return {
        member_id: SHIFT_TYPES_BY_DAY_CODE[day_code]
        for member_id, day_code in get_effective_day_codes(site_id, day, day, member_ids).items()
        if day_code in SHIFT_TYPES_BY_DAY_CODE
    }


def add_request(
    site: Site, member: CrewMember, day: date, shift_type: ShiftType
) -> AttendanceRequest:
    """Add a request that has not been sent."""
    request = AttendanceRequest(
        id=uuid4(),
        site=site,
        member=member,
        date=day,
        shift_type=shift_type,
        status="pending",
        send_count=0,
        reply_due_at=get_reply_due_time(site, day),
        closes_at=get_closing_time(site, day, shift_type),
    )
    db.session.add(request)
    return request


def ensure_request(site: Site, member: CrewMember, day: date) -> AttendanceRequest:
    """Return the member's request, adding an unsent one if the member has not been asked."""
    if request := find_request(member.id, day):
        return request
    shift_type = get_rostered_shifts(site.id, day, [member.id]).get(member.id)
    if shift_type is None:
        message = f"{member.name} isn't rostered on for {format_date(day)}."
        raise ApiError(409, "not_rostered", message)
    return add_request(site, member, day, shift_type)


def start_reply_timeout(request: AttendanceRequest) -> None:
    request.status = "pending"
    request.sent_at = get_current_time()
    request.reply_due_at = get_reply_due_time(request.site, request.date)


def queue_request(request: AttendanceRequest, *, is_manual: bool) -> None:
    site, day, shift_type = request.site, request.date, request.shift_type
    if is_manual:
        request.closes_at = get_manual_closing_time(site, day, shift_type)
    request.send_count += 1
    start_reply_timeout(request)
    request.message = queue_shift_message(
        ATTENDANCE_REQUEST_TEMPLATE,
        site,
        request.member,
        format_shift(day, shift_type),
        request.closes_at,
        request.id,
    )


def describe_recipients(members: Sequence[CrewMember]) -> str:
    return members[0].name if len(members) == 1 else format_count(len(members), "crew member")


def announce_requests(site: Site, day: date, members: list[CrewMember], actor: User | None) -> None:
    """Write one audit line for the whole batch. Without WhatsApp, notify linked accounts."""
    sender_name = actor.display_name if actor else "Flyday"
    text = f"{sender_name} asked {describe_recipients(members)} to confirm for {format_date(day)}"
    if not has_message_channel():
        text += " (in the app only)"
        notify_users(
            [member.user_id for member in members if member.user_id],
            "roster",
            title="Are you coming in?",
            body=f"{site.name} needs your Yes or No for {format_date(day)}.",
            path=MY_CREW_PATH,
            site_id=site.id,
        )
    record_audit_event(
        site.id,
        "message",
        text,
        actor_id=actor.id if actor else None,
        member_ids=[member.id for member in members],
    )
    emit_site_event("attendance:update", site.id, date=day)


def send_requests(
    site: Site,
    day: date,
    shift_types: dict[UUID, ShiftType],
    *,
    actor: User | None = None,
    resend: bool = False,
) -> int:
    """Ask each member in shift_types who has no request, and return how many were asked.

    resend also asks those who have not answered. actor is None for the scheduler.
    """
    is_listed = match_members(CrewMember.id, shift_types.keys())
    members = db.session.scalars(
        select(CrewMember).where(is_listed).order_by(CrewMember.name)
    ).all()
    day_requests = list_requests(
        AttendanceRequest.site_id == site.id, AttendanceRequest.date == day
    )
    asked_ids = {request.member_id for request in day_requests}
    repeated_requests = [
        request
        for request in day_requests
        if resend and request.member_id in shift_types and request.status in UNANSWERED_STATUSES
    ]
    cancel_unsent_messages([request.id for request in repeated_requests])
    requests = repeated_requests + [
        add_request(site, member, day, shift_types[member.id])
        for member in members
        if member.id not in asked_ids
    ]
    for request in requests:
        queue_request(request, is_manual=actor is not None)
    if requests:
        announce_requests(site, day, [request.member for request in requests], actor)
    return len(requests)
