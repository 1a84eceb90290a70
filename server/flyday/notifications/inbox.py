from uuid import UUID

from sqlalchemy import delete, func, select, update

from flyday.clock import get_current_time
from flyday.database import db
from flyday.notifications.models import Notification
from flyday.notifications.schemas import (
    MAX_LISTED_COUNT,
    NotificationListResponse,
    NotificationResponse,
)


def read_inbox(user_id: UUID) -> NotificationListResponse:
    notifications = db.session.scalars(
        select(Notification)
        .filter_by(user_id=user_id)
        .order_by(Notification.created_at.desc())
        .limit(MAX_LISTED_COUNT)
    )
    unread_count = db.session.scalars(
        select(func.count()).select_from(Notification).filter_by(user_id=user_id, read_at=None)
    ).one()
    return NotificationListResponse(
        notifications=[NotificationResponse.model_validate(row) for row in notifications],
        unread_count=unread_count,
    )


def mark_notifications_read(user_id: UUID, notification_ids: list[UUID] | None) -> None:
    statement = update(Notification).filter_by(user_id=user_id, read_at=None)
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    db.session.execute(statement.values(read_at=get_current_time()))


def delete_site_notifications(user_id: UUID, site_id: UUID) -> None:
    db.session.execute(delete(Notification).filter_by(user_id=user_id, site_id=site_id))
