from uuid import UUID

from flyday.database import acquire_transaction_lock


def lock_site(site_id: UUID) -> None:
    """Serialize writes to the site until the transaction ends. Call it before reading."""
    acquire_transaction_lock(f"site:{site_id}")
