"""Gives every failure the `ErrorResponse` body."""

import logging
from collections.abc import Mapping

import kombu.exceptions
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gatecue.errors import STATUS_CODES, ApiError, ErrorCode, ErrorResponse
from gatecue.logs import describe_exception

logger = logging.getLogger(__name__)

CODES_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.NOT_FOUND,
    413: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(
    code: ErrorCode,
    message: str,
    headers: Mapping[str, str] | None = None,
    status_code: int | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message).model_dump()
    return JSONResponse(body, status_code or STATUS_CODES[code], headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        issues = (f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors())
        # A message can quote the input, and a lone surrogate in it has no UTF-8 encoding.
        message = "; ".join(issues).encode(errors="replace").decode()
        return build_error_response(ErrorCode.VALIDATION_FAILED, message)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        if code := CODES_BY_FRAMEWORK_STATUS.get(error.status_code):
            return build_error_response(code, error.detail, error.headers, error.status_code)
        return build_error_response(ErrorCode.VALIDATION_FAILED, error.detail)

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(kombu.exceptions.OperationalError)
    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database or task broker is unavailable: %s", describe_exception(error))
        return build_error_response(
            ErrorCode.SERVICE_UNAVAILABLE, "The database or the task broker is unavailable."
        )


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and is_plain_text(message):
                is_replaced = True
                response = build_error_response(ErrorCode.REQUEST_TOO_LARGE, "Content Too Large")
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)


def is_plain_text(response_start: Message) -> bool:
    return Headers(raw=response_start["headers"])["content-type"].startswith("text/plain")
