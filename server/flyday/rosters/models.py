import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Sequence, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base, UuidPrimaryKey
from flyday.schemas import ShiftType

VersionStatus = Literal["draft", "published"]
OverrideDayCode = Literal["D", "N", "L", "S"]

# Shared by all drafts, so a draft that replaces a discarded one never repeats its revisions.
revision_sequence = Sequence("roster_revisions")


class RosterVersion(Base):
    """Triggers refuse every change to a published version and to its rows."""

    __tablename__ = "roster_versions"
    __table_args__ = (
        UniqueConstraint("site_id", "quarter_start", "number"),
        Index(
            None, "site_id", "quarter_start", unique=True, postgresql_where=text("status = 'draft'")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    quarter_start: Mapped[datetime.date]
    number: Mapped[int]
    status: Mapped[VersionStatus] = mapped_column(Text, default="draft")
    revision: Mapped[int] = mapped_column(BigInteger)
    published_at: Mapped[datetime.datetime | None]
    published_by_name: Mapped[str | None]
    changed_cell_count: Mapped[int | None]


class RosterRow(Base):
    __tablename__ = "roster_rows"

    version_id: Mapped[UUID] = mapped_column(
        ForeignKey("roster_versions.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("crew_members.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # One code per day of the quarter, without overrides.
    day_codes: Mapped[str]
    # The last preset applied, which the next quarter continues.
    anchor_date: Mapped[datetime.date | None]
    cycle_day_codes: Mapped[str | None]
    # Copied from the member at publication. A draft inherits them and does not show them.
    name: Mapped[str] = mapped_column(server_default="")
    role: Mapped[str] = mapped_column(server_default="")
    crew_name: Mapped[str] = mapped_column(server_default="")
    # day_codes with the overrides in force at publication, or null if there were none.
    overridden_day_codes: Mapped[str | None]


class RosterOverride(Base):
    __tablename__ = "roster_overrides"
    __table_args__ = (Index(None, "site_id", "date"),)

    # The gap, leave request or sick report. Their tables belong to features above this one.
    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("crew_members.id", ondelete="CASCADE"), index=True
    )
    day_code: Mapped[OverrideDayCode] = mapped_column(Text)


class HeadcountMinimum(Base):
    """A null role counts every role, and a null shift_type counts both shifts."""

    __tablename__ = "headcount_minimums"

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"), index=True)
    role: Mapped[str | None]
    shift_type: Mapped[ShiftType | None] = mapped_column(Text)
    count: Mapped[int]


class RosterEndReminder(Base):
    """Records that the site was told that its published roster ends with this quarter."""

    __tablename__ = "roster_end_reminders"

    site_id: Mapped[UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True
    )
    quarter_start: Mapped[datetime.date] = mapped_column(primary_key=True)
