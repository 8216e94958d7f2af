"""The CPV 2008 vocabulary. `cpv_2008.md` gives its source."""

import csv
from collections.abc import Mapping
from importlib.resources import files
from typing import NamedTuple

from namiar.language import Language

CODE_DIGIT_COUNT = 8
DIVISION_DIGIT_COUNT = 2


class CpvCategory(NamedTuple):
    """`code` is `NNNNNNNN-N`."""

    code: str
    polish_label: str
    english_label: str

    def get_label(self, language: Language) -> str:
        return self.polish_label if language == Language.POLISH else self.english_label


def _read_categories() -> Mapping[str, CpvCategory]:
    lines = files("namiar.cpv").joinpath("cpv_2008.csv").read_text(encoding="utf-8").splitlines()
    return {row["code"][:CODE_DIGIT_COUNT]: CpvCategory(**row) for row in csv.DictReader(lines)}


CATEGORIES_BY_DIGITS = _read_categories()


def get_cpv_category(code: str) -> CpvCategory | None:
    """Look up `code` by its eight digits. A check digit is ignored."""
    return CATEGORIES_BY_DIGITS.get(code[:CODE_DIGIT_COUNT])


def get_cpv_label(code: str, language: Language) -> str | None:
    category = get_cpv_category(code)
    return category.get_label(language) if category else None


def get_cpv_prefix(code: str) -> str:
    """Return the digits that all descendants of `code` start with: `45230000-8` → `4523`."""
    return code[:CODE_DIGIT_COUNT].rstrip("0").ljust(DIVISION_DIGIT_COUNT, "0")
