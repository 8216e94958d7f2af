"""Records of the bulletin's API, and the interface that fetches them."""

from collections.abc import AsyncIterator
from datetime import date
from enum import StrEnum
from typing import Any, Protocol

# One element of the API's JSON array, unvalidated: the parser validates each record on its own,
# so that a malformed record does not fail its page.
NoticeRecord = dict[str, Any]


class NoticeType(StrEnum):
    CONTRACT = "ContractNotice"
    CORRECTION = "NoticeUpdateNotice"
    RESULT = "TenderResultNotice"


class BulletinError(Exception):
    """The bulletin could not be read completely."""


class BulletinClient(Protocol):
    def fetch_pages(
        self, *, notice_type: NoticeType, first_date: date, last_date: date
    ) -> AsyncIterator[list[NoticeRecord]]:
        """Yield every record published in the inclusive range, or raise `BulletinError`."""
        ...
