"""Answers, no-shows and sick days, and the gaps that follow. Every function needs lock_site."""

from datetime import date, datetime
from uuid import UUID

from flyday.attendance.models import ABSENT_STATUSES, AnswerSource, AttendanceRequest
from flyday.attendance.requests import add_request, find_request
from flyday.audit.recording import record_audit_event
from flyday.auth.models import User
from flyday.backfill.gaps import close_gap, open_gaps
from flyday.backfill.models import GapReason
from flyday.backfill.shifts import format_shift
from flyday.clock import get_current_time
from flyday.database import db
from flyday.errors import ApiError
from flyday.messaging.answers import SUPERSEDED_RESULT, Answer, AnswerResult
from flyday.messaging.outbox import cancel_unsent_messages
from flyday.realtime import emit_site_event
from flyday.schemas import ShiftType
from flyday.sites.models import CrewMember, Site


def store_answer(
    request: AttendanceRequest, answer: Answer, source: AnswerSource, answered_at: datetime
) -> None:
    request.answer = answer
    request.answer_source = source
    request.answered_at = answered_at
    if request.status != "noshow":
        request.status = answer
    cancel_unsent_messages([request.id])


def get_gap_reason(request: AttendanceRequest) -> GapReason:
    if request.answer_source == "sick":
        return "sick"
    return "noshow" if request.status == "noshow" else "no"


def apply_status_change(request: AttendanceRequest, action: str, actor_id: UUID | None) -> None:
    """Audit action, which the shift completes, and open or close the gap to match the status."""
    site, member, day = request.site, request.member, request.date
    text = f"{action} {format_shift(day, request.shift_type)}"
    record_audit_event(site.id, "attendance", text, actor_id=actor_id, member_ids=[member.id])
    emit_site_event("attendance:update", site.id, date=day)
    if request.status in ABSENT_STATUSES:
        open_gaps(site, member, {day: request.shift_type}, get_gap_reason(request))
    else:
        close_gap(member.id, day)


def answer_request(
    request: AttendanceRequest, answer: Answer, answered_at: datetime, actor_id: UUID | None = None
) -> AnswerResult:
    """Apply the member's own answer. actor_id is their account, or None for a WhatsApp reply.

    The caller takes lock_site before it loads request, and commits whatever the result.
    """
    shift_text = format_shift(request.date, request.shift_type)
    if request.answer_source == "sick":
        message = f"You're down as sick for {shift_text}. Call your superintendent to change that."
        return AnswerResult(False, message)
    if request.closes_at <= answered_at:
        message = f"Answers for {shift_text} have closed. Call your superintendent."
        return AnswerResult(False, message)
    if request.answered_at and answered_at < request.answered_at:
        return SUPERSEDED_RESULT

    store_answer(request, answer, "app" if actor_id else "whatsapp", answered_at)
    apply_status_change(request, f"{request.member.name} said {answer.title()} to", actor_id)
    if answer == "no":
        return AnswerResult(True, f"Thanks for letting us know you can't make {shift_text}.")
    if request.status == "noshow":
        message = f"You're marked as a no-show for {shift_text}. Call your superintendent."
        return AnswerResult(False, message)
    return AnswerResult(True, f"Thanks, you're confirmed for {shift_text}.")


def record_phoned_answer(request: AttendanceRequest, answer: Answer, actor: User) -> None:
    """Apply an answer that a superintendent took, which also clears a no-show."""
    name = request.member.name
    if request.answer_source == "sick":
        message = f"{name} is down as sick. Cancel the sick report under Leave first."
        raise ApiError(409, "member_sick", message)
    request.status = answer
    store_answer(request, answer, "phone", get_current_time())
    action = f"{actor.display_name} recorded a {answer.title()} from {name} for"
    apply_status_change(request, action, actor.id)


def mark_no_show(request: AttendanceRequest, actor: User) -> None:
    if request.date > request.site.get_today():
        raise ApiError(409, "date_in_future", "A no-show can't be marked before the day.")
    if request.status == "noshow":
        return
    request.status = "noshow"
    cancel_unsent_messages([request.id])
    action = f"{actor.display_name} marked {request.member.name} as a no-show for"
    apply_status_change(request, action, actor.id)


def clear_no_show(request: AttendanceRequest, actor: User) -> None:
    """Restore the status from before the no-show."""
    if request.status != "noshow":
        raise ApiError(409, "not_no_show", f"{request.member.name} isn't marked as a no-show.")
    is_overdue = request.reply_due_at <= get_current_time()
    request.status = request.answer or ("noreply" if is_overdue else "pending")
    action = f"{actor.display_name} cleared {request.member.name}'s no-show for"
    apply_status_change(request, action, actor.id)
    if request.answer is None and request.send_count == 0:
        db.session.delete(request)


def record_sick_days(
    site: Site, member: CrewMember, shift_types_by_date: dict[date, ShiftType]
) -> None:
    """Answer each on day with a No that no Yes overrides, and open its gap. The caller audits."""
    now = get_current_time()
    for day, shift_type in shift_types_by_date.items():
        request = find_request(member.id, day) or add_request(site, member, day, shift_type)
        store_answer(request, "no", "sick", now)
    emit_site_event("attendance:update", site.id)
    open_gaps(site, member, shift_types_by_date, "sick")
