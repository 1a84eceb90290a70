"""Works out what an import would do, without writing."""

from dataclasses import dataclass
from uuid import UUID

from openpyxl.utils import get_column_letter

from flyday.cell_text import get_excerpt
from flyday.cooperation import iterate_cooperatively
from flyday.imports.limits import MAX_SCANNED_ROW_NUMBER
from flyday.imports.mapping import guess_mapping, list_mapping_errors, list_swing_labels
from flyday.imports.parents import resolve_parents
from flyday.imports.rows import CrewRow, parse_crew_row
from flyday.imports.schemas import (
    ImportColumnResponse,
    ImportMapping,
    ImportPreviewResponse,
    ImportRowResponse,
)
from flyday.imports.site_members import SiteMember, load_site_members, match_phones, unify_spellings
from flyday.imports.tables import Table
from flyday.sites.models import Site
from flyday.sites.ticket_types import list_ticket_types

COLUMN_SAMPLE_COUNT = 3
UNSCANNED_ROWS_NOTICE = (
    f"This sheet carries on after a long run of empty rows. Nothing below row "
    f"{MAX_SCANNED_ROW_NUMBER:,} was read."
)


@dataclass(frozen=True)
class ImportPlan:
    mapping: ImportMapping
    mapping_errors: list[str]
    members: list[SiteMember]
    rows: list[CrewRow]


def plan_import(site: Site, table: Table, mapping: ImportMapping | None) -> ImportPlan:
    if mapping is None:
        ticket_names = [ticket_type.name for ticket_type in list_ticket_types(site.id)]
        mapping = guess_mapping(table, ticket_names)
    if mapping_errors := list_mapping_errors(table, mapping):
        return ImportPlan(mapping, mapping_errors, members=[], rows=[])

    today = site.get_today()
    rows = [
        parse_crew_row(sheet_row, mapping, site.country, today)
        for sheet_row in iterate_cooperatively(table.rows)
    ]
    members = load_site_members(site.id)
    match_phones(rows, members, mapping.updates_existing_crew)
    unify_spellings(rows, members)
    resolve_parents(rows, members, site.country)
    return ImportPlan(mapping, mapping_errors, members, rows)


def build_column_response(table: Table, column_index: int) -> ImportColumnResponse:
    samples = table.list_column_values(column_index)[:COLUMN_SAMPLE_COUNT]
    return ImportColumnResponse(
        letter=get_column_letter(column_index + 1),
        header=get_excerpt(table.headers[column_index]),
        samples=list(map(get_excerpt, samples)),
    )


def build_row_response(row: CrewRow, names_by_id: dict[UUID, str]) -> ImportRowResponse:
    expiry_dates = dict.fromkeys(row.assumed_tickets) | {
        name: cell.expiry_date for name, cell in row.ticket_cells.items() if cell.is_held
    }
    return ImportRowResponse(
        row_number=row.number,
        name=row.name,
        phone=row.phone,
        role=row.role,
        crew_name=row.crew_name,
        parent_name=names_by_id[row.parent_id] if row.parent_id else None,
        required_tickets=row.required_tickets,
        held_tickets=expiry_dates,
        swing_label=get_excerpt(row.swing.label) if row.swing else None,
        first_day=row.first_day,
        is_update=row.is_update,
        errors=row.errors,
    )


def build_preview(site: Site, table: Table, mapping: ImportMapping | None) -> ImportPreviewResponse:
    plan = plan_import(site, table, mapping)
    people: list[SiteMember | CrewRow] = [*plan.members, *plan.rows]
    names_by_id = {person.member_id: person.name for person in people}
    column_indexes = iterate_cooperatively(range(len(table.headers)))
    return ImportPreviewResponse(
        sheet_name=table.sheet.name,
        sheet_names=table.sheet.workbook_sheet_names,
        columns=[build_column_response(table, index) for index in column_indexes],
        mapping=plan.mapping,
        swing_labels=list_swing_labels(table, plan.mapping),
        mapping_errors=plan.mapping_errors,
        notice=UNSCANNED_ROWS_NOTICE if table.sheet.has_unscanned_rows else None,
        row_count=len(table.rows),
        rows=[build_row_response(row, names_by_id) for row in iterate_cooperatively(plan.rows)],
    )
