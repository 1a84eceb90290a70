from datetime import date, datetime
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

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

    def get_today(self) -> date:
        return datetime.now(ZoneInfo(self.timezone)).date()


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
