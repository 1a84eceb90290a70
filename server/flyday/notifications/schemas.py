from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from flyday.notifications.models import DevicePlatform, NotificationKind
from flyday.schemas import ApiModel

MAX_LISTED_COUNT = 200


class NotificationResponse(ApiModel):
    id: UUID
    site_id: UUID | None
    kind: NotificationKind
    title: str
    body: str
    path: str
    created_at: datetime
    read_at: datetime | None


class NotificationListResponse(ApiModel):
    notifications: list[NotificationResponse]
    unread_count: int


class NotificationReadRequest(ApiModel):
    # None means all of the user's notifications.
    notification_ids: Annotated[list[UUID], Field(max_length=MAX_LISTED_COUNT)] | None


class PushDeviceRequest(ApiModel):
    device_token: str = Field(pattern=r"^[!-~]{1,1000}$")
    platform: DevicePlatform
    schedules_local_reminders: bool


class PushDeviceResponse(ApiModel):
    # False when the deployment has no PushSender, so notifications go by e-mail.
    is_registered: bool
