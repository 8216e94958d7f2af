"""Parses the `--from` and `--to` options of the command line."""

import re
from datetime import date

from namiar.clock import get_current_date

# Year first, or the Polish day-first form. With slashes or dashes, 01/08/2027 has two readings.
DATE_PATTERNS = (
    re.compile(r"(?P<year>20\d\d)[-./](?P<month>\d\d?)[-./](?P<day>\d\d?)"),
    re.compile(r"(?P<day>\d\d?)\.(?P<month>\d\d?)\.(?P<year>20\d\d)(\s*r\.?)?"),
)


class DateRangeError(Exception):
    """The message names the invalid option."""


def parse_date_range(*, from_text: str, to_text: str) -> tuple[date, date]:
    """Return the first and the last date. A last date in the future becomes the current date."""
    first_date = _parse_date(from_text, option_name="--from")
    last_date = _parse_date(to_text, option_name="--to")
    current_date = get_current_date()
    if first_date > last_date:
        raise DateRangeError(f"--from: {first_date} is later than --to {last_date}")
    if first_date > current_date:
        raise DateRangeError(f"--from: {first_date} is in the future")
    return first_date, min(last_date, current_date)


def _parse_date(text: str, *, option_name: str) -> date:
    for pattern in DATE_PATTERNS:
        if parts := pattern.fullmatch(text.strip()):
            try:
                return date(int(parts["year"]), int(parts["month"]), int(parts["day"]))
            except ValueError as error:
                raise DateRangeError(f"{option_name}: {text!r} is not a date: {error}") from error
    raise DateRangeError(
        f"{option_name}: {text!r} is ambiguous or not a date; write YYYY-MM-DD or DD.MM.YYYY"
    )
