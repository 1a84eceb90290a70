"""Writes to a quarter's draft. The caller holds the site lock."""

from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert

from flyday.bulk_writes import upsert_rows
from flyday.database import db
from flyday.realtime import emit_site_event
from flyday.rosters.models import RosterRow, RosterVersion, revision_sequence
from flyday.rosters.versions import build_day_codes_column, find_working_version


def save_rows(draft: RosterVersion, rows: Sequence[Mapping[str, object]]) -> None:
    """Upsert rows, which all hold member_id, day_codes and the same other columns."""
    upsert_rows(RosterRow, [{"version_id": draft.id, **row} for row in rows], list(rows[0]))


def copy_rows(source: RosterVersion, draft: RosterVersion) -> None:
    """Fill an empty draft from source, continuing its presets if it is of an earlier quarter."""
    column_names = ["member_id", "anchor_date", "cycle_day_codes", "name", "role", "crew_name"]
    source_rows = select(
        literal(draft.id),
        build_day_codes_column(source, draft.quarter_start),
        *(RosterRow.__table__.c[name] for name in column_names),
    ).where(RosterRow.version_id == source.id)
    db.session.execute(
        insert(RosterRow).from_select(["version_id", "day_codes", *column_names], source_rows)
    )


def open_draft(site_id: UUID, quarter_start: date) -> RosterVersion:
    """Return the quarter's draft with a new revision, creating it from what the grid shows."""
    revision = db.session.execute(select(revision_sequence.next_value())).scalar_one()
    emit_site_event("roster:update", site_id, quarter_start=quarter_start, revision=revision)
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
