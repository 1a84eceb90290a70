"""The one error shape of the API: {code, message, fieldErrors?}."""

from http import HTTPStatus
from typing import Any

from apiflask import HTTPError

from flyday.schemas import ApiModel

INVALID_INPUT_CODE = "invalid_input"
DEFAULT_MESSAGE = "Something went wrong on our side. Try again."
MESSAGES_BY_STATUS = {
    400: "That request couldn't be read.",
    401: "Sign in to continue.",
    404: "We couldn't find that.",
    405: "That request isn't supported.",
    413: "That is too large to send.",
    429: "Too many tries. Wait a while and try again.",
}


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(HTTPError):
    """A refusal. message is shown to the user; code is for programs."""

    def __init__(
        self, status_code: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message)
        self.body = ErrorResponse(code=code, message=message, field_errors=field_errors)


class FieldError(ApiError):
    """A 422 for one request field; field_name is its camelCase JSON name."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(422, INVALID_INPUT_CODE, message, {field_name: message})


class NotFoundError(ApiError):
    def __init__(self, message: str = MESSAGES_BY_STATUS[404]) -> None:
        super().__init__(404, "not_found", message)


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


def build_validation_body(detail: dict[str, dict[str, list[str]]]) -> ErrorResponse:
    """Flatten detail, which is {request location: {field path: messages}}."""
    field_errors = {
        field_path: messages[0]
        for messages_by_field in detail.values()
        for field_path, messages in messages_by_field.items()
    }
    first_message = next(iter(field_errors.values()))
    return ErrorResponse(code=INVALID_INPUT_CODE, message=first_message, field_errors=field_errors)


def build_error_body(error: HTTPError) -> ErrorResponse:
    if isinstance(error, ApiError):
        return error.body
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        return build_validation_body(error.detail)
    return ErrorResponse(
        code=HTTPStatus(error.status_code).name.lower(),
        message=MESSAGES_BY_STATUS.get(error.status_code, DEFAULT_MESSAGE),
    )


def format_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    body = build_error_body(error).model_dump(by_alias=True, exclude_none=True)
    return body, error.status_code, error.headers
