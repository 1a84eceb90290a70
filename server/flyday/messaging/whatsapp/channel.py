"""The MessageChannel for Meta's WhatsApp Cloud API."""

import logging
from http import HTTPStatus
from typing import Any

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from flyday.interfaces import DeliveryError, FailureHandler, OutgoingMessage, ReplyHandler
from flyday.messaging.whatsapp.errors import UNREACHABLE_CAUSE, create_delivery_error
from flyday.messaging.whatsapp.webhook_body import WebhookBody

ENVIRONMENT_PREFIX = "WHATSAPP_"

logger = logging.getLogger(__name__)


class WhatsAppSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, hide_input_in_errors=True)

    access_token: str = Field(min_length=1)
    phone_number_id: str = Field(min_length=1)
    app_secret: str = Field(min_length=1)
    verify_token: str = Field(min_length=1)
    base_url: str = "https://graph.facebook.com"
    api_version: str = "v27.0"
    template_language: str = "en"
    timeout_seconds: float = Field(default=10, gt=0, le=15)


class SendResponse(BaseModel):
    message_id: str | None = Field(default=None, validation_alias=AliasPath("messages", 0, "id"))
    error_code: int | None = Field(default=None, validation_alias=AliasPath("error", "code"))


def build_template_components(message: OutgoingMessage) -> list[dict[str, Any]]:
    # The API refuses a parameter with a line break, a tab or a run of spaces.
    body_parameters = [
        {"type": "text", "text": " ".join(parameter.split())}
        for parameter in message.template_parameters
    ]
    buttons = [
        {
            "type": "button",
            "sub_type": "quick_reply",
            "index": str(index),
            "parameters": [{"type": "payload", "payload": payload}],
        }
        for index, payload in enumerate(message.button_payloads)
    ]
    return [{"type": "body", "parameters": body_parameters}, *buttons]


def build_request_body(message: OutgoingMessage, template_language: str) -> dict[str, Any]:
    envelope = {"messaging_product": "whatsapp", "to": message.phone}
    if message.template_name is None:
        return {**envelope, "type": "text", "text": {"body": message.text}}
    template = {
        "name": message.template_name,
        "language": {"code": template_language},
        "components": build_template_components(message),
    }
    return {**envelope, "type": "template", "template": template}


class WhatsAppChannel:
    def __init__(self, settings: WhatsAppSettings) -> None:
        self.settings = settings
        self.reply_handlers: list[ReplyHandler] = []
        self.failure_handlers: list[FailureHandler] = []
        self.client = httpx.Client(
            base_url=f"{settings.base_url}/{settings.api_version}/{settings.phone_number_id}",
            headers={"Authorization": f"Bearer {settings.access_token}"},
            timeout=settings.timeout_seconds,
        )

    def send_message(self, message: OutgoingMessage) -> str:
        request_body = build_request_body(message, self.settings.template_language)
        try:
            response = self.client.post("/messages", json=request_body)
            body = SendResponse.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("WhatsApp send failed with %s", type(error).__name__)
            raise DeliveryError(UNREACHABLE_CAUSE, is_retryable=True) from error
        if response.is_success and body.message_id:
            return body.message_id

        logger.warning(
            "WhatsApp send failed with status=%s, code=%s", response.status_code, body.error_code
        )
        refusal = create_delivery_error(body.error_code or response.status_code)
        if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            refusal.is_retryable = True
        raise refusal

    def register_reply_handler(self, handler: ReplyHandler) -> None:
        self.reply_handlers.append(handler)

    def register_failure_handler(self, handler: FailureHandler) -> None:
        self.failure_handlers.append(handler)

    def dispatch_webhook(self, body: WebhookBody) -> None:
        for reply in body.list_replies():
            for reply_handler in self.reply_handlers:
                reply_handler(reply)
        for provider_message_id, error in body.list_failures():
            for failure_handler in self.failure_handlers:
                failure_handler(provider_message_id, error)
