from collections.abc import Iterable
from uuid import UUID

from flyday.database import db
from flyday.notifications.models import Notification, NotificationKind


def notify_users(
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    title: str,
    body: str,
    path: str,
    site_id: UUID | None = None,
) -> None:
    """Add a notification per user to the current transaction; path is the app route it opens."""
    db.session.add_all(
        Notification(user_id=user_id, site_id=site_id, kind=kind, title=title, body=body, path=path)
        for user_id in user_ids
    )
