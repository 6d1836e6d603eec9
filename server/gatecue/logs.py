"""Logging that omits query strings and exception messages, since both can hold user data."""

import logging
import traceback
from typing import Any

from sqlalchemy.exc import DBAPIError


def describe_exception(error: BaseException) -> str:
    """Name the type only: PostgreSQL's messages, for example, quote the failing row."""
    error_type = type(error.orig if isinstance(error, DBAPIError) else error)
    return f"{error_type.__module__}.{error_type.__qualname__}"


def format_traceback(error: BaseException) -> str:
    causes = list(error.exceptions) if isinstance(error, BaseExceptionGroup) else []
    if error.__cause__:
        causes.append(error.__cause__)
    frames = "".join(traceback.format_tb(error.__traceback__))
    own_text = f"Traceback (most recent call last):\n{frames}{describe_exception(error)}"
    return "\n\n".join([*map(format_traceback, causes), own_text])


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        if record.name == "uvicorn.access" and isinstance(record.args, tuple):
            client, method, target, *remaining = record.args
            record.args = (client, method, str(target).partition("?")[0], *remaining)
        if record.name == "celery.app.trace" and isinstance(record.args, dict):
            record.args = {**record.args, "exc": "(message omitted)"}
        record.exc_text = None  # Another formatter may have cached the full traceback.
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return format_traceback(exc_info[1]) if exc_info[1] else ""


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "gatecue.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
}
