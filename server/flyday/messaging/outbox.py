"""Queues messages in the current transaction. delivery.py sends them after it commits."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, update

from flyday.clock import get_current_time
from flyday.database import db
from flyday.dependencies import get_dependencies
from flyday.messaging.models import OutboxMessage, ReceivedReply
from flyday.messaging.templates import MessageTemplate

TEXT_MESSAGE_LIFETIME = timedelta(hours=1)
# Longer than the 7 days for which WhatsApp redelivers a webhook.
MESSAGE_RETENTION = timedelta(days=30)


def has_message_channel() -> bool:
    return get_dependencies().message_channel is not None


def cancel_earlier_notices(phone: str, parameters: list[str]) -> None:
    """Keep an unsent notice about a shift from arriving after the one that replaces it."""
    db.session.execute(
        update(OutboxMessage)
        .filter_by(phone=phone, template_parameters=parameters, question_id=None)
        .values(is_cancelled=True)
    )


def queue_template_message(
    template: MessageTemplate,
    parameters: list[str],
    *,
    site_id: UUID,
    phone: str,
    expires_at: datetime,
    question_id: UUID | None = None,
) -> OutboxMessage | None:
    """Return None, and queue nothing, if the deployment has no message channel."""
    if not has_message_channel():
        return None
    if question_id is None:
        cancel_earlier_notices(phone, parameters)
    message = OutboxMessage(
        id=uuid4(),
        site_id=site_id,
        question_id=question_id,
        phone=phone,
        text=template.text.format(*parameters),
        template_name=template.name,
        template_parameters=parameters,
        expires_at=expires_at,
    )
    db.session.add(message)
    return message


def queue_text_message(phone: str, text: str) -> None:
    """Queue a response to a phone that has just written."""
    expires_at = get_current_time() + TEXT_MESSAGE_LIFETIME
    db.session.add(OutboxMessage(phone=phone, text=text, expires_at=expires_at))


def cancel_unsent_messages(question_ids: Collection[UUID]) -> None:
    db.session.execute(
        update(OutboxMessage)
        .where(OutboxMessage.question_id.in_(question_ids))
        .values(is_cancelled=True)
    )


def redirect_queued_messages(site_id: UUID, old_phone: str, new_phone: str) -> None:
    db.session.execute(
        update(OutboxMessage)
        .filter_by(site_id=site_id, phone=old_phone, status="queued")
        .values(phone=new_phone)
    )


def delete_old_messages() -> None:
    cutoff_time = get_current_time() - MESSAGE_RETENTION
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.expires_at < cutoff_time))
    db.session.execute(delete(ReceivedReply).where(ReceivedReply.received_at < cutoff_time))
    db.session.commit()
