from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from flyday.planner.record_kinds import KIND_DEFINITIONS
from flyday.planner.schemas import SyncMutation, SyncRecord
from flyday.schemas import MAX_DATE, MIN_DATE

INVALID_KEY_MESSAGE = (
    f"Its date or ID isn't valid. Dates run from {MIN_DATE.year} to {MAX_DATE.year}."
)


class InvalidMutationError(ValueError):
    """Its message is shown to the user."""


def describe_validation_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    field_label = to_snake(str(first_error["loc"][0])).replace("_", " ").capitalize()
    return f"{field_label}: {first_error['msg']}"


def parse_mutation(mutation: SyncMutation) -> SyncRecord:
    """Return the record that mutation asks for, or raise InvalidMutationError."""
    definition = KIND_DEFINITIONS[mutation.kind]
    if not definition.is_valid_key(mutation.key):
        raise InvalidMutationError(INVALID_KEY_MESSAGE)
    try:
        data = None if mutation.data is None else definition.schema.model_validate(mutation.data)
    except ValidationError as error:
        raise InvalidMutationError(describe_validation_error(error)) from error
    return SyncRecord(
        kind=mutation.kind, key=mutation.key, data=data, updated_at=mutation.updated_at
    )
