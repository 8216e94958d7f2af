"""Renders every expected failure as an `ErrorResponse`."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from namiar.database import DATABASE_UNAVAILABLE_ERRORS
from namiar.errors import (
    STATUS_CODES,
    DomainError,
    ErrorCode,
    ErrorResponse,
    describe_validation_errors,
)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}

logger = structlog.get_logger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(_handle_domain_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_type)(_handle_database_error)


def build_error_response(
    code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, retry_after_seconds=retry_after_seconds)
    response = JSONResponse(body.model_dump(by_alias=True), STATUS_CODES[code])
    if retry_after_seconds is not None:
        response.headers["Retry-After"] = str(retry_after_seconds)
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def _handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
    return build_error_response(
        error.code, str(error), retry_after_seconds=error.retry_after_seconds
    )


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    message = describe_validation_errors(error.errors())
    return build_error_response(ErrorCode.INVALID_REQUEST, message)


async def _handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = build_error_response(code, error.detail)
    response.headers.update(error.headers or {})
    return response


async def _handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", error_type=type(error.__cause__ or error).__name__)
    return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, "the database is unavailable")
