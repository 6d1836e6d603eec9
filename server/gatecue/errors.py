from collections import defaultdict
from enum import StrEnum, auto
from typing import Any

from gatecue.schemas import Schema


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    ACCOUNT_DELETED = auto()
    EMAIL_TAKEN = auto()
    LINK_INVALID = auto()
    WRONG_PASSWORD = auto()
    NOT_FOUND = auto()
    ADDRESS_DELETED = auto()
    ADDRESS_CHANGED = auto()
    OWN_ENTRY = auto()
    RATE_LIMITED = auto()
    REQUEST_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    FILE_TOO_LARGE = auto()
    TOO_MANY_ROWS = auto()
    TOO_MANY_COLUMNS = auto()
    UNSUPPORTED_FILE = auto()
    UNREADABLE_FILE = auto()
    MISSING_HEADER = auto()
    EMPTY_FILE = auto()


STATUS_CODES = {
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.LINK_INVALID: 401,
    ErrorCode.WRONG_PASSWORD: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.ADDRESS_DELETED: 410,
    ErrorCode.ADDRESS_CHANGED: 409,
    ErrorCode.OWN_ENTRY: 403,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.TOO_MANY_ROWS: 422,
    ErrorCode.TOO_MANY_COLUMNS: 422,
    ErrorCode.UNSUPPORTED_FILE: 415,
    ErrorCode.UNREADABLE_FILE: 422,
    ErrorCode.MISSING_HEADER: 422,
    ErrorCode.EMPTY_FILE: 422,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """A failure that is sent to the client. The app translates `code`; `message` is technical."""

    def __init__(self, code: ErrorCode, message: str, headers: dict[str, str] | None = None):
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from the codes that it raises."""
    codes_by_status: dict[int, list[ErrorCode]] = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_CODES[code]].append(code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status_code, status_codes in codes_by_status.items()
    }
