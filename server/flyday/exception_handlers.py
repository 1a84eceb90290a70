"""Responses to exceptions that no route raised on purpose."""

import logging

from apiflask import HTTPError
from flask import request
from flask.typing import ResponseReturnValue

from flyday.errors import ApiError, format_error
from flyday.exception_log import log_exception

logger = logging.getLogger(__name__)


def handle_database_outage(error: Exception) -> ResponseReturnValue:
    logger.error("PostgreSQL failed on route=%s: %r", request.url_rule, error.__cause__ or error)
    return format_error(ApiError(503, "unavailable", "Flyday is busy. Try again shortly."))


def handle_unexpected_exception(error: Exception) -> ResponseReturnValue:
    """Replace Flask's log entry, whose path and message can hold a token or personal data."""
    log_exception(error, f"route={request.url_rule}")
    return format_error(HTTPError(500))
