import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flyday.database import Base, CreationTime, UuidPrimaryKey
from flyday.messaging.models import OutboxMessage
from flyday.schemas import ShiftType
from flyday.sites.models import CrewMember, Site

GapReason = Literal["no", "noshow", "sick"]
# closed: the member is coming after all. cancelled: the member is no longer rostered on.
GapStatus = Literal["open", "filled", "closed", "cancelled"]
OfferStatus = Literal["sent", "accepted", "declined", "expired", "cancelled"]

OFFER_TIMEOUT = datetime.timedelta(hours=2)


class Gap(Base):
    __tablename__ = "gaps"
    __table_args__ = (
        Index(None, "site_id", "date"),
        Index(
            None,
            "member_id",
            "date",
            unique=True,
            postgresql_where=text("status IN ('open', 'filled')"),
        ),
        Index(None, "offering_since", postgresql_where=text("offering_since IS NOT NULL")),
        UniqueConstraint("cover_member_id", "date"),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    # The absent member.
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("crew_members.id", ondelete="CASCADE"), index=True
    )
    date: Mapped[datetime.date]
    shift_type: Mapped[ShiftType] = mapped_column(Text)
    reason: Mapped[GapReason] = mapped_column(Text)
    status: Mapped[GapStatus] = mapped_column(Text, default="open")
    opened_at: Mapped[CreationTime]
    # Both are set only while status is "filled".
    filled_at: Mapped[datetime.datetime | None]
    cover_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("crew_members.id", ondelete="CASCADE")
    )
    # The absent member said Yes after cover had accepted.
    is_member_returning: Mapped[bool] = mapped_column(default=False)
    # A superintendent decided that the gap needs no more attention.
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    # Set while rounds of offers continue automatically.
    offering_since: Mapped[datetime.datetime | None]
    offers_close_at: Mapped[datetime.datetime]
    skipped_member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    site: Mapped[Site] = relationship()
    member: Mapped[CrewMember] = relationship(foreign_keys=member_id)
    cover_member: Mapped[CrewMember | None] = relationship(foreign_keys=cover_member_id)


class CoverOffer(Base):
    __tablename__ = "cover_offers"
    __table_args__ = (
        Index(
            "ix_cover_offers_accepted_gap_id",
            "gap_id",
            unique=True,
            postgresql_where=text("status = 'accepted'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    gap_id: Mapped[UUID] = mapped_column(ForeignKey("gaps.id", ondelete="CASCADE"), index=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("crew_members.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[OfferStatus] = mapped_column(Text, default="sent")
    # Set on a declined offer when its rounds are stopped, so that a later Yes cannot accept it.
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    answered_at: Mapped[datetime.datetime | None]

    gap: Mapped[Gap] = relationship()
    member: Mapped[CrewMember] = relationship(lazy="joined")
    message: Mapped[OutboxMessage | None] = relationship(lazy="joined")

    def get_expiry_time(self) -> datetime.datetime:
        """OFFER_TIMEOUT runs from a successful send, or from created_at if none can follow."""
        if self.message and self.message.status == "queued":
            return self.gap.offers_close_at
        start_time = (self.message and self.message.sent_at) or self.created_at
        return min(start_time + OFFER_TIMEOUT, self.gap.offers_close_at)
