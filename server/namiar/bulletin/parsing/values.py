"""Parses the values of structured items: dates, periods, counts, CPV codes and addresses."""

import re
from datetime import UTC, date, datetime, time

from namiar.clock import WARSAW
from namiar.tenders.facts import DurationUnit, Period

_MONTH_NAMES = (
    "stycznia",
    "lutego",
    "marca",
    "kwietnia",
    "maja",
    "czerwca",
    "lipca",
    "sierpnia",
    "września",
    "października",
    "listopada",
    "grudnia",
)
_DATE = rf"20\d\d-\d\d-\d\d|\d\d?[./-]\d\d?[./-]20\d\d|\d\d? (?:{'|'.join(_MONTH_NAMES)}) 20\d\d"
# The words between the date and the time vary: `r.`, `roku`, `o godz.`, `do godziny`.
TIMESTAMP = re.compile(
    rf"(?<!\d)(?P<date>{_DATE})(?:[\s,.:–-]|roku|r|do|na|o|godz\w{{0,4}}?){{1,12}}"
    r"(?P<hour>[01]?\d|2[0-3])[:.](?P<minute>[0-5]\d)(?!\.?\d)"
)
_PERIOD_DATES = re.compile(rf"(?:od ({_DATE}) )?(?:do )?({_DATE})")
_PERIOD_LENGTH = re.compile(r"([1-9]\d{0,4}) (d|m|l|r)\w+")
_UNITS_BY_INITIAL = {
    "d": DurationUnit.DAYS,
    "m": DurationUnit.MONTHS,
    "l": DurationUnit.YEARS,
    "r": DurationUnit.YEARS,
}
# Nine digits always fit a 32-bit integer column.
_COUNT = re.compile(r"[0-9]{1,9}")
_CPV_CODE = re.compile(r"\b[0-9]{8}-[0-9]\b")
# The scheme is matched apart from the host, because it is often mistyped: `https//`, `http/:`.
_ADDRESS = re.compile(
    r"(?P<scheme>\b[a-z]+[:/]{2,4})?(?<![\w@.-])"
    r"(?P<location>(?:[\w-]+\.)*[\w-]{2,}\.[a-z]{2,}(?![\w@-]|\.\w)(?::[0-9]{1,5})?"
    r"(?:[/?#][^\s<>\"”]*)?)",
    re.IGNORECASE,
)


def parse_date(text: str) -> date | None:
    """Parse `2027-01-18`, `18.01.2027` or `18 stycznia 2027`. An impossible date gives `None`."""
    first, month, last = re.split(r"[ ./-]", text)
    year, day = (first, last) if len(first) == 4 else (last, first)
    month_number = _MONTH_NAMES.index(month) + 1 if month in _MONTH_NAMES else int(month)
    try:
        return date(int(year), month_number, int(day))
    except ValueError:
        return None


def find_timestamp(text: str) -> datetime | None:
    """Return the first Warsaw date and time in `text`, in UTC."""
    match = TIMESTAMP.search(text)
    if match is None or (day := parse_date(match["date"])) is None:
        return None
    time_of_day = time(int(match["hour"]), int(match["minute"]))
    return datetime.combine(day, time_of_day, WARSAW).astimezone(UTC)


def parse_period(text: str) -> Period | None:
    if (match := _PERIOD_DATES.fullmatch(text)) and (ends_on := parse_date(match[2])):
        return Period(starts_on=parse_date(match[1]) if match[1] else None, ends_on=ends_on)
    if match := _PERIOD_LENGTH.fullmatch(text):
        return Period(count=int(match[1]), unit=_UNITS_BY_INITIAL[match[2]])
    return None


def parse_count(text: str) -> int | None:
    return int(text) if _COUNT.fullmatch(text) else None


def find_cpv_codes(*texts: str) -> list[str]:
    """Return the distinct codes of `texts` in order of appearance."""
    return list(dict.fromkeys(_CPV_CODE.findall(" ".join(texts))))


def find_web_address(text: str) -> str | None:
    """Return the longest http(s) address in `text`: a procedure's page rather than a home page."""
    addresses = []
    for match in _ADDRESS.finditer(text):
        typed_scheme = (match["scheme"] or "https").lower().rstrip(":/")
        if "ttp" in typed_scheme:
            scheme = "http" if typed_scheme == "http" else "https"
            addresses.append(f"{scheme}://{match['location'].rstrip('.,;:)]')}")
    return max(addresses, key=len, default=None)
