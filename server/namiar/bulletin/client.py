"""The HTTP client of the bulletin's API."""

import asyncio
import time
from collections.abc import AsyncIterator
from datetime import date
from http import HTTPStatus

import httpx
import stamina

from namiar.bulletin.records import BulletinError, NoticeRecord, NoticeType

USER_AGENT = "Namiar"
PAGE_SIZE = 100
REQUEST_TIMEOUT_SECONDS = 60

# The back-off is a multiple of the request interval. With the default interval, the attempts span
# about six minutes, because the rate limiter refuses a client for one to several minutes.
MAX_ATTEMPT_COUNT = 8
INITIAL_BACKOFF_INTERVALS = 2
MAX_BACKOFF_INTERVALS = 60
RATE_LIMIT_STATUSES = (HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS)


class TransientBulletinError(BulletinError):
    """A failure that a retry of the same request can resolve."""


class HttpBulletinClient:
    def __init__(
        self, *, http_client: httpx.AsyncClient, base_url: str, request_interval_seconds: float
    ) -> None:
        self._http_client = http_client
        self._notice_url = f"{base_url.rstrip('/')}/notice"
        self._request_interval_seconds = request_interval_seconds
        self._request_interval_lock = asyncio.Lock()
        self._next_request_time = time.monotonic()

    async def fetch_pages(
        self, *, notice_type: NoticeType, first_date: date, last_date: date
    ) -> AsyncIterator[list[NoticeRecord]]:
        parameters = {
            "NoticeType": notice_type.value,
            "PublicationDateFrom": first_date.isoformat(),
            "PublicationDateTo": last_date.isoformat(),
            "PageSize": str(PAGE_SIZE),
        }
        used_cursors: set[str] = set()
        # A short page does not prove the end: the reply has no total, and the maximum page size
        # has been lowered before.
        while records := await self._fetch_page_with_retries(parameters):
            yield records
            cursor = _get_last_object_id(records)
            if cursor is None and len(records) < PAGE_SIZE:
                return
            if cursor is None or cursor in used_cursors:
                raise BulletinError(f"bulletin cursor did not advance after {parameters}")
            used_cursors.add(cursor)
            parameters["SearchAfter"] = cursor

    async def _fetch_page_with_retries(self, parameters: dict[str, str]) -> list[NoticeRecord]:
        async for attempt in stamina.retry_context(
            on=TransientBulletinError,
            attempts=MAX_ATTEMPT_COUNT,
            timeout=None,
            wait_initial=INITIAL_BACKOFF_INTERVALS * self._request_interval_seconds,
            wait_max=MAX_BACKOFF_INTERVALS * self._request_interval_seconds,
            wait_jitter=self._request_interval_seconds,
        ):
            with attempt:
                records = _read_records(await self._send_request(parameters))
        return records

    async def _send_request(self, parameters: dict[str, str]) -> httpx.Response:
        await self._wait_for_request_interval()
        try:
            return await self._http_client.get(
                self._notice_url,
                params=parameters,
                headers={"User-Agent": USER_AGENT, "Accept": "application/json"},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except httpx.RequestError as error:
            raise TransientBulletinError(f"request to BULLETIN_URL failed: {error!r}") from error

    async def _wait_for_request_interval(self) -> None:
        async with self._request_interval_lock:
            await asyncio.sleep(max(0, self._next_request_time - time.monotonic()))
            self._next_request_time = time.monotonic() + self._request_interval_seconds


def _read_records(response: httpx.Response) -> list[NoticeRecord]:
    description = f"bulletin returned HTTP {response.status_code} for {response.url.params}"
    if response.is_server_error or response.status_code in RATE_LIMIT_STATUSES:
        raise TransientBulletinError(description)
    if response.status_code != HTTPStatus.OK:
        raise BulletinError(description)
    try:
        body = response.json()
    except ValueError as error:
        raise TransientBulletinError(f"{description}, but the body is not JSON") from error
    if not isinstance(body, list) or not all(isinstance(record, dict) for record in body):
        raise TransientBulletinError(f"{description}, but the body is not an array of objects")
    return body


def _get_last_object_id(records: list[NoticeRecord]) -> str | None:
    object_ids = [str(record["objectId"]) for record in records if record.get("objectId")]
    return object_ids[-1] if object_ids else None
