"""Searches a notice's items for requirements, skips negated ones and quotes the rest."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from namiar.bulletin.parsing.amounts import AMOUNT_PATTERN, CURRENCY_PATTERN, convert_amount_match
from namiar.bulletin.parsing.sentences import remove_list_marker, split_sentences
from namiar.bulletin.parsing.terms import ItemNumber
from namiar.tenders.facts import NoticeItem, TenderFacts

QUOTATION_MAX_LENGTH = 240
_QUOTATION_MIN_LENGTH = 60
_WHOLE_SENTENCE_MAX_LENGTH = 190
_CLAUSE_END = re.compile(r"(?<=\D), | \(| (?:oraz|wraz z|zgodnie z|w rozumieniu) ")
# A cut word, with the digits and prepositions before it: `235 000 zł` must not become `235`.
_PARTIAL_END = re.compile(r"(?: (?:[\d.,]+|[^\W\d]{1,3}))* \S*$")

_AMOUNT = re.compile(rf"{AMOUNT_PATTERN}(?: ?\([^)]*\))?{CURRENCY_PATTERN}", re.IGNORECASE)
_NEGATION = re.compile(
    r"\bnie (?:będzie |jest |są )?(?:wymag|stawia|określa|precyzuje|przewid|żąda|wyznacza|ustala"
    r"|ustanawia|definiuje|formułuje|dotyczy|z?obowiąz|konieczn|musi|ma obowiązku|wzywa|wezwie"
    r"|dopuszcza|nakłada|organizuje|zastrzega)"
    r"|\bodstępuje|\bnieobowiązkow|\bniewymagan",
    re.IGNORECASE,
)
# A negation does not apply across a contrasting or conditional conjunction.
_CLAUSE_BOUNDARY = re.compile(r"\b(?:ale|lecz|jednak|natomiast|przy czym|jeżeli|jeśli)\b")
_NEGATION_DISTANCE = 100


@dataclass(frozen=True)
class Mention:
    """A match of a pattern in one sentence of the item `item_number`."""

    item_number: str
    match: re.Match[str]

    @property
    def sentence(self) -> str:
        return self.match.string

    def has_pattern(self, pattern: str) -> bool:
        return re.search(pattern, self.sentence, re.IGNORECASE) is not None

    def find_amounts(self, *, stop_pattern: str = "$") -> set[Decimal]:
        """Return the amounts between the match and `stop_pattern` in the same sentence."""
        text = re.split(stop_pattern, self.sentence[self.match.end() :], flags=re.IGNORECASE)[0]
        return set(filter(None, map(convert_amount_match, _AMOUNT.finditer(text))))

    def build_quotation(self) -> NoticeItem:
        """Quote a short sentence whole, and a long one from the match on."""
        text = remove_list_marker(self.sentence)
        if len(text) > _WHOLE_SENTENCE_MAX_LENGTH:
            latest_start = self.sentence.rfind(" ", 0, -_QUOTATION_MIN_LENGTH) + 1
            text = self.sentence[min(self.match.start(), latest_start) :]
        if len(text) > QUOTATION_MAX_LENGTH:
            text = text[:QUOTATION_MAX_LENGTH]
            clause_ends = list(_CLAUSE_END.finditer(text, QUOTATION_MAX_LENGTH // 3))
            text = text[: clause_ends[-1].start()] if clause_ends else _PARTIAL_END.sub("", text)
        return NoticeItem(item_number=self.item_number, text=text.strip(" ,;:–-"))


class Notice:
    """A tender with the text of its items split into sentences."""

    def __init__(self, tender: TenderFacts) -> None:
        self.tender = tender
        items = [*tender.required_documents, *tender.other_terms]
        texts = {item.item_number: item.text for item in items}
        texts[ItemNumber.DESCRIPTION] = tender.scope
        texts[ItemNumber.PARTICIPATION_CONDITIONS] = tender.participation_conditions or ""
        self._sentences = {number: split_sentences(text) for number, text in texts.items()}

    def get_sentences(self, item_number: ItemNumber) -> list[str]:
        return self._sentences.get(item_number, [])

    def find_mentions(self, pattern: str, *item_numbers: ItemNumber) -> Iterator[Mention]:
        """Yield the case-insensitive matches of `pattern` that the notice does not negate."""
        expression = re.compile(pattern, re.IGNORECASE)
        for item_number in item_numbers:
            sentences = self.get_sentences(item_number)
            for sentence, next_sentence in zip(sentences, [*sentences[1:], ""], strict=False):
                for match in expression.finditer(sentence):
                    if not _is_negated(match, next_sentence):
                        yield Mention(item_number.value, match)

    def find_mention(self, pattern: str, *item_numbers: ItemNumber) -> Mention | None:
        return next(self.find_mentions(pattern, *item_numbers), None)

    def quote_item(self, item_number: ItemNumber) -> NoticeItem | None:
        """Quote the item's first sentence, or return `None` when the notice lacks the item."""
        for sentence in self.get_sentences(item_number):
            if first_word := re.search(r"[^\W\d]{2,}", sentence):
                return Mention(item_number.value, first_word).build_quotation()
        return None


def _is_negated(match: re.Match[str], next_sentence: str) -> bool:
    preceding_text = match.string[: match.start()][-_NEGATION_DISTANCE:]
    following_text = match.string[match.end() :]
    # A heading that ends with a colon is answered by the next sentence.
    if following_text.endswith(":"):
        following_text += f" {next_sentence}"
    clause = (
        _CLAUSE_BOUNDARY.split(preceding_text)[-1]
        + match[0]
        + _CLAUSE_BOUNDARY.split(following_text[:_NEGATION_DISTANCE])[0]
    )
    return _NEGATION.search(clause) is not None
