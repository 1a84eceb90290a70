"""Refuses input that no route can store or parse, before any route runs."""

import re

from flask import request
from pydantic_core import from_json
from werkzeug.exceptions import RequestEntityTooLarge

from flyday.errors import INVALID_INPUT_CODE, ApiError

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = 2 * MEGABYTE
# A \u0000 escape whose backslash is not itself escaped.
NUL_ESCAPE_PATTERN = re.compile(rb"(?<!\\)(?:\\\\)*+\\u0000")

# Endpoints that take a file or a third party's body, with their size limits. A routes module
# adds its own, and the route validates the content.
RAW_BODY_BYTE_LIMITS: dict[str, int] = {}


def create_nul_error() -> ApiError:
    return ApiError(422, INVALID_INPUT_CODE, "That text has a hidden NUL character. Retype it.")


def create_size_error(max_bytes: int) -> ApiError:
    message = f"That is too large. The limit is {max_bytes // MEGABYTE} MB."
    return ApiError(413, "too_large", message)


def validate_json_body() -> None:
    try:
        body = request.get_data()
        if body:
            # Unlike the json module, this parser refuses deep nesting and lone surrogates.
            from_json(body, allow_inf_nan=False)
    except RequestEntityTooLarge as error:
        raise create_size_error(MAX_JSON_BYTES) from error
    except ValueError as error:
        raise ApiError(400, "bad_request", f"That request isn't valid JSON: {error}.") from error
    if NUL_ESCAPE_PATTERN.search(body):
        raise create_nul_error()


def validate_request() -> None:
    if any("\0" in text for text in (request.path, *request.args.values())):
        raise create_nul_error()
    max_bytes = RAW_BODY_BYTE_LIMITS.get(request.endpoint or "", MAX_JSON_BYTES)
    request.max_content_length = max_bytes
    if (request.content_length or 0) > max_bytes:
        raise create_size_error(max_bytes)
    if request.endpoint not in RAW_BODY_BYTE_LIMITS:
        validate_json_body()
