import secrets
from uuid import UUID

from sqlalchemy import select

from flyday.database import acquire_transaction_lock, db
from flyday.errors import ApiError
from flyday.sharing.models import ShareSettings

TOKEN_BYTE_COUNT = 16


def find_share_settings(user_id: UUID) -> ShareSettings | None:
    return db.session.scalar(select(ShareSettings).filter_by(user_id=user_id))


def lock_share_settings(user_id: UUID) -> ShareSettings:
    """Return the row of user_id for an update, creating it on first use."""
    acquire_transaction_lock(f"share:{user_id}")
    share = find_share_settings(user_id) or ShareSettings(user_id=user_id)
    db.session.add(share)
    return share


def create_link(share: ShareSettings) -> None:
    """Keep an existing token, so that a repeated request breaks no link that was sent."""
    share.token = share.token or secrets.token_hex(TOKEN_BYTE_COUNT)
    share.is_public = True


def revoke_link(share: ShareSettings) -> None:
    share.token = None


def get_public_share(token: str) -> ShareSettings:
    """Refuse a private, revoked or unknown token with one and the same response."""
    share = db.session.scalar(select(ShareSettings).filter_by(token=token, is_public=True))
    if share is None:
        raise ApiError(404, "not_shared", "This calendar is not shared")
    return share
