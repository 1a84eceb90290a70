from dataclasses import dataclass, field

from dev.fakes.email_sender import FakeEmailSender
from dev.fakes.message_channel import FakeMessageChannel
from dev.fakes.push_sender import FakePushSender
from dev.fakes.receipt_verifier import FakeReceiptVerifier
from flyday.dependencies import Dependencies


@dataclass(frozen=True)
class FakeDependencies(Dependencies):
    email_sender: FakeEmailSender = field(default_factory=FakeEmailSender)
    message_channel: FakeMessageChannel = field(default_factory=FakeMessageChannel)
    push_sender: FakePushSender = field(default_factory=FakePushSender)
    receipt_verifier: FakeReceiptVerifier = field(default_factory=FakeReceiptVerifier)

    def reset_state(self) -> None:
        self.email_sender.sent_emails.clear()
        self.message_channel.reset_state()
        self.push_sender.platforms_by_device_token.clear()
        self.push_sender.sent_notifications.clear()
