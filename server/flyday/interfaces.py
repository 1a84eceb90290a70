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
    text: str


@dataclass(frozen=True)
class Reply:
    phone: str | None
    text: str
    sent_at: datetime


class MessageChannel(Protocol):
    def send_message(self, message: OutgoingMessage) -> str:
        """Return the provider's identifier for message."""

    def register_reply_handler(self, handler: Callable[[Reply], None]) -> None: ...
