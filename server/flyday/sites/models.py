from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from flyday.clock import get_current_time
from flyday.database import Base, CreationTime, UuidPrimaryKey

AccessLevel = Literal["worker", "supervisor", "superintendent"]
AttendanceMode = Literal["daily", "swing_start", "manual"]
Plan = Literal["free", "paid"]

DEFAULT_FATIGUE_LIMIT_DAYS = 21


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[UuidPrimaryKey]
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    timezone: Mapped[str]
    country: Mapped[str]
    holiday_region: Mapped[str | None]
    plan: Mapped[Plan] = mapped_column(Text, default="free")
    fatigue_limit_days: Mapped[int] = mapped_column(default=DEFAULT_FATIGUE_LIMIT_DAYS)
    attendance_mode: Mapped[AttendanceMode] = mapped_column(Text, default="daily")
    auto_send_offers: Mapped[bool] = mapped_column(default=False)
    same_role_only: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.timezone)).date()

    def get_today(self) -> date:
        return self.get_local_date(get_current_time())


class CrewMember(Base):
    __tablename__ = "crew_members"
    __table_args__ = (
        Index(None, "site_id", "phone", unique=True, postgresql_where=text("archived_at IS NULL")),
        UniqueConstraint("site_id", "user_id"),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("crew_members.id", deferrable=True, initially="DEFERRED"), index=True
    )
    name: Mapped[str]
    phone: Mapped[str] = mapped_column(index=True)
    role: Mapped[str]
    crew_name: Mapped[str]
    access_level: Mapped[AccessLevel] = mapped_column(Text, default="worker")
    archived_at: Mapped[datetime | None]


class PlanSubscription(Base):
    """A user who has the site plan. Every site that the user owns has plan "paid"."""

    __tablename__ = "plan_subscriptions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[CreationTime]


class Invitation(Base):
    """A member can have several. Accepting one deletes them all."""

    __tablename__ = "invitations"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("crew_members.id", ondelete="CASCADE"), index=True
    )
    issuer_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class TicketType(Base):
    __tablename__ = "ticket_types"
    __table_args__ = (UniqueConstraint("site_id", "name_key"),)

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    name: Mapped[str]
    # normalize_ticket_name(name)
    name_key: Mapped[str]


MemberKey = Annotated[
    UUID, mapped_column(ForeignKey("crew_members.id", ondelete="CASCADE"), primary_key=True)
]
TicketTypeKey = Annotated[
    UUID,
    mapped_column(ForeignKey("ticket_types.id", ondelete="CASCADE"), primary_key=True, index=True),
]


class RequiredTicket(Base):
    __tablename__ = "required_tickets"

    member_id: Mapped[MemberKey]
    ticket_type_id: Mapped[TicketTypeKey]


class CrewTicket(Base):
    """The site's record that a member holds a ticket."""

    __tablename__ = "crew_tickets"

    member_id: Mapped[MemberKey]
    ticket_type_id: Mapped[TicketTypeKey]
    # None means that the ticket never expires.
    expiry_date: Mapped[date | None]
