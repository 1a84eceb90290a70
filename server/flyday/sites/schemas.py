from datetime import date
from uuid import UUID

from flyday.schemas import ApiModel
from flyday.sites.models import AccessLevel, AttendanceMode, Plan


class SiteResponse(ApiModel):
    id: UUID
    name: str
    timezone: str
    country: str
    holiday_region: str | None
    plan: Plan
    fatigue_limit_days: int
    attendance_mode: AttendanceMode
    auto_send_offers: bool
    same_role_only: bool
    today: date
    access_level: AccessLevel
    is_owner: bool


class SiteListResponse(ApiModel):
    sites: list[SiteResponse]
