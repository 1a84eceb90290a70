from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base, UuidPrimaryKey
from flyday.planner.record_schemas import RecordKind

UserPrimaryKey = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]


class PlannerRecord(Base):
    """Write it only through mutations.py, which assigns revision."""

    __tablename__ = "planner_records"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    user_id: Mapped[UserPrimaryKey]
    kind: Mapped[RecordKind] = mapped_column(Text, primary_key=True, index=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # camelCase JSON of the kind's schema. NULL is a tombstone.
    data: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    updated_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(BigInteger)


class CappedMutation(Base):
    """A future-dated mutation that was applied. A replay would otherwise win a second time."""

    __tablename__ = "capped_mutations"

    user_id: Mapped[UserPrimaryKey]
    kind: Mapped[RecordKind] = mapped_column(Text, primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    requested_updated_at: Mapped[datetime] = mapped_column(primary_key=True)


class SyncEpoch(Base):
    """Holds one row after the first rotation, and none before it."""

    __tablename__ = "sync_epochs"

    id: Mapped[UuidPrimaryKey]
