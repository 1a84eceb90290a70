import logging
from traceback import format_tb

logger = logging.getLogger(__name__)


def log_exception(error: BaseException, context: str) -> None:
    """Log the type and stack of error without its message, which can hold personal data."""
    stack_trace = "".join(format_tb(error.__traceback__))
    logger.error("%s on %s\n%s", type(error).__name__, context, stack_trace)
