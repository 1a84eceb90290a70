import datetime
from uuid import UUID

from pydantic import Field

from flyday.audit.models import AuditKind
from flyday.schemas import ApiModel, CalendarDate, DayCode


class AuditFeedQuery(ApiModel):
    kind: AuditKind | None = None
    person_id: UUID | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    cursor: int = Field(default=0, ge=0, lt=2**53, description="0 selects the first page.")


class AuditEventResponse(ApiModel):
    id: int
    at: datetime.datetime
    date: datetime.date = Field(description="The date of the event in the site's time zone.")
    kind: AuditKind
    text: str


class AuditFeedResponse(ApiModel):
    events: list[AuditEventResponse]
    next_cursor: int | None


class AuditPersonResponse(ApiModel):
    id: UUID = Field(description="A member id, or the user id of someone with no crew record.")
    name: str
    role: str
    crew_name: str


class AuditPeopleResponse(ApiModel):
    people: list[AuditPersonResponse]


class FlyListQuery(ApiModel):
    date: CalendarDate


class FlyListMemberResponse(ApiModel):
    member_id: UUID
    name: str
    role: str
    crew_name: str
    phone: str
    day_code: DayCode


class FlyListDayResponse(ApiModel):
    date: datetime.date
    fly_in_count: int
    fly_out_count: int


class FlyListResponse(ApiModel):
    date: datetime.date
    is_published: bool
    flies_in: list[FlyListMemberResponse]
    flies_out: list[FlyListMemberResponse]
    on_site: list[FlyListMemberResponse]
    week: list[FlyListDayResponse] = Field(description="Monday to Sunday of the date's week.")
