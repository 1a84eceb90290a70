from uuid import uuid4

from flyday.interfaces import DeliveryError, FailureHandler, OutgoingMessage, Reply, ReplyHandler


class FakeMessageChannel:
    def __init__(self) -> None:
        self.sent_messages: list[OutgoingMessage] = []
        self.is_down = False
        self.reply_handlers: list[ReplyHandler] = []
        self.failure_handlers: list[FailureHandler] = []

    def send_message(self, message: OutgoingMessage) -> str:
        if self.is_down:
            raise DeliveryError("WhatsApp can't be reached", is_retryable=True)
        self.sent_messages.append(message)
        return f"fake-{uuid4()}"

    def register_reply_handler(self, handler: ReplyHandler) -> None:
        self.reply_handlers.append(handler)

    def register_failure_handler(self, handler: FailureHandler) -> None:
        self.failure_handlers.append(handler)

    def deliver_reply(self, reply: Reply) -> None:
        for handler in self.reply_handlers:
            handler(reply)

    def report_failure(self, provider_message_id: str, error: DeliveryError) -> None:
        for handler in self.failure_handlers:
            handler(provider_message_id, error)

    def reset_state(self) -> None:
        self.sent_messages.clear()
        self.is_down = False
