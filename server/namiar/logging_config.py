"""Logging as one JSON object a line on standard error, for structlog and for libraries."""

import logging
import traceback

import psycopg
import structlog
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from sqlalchemy.exc import StatementError
from structlog.typing import ExcInfo, Processor

from namiar.errors import describe_validation_errors

# At INFO, httpx logs each URL with its query, and the others log routine steps.
VERBOSE_LOGGER_NAMES = ("alembic", "apscheduler", "httpx")


def configure_logging(level: int = logging.INFO) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(default=str),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


def _format_exception(exc_info: ExcInfo) -> str:
    """Return the traceback of each exception in the chain, without local variables."""
    return "\n".join(
        "".join(traceback.format_tb(error.__traceback__))
        + f"{type(error).__name__}: {_get_loggable_message(error)}"
        for error in reversed(_list_related_exceptions(exc_info[1]))
    )


def _list_related_exceptions(error: BaseException) -> list[BaseException]:
    """Return `error`, its causes and, for an exception group, its members."""
    errors: list[BaseException] = []
    pending: list[BaseException | None] = [error]
    while pending:
        current = pending.pop()
        if current is None or current in errors:
            continue
        errors.append(current)
        pending.append(current.__cause__ if current.__suppress_context__ else current.__context__)
        if isinstance(current, BaseExceptionGroup):
            pending.extend(current.exceptions)
    return errors


def _get_loggable_message(error: BaseException) -> str:
    """Omit the row or input value that database and validation errors quote: it may be a note."""
    match error:
        case StatementError():
            return error.statement or ""
        case psycopg.Error():
            return error.diag.message_primary or str(error)
        case ValidationError() | ValidationException():
            return describe_validation_errors(error.errors())
        case _:
            return str(error)
