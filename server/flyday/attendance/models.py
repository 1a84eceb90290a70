import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flyday.database import Base, UuidPrimaryKey
from flyday.messaging.answers import Answer
from flyday.messaging.models import OutboxMessage
from flyday.schemas import ShiftType
from flyday.sites.models import CrewMember, Site

AttendanceStatus = Literal["pending", "yes", "no", "noreply", "noshow"]
AnswerSource = Literal["whatsapp", "app", "phone", "cover", "sick"]

UNANSWERED_STATUSES: tuple[AttendanceStatus, ...] = ("pending", "noreply")
ABSENT_STATUSES: tuple[AttendanceStatus, ...] = ("no", "noshow")


class AttendanceRequest(Base):
    """A member's attendance on one on day. Cancelling a request deletes it."""

    __tablename__ = "attendance_requests"
    __table_args__ = (
        UniqueConstraint("member_id", "date"),
        Index(None, "site_id", "date"),
        Index(None, "reply_due_at", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("crew_members.id", ondelete="CASCADE"))
    date: Mapped[datetime.date]
    shift_type: Mapped[ShiftType] = mapped_column(Text)
    status: Mapped[AttendanceStatus] = mapped_column(Text, default="pending")
    # 0 if an answer was recorded before the member was asked.
    send_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime.datetime | None]
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="SET NULL"), index=True
    )
    reply_due_at: Mapped[datetime.datetime]
    closes_at: Mapped[datetime.datetime]
    # The latest answer. It is kept under a no-show, so that clearing the no-show restores it.
    answer: Mapped[Answer | None] = mapped_column(Text)
    answer_source: Mapped[AnswerSource | None] = mapped_column(Text)
    answered_at: Mapped[datetime.datetime | None]

    site: Mapped[Site] = relationship()
    member: Mapped[CrewMember] = relationship()
    message: Mapped[OutboxMessage | None] = relationship()


class AttendanceRun(Base):
    """Records that the scheduler has sent a site's requests for a date."""

    __tablename__ = "attendance_runs"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    site_id: Mapped[UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True, index=True
    )
