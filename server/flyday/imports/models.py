from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base


class CrewImport(Base):
    """The result of a committed import, which a retry with the same id gets back."""

    __tablename__ = "crew_imports"

    site_id: Mapped[UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    added_count: Mapped[int]
    updated_count: Mapped[int]
    skipped_count: Mapped[int]
    rostered_count: Mapped[int]
