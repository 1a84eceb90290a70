"""Parses webhook bodies. The models name only the fields that Flyday reads."""

from pydantic import AliasChoices, AliasPath, AwareDatetime, BaseModel, Field

from flyday.interfaces import DeliveryError, Reply
from flyday.messaging.whatsapp.errors import create_delivery_error


class InboundMessage(BaseModel):
    id: str
    type: str
    timestamp: AwareDatetime
    sender: str | None = Field(default=None, validation_alias="from")
    text: str = Field(
        default="",
        validation_alias=AliasChoices(
            AliasPath("text", "body"),
            AliasPath("button", "text"),
            AliasPath("interactive", "button_reply", "title"),
            AliasPath("reaction", "emoji"),
        ),
    )
    payload: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("button", "payload"), AliasPath("interactive", "button_reply", "id")
        ),
    )
    context_message_id: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("context", "id"), AliasPath("reaction", "message_id")
        ),
    )


class MessageStatusUpdate(BaseModel):
    id: str
    status: str
    error_code: int = Field(default=0, validation_alias=AliasPath("errors", 0, "code"))


class Change(BaseModel):
    messages: list[InboundMessage] = Field(
        default=[], validation_alias=AliasPath("value", "messages")
    )
    statuses: list[MessageStatusUpdate] = Field(
        default=[], validation_alias=AliasPath("value", "statuses")
    )


class Entry(BaseModel):
    changes: list[Change] = []


class WebhookBody(BaseModel):
    entry: list[Entry]

    def list_changes(self) -> list[Change]:
        return [change for entry in self.entry for change in entry.changes]

    def list_replies(self) -> list[Reply]:
        """Return the replies, oldest first. A photo or voice note is a reply with no text."""
        replies = [
            build_reply(message)
            for change in self.list_changes()
            for message in change.messages
            if is_reply(message)
        ]
        return sorted(replies, key=lambda reply: reply.sent_at)

    def list_failures(self) -> list[tuple[str, DeliveryError]]:
        return [
            (update.id, create_delivery_error(update.error_code))
            for change in self.list_changes()
            for update in change.statuses
            if update.status == "failed"
        ]


def is_reply(message: InboundMessage) -> bool:
    is_removed_reaction = message.type == "reaction" and not message.text
    return message.type != "system" and not is_removed_reaction


def build_reply(message: InboundMessage) -> Reply:
    return Reply(
        id=message.id,
        sent_at=message.timestamp,
        phone=f"+{message.sender.removeprefix('+')}" if message.sender else None,
        text=message.text,
        payload=message.payload,
        context_message_id=message.context_message_id,
        is_reaction=message.type == "reaction",
    )
