import datetime
from uuid import UUID

from pydantic import Field

from flyday.absences.models import AbsenceKind, AbsenceStatus, Verdict
from flyday.schemas import ApiModel, CalendarDate, Note


class AbsenceRequest(ApiModel):
    kind: AbsenceKind
    start_date: CalendarDate
    end_date: CalendarDate
    note: Note


class CrewAbsenceRequest(AbsenceRequest):
    member_id: UUID


class RestOfSwingRequest(ApiModel):
    member_id: UUID
    date: CalendarDate = Field(description="The date of the no-show.")


class AbsenceVerdictRequest(ApiModel):
    verdict: Verdict
    note: Note


class AbsenceCancellationRequest(ApiModel):
    keeps_past_days: bool = Field(description="Ends the absence yesterday instead of undoing it.")


class AbsenceResponse(ApiModel):
    id: UUID
    kind: AbsenceKind
    status: AbsenceStatus
    start_date: datetime.date
    end_date: datetime.date
    note: str
    created_at: datetime.datetime
    recorded_by_name: str | None
    decided_by_name: str | None
    decision_note: str


class AbsentMemberResponse(ApiModel):
    id: UUID
    name: str
    role: str
    crew_name: str


class CrewAbsenceResponse(AbsenceResponse):
    member: AbsentMemberResponse
    recommendation: Verdict | None
    recommended_by_name: str | None
    recommendation_note: str


class AwayPeriodResponse(ApiModel):
    member: AbsentMemberResponse
    kind: AbsenceKind
    status: AbsenceStatus
    start_date: datetime.date
    end_date: datetime.date


class LeaveImpactResponse(ApiModel):
    day_codes: str = Field(description="The member's days in the grid, from the first leave day.")
    headcounts: list[int] = Field(description="Members on shift per day if the leave is approved.")
    other_pending_count: int = Field(description="Other members' requests that share a date.")
    headcounts_if_all_approved: list[int] = Field(
        description="Members on shift per day if every pending request is approved."
    )
    shortfall_messages: list[str]
    others_away: list[AwayPeriodResponse] = Field(description="The most relevant periods only.")
    others_away_count: int


class CrewAbsenceListResponse(ApiModel):
    absences: list[CrewAbsenceResponse]
    impacts: dict[UUID, LeaveImpactResponse] = Field(description="By id of each pending absence.")
    own_member_id: UUID | None
