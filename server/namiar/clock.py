"""The current time, and the Europe/Warsaw day that quotas and publication dates use."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

WARSAW = ZoneInfo("Europe/Warsaw")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_warsaw_date(timestamp: datetime) -> date:
    return timestamp.astimezone(WARSAW).date()


def get_current_date() -> date:
    return get_warsaw_date(get_current_time())
