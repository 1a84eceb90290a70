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
    # None if the build has no push credentials.
    device_token: Annotated[str, Field(pattern=r"^[!-~]{1,1000}$")] | None
    platform: DevicePlatform
    schedules_local_reminders: bool


class PushDeviceResponse(ApiModel):
    # Whether the server will push to the device, which needs a PushSender and a device_token.
    is_registered: bool
