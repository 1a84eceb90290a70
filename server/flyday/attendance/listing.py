from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from flyday.attendance.models import AttendanceRequest
from flyday.attendance.roster_history import get_historical_day_codes
from flyday.attendance.schemas import (
    AttendanceEntryResponse,
    AttendanceRequestResponse,
    AttendanceResponse,
    GapLinkResponse,
)
from flyday.backfill.models import Gap
from flyday.backfill.shifts import SHIFT_TYPES_BY_DAY_CODE
from flyday.database import db
from flyday.messaging.models import OutboxMessage
from flyday.messaging.outbox import has_message_channel
from flyday.rosters.quarters import get_quarter_start
from flyday.rosters.versions import find_published_version
from flyday.schemas import ShiftType
from flyday.sites.access import SiteAccess
from flyday.sites.models import CrewMember

GapLinks = dict[UUID, GapLinkResponse]


def read_requests(
    site_id: UUID, day: date
) -> tuple[dict[UUID, AttendanceRequestResponse], dict[UUID, ShiftType]]:
    """Return the day's requests and their shifts, both by member id."""
    rows = db.session.execute(
        select(
            AttendanceRequest.member_id,
            AttendanceRequest.shift_type,
            AttendanceRequest.status,
            AttendanceRequest.send_count,
            AttendanceRequest.sent_at,
            AttendanceRequest.reply_due_at,
            AttendanceRequest.answer,
            AttendanceRequest.answer_source,
            AttendanceRequest.answered_at,
            OutboxMessage.failure_cause,
        )
        .outerjoin(AttendanceRequest.message)
        .where(AttendanceRequest.site_id == site_id, AttendanceRequest.date == day)
    ).mappings()
    requests, shift_types = {}, {}
    for row in rows.all():
        values = dict(row)
        requests[values["member_id"]] = AttendanceRequestResponse.model_validate(values)
        shift_types[values["member_id"]] = values["shift_type"]
    return requests, shift_types


def read_gap_links(site_id: UUID, day: date, names: dict[UUID, str]) -> tuple[GapLinks, GapLinks]:
    """Return links by absent member id and by covering member id."""
    rows = db.session.execute(
        select(Gap.id, Gap.member_id, Gap.cover_member_id).where(
            Gap.site_id == site_id, Gap.date == day, Gap.status.in_(["open", "filled"])
        )
    )
    own_gaps, covered_gaps = {}, {}
    for gap_id, member_id, cover_id in rows:
        cover_name = names.get(cover_id) if cover_id else None
        own_gaps[member_id] = GapLinkResponse(
            gap_id=gap_id, is_filled=cover_id is not None, other_member_name=cover_name
        )
        if cover_id:
            covered_gaps[cover_id] = GapLinkResponse(
                gap_id=gap_id, is_filled=True, other_member_name=names.get(member_id)
            )
    return own_gaps, covered_gaps


def list_attendance(access: SiteAccess, day: date) -> AttendanceResponse:
    site_id = access.site.id
    roster = get_historical_day_codes(access, day, day)
    members = db.session.execute(
        select(
            CrewMember.id,
            CrewMember.name,
            CrewMember.phone,
            CrewMember.role,
            CrewMember.crew_name,
            CrewMember.archived_at,
        )
        .filter_by(site_id=site_id)
        .order_by(func.lower(CrewMember.name), CrewMember.id)
    ).all()
    requests, request_shift_types = read_requests(site_id, day)
    # A sick member is S in the effective roster, so only their request still has the shift.
    shift_types = request_shift_types | {
        member_id: SHIFT_TYPES_BY_DAY_CODE[day_code]
        for member_id, day_code in roster.items()
        if day_code in SHIFT_TYPES_BY_DAY_CODE
    }
    names = {member_id: name for member_id, name, *_ in members if member_id in roster}
    own_gaps, covered_gaps = read_gap_links(site_id, day, names)
    return AttendanceResponse(
        date=day,
        is_published=find_published_version(site_id, get_quarter_start(day)) is not None,
        has_message_channel=has_message_channel(),
        entries=[
            AttendanceEntryResponse(
                member_id=member_id,
                name=name,
                phone=phone,
                role=role,
                crew_name=crew_name,
                is_archived=archived_at is not None,
                shift_type=shift_types[member_id],
                request=requests.get(member_id),
                own_gap=own_gaps.get(member_id),
                covered_gap=covered_gaps.get(member_id),
            )
            for member_id, name, phone, role, crew_name, archived_at in members
            if member_id in shift_types and member_id in roster
        ],
    )
