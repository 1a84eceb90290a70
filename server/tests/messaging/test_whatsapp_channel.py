from dataclasses import replace
from pathlib import Path
from threading import Event

import pytest
from werkzeug import Response

from flyday.interfaces import DeliveryError, OutgoingMessage
from flyday.messaging import templates
from tests.messaging.factories import create_whatsapp_channel

SEND_PATH = "/v27.0/1055/messages"
ACCEPTED_BODY = {"messages": [{"id": "wamid.1"}]}
TEXT_MESSAGE = OutgoingMessage(phone="+61491570156", text="Thanks.")
OPERATOR_GUIDE_PATH = Path(__file__).parents[3] / "docs" / "whatsapp.md"


@pytest.fixture
def channel(httpserver):
    return create_whatsapp_channel(httpserver.url_for("/"))


def capture_send_error(channel):
    with pytest.raises(DeliveryError) as error_info:
        channel.send_message(TEXT_MESSAGE)
    return error_info.value


def test_send_authenticates_and_returns_the_message_id(channel, httpserver):
    httpserver.expect_request(
        SEND_PATH, "POST", headers={"Authorization": "Bearer access-token"}
    ).respond_with_json(ACCEPTED_BODY)

    assert channel.send_message(TEXT_MESSAGE) == "wamid.1"


def test_text_is_sent_as_free_text(channel, httpserver):
    httpserver.expect_request(SEND_PATH).respond_with_json(ACCEPTED_BODY)

    channel.send_message(TEXT_MESSAGE)

    [(request, _)] = httpserver.log
    assert request.json == {
        "messaging_product": "whatsapp",
        "to": "+61491570156",
        "type": "text",
        "text": {"body": "Thanks."},
    }


def test_template_is_sent_with_single_line_parameters_and_buttons(channel, httpserver):
    httpserver.expect_request(SEND_PATH).respond_with_json(ACCEPTED_BODY)
    message = replace(
        TEXT_MESSAGE,
        template_name="flyday_cover_offer",
        template_parameters=("Red Hill\nMine",),
        button_payloads=("yes:1", "no:1"),
    )

    channel.send_message(message)

    [(request, _)] = httpserver.log
    button = {"type": "button", "sub_type": "quick_reply"}
    assert request.json["template"] == {
        "name": "flyday_cover_offer",
        "language": {"code": "en"},
        "components": [
            {"type": "body", "parameters": [{"type": "text", "text": "Red Hill Mine"}]},
            {**button, "index": "0", "parameters": [{"type": "payload", "payload": "yes:1"}]},
            {**button, "index": "1", "parameters": [{"type": "payload", "payload": "no:1"}]},
        ],
    }


@pytest.mark.parametrize(
    ("status_code", "error_code", "expected_is_retryable"),
    [
        (400, 130429, True),
        (400, 131056, True),
        (400, 131016, True),
        (429, 1, True),
        (500, 1, True),
        (400, 131026, False),
        (401, 190, True),
        (404, 132001, True),
    ],
)
def test_refusal_is_classified(channel, httpserver, status_code, error_code, expected_is_retryable):
    httpserver.expect_request(SEND_PATH).respond_with_json(
        {"error": {"code": error_code}}, status_code
    )

    assert capture_send_error(channel).is_retryable is expected_is_retryable


def test_proxy_error_page_is_retryable(channel, httpserver):
    httpserver.expect_request(SEND_PATH).respond_with_data("<h1>Bad gateway</h1>", 502)

    assert capture_send_error(channel).is_retryable


def test_timeout_is_retryable(httpserver):
    has_timed_out = Event()

    def respond_after_timeout(_request):
        has_timed_out.wait(5)
        return Response('{"messages": [{"id": "wamid.1"}]}')

    httpserver.expect_request(SEND_PATH).respond_with_handler(respond_after_timeout)
    channel = create_whatsapp_channel(httpserver.url_for("/"), timeout_seconds=0.1)

    error = capture_send_error(channel)
    has_timed_out.set()

    assert (error.cause, error.is_retryable) == ("WhatsApp can't be reached", True)


@pytest.mark.parametrize(
    "template",
    [
        templates.ATTENDANCE_REQUEST_TEMPLATE,
        templates.COVER_OFFER_TEMPLATE,
        templates.COVER_ASSIGNED_TEMPLATE,
        templates.COVER_CANCELLED_TEMPLATE,
    ],
)
def test_operator_guide_has_the_templates_text(template):
    assert template.text.format("{{1}}", "{{2}}", "{{3}}") in OPERATOR_GUIDE_PATH.read_text()
