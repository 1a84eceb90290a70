"""Sends queued messages at least once, and holds no database lock while the channel works."""

from collections import defaultdict
from concurrent.futures import Future, ThreadPoolExecutor, as_completed
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from flyday.clock import get_current_time
from flyday.database import db, isolate_transaction
from flyday.dependencies import get_dependencies
from flyday.interfaces import DeliveryError, OutgoingMessage
from flyday.messaging.answers import build_button_payload
from flyday.messaging.consent import OPT_OUT_CAUSE, get_opted_out_phones
from flyday.messaging.models import OutboxMessage
from flyday.messaging.signals import delivery_attempted
from flyday.messaging.templates import ATTENDANCE_REQUEST_TEMPLATE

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


def record_send_result(message: OutboxMessage, send_future: Future[str]) -> None:
    try:
        message.provider_message_id = send_future.result()
    except DeliveryError as error:
        record_failure(message, error)
    else:
        message.status = "sent"
        message.failure_cause = None
        message.sent_at = get_current_time()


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


def announce_attempts(messages: list[OutboxMessage]) -> None:
    message_ids_by_site: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for message in messages:
        if message.site_id:
            message_ids_by_site[message.site_id].append(message.id)
    for site_id, message_ids in message_ids_by_site.items():
        with isolate_transaction(f"site_id={site_id}"):
            delivery_attempted.send(site_id, message_ids=message_ids)


def deliver_due_messages() -> None:
    channel = get_dependencies().message_channel
    if channel is None:
        return
    messages = claim_due_messages()
    with ThreadPoolExecutor(BATCH_SIZE) as executor:
        message_ids_by_future = {
            executor.submit(channel.send_message, build_outgoing_message(message)): message.id
            for message in messages
            if message.status == "queued"
        }
        # Each result commits at once, because a failure webhook can arrive before the batch ends.
        for future in as_completed(message_ids_by_future):
            message_id = message_ids_by_future[future]
            with isolate_transaction(f"message_id={message_id}"):
                record_send_result(db.session.get_one(OutboxMessage, message_id), future)
    announce_attempts(messages)


def handle_delivery_failure(provider_message_id: str, error: DeliveryError) -> None:
    statement = select(OutboxMessage).filter_by(provider_message_id=provider_message_id)
    messages = list(db.session.scalars(statement.with_for_update(key_share=True)))
    for message in messages:
        record_failure(message, error)
    db.session.commit()
    announce_attempts(messages)
