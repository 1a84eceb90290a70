"""Three months of past requests and gaps, for the absence report."""

from datetime import date, timedelta
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy import insert

from flyday.attendance.models import AttendanceRequest
from flyday.attendance.requests import CUTOFF_TIME, get_send_time
from flyday.backfill.models import Gap
from flyday.backfill.shifts import SHIFT_TYPES_BY_DAY_CODE, combine_site_time, get_closing_time
from flyday.database import db
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.rosters.quarters import ONE_DAY
from flyday.schemas import ShiftType
from flyday.sites.models import Site

HISTORY_DAY_COUNT = 90
FILLED_GAP_SHARE = 0.8
OUTCOME_WEIGHTS = {"yes": 92, "noreply": 4, "no": 2, "sick": 1.3, "noshow": 0.7}
# (status, answer, answer_source)
REQUEST_STATES_BY_OUTCOME = {
    "yes": ("yes", "yes", "whatsapp"),
    "noreply": ("noreply", None, None),
    "no": ("no", "no", "whatsapp"),
    "sick": ("no", "no", "sick"),
    "noshow": ("noshow", None, None),
}

Row = dict[str, Any]


def build_request_row(
    random: Random, site: Site, member_id: UUID, day: date, shift_type: ShiftType, outcome: str
) -> Row:
    status, answer, answer_source = REQUEST_STATES_BY_OUTCOME[outcome]
    sent_at = get_send_time(site, day)
    return {
        "site_id": site.id,
        "member_id": member_id,
        "date": day,
        "shift_type": shift_type,
        "status": status,
        "send_count": 1,
        "sent_at": sent_at,
        "reply_due_at": combine_site_time(site, day, CUTOFF_TIME),
        "closes_at": get_closing_time(site, day, shift_type),
        "answer": answer,
        "answer_source": answer_source,
        "answered_at": sent_at + timedelta(minutes=random.randint(1, 200)) if answer else None,
    }


def build_gap_row(random: Random, request_row: Row, reason: str, cover_id: UUID | None) -> Row:
    opened_at = request_row["answered_at"] or request_row["reply_due_at"] + timedelta(minutes=40)
    return {
        **{key: request_row[key] for key in ("site_id", "member_id", "date", "shift_type")},
        "reason": reason,
        "status": "filled" if cover_id else "open",
        "opened_at": opened_at,
        "filled_at": opened_at + timedelta(minutes=random.randint(6, 150)) if cover_id else None,
        "cover_member_id": cover_id,
        "offers_close_at": request_row["closes_at"],
    }


def seed_attendance_history(site: Site) -> None:
    random = Random(1)
    today = site.get_today()
    start_date = today - timedelta(days=HISTORY_DAY_COUNT)
    roster = get_effective_day_codes(site.id, start_date, today - ONE_DAY)
    request_rows, gap_rows = [], []
    for day_index in range(HISTORY_DAY_COUNT):
        day = start_date + timedelta(days=day_index)
        off_ids = [member_id for member_id, codes in roster.items() if codes[day_index] == "O"]
        for member_id, day_codes in roster.items():
            shift_type = SHIFT_TYPES_BY_DAY_CODE.get(day_codes[day_index])
            if shift_type is None:
                continue
            [outcome] = random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
            request_row = build_request_row(random, site, member_id, day, shift_type, outcome)
            request_rows.append(request_row)
            if outcome in ("no", "sick", "noshow"):
                cover_id = off_ids.pop() if off_ids and random.random() < FILLED_GAP_SHARE else None
                gap_rows.append(build_gap_row(random, request_row, outcome, cover_id))
    # Without render_nulls, rows with different null columns go in separate statements.
    db.session.execute(insert(AttendanceRequest).execution_options(render_nulls=True), request_rows)
    db.session.execute(insert(Gap).execution_options(render_nulls=True), gap_rows)
