"""The attendance requests and cover offers that a member answers in the app."""

from uuid import UUID

from flyday.attendance.answers import answer_request
from flyday.attendance.models import AttendanceRequest
from flyday.attendance.requests import list_requests
from flyday.backfill.answers import answer_offer
from flyday.backfill.models import CoverOffer, Gap
from flyday.backfill.offers import list_offers
from flyday.clock import get_current_time
from flyday.errors import NotFoundError
from flyday.memberships.schemas import ShiftQuestionResponse
from flyday.messaging.answers import Answer, AnswerResult
from flyday.sites.models import CrewMember


def build_attendance_question(request: AttendanceRequest) -> ShiftQuestionResponse:
    return ShiftQuestionResponse(
        id=request.id,
        kind="attendance",
        date=request.date,
        shift_type=request.shift_type,
        role=request.member.role,
        closes_at=request.closes_at,
        answer=request.answer,
    )


def build_offer_question(offer: CoverOffer) -> ShiftQuestionResponse:
    """A member who accepted can pull out until the gap's offers close."""
    gap, is_accepted = offer.gap, offer.status == "accepted"
    return ShiftQuestionResponse(
        id=offer.id,
        kind="offer",
        date=gap.date,
        shift_type=gap.shift_type,
        role=gap.member.role,
        closes_at=gap.offers_close_at if is_accepted else offer.get_expiry_time(),
        answer="yes" if is_accepted else None,
    )


def list_open_questions(member: CrewMember) -> list[ShiftQuestionResponse]:
    now = get_current_time()
    requests = list_requests(
        AttendanceRequest.member_id == member.id,
        AttendanceRequest.send_count > 0,
        AttendanceRequest.closes_at > now,
        AttendanceRequest.status != "noshow",
        AttendanceRequest.answer_source.is_distinct_from("sick"),
    )
    offers = list_offers(
        CoverOffer.member_id == member.id,
        CoverOffer.status.in_(["sent", "accepted"]),
        Gap.offers_close_at > now,
    )
    questions = [*map(build_attendance_question, requests), *map(build_offer_question, offers)]
    open_questions = [question for question in questions if question.closes_at > now]
    return sorted(open_questions, key=lambda question: question.date)


def answer_question(member: CrewMember, question_id: UUID, answer: Answer) -> AnswerResult:
    """The caller holds lock_site, and commits whatever the result."""
    now = get_current_time()
    if requests := list_requests(
        AttendanceRequest.id == question_id, AttendanceRequest.member_id == member.id
    ):
        return answer_request(requests[0], answer, now, member.user_id)
    if offers := list_offers(CoverOffer.id == question_id, CoverOffer.member_id == member.id):
        return answer_offer(offers[0], answer, now, member.user_id)
    raise NotFoundError("That shift no longer needs an answer.")
