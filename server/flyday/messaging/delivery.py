"""Sends queued messages at least once, and holds no database lock while the channel works."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

from sqlalchemy import select

from flyday.clock import get_current_time
from flyday.database import db
from flyday.dependencies import get_dependencies
from flyday.interfaces import DeliveryError, OutgoingMessage
from flyday.messaging.answers import build_button_payload
from flyday.messaging.consent import OPT_OUT_CAUSE, get_opted_out_phones
from flyday.messaging.models import OutboxMessage
from flyday.messaging.templates import ATTENDANCE_REQUEST_TEMPLATE
from flyday.realtime import emit_site_event

# One batch a second keeps four processes within WhatsApp's 80 messages a second.
BATCH_SIZE = 20
# Another process resends a claimed message after this, which covers a crash during a send.
CLAIM_TIMEOUT = timedelta(minutes=1)
# Longer than the 6 seconds that WhatsApp requires between messages to one recipient.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 20, 40, 80, 120)]


def get_retry_time(attempt_count: int) -> datetime:
    return get_current_time() + RETRY_DELAYS[min(attempt_count, len(RETRY_DELAYS)) - 1]


def record_failure(message: OutboxMessage, error: DeliveryError) -> None:
    message.status = "queued" if error.is_retryable else "failed"
    message.failure_cause = error.cause
    message.sent_at = None
    message.provider_message_id = None
    message.next_attempt_at = get_retry_time(message.attempt_count)


def record_success(message: OutboxMessage, provider_message_id: str) -> None:
    message.status = "sent"
    message.failure_cause = None
    message.sent_at = get_current_time()
    message.provider_message_id = provider_message_id


def claim_due_messages() -> list[OutboxMessage]:
    """Commit a claim on the next batch. A message to an opted-out phone is returned as failed."""
    now = get_current_time()
    statement = (
        select(OutboxMessage)
        .filter_by(status="queued", is_cancelled=False)
        .where(OutboxMessage.next_attempt_at <= now, OutboxMessage.expires_at > now)
        # Offers and responses go ahead of the evening's requests.
        .order_by(
            OutboxMessage.template_name.is_not_distinct_from(ATTENDANCE_REQUEST_TEMPLATE.name),
            OutboxMessage.next_attempt_at,
        )
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    messages = list(db.session.scalars(statement))
    if not messages:
        return []
    opted_out_phones = get_opted_out_phones({message.phone for message in messages})
    for message in messages:
        message.attempt_count += 1
        message.next_attempt_at = now + CLAIM_TIMEOUT
        if message.template_name and message.phone in opted_out_phones:
            record_failure(message, DeliveryError(OPT_OUT_CAUSE, is_retryable=False))
    db.session.commit()
    return messages


def build_outgoing_message(message: OutboxMessage) -> OutgoingMessage:
    button_payloads: tuple[str, ...] = ()
    if message.question_id:
        button_payloads = (
            build_button_payload(message.question_id, "yes"),
            build_button_payload(message.question_id, "no"),
        )
    return OutgoingMessage(
        phone=message.phone,
        text=message.text,
        template_name=message.template_name,
        template_parameters=tuple(message.template_parameters),
        button_payloads=button_payloads,
    )


def emit_delivery_events(messages: list[OutboxMessage]) -> None:
    for site_id, template_name in {(each.site_id, each.template_name) for each in messages}:
        if site_id:
            is_request = template_name == ATTENDANCE_REQUEST_TEMPLATE.name
            emit_site_event("attendance:update" if is_request else "offer:update", site_id)


def deliver_due_messages() -> None:
    channel = get_dependencies().message_channel
    if channel is None:
        return
    messages = claim_due_messages()
    with ThreadPoolExecutor(BATCH_SIZE) as executor:
        futures_by_message = {
            message: executor.submit(channel.send_message, build_outgoing_message(message))
            for message in messages
            if message.status == "queued"
        }
    for message, future in futures_by_message.items():
        try:
            record_success(message, future.result())
        except DeliveryError as error:
            record_failure(message, error)
        # Locking one row at a time cannot deadlock with a transaction that cancels several.
        db.session.commit()
    emit_delivery_events(messages)
    db.session.commit()


def handle_delivery_failure(provider_message_id: str, error: DeliveryError) -> None:
    statement = select(OutboxMessage).filter_by(provider_message_id=provider_message_id)
    message = db.session.scalar(statement.with_for_update(key_share=True))
    if message:
        record_failure(message, error)
        emit_delivery_events([message])
    db.session.commit()
