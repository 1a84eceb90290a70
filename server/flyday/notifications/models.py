from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from flyday.clock import get_current_time
from flyday.database import Base, CreationTime, UuidPrimaryKey

NotificationKind = Literal["ticket", "roster", "leave", "gap"]
DevicePlatform = Literal["ios", "android"]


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
    # None once the notification has been delivered, skipped or given up on.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time, index=True)


class PushDevice(Base):
    """It belongs to a session, so signing out stops the device's notifications."""

    __tablename__ = "push_devices"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    # None if the server cannot push to the device.
    device_token: Mapped[str | None] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform] = mapped_column(Text)
    schedules_local_reminders: Mapped[bool]
