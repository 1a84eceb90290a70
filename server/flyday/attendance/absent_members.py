from datetime import date
from uuid import UUID

from sqlalchemy import select

from flyday.attendance.models import ABSENT_STATUSES, AttendanceRequest
from flyday.database import db


def list_absences(site_id: UUID, start_date: date, end_date: date) -> set[tuple[UUID, date]]:
    """Return (member_id, date) for each No, no-show and sick day, both dates included."""
    statement = select(AttendanceRequest.member_id, AttendanceRequest.date).where(
        AttendanceRequest.site_id == site_id,
        AttendanceRequest.date.between(start_date, end_date),
        AttendanceRequest.status.in_(ABSENT_STATUSES),
    )
    return {(member_id, day) for member_id, day in db.session.execute(statement)}
