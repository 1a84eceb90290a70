import datetime
from uuid import UUID

from flyday.attendance.models import AnswerSource, AttendanceStatus
from flyday.messaging.answers import Answer
from flyday.schemas import ApiModel, CalendarDate, ShiftType


class AttendanceQuery(ApiModel):
    date: CalendarDate


class SendAttendanceRequest(ApiModel):
    date: CalendarDate
    # Also asks those who have not answered.
    resend: bool = False
    # Limits the send to one member.
    member_id: UUID | None = None


class SendAttendanceResponse(ApiModel):
    request_count: int


class PhonedAnswerRequest(ApiModel):
    date: CalendarDate
    member_id: UUID
    answer: Answer


class NoShowRequest(ApiModel):
    date: CalendarDate
    member_id: UUID
    is_no_show: bool


class AttendanceRequestResponse(ApiModel):
    status: AttendanceStatus
    send_count: int
    sent_at: datetime.datetime | None
    reply_due_at: datetime.datetime
    failure_cause: str | None
    answer: Answer | None
    answer_source: AnswerSource | None
    answered_at: datetime.datetime | None


class GapLinkResponse(ApiModel):
    gap_id: UUID
    is_filled: bool
    # The gap's other member. Null if there is none, or if a supervisor cannot see them.
    other_member_name: str | None


class AttendanceEntryResponse(ApiModel):
    member_id: UUID
    name: str
    phone: str
    role: str
    crew_name: str
    # True if the member was removed from the site after this date.
    is_archived: bool
    shift_type: ShiftType
    # Null until the member is asked or an answer is recorded.
    request: AttendanceRequestResponse | None
    own_gap: GapLinkResponse | None
    covered_gap: GapLinkResponse | None


class AttendanceResponse(ApiModel):
    date: datetime.date
    is_published: bool
    has_message_channel: bool
    entries: list[AttendanceEntryResponse]
