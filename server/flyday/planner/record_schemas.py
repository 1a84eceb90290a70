"""The data of each kind of planner record. record_kinds.py defines their keys."""

from datetime import date
from typing import Annotated, ClassVar, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field

from flyday.schemas import (
    MAX_DATE,
    ApiModel,
    CalendarDate,
    DayCodes,
    HolidayRegion,
    Name,
    Note,
    ShiftType,
)

RecordKind = Literal[
    "pattern",
    "dayEntry",
    "payProfile",
    "scenario",
    "ticket",
    "habit",
    "habitLog",
    "wellbeingLog",
    "preferences",
    "profile",
]

# The key of a kind that has one record per user.
SINGLETON_KEY = "default"
DEFAULT_TIMEZONE = "Australia/Perth"
TIMEZONE_NAMES = available_timezones()
MAX_BLOCK_COUNT = 8
MAX_RUN_DAYS = 60
MAX_CYCLE_DAY_COUNT = MAX_BLOCK_COUNT * 2 * MAX_RUN_DAYS
MAX_DAY_RATE = 10_000
MAX_ANNUAL_SALARY = 5_000_000
MIN_ISSUE_DATE = date(1950, 1, 1)


def normalize_timezone(timezone: str) -> str:
    """The device reports timezone, so an unknown name is not an error that the user can fix."""
    return timezone if timezone in TIMEZONE_NAMES else DEFAULT_TIMEZONE


Fraction = Annotated[float, Field(ge=0, le=1)]
Hours = Annotated[float, Field(ge=0, le=24)]
DayRate = Annotated[float, Field(ge=0, le=MAX_DAY_RATE)]
Rating = Annotated[int, Field(ge=1, le=5)]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class RecordData(ApiModel):
    record_kind: ClassVar[RecordKind]


class PatternBlock(ApiModel):
    on_days: int = Field(ge=1, le=MAX_RUN_DAYS)
    off_days: int = Field(ge=1, le=MAX_RUN_DAYS)
    shift_mode: Literal["days", "nights", "daysThenNights"]


class PatternData(RecordData):
    record_kind = "pattern"

    kind: Literal["swing", "weekly"]
    on_days: int = Field(ge=1, le=MAX_RUN_DAYS)
    # A weekly pattern of seven weekdays has no off day.
    off_days: int = Field(ge=0, le=MAX_RUN_DAYS)
    weekdays: Annotated[list[IsoWeekday], Field(max_length=7)] | None
    blocks: list[PatternBlock] = Field(min_length=1, max_length=MAX_BLOCK_COUNT)
    travel_on_first_off_day: bool
    travel_on_last_off_day: bool
    anchor_date: CalendarDate
    effective_from_date: CalendarDate
    cycle_day_codes: DayCodes = Field(max_length=MAX_CYCLE_DAY_COUNT)


class DayEntryData(RecordData):
    record_kind = "dayEntry"

    # None leaves the day's type to the site roster or the pattern.
    type: Literal["on", "off", "travel", "leave", "sick"] | None
    shift_type: ShiftType | None
    hours: Hours | None
    note: Note | None


class TaxBracket(ApiModel):
    threshold: float = Field(alias="from", ge=0, le=100_000_000)
    rate: Fraction


class PayProfileData(RecordData):
    record_kind = "payProfile"

    basis: Literal["dayRate", "hourly", "salary"]
    day_rate: DayRate
    travel_rate: DayRate | None
    hourly_rate: float = Field(ge=0, le=1000)
    annual_salary: float = Field(ge=0, le=MAX_ANNUAL_SALARY)
    usual_shift_hours: Hours
    super_rate: Fraction
    savings_pct: Fraction
    tax_year: int = Field(ge=2000, le=2100)
    # None means the published brackets of tax_year.
    tax_brackets: Annotated[list[TaxBracket], Field(max_length=10)] | None
    includes_levy_and_offset: bool
    has_study_loan: bool
    is_leave_paid: bool


class ScenarioData(RecordData):
    record_kind = "scenario"

    name: Name
    rate_delta: float = Field(ge=-MAX_ANNUAL_SALARY, le=MAX_ANNUAL_SALARY)
    extra_swings: int = Field(ge=-52, le=52)
    unpaid_days: int = Field(ge=0, le=366)


class TicketData(RecordData):
    record_kind = "ticket"

    name: Name
    issuer: Name | None
    number: Name | None
    issue_date: Annotated[date, Field(ge=MIN_ISSUE_DATE, le=MAX_DATE)] | None
    expiry_date: CalendarDate | None
    # When the user entered expiry_date.
    expiry_set_at: AwareDatetime | None
    photo_id: UUID | None
    shared_with_site_id: UUID | None


class HabitData(RecordData):
    record_kind = "habit"

    name: Name
    target_per_week: int = Field(ge=1, le=7)
    created_at: AwareDatetime


class HabitLogData(RecordData):
    record_kind = "habitLog"

    done: bool


class WellbeingLogData(RecordData):
    record_kind = "wellbeingLog"

    sleep_hours: Hours
    mood: Rating
    fatigue: Rating


class NotificationPreferences(ApiModel):
    ticket: bool
    roster: bool
    leave: bool
    gap: bool


class PreferencesData(RecordData):
    record_kind = "preferences"

    default_side: Literal["planner", "roster"]
    holiday_region: HolidayRegion
    timezone: Annotated[str, AfterValidator(normalize_timezone)]
    notifications: NotificationPreferences
    followed_site_id: UUID | None
    partner_share_token: Annotated[str, Field(max_length=64)] | None


class ProfileData(RecordData):
    record_kind = "profile"

    display_name: Name


DEFAULT_PREFERENCES = PreferencesData(
    default_side="planner",
    holiday_region="AU-WA",
    timezone=DEFAULT_TIMEZONE,
    notifications=NotificationPreferences(ticket=True, roster=True, leave=True, gap=True),
    followed_site_id=None,
    partner_share_token=None,
)

AnyRecordData = (
    PatternData
    | DayEntryData
    | PayProfileData
    | ScenarioData
    | TicketData
    | HabitData
    | HabitLogData
    | WellbeingLogData
    | PreferencesData
    | ProfileData
)
