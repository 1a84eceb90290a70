"""The endpoint that Meta calls. It exists only where WhatsApp is configured."""

import hmac

from apiflask import APIBlueprint
from flask import Response, request
from pydantic import ValidationError

from flyday.errors import ApiError, ForbiddenError
from flyday.messaging.whatsapp.channel import WhatsAppChannel
from flyday.messaging.whatsapp.webhook_body import WebhookBody
from flyday.request_guards import MEGABYTE, RAW_BODY_BYTE_LIMITS

WEBHOOK_PATH = "/webhooks/whatsapp"

RAW_BODY_BYTE_LIMITS["whatsapp.receive_webhook"] = 3 * MEGABYTE


def is_same_secret(actual: str, expected: str) -> bool:
    # compare_digest refuses a str that is not ASCII.
    return hmac.compare_digest(actual.encode(), expected.encode())


def create_webhook_blueprint(channel: WhatsAppChannel) -> APIBlueprint:
    blueprint = APIBlueprint("whatsapp", __name__, enable_openapi=False)
    settings = channel.settings

    @blueprint.get(WEBHOOK_PATH)
    def confirm_subscription() -> Response:
        has_token = is_same_secret(request.args.get("hub.verify_token", ""), settings.verify_token)
        if request.args.get("hub.mode") != "subscribe" or not has_token:
            raise ForbiddenError("hub.mode or hub.verify_token is wrong.")
        return Response(request.args.get("hub.challenge", ""), mimetype="text/plain")

    @blueprint.post(WEBHOOK_PATH)
    def receive_webhook() -> Response:
        raw_body = request.get_data()
        digest = hmac.new(settings.app_secret.encode(), raw_body, "sha256").hexdigest()
        if not is_same_secret(request.headers.get("X-Hub-Signature-256", ""), f"sha256={digest}"):
            raise ForbiddenError("X-Hub-Signature-256 does not match the body.")
        try:
            body = WebhookBody.model_validate_json(raw_body)
        except ValidationError as error:
            raise ApiError(400, "bad_request", "The body is not a WhatsApp webhook.") from error
        channel.dispatch_webhook(body)
        return Response(status=200)

    return blueprint
