from uuid import UUID

from flyday.database import acquire_transaction_lock, db


def lock_site(site_id: UUID) -> None:
    """Serialize writes to the site until the transaction ends. Call it before the access check."""
    acquire_transaction_lock(f"site:{site_id}")
    # The lock's previous holder can have changed any row that this session has loaded.
    db.session.flush()
    db.session.expire_all()
