"""The outside systems that an entry point hands to create_app."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class EmailSender(Protocol):
    def send_email(self, email: Email) -> None:
        """Raise OSError when the mail server does not accept email."""


@dataclass(frozen=True)
class PushNotification:
    title: str
    body: str
    path: str


class PushSender(Protocol):
    def register_device(self, device_token: str, platform: str) -> None: ...

    def send_notification(self, device_token: str, notification: PushNotification) -> None:
        """Raise OSError when the push service does not accept notification."""


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str, user_id: UUID) -> bool:
        """Return whether receipt proves that user_id bought the site plan."""


@dataclass(frozen=True)
class OutgoingMessage:
    phone: str
    # The whole message as the recipient reads it.
    text: str
    # None for free text, which reaches only a recipient who wrote in the last 24 hours.
    template_name: str | None = None
    template_parameters: tuple[str, ...] = ()
    # One per button of the template. Pressing a button returns its value as Reply.payload.
    button_payloads: tuple[str, ...] = ()


@dataclass(frozen=True)
class Reply:
    # The provider's identifier, which repeats when it delivers the reply again.
    id: str
    sent_at: datetime
    phone: str | None
    text: str
    payload: str | None = None
    # The provider's identifier of the message that this one quotes or reacts to.
    context_message_id: str | None = None
    is_reaction: bool = False


class DeliveryError(Exception):
    """A message was not delivered. cause is shown to the superintendent."""

    def __init__(self, cause: str, *, is_retryable: bool) -> None:
        super().__init__(cause)
        self.cause = cause
        self.is_retryable = is_retryable


ReplyHandler = Callable[[Reply], None]
# Receives the provider's identifier of a message that it accepted and then failed to deliver.
FailureHandler = Callable[[str, DeliveryError], None]


class MessageChannel(Protocol):
    def send_message(self, message: OutgoingMessage) -> str:
        """Return the provider's identifier for message, or raise DeliveryError."""

    def register_reply_handler(self, handler: ReplyHandler) -> None: ...

    def register_failure_handler(self, handler: FailureHandler) -> None: ...
