from datetime import date, datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from phonenumbers import SUPPORTED_REGIONS
from pydantic import AfterValidator, Field

from flyday.schemas import ApiModel, CalendarDate, HolidayRegion, Name, create_field_error
from flyday.sites.models import DEFAULT_FATIGUE_LIMIT_DAYS, AccessLevel, AttendanceMode, Plan
from flyday.sites.ticket_types import MAX_TICKET_TYPE_COUNT

MAX_FATIGUE_LIMIT_DAYS = 60
# The host's zoneinfo directory also has entries such as "localtime" that the app cannot resolve.
TIMEZONES = {name for name in available_timezones() if "/" in name} | {"UTC"}


def validate_timezone(timezone: str) -> str:
    if timezone not in TIMEZONES:
        raise create_field_error("Pick a time zone from the list.")
    return timezone


def validate_country(country: str) -> str:
    if country not in SUPPORTED_REGIONS:
        raise create_field_error("Pick a country from the list.")
    return country


def validate_messaging_consent(has_consent: bool) -> bool:
    if not has_consent:
        raise create_field_error("Confirm that your crew have agreed to be messaged.")
    return has_consent


def validate_fatigue_limit(day_count: int) -> int:
    if not 1 <= day_count <= MAX_FATIGUE_LIMIT_DAYS:
        raise create_field_error(f"Use 1 to {MAX_FATIGUE_LIMIT_DAYS} days.")
    return day_count


Timezone = Annotated[str, AfterValidator(validate_timezone)]
Country = Annotated[str, AfterValidator(validate_country)]
FatigueLimit = Annotated[int, AfterValidator(validate_fatigue_limit)]
TicketNames = Annotated[list[Name], Field(max_length=MAX_TICKET_TYPE_COUNT)]


class SiteCreationRequest(ApiModel):
    name: Name
    timezone: Timezone
    country: Country
    holiday_region: HolidayRegion | None = None
    has_messaging_consent: Annotated[bool, AfterValidator(validate_messaging_consent)]


class SiteSettingsRequest(ApiModel):
    """Only the fields that are sent change; a default is never stored."""

    name: Name = ""
    timezone: Timezone = "UTC"
    country: Country = "AU"
    holiday_region: HolidayRegion | None = None
    fatigue_limit_days: FatigueLimit = DEFAULT_FATIGUE_LIMIT_DAYS
    attendance_mode: AttendanceMode = "daily"
    auto_send_offers: bool = False
    same_role_only: bool = False


class SiteTransferRequest(ApiModel):
    member_id: UUID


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


class MemberRequest(ApiModel):
    name: Name
    phone: Name
    role: Name
    crew_name: Name
    parent_id: UUID | None = None
    access_level: AccessLevel = "worker"
    required_tickets: TicketNames = Field(default_factory=list)


class MemberResponse(ApiModel):
    id: UUID
    name: str
    phone: str
    role: str
    crew_name: str
    parent_id: UUID | None
    access_level: AccessLevel
    is_linked: bool
    is_owner: bool
    is_invited: bool
    required_tickets: list[str]


class MemberListResponse(ApiModel):
    members: list[MemberResponse]
    ticket_names: list[str]


class CrewRenameRequest(ApiModel):
    crew_name: Name
    new_name: Name


class InvitationResponse(ApiModel):
    url: str
    expires_at: datetime


class InvitationDetailsResponse(ApiModel):
    site_id: UUID
    site_name: str
    member_name: str
    role: str
    crew_name: str
    access_level: AccessLevel


class TicketTypeRequest(ApiModel):
    name: Name


class TicketTypeResponse(ApiModel):
    id: UUID
    name: str


class CrewTicketRequest(ApiModel):
    is_required: bool
    is_held: bool
    expiry_date: CalendarDate | None = None


class RoleTicketsRequest(ApiModel):
    """Tickets that are in neither list stay as they are for each member."""

    role: Name
    added_ticket_type_ids: list[UUID] = Field(max_length=MAX_TICKET_TYPE_COUNT)
    removed_ticket_type_ids: list[UUID] = Field(max_length=MAX_TICKET_TYPE_COUNT)


class SharedTicketResponse(ApiModel):
    name: str
    issuer: str | None
    number: str | None
    expiry_date: date | None
    photo_id: UUID | None


class CrewTicketRowResponse(ApiModel):
    """expiry_dates merges the site's records with shared_tickets."""

    member_id: UUID
    name: str
    role: str
    crew_name: str
    required_tickets: list[str]
    expiry_dates: dict[str, date | None]
    recorded_expiry_dates: dict[str, date | None] | None = Field(
        description="The site's records alone. Null without shared tickets: use expiryDates."
    )
    shared_tickets: list[SharedTicketResponse]


class CrewTicketMatrixResponse(ApiModel):
    ticket_types: list[TicketTypeResponse]
    rows: list[CrewTicketRowResponse]
