from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base, CreationTime, UuidPrimaryKey

NotificationKind = Literal["ticket", "roster", "leave", "gap"]


class Notification(Base):
    __tablename__ = "notifications"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    site_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind] = mapped_column(Text)
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    created_at: Mapped[CreationTime]
    delivered_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
