"""Derives a short title for each lot from its description. Lots have no title item."""

from namiar.text import collapse_whitespace, truncate_text

LOT_TITLE_MAX_LENGTH = 100


def build_lot_titles(descriptions: dict[int, str]) -> dict[int, str]:
    return {
        number: truncate_text(collapse_whitespace(description), LOT_TITLE_MAX_LENGTH)
        for number, description in descriptions.items()
    }
