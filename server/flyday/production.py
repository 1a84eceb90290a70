"""Builds the app from environment variables, for gunicorn and the flask command."""

import os

from apiflask import APIFlask

from flyday import app
from flyday.config import Settings
from flyday.dependencies import Dependencies
from flyday.messaging.smtp import SmtpEmailSender, SmtpSettings
from flyday.messaging.whatsapp.channel import ENVIRONMENT_PREFIX, WhatsAppChannel, WhatsAppSettings
from flyday.messaging.whatsapp.webhook import create_webhook_blueprint


def create_whatsapp_channel() -> WhatsAppChannel | None:
    """Return None without WHATSAPP_ variables. An incomplete set raises ValidationError."""
    if any(name.startswith(ENVIRONMENT_PREFIX) and value for name, value in os.environ.items()):
        return WhatsAppChannel(WhatsAppSettings())
    return None


def create_app() -> APIFlask:
    channel = create_whatsapp_channel()
    dependencies = Dependencies(
        email_sender=SmtpEmailSender(SmtpSettings()), message_channel=channel
    )
    production_app = app.create_app(Settings(), dependencies, async_mode="gevent")
    if channel:
        production_app.register_blueprint(create_webhook_blueprint(channel))
    return production_app
