"""What became of each rostered shift, as one outcome code per member and day."""

from datetime import date
from typing import NamedTuple

from sqlalchemy import case, func, select

from flyday.attendance.models import AttendanceRequest
from flyday.attendance.roster_history import get_historical_day_codes
from flyday.database import db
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
    roster = get_historical_day_codes(access, start_date, end_date)
    members = db.session.execute(
        select(CrewMember.id, CrewMember.crew_name).where(
            match_members(CrewMember.id, roster.keys())
        )
    ).all()
    requests = db.session.execute(
        select(
            AttendanceRequest.member_id,
            func.array_agg(AttendanceRequest.date),
            func.array_agg(REQUEST_OUTCOME),
        )
        .where(
            AttendanceRequest.site_id == access.site.id,
            AttendanceRequest.date.between(start_date, end_date),
            REQUEST_OUTCOME != WORKED,
        )
        .group_by(AttendanceRequest.member_id)
    )
    request_outcomes = {
        member_id: dict(zip(dates, codes, strict=True)) for member_id, dates, codes in requests
    }

    rows = []
    for member_id, crew_name in members:
        outcomes = list(roster[member_id].translate(OUTCOMES_BY_DAY_CODE))
        for day, outcome in request_outcomes.get(member_id, {}).items():
            outcomes[(day - start_date).days] = outcome
        rows.append(OutcomeRow(crew_name, "".join(outcomes)))
    return rows
