"""Writes Twosay's and its libraries' logs to standard output as JSON lines."""

import logging
import sys

import structlog
from structlog.typing import EventDict, Processor

from twosay.exception_logging import describe_exception

PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.JSONRenderer(),
]


def configure_logging(level: str) -> None:
    structlog.configure(
        processors=PROCESSORS,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_library_formatter())
    # Below WARNING, libraries log URLs, which hold invitation codes and Play purchase tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)


def create_library_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(processors=[_redact_library_record, *PROCESSORS])


def _redact_library_record(logger: object, method_name: str, event_dict: EventDict) -> EventDict:
    """Keeps the first line of the message template. Arguments and later lines can quote input."""
    record: logging.LogRecord = event_dict["_record"]
    redacted = {"event": str(record.msg).partition("\n")[0], "logger": record.name}
    if exception_info := event_dict.get("exc_info"):
        _, exception, _ = exception_info
        redacted |= describe_exception(exception) if exception else {}
    return redacted
