from sqlalchemy.orm import Mapped, mapped_column

from flyday.database import Base


class DeletedAccount(Base):
    """Tells the account's other devices to delete their local copy.

    A missing User row is not enough: a restored or misconfigured database would erase devices.
    """

    __tablename__ = "deleted_accounts"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
