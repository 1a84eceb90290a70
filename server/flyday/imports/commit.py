"""Writes an import. The caller holds the site lock and commits the transaction."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from flyday.bulk_writes import upsert_rows
from flyday.cell_text import clean_text, get_excerpt
from flyday.database import db
from flyday.errors import ApiError, FieldError
from flyday.imports.models import CrewImport
from flyday.imports.preview import ImportPlan, plan_import
from flyday.imports.rows import CrewRow
from flyday.imports.schemas import ImportCommitForm, ImportSwing
from flyday.imports.tables import Table
from flyday.imports.ticket_writes import save_tickets
from flyday.rosters.day_codes import expand_cycle
from flyday.rosters.presets import Preset, apply_presets
from flyday.rosters.quarters import get_quarter_start
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_site_change
from flyday.sites.models import CrewMember, Site
from flyday.sites.plans import require_member_capacity


def require_valid_rows(plan: ImportPlan, confirmed_skip_count: int) -> list[CrewRow]:
    if plan.mapping_errors:
        raise FieldError("mapping", plan.mapping_errors[0])
    valid_rows = [row for row in plan.rows if not row.errors]
    if len(plan.rows) - len(valid_rows) != confirmed_skip_count:
        raise ApiError(
            409,
            "skipped_rows_unconfirmed",
            "The rows with errors aren't the ones you agreed to skip. Check the preview again.",
        )
    if not valid_rows:
        raise FieldError("file", "Every row has an error, so there is nothing to import.")
    return valid_rows


def save_members(site: Site, plan: ImportPlan, rows: list[CrewRow]) -> None:
    current_parent_ids = {member.member_id: member.parent_id for member in plan.members}
    values = [
        {
            "id": row.member_id,
            "site_id": site.id,
            "name": row.name,
            "phone": row.phone,
            "role": row.role,
            "crew_name": row.crew_name,
            "parent_id": row.parent_id or current_parent_ids.get(row.member_id),
        }
        for row in rows
    ]
    upsert_rows(CrewMember, values, updated_columns=["name", "role", "crew_name", "parent_id"])


def build_preset(swing: ImportSwing, first_day: date) -> Preset:
    """Rotate a cycle that has its own anchor_date so that it starts on first_day."""
    cycle = swing.cycle_day_codes
    rotated_cycle = expand_cycle(cycle, swing.anchor_date or first_day, first_day, len(cycle))
    return Preset(rotated_cycle, anchor_date=first_day)


def save_presets(site: Site, rows: list[CrewRow]) -> None:
    """Apply each preset to the current quarter, or to its first day's quarter if that is later."""
    today = site.get_today()
    presets_by_quarter: defaultdict[date, dict[UUID, Preset]] = defaultdict(dict)
    for row in rows:
        if row.swing and row.first_day:
            presets = presets_by_quarter[get_quarter_start(max(today, row.first_day))]
            presets[row.member_id] = build_preset(row.swing, row.first_day)
    for quarter_start in sorted(presets_by_quarter):
        apply_presets(site.id, quarter_start, presets_by_quarter[quarter_start])


def describe_import(result: CrewImport, file_name: str) -> str:
    counts = {
        "added": result.added_count,
        "updated": result.updated_count,
        "given a swing": result.rostered_count,
        "skipped": result.skipped_count,
    }
    summary = ", ".join(f"{count:,} {label}" for label, count in counts.items() if count)
    return f"imported crew from {get_excerpt(clean_text(file_name))} ({summary})"


def commit_import(access: SiteAccess, table: Table, form: ImportCommitForm) -> CrewImport:
    site = access.site
    if earlier_result := db.session.get(CrewImport, (site.id, form.import_id)):
        return earlier_result

    plan = plan_import(site, table, form.mapping)
    rows = require_valid_rows(plan, form.skipped_row_count)
    result = CrewImport(
        site_id=site.id,
        id=form.import_id,
        added_count=sum(not row.is_update for row in rows),
        updated_count=sum(row.is_update for row in rows),
        skipped_count=form.skipped_row_count,
        rostered_count=sum(row.swing is not None for row in rows),
    )
    require_member_capacity(site, result.added_count)

    save_members(site, plan, rows)
    save_tickets(site.id, rows)
    save_presets(site, rows)
    db.session.add(result)
    action = describe_import(result, form.file.filename or "a file")
    record_site_change(access, "import", action, [row.member_id for row in rows])
    return result
