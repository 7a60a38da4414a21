"""Sends the records of structlog and of the standard library to stderr, in one format."""

import logging
import re

import structlog
from asgi_correlation_id import correlation_id
from structlog.typing import EventDict, Processor, WrappedLogger

# PostgreSQL quotes the offending row or key after "DETAIL:", and asyncpg quotes an argument that it cannot encode.
# Either can be an invite code, a link token or a user's text. A blank line or the next traceback ends the message.
DATABASE_VALUE_PATTERN = re.compile(r"(DETAIL:|invalid input for query argument).*?(?=\n\n|\n\[SQL: |\Z)", re.DOTALL)


def add_request_id(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    return event


def redact_database_values(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if "exception" in event:
        event["exception"] = DATABASE_VALUE_PATTERN.sub(r"\1 [redacted]", event["exception"])
    return event


def create_log_formatter(renderer: Processor) -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.TimeStamper(fmt="iso"),
            # Plain tracebacks, because structured ones include local variables.
            structlog.processors.format_exc_info,
            redact_database_values,
            add_request_id,
            renderer,
        ]
    )


def configure_logging(level: int, renderer: Processor) -> None:
    """`level` applies to this package only. Below WARNING, libraries log URLs and request headers."""
    structlog.configure(
        processors=[structlog.stdlib.filter_by_level, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter(renderer))
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.captureWarnings(True)
    logging.getLogger("gridoodle").setLevel(level)
