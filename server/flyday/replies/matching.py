"""Finds the request or offer that a reply answers: by payload, then context, then phone."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from flyday.attendance.models import UNANSWERED_STATUSES, AttendanceRequest
from flyday.backfill.models import CoverOffer
from flyday.database import db
from flyday.interfaces import Reply
from flyday.messaging.models import OutboxMessage

# WhatsApp truncates a reply's time to whole seconds.
TIMESTAMP_PRECISION = timedelta(seconds=1)


def list_questions(*conditions: ColumnElement[bool]) -> list[OutboxMessage]:
    """Return the newest matching message of each request and offer."""
    statement = (
        select(OutboxMessage)
        .where(OutboxMessage.question_id.is_not(None), *conditions)
        .order_by(OutboxMessage.created_at)
    )
    newest_messages = {message.question_id: message for message in db.session.scalars(statement)}
    return list(newest_messages.values())


def list_phone_questions(reply: Reply) -> list[OutboxMessage]:
    """Return the phone's unanswered questions, or else those whose answer can still change."""
    was_open = (
        OutboxMessage.phone == reply.phone,
        OutboxMessage.sent_at < reply.sent_at + TIMESTAMP_PRECISION,
        OutboxMessage.expires_at > reply.sent_at,
    )
    is_unanswered = exists().where(
        AttendanceRequest.id == OutboxMessage.question_id,
        AttendanceRequest.status.in_(UNANSWERED_STATUSES),
    ) | exists().where(CoverOffer.id == OutboxMessage.question_id, CoverOffer.status == "sent")
    return list_questions(*was_open, is_unanswered) or list_questions(*was_open)


def match_questions(reply: Reply, question_id: UUID | None) -> list[OutboxMessage]:
    """Return the messages that reply could answer. question_id comes from a button's payload."""
    if question_id:
        return list_questions(OutboxMessage.question_id == question_id)
    if reply.context_message_id and (
        quoted := list_questions(OutboxMessage.provider_message_id == reply.context_message_id)
    ):
        return quoted
    # A thumbs-up on our acknowledgement of a No is not a Yes.
    return list_phone_questions(reply) if reply.phone and not reply.is_reaction else []
