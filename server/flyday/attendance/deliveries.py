"""What follows an attempt to deliver a site's messages: reply timeouts, audit lines and events."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from flyday.attendance.models import UNANSWERED_STATUSES, AttendanceRequest
from flyday.attendance.requests import describe_recipients, list_requests, start_reply_timeout
from flyday.audit.recording import record_audit_event
from flyday.database import db
from flyday.messaging.models import OutboxMessage
from flyday.messaging.templates import ATTENDANCE_REQUEST_TEMPLATE
from flyday.realtime import emit_site_event
from flyday.sites.locking import lock_site
from flyday.sites.models import CrewMember


def audit_failures(site_id: UUID, messages: Sequence[OutboxMessage]) -> None:
    """Write one line per cause, for the first failure of a message and for a final one."""
    phones_by_failure = defaultdict(list)
    for message in messages:
        is_final = message.status == "failed"
        if message.failure_cause and (is_final or message.attempt_count == 1):
            phones_by_failure[message.failure_cause, is_final].append(message.phone)
    active_members = select(CrewMember).filter_by(site_id=site_id, archived_at=None)
    for (cause, is_final), phones in phones_by_failure.items():
        if members := db.session.scalars(active_members.where(CrewMember.phone.in_(phones))).all():
            retry_text = "" if is_final else " and will try again"
            text = f"Flyday couldn't message {describe_recipients(members)}{retry_text}: {cause}"
            member_ids = [member.id for member in members]
            record_audit_event(site_id, "message", text, member_ids=member_ids)


def handle_delivery_attempted(site_id: UUID, *, message_ids: list[UUID]) -> None:
    lock_site(site_id)
    statement = select(OutboxMessage).where(OutboxMessage.id.in_(message_ids))
    messages = db.session.scalars(statement).all()
    sent_ids = [message.id for message in messages if message.status == "sent"]
    sent_requests = list_requests(
        AttendanceRequest.message_id.in_(sent_ids),
        AttendanceRequest.status.in_(UNANSWERED_STATUSES),
    )
    for request in sent_requests:
        start_reply_timeout(request)
    audit_failures(site_id, messages)
    for template_name in {message.template_name for message in messages}:
        is_request = template_name == ATTENDANCE_REQUEST_TEMPLATE.name
        emit_site_event("attendance:update" if is_request else "offer:update", site_id)
