"""Responses to exceptions that no route raised on purpose."""

import logging
from traceback import format_tb

from apiflask import HTTPError
from flask import request
from flask.typing import ResponseReturnValue

from flyday.errors import ApiError, format_error

logger = logging.getLogger(__name__)


def handle_database_outage(error: Exception) -> ResponseReturnValue:
    logger.error("PostgreSQL failed on route=%s: %r", request.url_rule, error.__cause__ or error)
    return format_error(ApiError(503, "unavailable", "Flyday is busy. Try again shortly."))


def handle_unexpected_exception(error: Exception) -> ResponseReturnValue:
    """Replace Flask's log entry, whose path and message can hold a token or personal data."""
    stack_trace = "".join(format_tb(error.__traceback__))
    logger.error("%s on route=%s\n%s", type(error).__name__, request.url_rule, stack_trace)
    return format_error(HTTPError(500))
