import traceback

import structlog

logger = structlog.get_logger()


def log_exception(event: str, exception: BaseException) -> None:
    """Logs the type and the stack only: a message or a local variable can hold users' text."""
    logger.error(
        event,
        error_type=type(exception).__name__,
        stack="".join(traceback.format_tb(exception.__traceback__)),
    )
