"""Splits a notice's `htmlBody` into its headings and their values."""

import re
from collections.abc import Iterator

from lxml import etree

from namiar.bulletin.notices import NoticeParseError
from namiar.text import collapse_whitespace

_HEADING_TAGS = ("h2", "h3")
# Item numbers are written `6.4.)`, `6.4.1)` and `4.2.`.
_ITEM_NUMBER = re.compile(r"\d+(?:\.\d+)+")
_LOT_HEADING = re.compile(r"^Część\s+(\d{1,4})$|\(dla części\s+(\d{1,4})\)$")
# Includes the private use area, where text pasted from a word processor has its list bullets.
_INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\u00ad\u200b\ufeff\ue000-\uf8ff]")


class Heading:
    """`item_number` is empty for a section title, `Część N` and `Kryterium N`."""

    def __init__(self, element: etree._Element) -> None:
        self._element = element
        self.label: str = (element.text or "").strip()
        match = _ITEM_NUMBER.match(self.label)
        self.item_number = match[0] if match else ""

    def get_value(self) -> str:
        """Return the text between the label and the next heading, one paragraph per line."""
        lines = map(str.strip, "\n".join(self._iterate_text_nodes()).splitlines())
        return "\n".join(filter(None, map(_normalize_line, filter(None, lines))))

    def _iterate_text_nodes(self) -> Iterator[str]:
        yield from map(_get_text_with_tail, self._element)
        yield self._element.tail or ""
        for sibling in self._element.itersiblings():
            if sibling.tag in _HEADING_TAGS:
                break
            yield _get_text_with_tail(sibling)


class NoticeBody:
    """The headings of a notice or of one of its lots, in document order."""

    def __init__(self, headings: list[Heading]) -> None:
        self.headings = headings
        self._first_headings = {heading.item_number: heading for heading in reversed(headings)}

    def get_value(self, item_number: str) -> str:
        """Return the value of the first `item_number`, or an empty string when it is absent."""
        heading = self._first_headings.get(item_number)
        return heading.get_value() if heading else ""

    def get_line(self, item_number: str) -> str:
        """Return `get_value(item_number)` without line breaks."""
        return collapse_whitespace(self.get_value(item_number))

    def get_label(self, item_number: str) -> str:
        """Return the label of the first `item_number` without the number, or an empty string."""
        heading = self._first_headings.get(item_number)
        return (
            collapse_whitespace(heading.label[len(item_number) :].lstrip(".)")) if heading else ""
        )

    def get_section_text(self, section_number: str) -> str:
        """Return the free text under the title of the section with a Roman `section_number`."""
        title = re.compile(rf"SEKCJA\s+{section_number}\b")
        return next(
            (heading.get_value() for heading in self.headings if title.match(heading.label)), ""
        )

    def is_affirmed(self, item_number: str) -> bool:
        return self.get_value(item_number).lower().startswith("tak")

    def split_lots(self) -> dict[int, "NoticeBody"]:
        """Return each lot's headings by lot number. A result notice opens a lot several times."""
        headings_by_lot: dict[int, list[Heading]] = {}
        current_headings: list[Heading] = []
        for heading in self.headings:
            if heading.item_number:
                current_headings.append(heading)
            elif match := _LOT_HEADING.search(heading.label):
                current_headings = headings_by_lot.setdefault(int(match[1] or match[2]), [])
            elif heading.label.startswith("SEKCJA"):
                current_headings = []
        return {number: NoticeBody(headings_by_lot[number]) for number in sorted(headings_by_lot)}


def parse_notice_body(html: str) -> NoticeBody:
    # lxml rejects a string that has an XML declaration. Encoding also drops lone surrogates.
    content = html.encode(errors="ignore").replace(b"\x00", b"")
    parser = etree.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    root = etree.fromstring(content, parser)
    if root is None:
        raise NoticeParseError("htmlBody has no elements")
    etree.strip_elements(root, "style", "script", "header", "footer", with_tail=False)
    return NoticeBody([Heading(element) for element in root.iter(_HEADING_TAGS)])


def _get_text_with_tail(element: etree._Element) -> str:
    # Most elements are a childless `br` or `span`, for which `itertext` is slow.
    text = "\n".join(element.itertext()) if len(element) else element.text
    return f"{text or ''}\n{element.tail or ''}"


def _normalize_line(line: str) -> str:
    # `isprintable` is false for every invisible character and for all whitespace but the space.
    if line.isprintable() and "  " not in line:
        return line
    return collapse_whitespace(_INVISIBLE_CHARACTERS.sub("", line))
