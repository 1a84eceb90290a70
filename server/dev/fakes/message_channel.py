from collections.abc import Callable
from uuid import uuid4

from flyday.interfaces import OutgoingMessage, Reply


class FakeMessageChannel:
    def __init__(self) -> None:
        self.sent_messages: list[OutgoingMessage] = []
        self.reply_handlers: list[Callable[[Reply], None]] = []

    def send_message(self, message: OutgoingMessage) -> str:
        self.sent_messages.append(message)
        return f"fake-{uuid4()}"

    def register_reply_handler(self, handler: Callable[[Reply], None]) -> None:
        self.reply_handlers.append(handler)

    def reset_state(self) -> None:
        self.sent_messages.clear()
