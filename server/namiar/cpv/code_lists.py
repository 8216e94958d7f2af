"""Reads CPV codes from typed or pasted text."""

import re
import unicodedata
from typing import NamedTuple

from namiar.cpv.schemas import CpvProblem
from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS, CODE_DIGIT_COUNT

# No label contains four consecutive digits, so a longer number is a code or a mistyped one.
_TYPED_CODE = re.compile(
    r"""
    (?<!\d)
    (?P<digits> \d\d(?:\.\d{1,3}){2,} | \d\d(?:\ \d\d){3} | \d\d(?:\ \d{3}){2} | \d{4,} )
    (?: [\ \t]* [-\u2010-\u2015\u2212] [\ \t]* (?P<check_digit>\d{1,3}) (?!\.\d) )?
    (?!\d)
    """,
    re.VERBOSE | re.ASCII,
)


class CodeList(NamedTuple):
    """`codes` are distinct, valid and formatted as `NNNNNNNN-N`."""

    codes: list[str]
    problems: list[CpvProblem]


def parse_code_list(text: str) -> CodeList:
    """Find every code in `text`. Labels, bullets and separators between them are ignored."""
    matches = _TYPED_CODE.finditer(unicodedata.normalize("NFKC", text))
    results = dict.fromkeys(_validate_code(match) for match in matches)
    return CodeList(
        codes=[result for result in results if isinstance(result, str)],
        problems=[result for result in results if isinstance(result, CpvProblem)],
    )


def _validate_code(match: re.Match[str]) -> str | CpvProblem:
    digits, check_digit = re.sub(r"\D", "", match["digits"]), match["check_digit"]
    if check_digit is None and len(digits) == CODE_DIGIT_COUNT + 1:
        digits, check_digit = digits[:-1], digits[-1]
    category = CATEGORIES_BY_DIGITS.get(digits)
    if category is None:
        return CpvProblem(input=match[0], reason="unknown_code", expected_code=None)
    if check_digit not in (None, category.code[-1]):
        return CpvProblem(input=match[0], reason="wrong_check_digit", expected_code=category.code)
    return category.code
