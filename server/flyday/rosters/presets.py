"""Fills rows from a repeating cycle. The caller holds the site lock and audits the change."""

import re
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from flyday.database import db
from flyday.rosters.day_codes import (
    ABSENCE_DAY_CODES,
    NOT_ROSTERED,
    expand_cycle,
    replace_range,
)
from flyday.rosters.drafts import open_draft, save_rows
from flyday.rosters.models import RosterVersion
from flyday.rosters.overrides import OverrideCell, get_active_overrides, read_overrides
from flyday.rosters.quarters import get_quarter_end
from flyday.rosters.versions import find_working_version, read_planned_day_codes

ABSENCE_PATTERN = re.compile(f"[{ABSENCE_DAY_CODES}]")


@dataclass(frozen=True)
class Preset:
    cycle_day_codes: str
    anchor_date: date
    # None fills an empty row from the start of the quarter, and any other from anchor_date.
    start_date: date | None = None


def is_row_empty(day_codes: str) -> bool:
    return not day_codes.strip(NOT_ROSTERED + ABSENCE_DAY_CODES)


def fill_row(
    day_codes: str, quarter_start: date, preset: Preset, override_cells: list[OverrideCell]
) -> str:
    """Return day_codes with preset applied, except on leave, sick and overridden days."""
    default_start_date = quarter_start if is_row_empty(day_codes) else preset.anchor_date
    start_index = max(0, ((preset.start_date or default_start_date) - quarter_start).days)
    preset_day_codes = expand_cycle(
        preset.cycle_day_codes, preset.anchor_date, quarter_start, len(day_codes)
    )
    skipped_indexes = {match.start() for match in ABSENCE_PATTERN.finditer(day_codes)}
    skipped_indexes.update(get_active_overrides(day_codes, override_cells))
    return replace_range(day_codes, start_index, preset_day_codes[start_index:], skipped_indexes)


def write_presets(site_id: UUID, quarter_start: date, presets: dict[UUID, Preset]) -> None:
    if not presets:
        return
    draft = open_draft(site_id, quarter_start)
    stored = read_planned_day_codes(draft, quarter_start, presets)
    overrides = read_overrides(site_id, quarter_start, get_quarter_end(quarter_start), presets)
    rows = [
        {
            "member_id": member_id,
            "day_codes": fill_row(
                stored[member_id], quarter_start, preset, overrides.get(member_id, [])
            ),
            "anchor_date": preset.anchor_date,
            "cycle_day_codes": preset.cycle_day_codes,
        }
        for member_id, preset in presets.items()
    ]
    save_rows(draft, rows)


def apply_presets(site_id: UUID, quarter_start: date, presets: dict[UUID, Preset]) -> None:
    """Apply each member's preset to the quarter's draft.

    A later quarter that is already stored continues the preset only where the member's row is
    empty, so days that were planned there are kept.
    """
    write_presets(site_id, quarter_start, presets)
    later_quarter_starts = db.session.scalars(
        select(RosterVersion.quarter_start)
        .where(RosterVersion.site_id == site_id, RosterVersion.quarter_start > quarter_start)
        .distinct()
    )
    for later_start in later_quarter_starts.all():
        version = find_working_version(site_id, later_start)
        stored = read_planned_day_codes(version, later_start, presets)
        continued_presets = {
            member_id: preset
            for member_id, preset in presets.items()
            if is_row_empty(stored[member_id])
        }
        write_presets(site_id, later_start, continued_presets)
