"""Writes to a quarter's draft. The caller holds the site lock."""

from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from flyday.database import db
from flyday.realtime import emit_site_event
from flyday.rosters.day_codes import DayCodesByMember, build_empty_quarter
from flyday.rosters.models import RosterRow, RosterVersion, revision_sequence
from flyday.rosters.versions import find_working_version, read_planned_day_codes


def save_rows(
    draft: RosterVersion, day_codes: DayCodesByMember, **other_columns: list[str] | list[date]
) -> None:
    """Upsert rows in one statement. Each list in other_columns follows the order of day_codes."""
    columns = {"member_id": list(day_codes), "day_codes": list(day_codes.values()), **other_columns}
    values = [
        func.unnest(literal(column_values, ARRAY(RosterRow.__table__.c[name].type)))
        for name, column_values in columns.items()
    ]
    statement = insert(RosterRow).from_select(
        ["version_id", *columns], select(literal(draft.id), *values)
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["version_id", "member_id"],
            set_={name: statement.excluded[name] for name in ("day_codes", *other_columns)},
        )
    )


def copy_rows(source: RosterVersion, draft: RosterVersion) -> None:
    """Fill an empty draft from source, continuing its presets if it is of an earlier quarter."""
    is_same_quarter = source.quarter_start == draft.quarter_start
    source_rows = select(
        literal(draft.id),
        RosterRow.member_id,
        RosterRow.day_codes
        if is_same_quarter
        else literal(build_empty_quarter(draft.quarter_start)),
        RosterRow.anchor_date,
        RosterRow.cycle_day_codes,
    ).where(RosterRow.version_id == source.id)
    db.session.execute(
        insert(RosterRow).from_select(
            ["version_id", "member_id", "day_codes", "anchor_date", "cycle_day_codes"], source_rows
        )
    )
    if not is_same_quarter:
        save_rows(draft, read_planned_day_codes(source, draft.quarter_start))


def open_draft(site_id: UUID, quarter_start: date) -> RosterVersion:
    """Return the quarter's draft with a new revision, creating it from what the grid shows."""
    emit_site_event("roster:update", site_id, quarter_start=quarter_start)
    revision = db.session.execute(select(revision_sequence.next_value())).scalar_one()
    source = find_working_version(site_id, quarter_start)
    number = 1
    if source and source.quarter_start == quarter_start:
        if source.status == "draft":
            source.revision = revision
            return source
        number = source.number + 1

    draft = RosterVersion(
        site_id=site_id, quarter_start=quarter_start, number=number, revision=revision
    )
    db.session.add(draft)
    db.session.flush()
    if source:
        copy_rows(source, draft)
    return draft
