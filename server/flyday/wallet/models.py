from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base
from flyday.planner.models import UserPrimaryKey


class TicketPhoto(Base):
    """The device chooses id, so it identifies a photo only together with user_id."""

    __tablename__ = "ticket_photos"

    user_id: Mapped[UserPrimaryKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content: Mapped[bytes]
    # When the cleanup job found that no ticket refers to the photo.
    unreferenced_at: Mapped[datetime | None]


class SentTicketReminder(Base):
    __tablename__ = "sent_ticket_reminders"

    user_id: Mapped[UserPrimaryKey]
    ticket_key: Mapped[str] = mapped_column(primary_key=True)
    reminder_date: Mapped[date] = mapped_column(primary_key=True)
