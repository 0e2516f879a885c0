import traceback

import structlog

logger = structlog.get_logger()


def log_exception(event: str, exception: BaseException) -> None:
    logger.error(event, **describe_exception(exception))


def describe_exception(exception: BaseException) -> dict[str, str]:
    """Returns types and the stack only: a message or a local variable can hold users' text."""
    description = {"error_type": type(exception).__name__}
    if exception.__cause__:
        description["cause_type"] = type(exception.__cause__).__name__
    return description | {"stack": "".join(traceback.format_tb(exception.__traceback__))}
