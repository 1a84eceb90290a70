from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base, UuidPrimaryKey


class ShareSettings(Base):
    """Whether a user's swing is public, and the token of their one active link."""

    __tablename__ = "share_settings"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    is_public: Mapped[bool] = mapped_column(default=False)
    # Not hashed, because its owner copies the link again on any of their devices.
    token: Mapped[str | None] = mapped_column(unique=True)
