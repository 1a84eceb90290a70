from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base, CreationTime

AuditKind = Literal[
    "publish", "edit", "crew", "ticket", "import", "message", "attendance", "offer", "leave", "site"
]


class AuditEvent(Base):
    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "site_id", "at", "id"),
        Index(None, "member_ids", postgresql_using="gin"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, deferred=True)
    at: Mapped[CreationTime]
    kind: Mapped[AuditKind] = mapped_column(Text)
    text: Mapped[str]
