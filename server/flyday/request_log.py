import logging
from time import perf_counter

from flask import Response, g, request

logger = logging.getLogger(__name__)


def start_request_timer() -> None:
    g.request_start_time = perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's template, because a path or query can hold a token or a name."""
    duration_ms = (perf_counter() - g.request_start_time) * 1000
    logger.info(
        "method=%s route=%s status=%d duration_ms=%.0f",
        request.method,
        request.url_rule,
        response.status_code,
        duration_ms,
    )
    return response
