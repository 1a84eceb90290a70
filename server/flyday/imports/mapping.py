"""Guesses and validates the mapping from a table's columns to import fields."""

import re
from collections import Counter
from collections.abc import Container, Iterable

from flyday.cell_text import is_blank, quote_text
from flyday.cooperation import iterate_cooperatively
from flyday.imports.dates import is_only_day_first, is_only_month_first
from flyday.imports.headers import find_field_columns, get_header_key
from flyday.imports.limits import MAX_SWING_LABEL_COUNT
from flyday.imports.schemas import ImportColumnMapping, ImportField, ImportMapping
from flyday.imports.tables import Table
from flyday.imports.ticket_cells import is_ticket_cell, split_ticket_names
from flyday.schemas import MAX_NAME_LENGTH
from flyday.sites.ticket_types import normalize_ticket_name

FIELD_LABELS: dict[ImportField, str] = {
    "name": "Name",
    "firstName": "First name",
    "lastName": "Last name",
    "phone": "Mobile",
    "role": "Role",
    "crew": "Crew",
    "parent": "Reports to",
    "tickets": "Required tickets",
    "swing": "Swing",
    "firstDay": "First day",
}
NAME_PART_FIELDS: tuple[ImportField, ...] = ("firstName", "lastName")
TICKET_SAMPLE_COUNT = 20

EXPIRY_SUFFIX_PATTERN = re.compile(r"(?: -)?[ _]\(?exp(?:iry|ires)?(?:[ _]date)?\)?$", re.I)
TICKET_HEADER_PATTERN = re.compile(
    r"(ticket|licen[cs]e|white ?card|medical|induction|first ?aid|heights|confined ?space"
    r"|standard ?11|cpr|bosiet|msic|hrwl?)$",
    re.I,
)


def list_column_indexes(mapping: ImportMapping, *fields: ImportField) -> list[int]:
    return [index for index, column in enumerate(mapping.columns) if column.field in fields]


def guess_field_columns(headers: list[str]) -> dict[ImportField, int]:
    column_indexes = find_field_columns(headers)
    if "name" in column_indexes and "firstName" in column_indexes:
        del column_indexes["firstName"]
        column_indexes.pop("lastName", None)
    elif "name" in column_indexes and "lastName" in column_indexes:
        column_indexes["firstName"] = column_indexes.pop("name")

    # Without a swing column, a start date is usually the start of employment.
    header_keys = [get_header_key(header) for header in headers]
    if "swing" in column_indexes and "startdate" in header_keys:
        column_indexes.setdefault("firstDay", header_keys.index("startdate"))
    if "firstDay" not in column_indexes:
        column_indexes.pop("swing", None)
    return column_indexes


def index_ticket_names(
    table: Table, tickets_column_index: int | None, site_ticket_names: Iterable[str]
) -> dict[str, str]:
    """Return the spelling that the site, or else the tickets column, uses for each name key."""
    names_by_key = {normalize_ticket_name(name): name for name in site_ticket_names}
    if tickets_column_index is not None:
        for cell in iterate_cooperatively(table.list_column_values(tickets_column_index)):
            for name in split_ticket_names(cell):
                names_by_key.setdefault(normalize_ticket_name(name), name)
    return names_by_key


def is_ticket_column(table: Table, column_index: int, known_ticket_keys: Container[str]) -> bool:
    header = table.headers[column_index]
    if EXPIRY_SUFFIX_PATTERN.search(header) or normalize_ticket_name(header) in known_ticket_keys:
        return True
    return bool(TICKET_HEADER_PATTERN.search(header)) and any(
        map(is_ticket_cell, table.list_column_values(column_index)[:TICKET_SAMPLE_COUNT])
    )


def guess_mapping(table: Table, site_ticket_names: Iterable[str]) -> ImportMapping:
    column_indexes = guess_field_columns(table.headers)
    fields_by_index = {index: field for field, index in column_indexes.items()}
    names_by_key = index_ticket_names(table, column_indexes.get("tickets"), site_ticket_names)

    def guess_field(column_index: int) -> ImportField:
        if column_index in fields_by_index:
            return fields_by_index[column_index]
        return "ticketExpiry" if is_ticket_column(table, column_index, names_by_key) else "ignore"

    def guess_ticket_name(header: str) -> str:
        name = EXPIRY_SUFFIX_PATTERN.sub("", header)
        return names_by_key.get(normalize_ticket_name(name), name)[:MAX_NAME_LENGTH]

    columns = [
        ImportColumnMapping(field=guess_field(column_index), ticket_name=guess_ticket_name(header))
        for column_index, header in enumerate(table.headers)
    ]
    return ImportMapping(
        columns=columns, swings=[], holds_required_tickets=False, updates_existing_crew=False
    )


def list_swing_labels(table: Table, mapping: ImportMapping) -> list[str]:
    labels = [
        label
        for column_index in list_column_indexes(mapping, "swing")[:1]
        for label in table.list_column_values(column_index)
        if not is_blank(label)
    ]
    return labels[:MAX_SWING_LABEL_COUNT]


def list_field_errors(mapping: ImportMapping) -> list[str]:
    counts = Counter(column.field for column in mapping.columns)
    required_fields: list[ImportField] = ["phone", "role", "crew"]
    if not any(counts[field] for field in NAME_PART_FIELDS):
        required_fields.insert(0, "name")

    errors = [
        f"Choose the column that holds {FIELD_LABELS[field]}."
        for field in required_fields
        if not counts[field]
    ]
    errors += [
        f"More than one column is set to {label}. Keep just one."
        for field, label in FIELD_LABELS.items()
        if counts[field] > 1
    ]
    if counts["swing"] and not counts["firstDay"]:
        errors.append("Swing needs a First day column. Choose one, or leave Swing out.")
    if any(column.field == "ticketExpiry" and not column.ticket_name for column in mapping.columns):
        errors.append("Give each ticket column a ticket name.")
    return errors


def list_date_order_errors(table: Table, mapping: ImportMapping) -> list[str]:
    """Refuse a file whose dates are month-first, in which 3/4/2027 would be misread silently."""
    column_indexes = list_column_indexes(mapping, "firstDay", "ticketExpiry")
    errors: list[str] = []
    for row in iterate_cooperatively(table.rows):
        for cell in map(row.get_cell, column_indexes):
            if is_only_day_first(cell):
                return []
            if not errors and is_only_month_first(cell):
                errors.append(
                    f"Row {row.number:,} has {quote_text(cell)}, so the dates in this file seem "
                    "to put the month first. Format them as day/month/year and upload it again."
                )
    return errors


def list_mapping_errors(table: Table, mapping: ImportMapping) -> list[str]:
    return list_field_errors(mapping) + list_date_order_errors(table, mapping)
