"""Applies a crew member's reply, once, and queues the response to it."""

from dataclasses import replace

from flyday.attendance.answers import answer_request
from flyday.attendance.models import AttendanceRequest
from flyday.audit.recording import record_audit_event
from flyday.backfill.answers import answer_offer
from flyday.backfill.models import CoverOffer
from flyday.backfill.offers import list_offers
from flyday.clock import get_current_time
from flyday.database import db, insert_if_absent
from flyday.interfaces import Reply
from flyday.messaging.answers import Answer, parse_button_payload
from flyday.messaging.consent import requeue_blocked_messages, save_consent
from flyday.messaging.models import OutboxMessage, ReceivedReply
from flyday.messaging.templates import ATTENDANCE_REQUEST_TEMPLATE
from flyday.replies.interpretation import interpret_text
from flyday.replies.matching import match_questions
from flyday.replies.responses import list_phone_members, list_question_members, send_response
from flyday.sites.locking import lock_site

OPTED_OUT_RESPONSE = "You won't get any more Flyday messages. Reply START to turn them back on."
OPTED_IN_RESPONSE = "Flyday messages are back on. Reply STOP to turn them off."
UNCLEAR_RESPONSE = "Sorry, is that a Yes or a No? Tap a button on our message, or reply YES or NO."
AMBIGUOUS_RESPONSE = "Which shift is that for? Tap Yes or No on the message you're answering."
NO_QUESTION_RESPONSE = (
    "There's nothing to answer right now. Call your superintendent if something has changed."
)


def change_consent(phone: str, reply: Reply, *, is_opted_out: bool) -> None:
    if not save_consent(phone, is_opted_out=is_opted_out, changed_at=reply.sent_at):
        return
    if not is_opted_out:
        requeue_blocked_messages(phone)
    members = list_phone_members(phone)
    for member in members:
        text = f"{member.name} turned WhatsApp messages {'off' if is_opted_out else 'on'}"
        record_audit_event(member.site_id, "message", text, member_ids=[member.id])
    response = OPTED_OUT_RESPONSE if is_opted_out else OPTED_IN_RESPONSE
    send_response(phone, response, members, "message")


def request_clarification(questions: list[OutboxMessage]) -> None:
    response = UNCLEAR_RESPONSE if len(questions) == 1 else AMBIGUOUS_RESPONSE
    send_response(questions[0].phone, response, list_question_members(questions), "attendance")


def apply_answer(question: OutboxMessage, answer: Answer, reply: Reply) -> str:
    """Return the response to send."""
    if question.site_id:
        lock_site(question.site_id)
    request = db.session.get(AttendanceRequest, question.question_id)
    if request and request.member.phone == question.phone:
        return answer_request(request, answer, reply.sent_at).message
    offer = db.session.get(CoverOffer, question.question_id)
    if offer and offer.member.phone == question.phone:
        # A member who was offered the same gap twice may tap either message.
        *_, latest_offer = list_offers(
            CoverOffer.gap_id == offer.gap_id, CoverOffer.member_id == offer.member_id
        )
        return answer_offer(latest_offer, answer, reply.sent_at).message
    return NO_QUESTION_RESPONSE


def acknowledge_answer(question: OutboxMessage, response: str) -> None:
    """The audit line has the kind of the answer's own line, so the feed folds them together."""
    is_request = question.template_name == ATTENDANCE_REQUEST_TEMPLATE.name
    members = list_question_members([question])
    send_response(question.phone, response, members, "attendance" if is_request else "offer")


def dispatch_reply(reply: Reply) -> None:
    button = parse_button_payload(reply.payload or "")
    question_id, intent = button or (None, interpret_text(reply.text))
    if intent == "stop" or intent == "start":
        if reply.phone:
            change_consent(reply.phone, reply, is_opted_out=intent == "stop")
        return

    questions = match_questions(reply, question_id)
    if intent and len(questions) == 1:
        acknowledge_answer(questions[0], apply_answer(questions[0], intent, reply))
    elif questions:
        request_clarification(questions)
    elif reply.phone and not reply.is_reaction and (members := list_phone_members(reply.phone)):
        send_response(reply.phone, NO_QUESTION_RESPONSE, members, "message")


def handle_reply(reply: Reply) -> None:
    if insert_if_absent(ReceivedReply, provider_message_id=reply.id):
        # A time in the future would win over every later answer.
        dispatch_reply(replace(reply, sent_at=min(reply.sent_at, get_current_time())))
    db.session.commit()
