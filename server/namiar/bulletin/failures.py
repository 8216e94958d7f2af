"""Records the notices that could not be imported."""

from collections.abc import Sequence

import structlog
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.bulletin.models import FailedNotice
from namiar.bulletin.records import NoticeRecord, NoticeType
from namiar.text import remove_unstorable_characters

MAX_TEXT_LENGTH = 500

RecordFailure = tuple[NoticeRecord, Exception]

logger = structlog.get_logger()


async def replace_failures(
    session: AsyncSession,
    *,
    notice_type: NoticeType,
    records: Sequence[NoticeRecord],
    failures: Sequence[RecordFailure],
) -> None:
    """Replace the stored failures of `records` with `failures`, and log each of those."""
    record_ids = [_get_record_id(record) for record in records]
    await session.execute(delete(FailedNotice).where(FailedNotice.record_id.in_(record_ids)))
    rows = [
        {
            "record_id": _get_record_id(record),
            "notice_type": notice_type.value,
            "publication_date": _format_storable_text(record.get("publicationDate")),
            "error_message": _format_storable_text(f"{type(error).__name__}: {error}"),
        }
        for record, error in failures
    ]
    if rows:
        await session.execute(insert(FailedNotice).on_conflict_do_nothing(), rows)
    for row in rows:
        logger.warning("notice_import_failed", **row)


def _get_record_id(record: NoticeRecord) -> str:
    # Every field except `publicationDate` is nullable.
    return _format_storable_text(
        record.get("noticeNumber") or record.get("objectId") or record.get("publicationDate")
    )


def _format_storable_text(value: object) -> str:
    return remove_unstorable_characters(str(value))[:MAX_TEXT_LENGTH]
