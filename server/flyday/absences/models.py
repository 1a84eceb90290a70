import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flyday.database import Base, CreationTime, UuidPrimaryKey
from flyday.sites.models import CrewMember, Site

AbsenceKind = Literal["leave", "sick"]
# withdrawn: by the member, while pending. cancelled: by a superintendent, after approval.
AbsenceStatus = Literal["pending", "approved", "declined", "withdrawn", "cancelled"]
Verdict = Literal["approve", "decline"]

ACTIVE_STATUSES: tuple[AbsenceStatus, ...] = ("pending", "approved")


class Absence(Base):
    """A leave request or a sick report. A sick report is approved as soon as it is made."""

    __tablename__ = "absences"
    __table_args__ = (
        Index(None, "site_id", "end_date"),
        CheckConstraint("start_date <= end_date", name="date_order"),
    )

    # Also the source_id of the roster override that an approved absence has.
    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("crew_members.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[AbsenceKind] = mapped_column(Text)
    status: Mapped[AbsenceStatus] = mapped_column(Text, default="pending")
    start_date: Mapped[datetime.date]
    end_date: Mapped[datetime.date]
    note: Mapped[str]
    created_at: Mapped[CreationTime]
    # None if the member made it.
    recorded_by_name: Mapped[str | None]

    # The member never sees the recommendation.
    recommendation: Mapped[Verdict | None] = mapped_column(Text)
    recommended_by_name: Mapped[str | None]
    recommendation_note: Mapped[str] = mapped_column(default="")

    # Of the latest approval, refusal or cancellation.
    decided_by_name: Mapped[str | None]
    decision_note: Mapped[str] = mapped_column(default="")

    site: Mapped[Site] = relationship()
    member: Mapped[CrewMember] = relationship()
