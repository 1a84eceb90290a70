from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base, CreationTime, UuidPrimaryKey

# A message stays queued between retries; failed means that no retry follows.
MessageStatus = Literal["queued", "sent", "failed"]


class OutboxMessage(Base):
    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where="status = 'queued'"),)

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), index=True
    )
    # The attendance request or cover offer that the Yes and No buttons answer.
    question_id: Mapped[UUID | None] = mapped_column(index=True)
    phone: Mapped[str] = mapped_column(index=True)
    text: Mapped[str]
    template_name: Mapped[str | None]
    template_parameters: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    status: Mapped[MessageStatus] = mapped_column(Text, default="queued")
    # Separate from status, because a sent message is queued again if its delivery fails.
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime]
    sent_at: Mapped[datetime | None]
    provider_message_id: Mapped[str | None] = mapped_column(index=True)
    failure_cause: Mapped[str | None]


class PhoneConsent(Base):
    """The latest STOP or START from a phone. It applies to every site."""

    __tablename__ = "phone_consents"

    phone: Mapped[str] = mapped_column(primary_key=True)
    is_opted_out: Mapped[bool]
    changed_at: Mapped[datetime]


class ReceivedReply(Base):
    """A reply that has been handled, so that a second delivery changes nothing."""

    __tablename__ = "received_replies"

    provider_message_id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[CreationTime]
