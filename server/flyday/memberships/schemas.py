import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from flyday.absences.schemas import AbsenceResponse
from flyday.messaging.answers import Answer
from flyday.schemas import ApiModel, DayCode, DayCodes, ShiftType


class OwnRosterResponse(ApiModel):
    start_date: datetime.date
    day_codes: DayCodes


class OwnPresetResponse(ApiModel):
    anchor_date: datetime.date
    cycle_day_codes: DayCodes


class OwnRosterChangeResponse(ApiModel):
    date: datetime.date
    from_day_code: DayCode
    to_day_code: DayCode
    published_at: datetime.datetime


class ShiftQuestionResponse(ApiModel):
    """An attendance request or a cover offer that still takes an answer."""

    id: UUID
    kind: Literal["attendance", "offer"]
    date: datetime.date
    shift_type: ShiftType
    role: str
    closes_at: datetime.datetime
    answer: Answer | None


class MembershipResponse(ApiModel):
    site_id: UUID
    site_name: str
    role: str
    crew_name: str
    required_tickets: list[str]
    roster: OwnRosterResponse | None = Field(description="Null until a day is published.")
    preset: OwnPresetResponse | None = Field(description="Of the latest published version.")
    roster_changes: list[OwnRosterChangeResponse] = Field(description="Oldest publish first.")
    questions: list[ShiftQuestionResponse]
    absences: list[AbsenceResponse]


class MembershipListResponse(ApiModel):
    memberships: list[MembershipResponse]


class ShiftAnswerRequest(ApiModel):
    answer: Answer


class ShiftAnswerResponse(ApiModel):
    is_applied: bool
    message: str
