from dataclasses import dataclass

from flask import current_app

from flyday.config import Settings
from flyday.interfaces import EmailSender, MessageChannel, PushSender, ReceiptVerifier


@dataclass(frozen=True)
class Dependencies:
    """None means that the deployment has no such system, and the product says so."""

    email_sender: EmailSender
    message_channel: MessageChannel | None = None
    push_sender: PushSender | None = None
    receipt_verifier: ReceiptVerifier | None = None


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.config["DEPENDENCIES"]
    return dependencies


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
