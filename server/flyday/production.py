"""Builds the app from environment variables, for gunicorn and the flask command."""

from apiflask import APIFlask

from flyday import app
from flyday.config import Settings
from flyday.dependencies import Dependencies
from flyday.messaging.smtp import SmtpEmailSender, SmtpSettings


def create_app() -> APIFlask:
    dependencies = Dependencies(email_sender=SmtpEmailSender(SmtpSettings()))
    return app.create_app(Settings(), dependencies, async_mode="gevent")
