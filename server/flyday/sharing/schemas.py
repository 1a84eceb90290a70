from datetime import date
from typing import Literal

from flyday.schemas import ApiModel, DayCodes


class ShareLinkRequest(ApiModel):
    action: Literal["create", "revoke"]


class ShareVisibilityRequest(ApiModel):
    is_public: bool


class ShareSettingsResponse(ApiModel):
    is_public: bool
    token: str | None
    url: str | None


class SharedCalendarResponse(ApiModel):
    start_date: date
    day_codes: DayCodes
