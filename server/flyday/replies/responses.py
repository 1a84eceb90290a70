"""The free-text messages that answer a reply."""

from sqlalchemy import select

from flyday.audit.models import AuditKind
from flyday.audit.recording import record_audit_event
from flyday.database import db
from flyday.messaging.models import OutboxMessage
from flyday.messaging.outbox import queue_text_message
from flyday.sites.models import CrewMember


def list_phone_members(phone: str) -> list[CrewMember]:
    """Return the active member with phone on each site."""
    return list(db.session.scalars(select(CrewMember).filter_by(phone=phone, archived_at=None)))


def list_question_members(questions: list[OutboxMessage]) -> list[CrewMember]:
    """Return the recipients of questions, which all went to one phone."""
    site_ids = {question.site_id for question in questions}
    members = list_phone_members(questions[0].phone)
    return [member for member in members if member.site_id in site_ids]


def send_response(phone: str, response: str, members: list[CrewMember], kind: AuditKind) -> None:
    """Queue response, and audit it on the site of each of members."""
    queue_text_message(phone, response)
    for member in members:
        text = f"Flyday replied to {member.name}: “{response}”"
        record_audit_event(member.site_id, kind, text, member_ids=[member.id])
