"""Pure ASGI middleware. `BaseHTTPMiddleware` would add a task and a stream to every request."""

import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from namiar.error_handlers import build_error_response
from namiar.errors import ErrorCode

# The largest valid body is 1.2 MB: 20 notes of 5,000 emoji, each a 12-byte JSON escape sequence.
BODY_MAX_BYTES = 1_500_000

logger = structlog.get_logger(__name__)


class RequestContextMiddleware:
    """Assigns a request id, logs one line a request, and renders an unhandled exception."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-Id", request_id)
                # A phone's HTTP cache would keep an account's data after sign-out.
                headers.append("Cache-Control", "no-store")
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_headers)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    message = f"unhandled exception in request_id={request_id}"
                    response = build_error_response(ErrorCode.INTERNAL_ERROR, message)
                    await response(scope, receive, send_with_headers)
            _log_request(scope, status_code=status_code, start_time=start_time)


def _log_request(scope: Scope, *, status_code: int | None, start_time: float) -> None:
    """Log the route's template. The path and the query are client input and may hold a secret."""
    route = scope.get("route")
    logger.info(
        "request_completed",
        method=scope["method"],
        route=route.path if route else None,
        status_code=status_code,
        duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
    )


class BodyLimitMiddleware:
    """Stops reading a request body, chunked or not, after `BODY_MAX_BYTES`.

    Starlette's `RequestBodyLimitMiddleware` replies in plain text instead of an `ErrorResponse`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > BODY_MAX_BYTES:
                # FastAPI converts any other exception type during body parsing to status 400.
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"body exceeds {BODY_MAX_BYTES} bytes"
                )
            return message

        await self._app(scope, receive_with_limit, send)
