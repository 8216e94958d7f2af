"""Validates the JSON fields of a bulletin record."""

import re
from datetime import UTC, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BeforeValidator, Field, ValidationError

from namiar.bulletin.notices import NoticeParseError
from namiar.bulletin.records import NoticeRecord
from namiar.schemas import ApiModel, StorableText
from namiar.text import collapse_whitespace

BZP_NUMBER = re.compile(r"[0-9]{4}/BZP [0-9]{8}")
_PLAUSIBLE_YEARS = range(2000, 2100)

_Value = TypeVar("_Value")


def _convert_to_utc(timestamp: datetime) -> datetime:
    if timestamp.year not in _PLAUSIBLE_YEARS:
        raise ValueError(f"year {timestamp.year} is outside {_PLAUSIBLE_YEARS}")
    return timestamp.astimezone(UTC) if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)


_Timestamp = Annotated[datetime, AfterValidator(_convert_to_utc)]
_Line = Annotated[
    str,
    AfterValidator(collapse_whitespace),
    BeforeValidator(lambda value: "" if value is None else value),
    StorableText,
]


class Contractor(ApiModel):
    contractor_name: _Line = ""


class RecordFields(ApiModel):
    """A null or absent text field is an empty string."""

    notice_number: Annotated[_Line, Field(pattern=rf"^{BZP_NUMBER.pattern}/[0-9]{{1,3}}$")]
    publication_date: _Timestamp
    html_body: str
    object_id: _Line = ""
    tender_id: _Line = ""
    tender_type: _Line = ""
    order_object: _Line = ""
    order_type: _Line = ""
    cpv_code: _Line = ""
    organization_name: _Line = ""
    organization_city: _Line = ""
    organization_province: _Line = ""
    submitting_offers_date: _Timestamp | None = None
    procedure_result: _Line = ""
    contractors: list[Contractor | None] | None = None

    @property
    def bzp_number(self) -> str:
        return self.notice_number.rpartition("/")[0]

    @property
    def version(self) -> int:
        return int(self.notice_number.rpartition("/")[2])


def parse_record_fields(record: NoticeRecord) -> RecordFields:
    try:
        return RecordFields.model_validate(record)
    except ValidationError as error:
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        raise NoticeParseError("; ".join(problems)) from error


def require_value(value: _Value | None, source_name: str) -> _Value:
    """Return a non-empty `value`, or raise a `NoticeParseError` that names `source_name`."""
    if not value:
        raise NoticeParseError(f"no valid value in {source_name}")
    return value


def find_bzp_number(text: str) -> str | None:
    """Return the first notice number in `text`, without its version."""
    match = BZP_NUMBER.search(text)
    return match[0] if match else None
