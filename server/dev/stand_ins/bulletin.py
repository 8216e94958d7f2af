"""An HTTP stand-in for the bulletin's API, with its paging and its error responses."""

import time
from collections import deque
from collections.abc import Iterable, Mapping
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import NAMESPACE_OID, uuid5

from fastapi import FastAPI, Request, Response
from fastapi.responses import HTMLResponse, JSONResponse

from namiar.bulletin.records import NoticeRecord, NoticeType

REQUIRED_PARAMETERS = ("NoticeType", "PublicationDateFrom", "PublicationDateTo", "PageSize")
KNOWN_PARAMETERS = {*REQUIRED_PARAMETERS, "SearchAfter"}
MAX_PAGE_SIZE = 100
RATE_LIMIT_WINDOW_SECONDS = 60
RATE_LIMIT_PAGE = "<html><body><h1>403 Forbidden</h1></body></html>"


class BulletinStandIn:
    """Serves the published records at `GET /notice` of the ASGI application `app`."""

    def __init__(self, *, max_requests_per_minute: int | None = None) -> None:
        self._max_requests_per_minute = max_requests_per_minute
        self._request_times: deque[float] = deque()
        self._records_by_object_id: dict[str, NoticeRecord] = {}
        self.app = FastAPI(openapi_url=None)
        self.app.add_api_route("/notice", self._list_notices)

    def publish_records(self, records: Iterable[NoticeRecord]) -> None:
        """Add `records`. Each replaces the published record with the same `objectId`."""
        for record in records:
            # Some recordings lack the field, and paging requires it.
            object_id = record.get("objectId") or str(uuid5(NAMESPACE_OID, record["noticeNumber"]))
            self._records_by_object_id[object_id] = record | {"objectId": object_id}

    async def _list_notices(self, request: Request) -> Response:
        parameters = request.query_params
        if not self._admit_request():
            return HTMLResponse(RATE_LIMIT_PAGE, HTTPStatus.FORBIDDEN)
        if not KNOWN_PARAMETERS.issuperset(parameters):
            return Response(status_code=HTTPStatus.NOT_FOUND)
        if errors := _validate_parameters(parameters):
            return _build_problem_response(errors)
        try:
            start_time = _parse_timestamp(parameters["PublicationDateFrom"])
            end_time = _parse_timestamp(parameters["PublicationDateTo"]) + timedelta(days=1)
        except (ValueError, OverflowError):
            return Response(status_code=HTTPStatus.INTERNAL_SERVER_ERROR)

        notice_type = parameters["NoticeType"]
        cursor = parameters.get("SearchAfter", "")
        records = [
            record
            for object_id, record in sorted(self._records_by_object_id.items())
            if object_id > cursor
            and record["noticeType"] == notice_type
            and start_time <= _parse_timestamp(record["publicationDate"]) < end_time
        ]
        return JSONResponse(records[: int(parameters["PageSize"])])

    def _admit_request(self) -> bool:
        """Count a request, and return whether it is within the rate limit."""
        if self._max_requests_per_minute is None:
            return True
        request_time = time.monotonic()
        self._request_times.append(request_time)
        while self._request_times[0] <= request_time - RATE_LIMIT_WINDOW_SECONDS:
            self._request_times.popleft()
        return len(self._request_times) <= self._max_requests_per_minute


def _validate_parameters(parameters: Mapping[str, str]) -> dict[str, list[str]]:
    """Return the error messages by parameter name."""
    if missing_names := [name for name in REQUIRED_PARAMETERS if not parameters.get(name)]:
        return {name: [f"The {name} field is required."] for name in missing_names}
    if parameters["NoticeType"] not in list(NoticeType):
        return {"NoticeType": [f"The value {parameters['NoticeType']!r} is not valid."]}
    page_size = parameters["PageSize"]
    if not (page_size.isdecimal() and 1 <= int(page_size) <= MAX_PAGE_SIZE):
        return {"PageSize": [f"The field PageSize must be between 1 and {MAX_PAGE_SIZE}."]}
    return {}


def _build_problem_response(errors: dict[str, list[str]]) -> Response:
    status = HTTPStatus.BAD_REQUEST
    body = {"title": "One or more validation errors occurred.", "status": status, "errors": errors}
    return JSONResponse(body, status, media_type="application/problem+json")


def _parse_timestamp(text: str) -> datetime:
    timestamp = datetime.fromisoformat(text)
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)
