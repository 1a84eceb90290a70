"""Today's attendance with every status, one open gap and one filled gap.

The requests count as sent by hand just now, so they take answers for two hours at any time of day.
"""

from datetime import timedelta

from dev.seed.attendance_history import seed_attendance_history
from flyday.attendance.answers import answer_request, mark_no_show
from flyday.attendance.models import AttendanceRequest
from flyday.attendance.requests import (
    CUTOFF_TIME,
    get_rostered_shifts,
    get_send_time,
    list_requests,
    send_requests,
)
from flyday.auth.models import User
from flyday.backfill.candidates import assess_candidates
from flyday.backfill.cover import assign_cover
from flyday.backfill.gaps import find_active_gap
from flyday.backfill.shifts import combine_site_time
from flyday.database import db
from flyday.messaging.delivery import BATCH_SIZE, deliver_due_messages, record_failure
from flyday.messaging.whatsapp.errors import create_delivery_error
from flyday.sites.models import CrewMember, Site

ABSENT_NAME = "Bree Walsh"
NO_SHOW_NAME = "Zac Miller"
UNREACHABLE_NAME = "Hana Lee"
NO_REPLY_NAME = "Dev Patel"
PENDING_NAME = "Sam Carter"
NOT_ON_WHATSAPP_CODE = 131026


def seed_covered_no_show(request: AttendanceRequest, owner: User) -> None:
    mark_no_show(request, owner)
    gap = find_active_gap(request.member_id, request.date)
    if gap and (candidates := assess_candidates(gap).eligible):
        assign_cover(gap, db.session.get_one(CrewMember, candidates[0].member_id), owner)


def seed_attendance(site: Site, owner: User) -> None:
    """Needs the published roster and the crew's tickets. It commits."""
    seed_attendance_history(site)
    today = site.get_today()
    request_count = send_requests(site, today, get_rostered_shifts(site.id, today), actor=owner)
    for _ in range(0, request_count, BATCH_SIZE):
        deliver_due_messages()

    send_time = get_send_time(site, today)
    requests = list_requests(AttendanceRequest.site_id == site.id, AttendanceRequest.date == today)
    for index, request in enumerate(requests):
        name = request.member.name
        if name == PENDING_NAME:
            request.send_count = 2
            continue
        request.sent_at = send_time
        if name == UNREACHABLE_NAME and request.message:
            record_failure(request.message, create_delivery_error(NOT_ON_WHATSAPP_CODE))
        elif name == NO_REPLY_NAME:
            request.status = "noreply"
            request.reply_due_at = combine_site_time(site, today, CUTOFF_TIME)
        elif name == NO_SHOW_NAME:
            seed_covered_no_show(request, owner)
        else:
            answered_at = send_time + timedelta(minutes=2 + index * 37 % 170)
            answer_request(request, "no" if name == ABSENT_NAME else "yes", answered_at)
