"""Parses amounts in złoty as Polish authorities type them."""

import re
from decimal import Decimal

# The exclusive upper bound of a NUMERIC(16, 2) column.
AMOUNT_LIMIT = Decimal(10) ** 14

# Matches a whole run of digits and separators, so that a malformed number or a bank account
# number is rejected instead of being read in part. It skips both halves of `00/100`.
AMOUNT_PATTERN = (
    r"(?<![\d/])(?P<digits>\d++(?:(?:[.,] ?| [.,]?|['’])\d++(?!/100))*+)(?!/\d)"
    r"(?: ?(?P<multiplier>tys|mln|milion)\w*\.?)?"
)
# The word boundary excludes `10. Złożenie` and `78-520 Złocieniec`.
CURRENCY_PATTERN = r"[\s.,–-]{0,4}(?:(?:brutto|netto|00/100)\s)?(?:z[łl](?:ot(?:ych|e|y))?|pln)\b"

_NUMBER = re.compile(
    r"""
    (?P<integer>
        0 | [1-9][0-9]{0,13}
        | [1-9][0-9]{0,2} (?P<separator>[ .,'’]|\.[ ]|[ ]\.) [0-9]{3}
          (?:(?P=separator)[0-9]{3}){0,3}
    )
    (?: (?:[.,]|,[ ]|[ ],) (?P<fraction>[0-9]{1,2}) )?
    """,
    re.VERBOSE,
)
_DECIMAL_NUMBER = re.compile(r"[0-9]{1,3}[.,][0-9]{1,3}")
_ITEM_AMOUNT = re.compile(rf"{AMOUNT_PATTERN}(?:{CURRENCY_PATTERN})?", re.IGNORECASE)
_MULTIPLIERS = {"tys": 1_000, "mln": 1_000_000, "milion": 1_000_000}


def parse_amount(text: str) -> Decimal | None:
    """Parse `text` that is one amount, in złoty or with no currency, and nothing else."""
    match = _ITEM_AMOUNT.fullmatch(text)
    return convert_amount_match(match) if match else None


def convert_amount_match(match: re.Match[str]) -> Decimal | None:
    """Return the value of a match of `AMOUNT_PATTERN`, or `None` when it is malformed."""
    digits = match["digits"]
    multiplier = _MULTIPLIERS.get((match["multiplier"] or "").lower(), 1)
    if multiplier > 1 and _DECIMAL_NUMBER.fullmatch(digits):
        return Decimal(digits.replace(",", ".")) * multiplier
    number = _NUMBER.fullmatch(digits)
    # `5,000` is five thousand or five.
    if number is None or (number["separator"] == "," and not number["fraction"]):
        return None
    integer = re.sub(r"\D", "", number["integer"])
    amount = Decimal(f"{integer}.{number['fraction'] or '':0<2}") * multiplier
    return amount if amount < AMOUNT_LIMIT else None
