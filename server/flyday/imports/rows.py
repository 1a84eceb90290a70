"""Validates each row on its own, without reference to other rows or to the site."""

import re
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID, uuid4

from flyday.cell_text import get_excerpt, is_blank, quote_text
from flyday.imports.dates import parse_date
from flyday.imports.errors import CellError
from flyday.imports.limits import MAX_CELL_LENGTH
from flyday.imports.mapping import NAME_PART_FIELDS
from flyday.imports.schemas import ImportField, ImportMapping, ImportSwing
from flyday.imports.sheets import SheetRow
from flyday.imports.ticket_cells import TicketCell, parse_ticket_cell, split_ticket_names
from flyday.schemas import MAX_NAME_LENGTH
from flyday.sites.phones import InvalidPhoneError, normalize_phone
from flyday.sites.ticket_types import normalize_ticket_name

MAX_FIRST_DAY_LEAD_TIME = timedelta(days=366)
# A number as a spreadsheet formats it, such as 412345678.0 or 412,345,678.
FORMATTED_NUMBER_PATTERN = re.compile(r"(\d{7,}|\d{1,3}(?:,\d{3})+)(?:[.,]0+)?")
FORMULA_ERROR_PATTERN = re.compile(r"#(?:N/A|[A-Z/0]+[!?])")

Cells = dict[ImportField, str]


@dataclass
class CrewRow:
    number: int
    # The id of the site's member, if the row describes one.
    member_id: UUID = field(default_factory=uuid4)
    is_update: bool = False
    name: str = ""
    phone: str = ""
    has_valid_phone: bool = False
    role: str = ""
    crew_name: str = ""
    # A name or a phone, which parents.py resolves to parent_id.
    parent_text: str | None = None
    parent_id: UUID | None = None
    required_tickets: list[str] = field(default_factory=list)
    # The required tickets that count as held because of holds_required_tickets alone.
    assumed_tickets: list[str] = field(default_factory=list)
    ticket_cells: dict[str, TicketCell] = field(default_factory=dict)
    swing: ImportSwing | None = None
    first_day: date | None = None
    errors: list[str] = field(default_factory=list)


def get_optional_cell(cells: Cells, field_name: ImportField) -> str | None:
    text = cells.get(field_name, "")
    return None if is_blank(text) else text


def read_required_text(row: CrewRow, label: str, text: str) -> str:
    if not text:
        row.errors.append(f"{label} is missing.")
    elif len(text) > MAX_NAME_LENGTH:
        row.errors.append(f"{label} is over the limit of {MAX_NAME_LENGTH} characters.")
    elif FORMULA_ERROR_PATTERN.search(text):
        row.errors.append(f"{label} shows the formula error {text}. Fix the formula.")
    return text[:MAX_NAME_LENGTH]


def read_phone(row: CrewRow, text: str, country: str) -> None:
    if not text:
        row.errors.append("Mobile is missing.")
        return
    if number_match := FORMATTED_NUMBER_PATTERN.fullmatch(text):
        text = number_match[1].replace(",", "")
    try:
        row.phone = normalize_phone(text, country)
        row.has_valid_phone = True
    except InvalidPhoneError as error:
        row.phone = get_excerpt(text)
        row.errors.append(f"Mobile {quote_text(text)} isn't valid. {error}")


def read_ticket_columns(row: CrewRow, sheet_row: SheetRow, mapping: ImportMapping) -> None:
    for column, text in zip(mapping.columns, sheet_row.cells, strict=False):
        if column.field == "ticketExpiry" and not is_blank(text):
            try:
                row.ticket_cells[column.ticket_name] = parse_ticket_cell(text)
            except CellError as error:
                row.errors.append(f"{column.ticket_name}: {error}")


def read_required_tickets(row: CrewRow, text: str) -> None:
    if len(text) >= MAX_CELL_LENGTH:
        row.errors.append(f"Required tickets must be under {MAX_CELL_LENGTH:,} characters.")
        return
    names_by_key: dict[str, str] = {}
    for name in split_ticket_names(text):
        valid_name = read_required_text(row, "A ticket name", name)
        names_by_key.setdefault(normalize_ticket_name(name), valid_name)
    row.required_tickets = list(names_by_key.values())


def list_assumed_tickets(row: CrewRow, mapping: ImportMapping) -> list[str]:
    """A ticket's own column, even a blank cell in it, overrules holds_required_tickets."""
    if not mapping.holds_required_tickets:
        return []
    column_keys = {
        normalize_ticket_name(column.ticket_name)
        for column in mapping.columns
        if column.field == "ticketExpiry"
    }
    return [name for name in row.required_tickets if normalize_ticket_name(name) not in column_keys]


def get_swing(label: str, mapping: ImportMapping) -> ImportSwing:
    for swing in mapping.swings:
        if swing.label == label:
            return swing
    raise CellError(f"Swing {quote_text(label)} has no pattern. Choose one under Columns.")


def parse_first_day(text: str | None, today: date) -> date:
    if text is None:
        raise CellError("First day is missing, and a swing needs one.")
    try:
        first_day = parse_date(text)
    except CellError as error:
        raise CellError(f"First day {error}") from error
    if first_day > today + MAX_FIRST_DAY_LEAD_TIME:
        raise CellError(f"First day {quote_text(text)} is more than a year away.")
    return first_day


def parse_crew_row(
    sheet_row: SheetRow, mapping: ImportMapping, country: str, today: date
) -> CrewRow:
    cells: Cells = {
        column.field: text for column, text in zip(mapping.columns, sheet_row.cells, strict=False)
    }
    name = cells.get("name") or " ".join(filter(None, map(cells.get, NAME_PART_FIELDS)))

    row = CrewRow(sheet_row.number)
    row.name = read_required_text(row, "Name", name)
    read_phone(row, cells.get("phone", ""), country)
    row.role = read_required_text(row, "Role", cells.get("role", ""))
    row.crew_name = read_required_text(row, "Crew", cells.get("crew", ""))
    row.parent_text = get_optional_cell(cells, "parent")
    read_required_tickets(row, cells.get("tickets", ""))
    read_ticket_columns(row, sheet_row, mapping)
    row.assumed_tickets = list_assumed_tickets(row, mapping)
    if swing_label := get_optional_cell(cells, "swing"):
        try:
            row.swing = get_swing(swing_label, mapping)
            row.first_day = parse_first_day(get_optional_cell(cells, "firstDay"), today)
        except CellError as error:
            row.errors.append(str(error))
    return row
