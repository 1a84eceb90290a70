import hmac
import json

import pytest
from apiflask import APIFlask

from flyday.attendance.requests import find_request
from flyday.clock import get_current_time
from flyday.messaging.delivery import handle_delivery_failure
from flyday.messaging.whatsapp.webhook import create_webhook_blueprint
from flyday.messaging.whatsapp.webhook_body import WebhookBody
from flyday.replies.dispatch import handle_reply
from flyday.scheduler import run_job
from tests.attendance.factories import (
    SHIFT_DATE,
    create_asked_member,
    deliver_messages,
    get_request,
    get_status,
    list_gaps,
)
from tests.factories import list_audit_texts
from tests.messaging.factories import create_whatsapp_channel

WEBHOOK_PATH = "/webhooks/whatsapp"


@pytest.fixture
def webhook_client(app, httpserver):
    """The real webhook, whose handlers run against the test application's database."""
    channel = create_whatsapp_channel(httpserver.url_for("/"))
    channel.register_reply_handler(lambda reply: run_job(app, lambda: handle_reply(reply)))
    channel.register_failure_handler(
        lambda *failure: run_job(app, lambda: handle_delivery_failure(*failure))
    )
    webhook_app = APIFlask(__name__)
    webhook_app.register_blueprint(create_webhook_blueprint(channel))
    return webhook_app.test_client()


@pytest.fixture
def member(client, site):
    return create_asked_member(client, site)


def build_body(**value):
    return {"entry": [{"changes": [{"field": "messages", "value": value}]}]}


def build_message(**fields):
    return {"id": "wamid.reply", "timestamp": str(int(get_current_time().timestamp())), **fields}


def build_text_body(member, text):
    sender = {"from": member.phone.removeprefix("+")}
    return build_body(messages=[build_message(type="text", text={"body": text}, **sender)])


def build_failure_body(member, error_code):
    message_id = find_request(member.id, SHIFT_DATE).message.provider_message_id
    status = {"id": message_id, "status": "failed", "errors": [{"code": error_code}]}
    return build_body(statuses=[status])


def post_webhook(webhook_client, body, secret="app-secret"):
    raw_body = json.dumps(body).encode()
    digest = hmac.new(secret.encode(), raw_body, "sha256").hexdigest()
    headers = {"X-Hub-Signature-256": f"sha256={digest}"}
    return webhook_client.post(WEBHOOK_PATH, data=raw_body, headers=headers)


def request_handshake(webhook_client, token):
    query = {"hub.mode": "subscribe", "hub.verify_token": token, "hub.challenge": "1158"}
    return webhook_client.get(WEBHOOK_PATH, query_string=query)


def test_handshake_returns_the_challenge(webhook_client):
    assert request_handshake(webhook_client, "verify-token").text == "1158"


def test_handshake_rejects_a_wrong_token(webhook_client):
    assert request_handshake(webhook_client, "wröng").status_code == 403


def test_webhook_delivered_twice_opens_one_gap(webhook_client, client, site, member):
    body = build_text_body(member, "No")

    status_codes = [post_webhook(webhook_client, body).status_code for _ in range(2)]

    assert status_codes == [200, 200]
    assert len(list_gaps(client, site)) == 1
    assert sum("said No" in text for text in list_audit_texts("attendance")) == 1


def test_bad_signature_changes_nothing(webhook_client, client, member):
    response = post_webhook(webhook_client, build_text_body(member, "No"), secret="other-secret")

    assert response.status_code == 403
    assert get_status(client, member) == "pending"


def test_malformed_body_is_refused(webhook_client):
    assert post_webhook(webhook_client, {"entry": 1}).status_code == 400


def test_delivery_failure_shows_its_cause(webhook_client, client, member):
    post_webhook(webhook_client, build_failure_body(member, 131026))

    assert get_request(client, member)["failureCause"] == "Not on WhatsApp"


@pytest.mark.parametrize(
    ("error_code", "expected_send_count"), [(131016, 2), (131042, 2), (131026, 1)]
)
def test_only_a_retryable_failure_is_sent_again(
    webhook_client, member, set_time, error_code, expected_send_count
):
    post_webhook(webhook_client, build_failure_body(member, error_code))

    set_time("2027-03-08 18:05")

    assert len(deliver_messages()) == expected_send_count


@pytest.mark.parametrize(
    ("fields", "expected_replies"),
    [
        ({"type": "button", "button": {"payload": "p", "text": "Yes"}}, [("Yes", "p", None)]),
        (
            {"type": "interactive", "interactive": {"button_reply": {"id": "p", "title": "No"}}},
            [("No", "p", None)],
        ),
        ({"type": "text", "text": {"body": "y"}, "context": {"id": "m"}}, [("y", None, "m")]),
        ({"type": "reaction", "reaction": {"message_id": "m", "emoji": "👍"}}, [("👍", None, "m")]),
        ({"type": "reaction", "reaction": {"message_id": "m"}}, []),
        ({"type": "audio", "context": {"forwarded": True}}, [("", None, None)]),
    ],
)
def test_message_is_parsed(fields, expected_replies):
    body = WebhookBody.model_validate(build_body(messages=[build_message(**fields)]))

    replies = [
        (reply.text, reply.payload, reply.context_message_id) for reply in body.list_replies()
    ]

    assert replies == expected_replies
