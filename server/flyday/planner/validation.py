from pydantic import ValidationError

from flyday.planner.record_kinds import KIND_DEFINITIONS, is_date_key
from flyday.planner.schemas import SyncMutation, SyncRecord
from flyday.schemas import MAX_DATE, MIN_DATE

INVALID_DATE_KEY_MESSAGE = f"Its date isn't between {MIN_DATE.year} and {MAX_DATE.year}."
# For an error in a field that the user does not type, or in the type of a value.
UNREADABLE_DATA_MESSAGE = "Flyday couldn't read it. If this happens again, update the app."
# The fields that the user types, by JSON name.
FIELD_LABELS = {
    "anchorDate": "First day on shift",
    "annualSalary": "Salary",
    "dayRate": "Day rate",
    "displayName": "Name",
    "effectiveFromDate": "Start date",
    "expiryDate": "Expiry date",
    "hourlyRate": "Hourly rate",
    "hours": "Hours",
    "issuer": "Issuer",
    "name": "Name",
    "note": "Note",
    "number": "Number",
    "sleepHours": "Sleep",
    "travelRate": "Travel rate",
    "usualShiftHours": "Usual shift",
}


class InvalidMutationError(ValueError):
    """Its message is shown to the user."""


def describe_validation_error(error: ValidationError) -> str:
    """Pydantic's own messages are for programmers, so none of them is passed on."""
    first_error = error.errors()[0]
    field_label = FIELD_LABELS.get(str(first_error["loc"][0]))
    if field_label is None:
        return UNREADABLE_DATA_MESSAGE
    match first_error["type"]:
        case "invalid_value":
            return f"{field_label}: {first_error['msg']}"
        case "less_than_equal":
            return f"{field_label} can't be more than {first_error['ctx']['le']:,.0f}."
        case "greater_than_equal":
            return f"{field_label} can't be less than {first_error['ctx']['ge']:,.0f}."
        case _:
            return UNREADABLE_DATA_MESSAGE


def parse_mutation(mutation: SyncMutation) -> SyncRecord:
    """Return the record that mutation asks for, or raise InvalidMutationError."""
    definition = KIND_DEFINITIONS[mutation.kind]
    if not definition.is_valid_key(mutation.key):
        raise InvalidMutationError(
            INVALID_DATE_KEY_MESSAGE
            if definition.is_valid_key is is_date_key
            else UNREADABLE_DATA_MESSAGE
        )
    try:
        data = None if mutation.data is None else definition.schema.model_validate(mutation.data)
    except ValidationError as error:
        raise InvalidMutationError(describe_validation_error(error)) from error
    return SyncRecord(
        kind=mutation.kind, key=mutation.key, data=data, updated_at=mutation.updated_at
    )
