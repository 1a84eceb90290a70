"""The base class and the field types that every feature's schemas share."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 2000
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON. Give response fields no defaults."""

    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def create_field_error(message: str) -> PydanticCustomError:
    """Build a validator error whose message reaches the user's form field unchanged."""
    return PydanticCustomError("invalid_value", "{message}", {"message": message})


def validate_name(name: str) -> str:
    if not name:
        raise create_field_error("Fill this in.")
    if len(name) > MAX_NAME_LENGTH:
        raise create_field_error(f"Use {MAX_NAME_LENGTH} characters or fewer.")
    return name


def validate_note(note: str) -> str:
    if len(note) > MAX_NOTE_LENGTH:
        raise create_field_error(f"Use {MAX_NOTE_LENGTH:,} characters or fewer.")
    return note


def validate_calendar_date(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise create_field_error(f"Pick a date from {MIN_DATE.year} to {MAX_DATE.year}.")
    return value


Name = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(validate_name)]
Note = Annotated[str, AfterValidator(validate_note)]
CalendarDate = Annotated[date, AfterValidator(validate_calendar_date)]
DayCode = Literal["D", "N", "O", "T", "L", "S", "-"]
DayCodes = Annotated[str, Field(pattern=r"^[DNOTLS-]+$")]
HolidayRegion = Annotated[str, Field(pattern=r"^AU-(ACT|NSW|NT|QLD|SA|TAS|VIC|WA)$")]
ShiftType = Literal["day", "night"]
