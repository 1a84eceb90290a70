from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AfterValidator, Field, Json

from flyday.cell_text import clean_text
from flyday.imports.limits import (
    MAX_CELL_LENGTH,
    MAX_IMPORT_COLUMN_COUNT,
    MAX_IMPORT_ROW_COUNT,
    MAX_SWING_LABEL_COUNT,
)
from flyday.planner.record_schemas import MAX_CYCLE_DAY_COUNT
from flyday.schemas import MAX_NAME_LENGTH, ApiModel, CalendarDate, DayCodes

ImportField = Literal[
    "name",
    "firstName",
    "lastName",
    "phone",
    "role",
    "crew",
    "parent",
    "tickets",
    "swing",
    "firstDay",
    "ticketExpiry",
    "ignore",
]


class ImportColumnMapping(ApiModel):
    field: ImportField
    ticket_name: Annotated[str, AfterValidator(clean_text)] = Field(
        max_length=MAX_NAME_LENGTH, description="The ticket type, when field is ticketExpiry."
    )


class ImportSwing(ApiModel):
    label: str = Field(max_length=MAX_CELL_LENGTH, description="One of the preview's swingLabels.")
    cycle_day_codes: DayCodes = Field(max_length=MAX_CYCLE_DAY_COUNT)
    anchor_date: CalendarDate | None = Field(
        description="Null starts the cycle on each row's first day."
    )


class ImportMapping(ApiModel):
    columns: list[ImportColumnMapping] = Field(
        max_length=MAX_IMPORT_COLUMN_COUNT, description="In the order of the sheet's columns."
    )
    swings: list[ImportSwing] = Field(max_length=MAX_SWING_LABEL_COUNT)
    holds_required_tickets: bool
    updates_existing_crew: bool


class ImportPreviewForm(ApiModel):
    file: UploadFile
    sheet_name: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    mapping: Json[ImportMapping] | None = Field(
        default=None, description="Guessed from the headers when absent."
    )


class ImportCommitForm(ImportPreviewForm):
    import_id: UUID = Field(description="Repeating it returns the first result and writes nothing.")
    skipped_row_count: int = Field(
        default=0,
        ge=0,
        le=MAX_IMPORT_ROW_COUNT,
        description="The number of rows with errors that the user agreed to skip.",
    )


class ImportColumnResponse(ApiModel):
    letter: str
    header: str
    samples: list[str]


class ImportRowResponse(ApiModel):
    row_number: int
    name: str
    phone: str = Field(description="E.164, or the cell's text if it is invalid.")
    role: str
    crew_name: str
    parent_name: str | None
    required_tickets: list[str]
    held_tickets: dict[str, date | None] = Field(description="Expiry dates by ticket name.")
    swing_label: str | None
    first_day: date | None
    is_update: bool
    errors: list[str]


class ImportPreviewResponse(ApiModel):
    sheet_name: str | None = Field(description="Null for a CSV file.")
    sheet_names: list[str]
    columns: list[ImportColumnResponse]
    mapping: ImportMapping
    swing_labels: list[str] = Field(description="The distinct cells of the swing column.")
    mapping_errors: list[str] = Field(description="rows is empty until these are fixed.")
    notice: str | None
    row_count: int
    rows: list[ImportRowResponse]


class ImportResultResponse(ApiModel):
    added_count: int
    updated_count: int
    skipped_count: int
    rostered_count: int


class ImportLinkResponse(ApiModel):
    url: str
