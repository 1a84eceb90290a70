"""What became of each rostered shift, as one outcome code per member and day."""

from datetime import date
from typing import NamedTuple

from sqlalchemy import case, func, select

from flyday.attendance.models import AttendanceRequest
from flyday.database import db
from flyday.rosters.day_codes import clear_days_from
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember

# A space, so that str.split separates swings.
NO_SHIFT = " "
WORKED = "w"
SAID_NO = "n"
NO_SHOW = "x"
NO_REPLY = "r"
SICK = "s"

OUTCOMES_BY_DAY_CODE = str.maketrans(
    {"D": WORKED, "N": WORKED, "S": SICK} | dict.fromkeys("OTL-", NO_SHIFT)
)
REQUEST_OUTCOME = case(
    (AttendanceRequest.status == "noshow", NO_SHOW),
    (AttendanceRequest.answer_source == "sick", SICK),
    (AttendanceRequest.status == "no", SAID_NO),
    (AttendanceRequest.status == "noreply", NO_REPLY),
    else_=WORKED,
)


class OutcomeRow(NamedTuple):
    crew_name: str
    outcomes: str


def load_outcome_rows(access: SiteAccess, start_date: date, end_date: date) -> list[OutcomeRow]:
    """Return a row per visible member. An archived member has no shifts from that day on."""
    site = access.site
    members = db.session.execute(
        select(CrewMember.id, CrewMember.crew_name, CrewMember.archived_at).where(
            CrewMember.site_id == site.id, match_members(CrewMember.id, access.visible_member_ids)
        )
    ).all()
    member_ids = [member.id for member in members]
    roster = get_effective_day_codes(site.id, start_date, end_date, member_ids)
    requests = db.session.execute(
        select(
            AttendanceRequest.member_id,
            func.array_agg(AttendanceRequest.date),
            func.array_agg(REQUEST_OUTCOME),
        )
        .where(
            AttendanceRequest.site_id == site.id,
            AttendanceRequest.date.between(start_date, end_date),
            match_members(AttendanceRequest.member_id, access.visible_member_ids),
            REQUEST_OUTCOME != WORKED,
        )
        .group_by(AttendanceRequest.member_id)
    )
    request_outcomes = {
        member_id: dict(zip(dates, codes, strict=True)) for member_id, dates, codes in requests
    }

    rows = []
    for member_id, crew_name, archived_at in members:
        day_codes = roster[member_id]
        if archived_at:
            archive_index = (site.get_local_date(archived_at) - start_date).days
            day_codes = clear_days_from(day_codes, archive_index)
        outcomes = list(day_codes.translate(OUTCOMES_BY_DAY_CODE))
        for day, outcome in request_outcomes.get(member_id, {}).items():
            outcomes[(day - start_date).days] = outcome
        rows.append(OutcomeRow(crew_name, "".join(outcomes)))
    return rows
