from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from flyday.attendance.answers import clear_no_show, mark_no_show, record_phoned_answer
from flyday.attendance.listing import list_attendance
from flyday.attendance.receivers import connect_receivers
from flyday.attendance.requests import ensure_request, get_rostered_shifts, send_requests
from flyday.attendance.schemas import (
    AttendanceQuery,
    AttendanceResponse,
    NoShowRequest,
    PhonedAnswerRequest,
    SendAttendanceRequest,
    SendAttendanceResponse,
)
from flyday.auth.sessions import token_auth
from flyday.database import db
from flyday.errors import FieldError
from flyday.sites.access import require_superintendent, require_supervisor
from flyday.sites.locking import lock_site
from flyday.sites.members import get_active_member

blueprint = APIBlueprint("attendance", __name__, url_prefix="/sites/<uuid:site_id>/attendance")
connect_receivers()


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.input(AttendanceQuery, location="query", arg_name="query")
@blueprint.output(AttendanceResponse)
def get_attendance(site_id: UUID, query: AttendanceQuery) -> AttendanceResponse:
    return list_attendance(require_supervisor(site_id), query.date)


@blueprint.post("/send")
@blueprint.auth_required(token_auth)
@blueprint.input(SendAttendanceRequest, arg_name="body")
@blueprint.output(SendAttendanceResponse)
def send_attendance_requests(site_id: UUID, body: SendAttendanceRequest) -> SendAttendanceResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    if body.date < access.site.get_today():
        raise FieldError("date", "That day has passed, so requests can't go out.")
    member_ids = [get_active_member(site_id, body.member_id).id] if body.member_id else None
    shift_types = get_rostered_shifts(site_id, body.date, member_ids)
    request_count = send_requests(
        access.site, body.date, shift_types, actor=access.user, resend=body.resend
    )
    db.session.commit()
    return SendAttendanceResponse(request_count=request_count)


@blueprint.put("/answer")
@blueprint.auth_required(token_auth)
@blueprint.input(PhonedAnswerRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def set_phoned_answer(site_id: UUID, body: PhonedAnswerRequest) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    request = ensure_request(access.site, get_active_member(site_id, body.member_id), body.date)
    record_phoned_answer(request, body.answer, access.user)
    db.session.commit()
    return ""


@blueprint.put("/no-show")
@blueprint.auth_required(token_auth)
@blueprint.input(NoShowRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def set_no_show(site_id: UUID, body: NoShowRequest) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    request = ensure_request(access.site, get_active_member(site_id, body.member_id), body.date)
    if body.is_no_show:
        mark_no_show(request, access.user)
    else:
        clear_no_show(request, access.user)
    db.session.commit()
    return ""
