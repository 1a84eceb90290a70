import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from flyday.interfaces import Email
from flyday.messaging.smtp import SmtpEmailSender, SmtpSettings

HOST = "127.0.0.1"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.response = "250 OK"

    async def record_envelope(self, _server, _session, envelope):
        self.envelopes.append(envelope)
        return self.response

    # aiosmtpd calls the hook by this name.
    handle_DATA = record_envelope  # noqa: N815


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), HOST, find_free_port())
    controller.start()
    yield controller
    controller.stop()


def send_email(smtp_server, subject="Your code", starttls=False):
    settings = SmtpSettings(
        host=HOST, port=smtp_server.port, sender="flyday@example.com", starttls=starttls
    )
    SmtpEmailSender(settings).send_email(Email("zoe@example.com", subject, "Hi Zoë"))


def read_message(smtp_server):
    [envelope] = smtp_server.handler.envelopes
    return message_from_bytes(envelope.content, policy=policy.default)


def test_email_reaches_the_server(smtp_server):
    send_email(smtp_server)

    message = read_message(smtp_server)
    assert (message["From"], message["To"]) == ("flyday@example.com", "zoe@example.com")
    assert (message["Subject"], message.get_content().strip()) == ("Your code", "Hi Zoë")


def test_line_break_in_a_subject_becomes_a_space(smtp_server):
    send_email(smtp_server, subject="Red Hill\nMine")

    assert read_message(smtp_server)["Subject"] == "Red Hill Mine"


def test_refused_email_raises_os_error(smtp_server):
    smtp_server.handler.response = "554 Mailbox full"

    with pytest.raises(OSError, match="Mailbox full"):
        send_email(smtp_server)


def test_email_is_not_sent_in_plain_text_when_starttls_is_required(smtp_server):
    with pytest.raises(OSError, match="STARTTLS"):
        send_email(smtp_server, starttls=True)

    assert smtp_server.handler.envelopes == []
