"""Derives a short title for each lot from its description. Lots have no title item."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator
from itertools import chain
from os.path import commonprefix

from namiar.bulletin.parsing.lot_labels import find_lot_labels
from namiar.bulletin.parsing.sentences import split_sentences
from namiar.bulletin.parsing.statements import extract_statement
from namiar.text import truncate_text

LOT_TITLE_MAX_LENGTH = 110
_SEARCHED_LENGTH = 1500
# A label introduces a name when punctuation, a capital letter or a few closing words follow it.
_LABEL_SEPARATOR = re.compile(
    r"(?: zamówienia)?+(?: ?[:;.)–-]|$| (?=[„\"A-ZŁŚŻ]|\w{4,}(?:,? \w+){0,3}\.?$))"
)


def build_lot_titles(descriptions: dict[int, str]) -> dict[int, str]:
    """A title is empty when the description only refers to the tender documents."""
    sentences_by_lot = {
        number: split_sentences(description[:_SEARCHED_LENGTH])
        for number, description in descriptions.items()
    }
    lot_counts = Counter(chain.from_iterable(map(set, sentences_by_lot.values())))
    statements = {}
    for number, sentences in sentences_by_lot.items():
        candidates = chain(
            _iterate_labelled_texts(sentences, lot_number=number),
            (sentence for sentence in sentences if lot_counts[sentence] < len(descriptions)),
            sentences,
        )
        statements[number] = next(filter(None, map(extract_statement, candidates)), "")
    return _shorten_statements(statements)


def _iterate_labelled_texts(sentences: list[str], *, lot_number: int) -> Iterator[str]:
    """Yield what follows the lot's own label, as in `…, Część II: Dostawa ryb`."""
    for index, sentence in enumerate(sentences):
        labels = find_lot_labels(sentence, all_lot_numbers=[])
        for label in labels:
            separator = _LABEL_SEPARATOR.match(sentence, label.end)
            if separator and label.lot_numbers == [lot_number]:
                next_starts = (
                    other.start
                    for other in labels
                    if other.start > label.end and other.lot_numbers == [lot_number + 1]
                )
                text = sentence[separator.end() : next(next_starts, None)]
                yield from [text] if text else sentences[index + 1 : index + 2]


def _shorten_statements(statements: dict[int, str]) -> dict[int, str]:
    """Where statements differ only past the length limit, drop their common opening."""
    groups: defaultdict[str, set[str]] = defaultdict(set)
    for statement in statements.values():
        groups[truncate_text(statement, LOT_TITLE_MAX_LENGTH)].add(statement)
    titles = {}
    for number, statement in statements.items():
        group = groups[truncate_text(statement, LOT_TITLE_MAX_LENGTH)]
        if len(group) > 1:
            # The last words of the common opening stay as context.
            opening = commonprefix(list(group)).rsplit(" ", 4)[0]
            statement = "…" + statement.removeprefix(opening).lstrip()
        titles[number] = truncate_text(statement, LOT_TITLE_MAX_LENGTH)
    return titles
