"""The API's error codes and its one error shape."""

from collections.abc import Mapping, Sequence
from enum import StrEnum, auto
from typing import Any

from namiar.schemas import ApiModel

DESCRIBED_VALIDATION_ERROR_COUNT = 5


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_EMAIL = auto()
    PASSWORD_TOO_SHORT = auto()
    PASSWORD_TOO_LONG = auto()
    PROFILE_EMPTY = auto()
    INVALID_CPV_CODE = auto()
    CHECKLIST_FULL = auto()
    UNAUTHENTICATED = auto()
    WRONG_CREDENTIALS = auto()
    WRONG_CURRENT_PASSWORD = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_ALREADY_REGISTERED = auto()
    MAGIC_LINK_INVALID = auto()
    MAGIC_LINK_EXPIRED = auto()
    MAGIC_LINK_USED = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    EXPLANATION_LIMIT_REACHED = auto()
    INTERNAL_ERROR = auto()
    AI_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    PUSH_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()


STATUS_CODES = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_EMAIL: 422,
    ErrorCode.PASSWORD_TOO_SHORT: 422,
    ErrorCode.PASSWORD_TOO_LONG: 422,
    ErrorCode.PROFILE_EMPTY: 422,
    ErrorCode.INVALID_CPV_CODE: 422,
    ErrorCode.CHECKLIST_FULL: 422,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.WRONG_CREDENTIALS: 401,
    ErrorCode.WRONG_CURRENT_PASSWORD: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_ALREADY_REGISTERED: 409,
    ErrorCode.MAGIC_LINK_INVALID: 400,
    ErrorCode.MAGIC_LINK_EXPIRED: 410,
    ErrorCode.MAGIC_LINK_USED: 410,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.EXPLANATION_LIMIT_REACHED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.AI_UNAVAILABLE: 502,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.PUSH_UNAVAILABLE: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
}


class ErrorResponse(ApiModel):
    """`message` is for developers. The app selects its own text by `code`."""

    code: ErrorCode
    message: str
    retry_after_seconds: int | None = None


class DomainError(Exception):
    """A refusal that the API renders as an `ErrorResponse`."""

    def __init__(
        self, code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.retry_after_seconds = retry_after_seconds


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the location and type of Pydantic's `errors`. Their messages can quote the input."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['type']}"
        for error in errors[:DESCRIBED_VALIDATION_ERROR_COUNT]
    )
