"""JSON log lines that hold no document text, question, address, code or token."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger

# These libraries log constant templates, with any values in separate arguments.
TEMPLATE_LOGGER_NAMES = {"arq.worker", "uvicorn.error"}


def omit_exception_message(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Keeps an exception's type and stack. Its message may quote the data that caused it."""
    exc_info = event.pop("exc_info", None)
    error = sys.exception() if exc_info is True else exc_info
    error = error[1] if isinstance(error, tuple) else error
    if isinstance(error, BaseException):
        event["exception"] = type(error).__name__
        frames = traceback.extract_tb(error.__traceback__)
        event["stack"] = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
    return event


def omit_library_values(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    has_template = record.name in TEMPLATE_LOGGER_NAMES
    event["event"] = record.msg if has_template else f"{record.name}:{record.lineno}"
    return event


def configure_logging() -> None:
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        omit_exception_message,
    ]
    renderer = structlog.processors.JSONRenderer(default=str)
    structlog.configure([*processors, renderer], logger_factory=structlog.WriteLoggerFactory())

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[omit_library_values, *processors], processor=renderer
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
