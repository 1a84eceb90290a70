"""The worker's pattern, in phase with their crew's roster, with a few edits and a share link."""

from datetime import date, timedelta

from dev.seed.rosters import CYCLE_DAY_CODES, get_crew_anchor_date
from flyday.auth.models import User
from flyday.planner.mutations import save_records
from flyday.planner.record_schemas import DayEntryData, PatternBlock, PatternData
from flyday.sharing.links import create_link, lock_share_settings

BLANK_ENTRY = {"type": None, "shift_type": None, "hours": None, "note": None}
# Keyed by the number of days after the first day of the current swing.
ENTRY_FIELDS_BY_DAY_OFFSET: dict[int, dict[str, object]] = {
    -7: {"type": "on", "shift_type": "night", "hours": 12, "note": "Stayed on for the shutdown"},
    -6: {"type": "travel"},
    3: {"type": "sick", "note": "Saw the site medic"},
    17: {"note": "Mia's birthday"},
    **{day_offset: {"type": "leave"} for day_offset in range(105, 119)},
    119: {"type": "off"},
}


def build_pattern(
    block: PatternBlock, cycle_day_codes: str, anchor_date: date, effective_from_date: date
) -> PatternData:
    return PatternData(
        kind="swing",
        on_days=block.on_days,
        off_days=block.off_days,
        weekdays=None,
        blocks=[block],
        travel_on_first_off_day="T" in cycle_day_codes,
        travel_on_last_off_day=False,
        anchor_date=anchor_date,
        effective_from_date=effective_from_date,
        cycle_day_codes=cycle_day_codes,
    )


def seed_swing(worker: User, today: date) -> None:
    anchor_date = get_crew_anchor_date(today)
    previous_job_start_date = date(today.year - 2, 1, 1)
    patterns = [
        build_pattern(
            PatternBlock(on_days=8, off_days=6, shift_mode="days"),
            "DDDDDDDDOOOOOO",
            anchor_date=previous_job_start_date,
            effective_from_date=previous_job_start_date,
        ),
        build_pattern(
            PatternBlock(on_days=14, off_days=7, shift_mode="daysThenNights"),
            CYCLE_DAY_CODES,
            anchor_date=anchor_date,
            effective_from_date=date(today.year - 1, 1, 1),
        ),
    ]
    save_records(worker.id, {str(pattern.effective_from_date): pattern for pattern in patterns})
    entries = {
        str(anchor_date + timedelta(days=day_offset)): DayEntryData.model_validate(
            BLANK_ENTRY | fields
        )
        for day_offset, fields in ENTRY_FIELDS_BY_DAY_OFFSET.items()
    }
    save_records(worker.id, entries)
    create_link(lock_share_settings(worker.id))
