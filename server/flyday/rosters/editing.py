"""A user's changes to a quarter's draft, each with its audit line. The caller holds the lock."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select

from flyday.database import db
from flyday.errors import ApiError, FieldError, ForbiddenError, NotFoundError
from flyday.formatting import format_count, format_date_range
from flyday.realtime import emit_site_event
from flyday.rosters.day_codes import (
    LABELS_BY_DAY_CODE,
    ON_DAY_CODES,
    replace_range,
)
from flyday.rosters.diff import count_changed_cells, list_changed_dates
from flyday.rosters.drafts import copy_rows, open_draft, save_rows
from flyday.rosters.models import RosterRow, RosterVersion
from flyday.rosters.overrides import get_active_overrides, read_overrides
from flyday.rosters.presets import Preset, apply_presets
from flyday.rosters.quarters import format_quarter, get_quarter_end, get_quarter_start
from flyday.rosters.rows import RowChange
from flyday.rosters.schemas import RosterEdit
from flyday.rosters.versions import find_working_version, read_planned_day_codes
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_user_action
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember


class RevisionChange(NamedTuple):
    from_revision: int
    to_revision: int


def get_editable_member_names(access: SiteAccess, member_ids: set[UUID]) -> dict[UUID, str]:
    """Return names by id, refusing the request unless access may edit all of member_ids."""
    if not all(map(access.can_see_member, member_ids)):
        raise ForbiddenError("You can only change the roster for your own crew.")
    rows = db.session.execute(
        select(CrewMember.id, CrewMember.name)
        .filter_by(site_id=access.site.id, archived_at=None)
        .where(match_members(CrewMember.id, member_ids))
    ).all()
    if len(rows) < len(member_ids):
        raise NotFoundError("Someone in that change is no longer on this site.")
    return dict(rows)


def describe_draft(draft: RosterVersion) -> str:
    return f"draft {draft.number} for {format_quarter(draft.quarter_start)}"


def describe_row_changes(quarter_start: date, row_changes: list[RowChange]) -> str:
    cell_count_text = format_count(count_changed_cells(row_changes), "cell")
    if len(row_changes) > 1:
        return f"changed {cell_count_text} for {len(row_changes):,} people"

    [row] = row_changes
    dates = list_changed_dates(quarter_start, row.from_day_codes, row.to_day_codes)
    date_range = format_date_range(dates[0], dates[-1])
    first_index, last_index = (dates[0] - quarter_start).days, (dates[-1] - quarter_start).days
    new_day_codes = set(row.to_day_codes[first_index : last_index + 1])
    if len(new_day_codes) > 1:
        return f"changed {cell_count_text} for {row.name} on {date_range}"
    return f"set {row.name} to {LABELS_BY_DAY_CODE[new_day_codes.pop()]} on {date_range}"


def edit_draft(access: SiteAccess, quarter_start: date, edits: list[RosterEdit]) -> RevisionChange:
    """Merge edits into the draft in order. A batch that changes no cell writes nothing."""
    site_id = access.site.id
    names = get_editable_member_names(access, {edit.member_id for edit in edits})
    version = find_working_version(site_id, quarter_start)
    from_revision = version.revision if version else 0
    old_day_codes = read_planned_day_codes(version, quarter_start, names)
    overrides = read_overrides(site_id, quarter_start, get_quarter_end(quarter_start), names)

    new_day_codes = dict(old_day_codes)
    for edit in edits:
        day_codes = new_day_codes[edit.member_id]
        start_index = (edit.start_date - quarter_start).days
        if start_index < 0 or start_index + len(edit.day_codes) > len(day_codes):
            raise FieldError("edits", f"Those days are outside {format_quarter(quarter_start)}.")
        overridden_indexes = get_active_overrides(day_codes, overrides.get(edit.member_id, []))
        new_day_codes[edit.member_id] = replace_range(
            day_codes, start_index, edit.day_codes, overridden_indexes
        )

    row_changes = [
        RowChange(member_id, name, old_day_codes[member_id], new_day_codes[member_id])
        for member_id, name in names.items()
        if old_day_codes[member_id] != new_day_codes[member_id]
    ]
    if not row_changes:
        return RevisionChange(from_revision, from_revision)
    draft = open_draft(site_id, quarter_start)
    save_rows(
        draft, [{"member_id": row.member_id, "day_codes": row.to_day_codes} for row in row_changes]
    )
    action = f"{describe_row_changes(quarter_start, row_changes)} in {describe_draft(draft)}"
    record_user_action(access, "edit", action, [row.member_id for row in row_changes])
    return RevisionChange(from_revision, draft.revision)


def apply_preset_to_members(
    access: SiteAccess, quarter_start: date, member_ids: list[UUID], preset: Preset
) -> None:
    if preset.start_date and get_quarter_start(preset.start_date) != quarter_start:
        raise FieldError("startDate", f"Pick a date in {format_quarter(quarter_start)}.")
    names = get_editable_member_names(access, set(member_ids))
    apply_presets(access.site.id, quarter_start, dict.fromkeys(names, preset))

    on_day_count = sum(map(preset.cycle_day_codes.count, ON_DAY_CODES))
    swing = f"{on_day_count} on, {len(preset.cycle_day_codes) - on_day_count} off"
    people = names[member_ids[0]] if len(names) == 1 else f"{len(names):,} people"
    action = f"applied {swing} to {people} for {format_quarter(quarter_start)}"
    if preset.start_date:
        action += f", from {format_date_range(preset.start_date, preset.start_date)}"
    record_user_action(access, "edit", action, names)


def discard_draft(access: SiteAccess, quarter_start: date) -> None:
    draft = db.session.scalar(
        delete(RosterVersion)
        .filter_by(site_id=access.site.id, quarter_start=quarter_start, status="draft")
        .returning(RosterVersion)
    )
    if draft is None:
        raise ApiError(409, "no_draft", "That draft has already been published or discarded.")
    record_user_action(access, "edit", f"discarded {describe_draft(draft)}")
    emit_site_event("roster:update", access.site.id, quarter_start=quarter_start)


def restore_version(access: SiteAccess, version: RosterVersion) -> None:
    """Make the quarter's draft a copy of version, replacing any unpublished edits."""
    draft = open_draft(access.site.id, version.quarter_start)
    db.session.execute(delete(RosterRow).filter_by(version_id=draft.id))
    copy_rows(version, draft)
    record_user_action(
        access, "edit", f"started {describe_draft(draft)} from version {version.number}"
    )
