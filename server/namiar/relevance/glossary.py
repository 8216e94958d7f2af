"""The topics and terms of `data/glossary.toml`, and their look-up in a text."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from typing import NamedTuple

from namiar.language import Language
from namiar.relevance.words import WORD_LISTS, Activity, ParsedText, read_data_file
from namiar.text import fold_text

# "sieci wodociągowe i kanalizacyjne" contains the term "sieć kanalizacyjna".
_TERM_MAX_GAP = 1
_GENERAL_KEYWORD_COUNT = 2


@dataclass(frozen=True, eq=False)
class Topic:
    name: str
    activities: frozenset[Activity]
    cpv_codes: tuple[str, ...]
    keywords: tuple[str, ...]

    @property
    def general_keywords(self) -> tuple[str, ...]:
        """The keywords that name the whole trade. Each of the others may name a speciality."""
        return self.keywords[:_GENERAL_KEYWORD_COUNT]


@dataclass(frozen=True, eq=False)
class Term:
    """`keywords` holds the term's Polish dictionary form in each topic that it indicates.

    The words may come in any order, but `final_stem` must stay last: "office
    supplies" does not occur in "we supply offices".
    """

    stems: frozenset[str]
    final_stem: str | None
    keywords: dict[Topic, str] = field(default_factory=dict)
    context_topics: list[Topic] = field(default_factory=list)


class TermMatch(NamedTuple):
    term: Term
    positions: set[int]
    is_subject: bool


def _read_terms(language: Language) -> list[Term]:
    word_lists = WORD_LISTS[language]
    terms: dict[tuple[frozenset[str], str | None], Term] = {}

    def get_term(wording: str) -> Term:
        stems = word_lists.stem_text(wording)
        key = (frozenset(stems), stems[-1] if stems[-1] in word_lists.homograph_stems else None)
        return terms.setdefault(key, Term(*key))

    for topic in TOPICS:
        section = _SECTIONS[topic.name]
        for entry in section["terms"]:
            keyword_wordings = [entry["keyword"]] if language == Language.POLISH else []
            for wording in keyword_wordings + entry.get(language, []):
                get_term(wording).keywords.setdefault(topic, entry["keyword"])
        for wording in section.get("context", {}).get(language, []):
            get_term(wording).context_topics.append(topic)
    return list(terms.values())


def _group_by_rarest_stem(terms: list[Term]) -> dict[str, list[Term]]:
    stem_counts = Counter(stem for term in terms for stem in term.stems)
    groups = defaultdict(list)
    for term in terms:
        groups[min(sorted(term.stems), key=stem_counts.__getitem__)].append(term)
    return dict(groups)


_SECTIONS = read_data_file("glossary.toml")
TOPICS = [
    Topic(
        name=name,
        activities=frozenset(map(Activity, section["activities"])),
        cpv_codes=tuple(section["cpv_codes"]),
        keywords=tuple(entry["keyword"] for entry in section["terms"]),
    )
    for name, section in _SECTIONS.items()
]
KEYWORDS_BY_FOLDED_TEXT = {
    fold_text(keyword): keyword for topic in TOPICS for keyword in topic.keywords
}
TERMS = {language: _read_terms(language) for language in Language}
_TERMS_BY_STEM = {language: _group_by_rarest_stem(terms) for language, terms in TERMS.items()}


def find_terms(text: ParsedText, language: Language) -> list[TermMatch]:
    """Return the terms in `text`, except those whose words belong to another term."""
    terms_by_stem = _TERMS_BY_STEM[language]
    text_stems = set(text.stems.values())
    matches = [
        TermMatch(term, positions, not text.subject_positions.isdisjoint(positions))
        for position, stem in text.stems.items()
        for term in terms_by_stem.get(stem, ())
        if term.stems <= text_stems and (positions := _locate_term(term, text, position))
    ]
    phrases = [match for match in matches if len(match.positions) > 1]
    if not phrases:
        return matches
    return [match for match in matches if not any(_is_superseded(match, item) for item in phrases)]


def _is_superseded(match: TermMatch, phrase: TermMatch) -> bool:
    if match.positions.isdisjoint(phrase.positions) or match.positions >= phrase.positions:
        return False
    # In "budowa oświetlenia ulic", a phrase of another topic interrupts "budowa ulic".
    span = range(min(match.positions), max(match.positions) + 1)
    is_interrupted = phrase.positions.issubset(span)
    has_other_topic = match.term.keywords.keys().isdisjoint(phrase.term.keywords)
    return match.positions < phrase.positions or (is_interrupted and has_other_topic)


def _locate_term(term: Term, text: ParsedText, anchor_position: int) -> set[int]:
    """Return the positions of `term`'s words around `anchor_position`; empty if one is missing."""
    if len(term.stems) == 1:
        return {anchor_position}
    radius = len(term.stems) - 1 + _TERM_MAX_GAP
    window = range(anchor_position - radius, anchor_position + radius + 1)
    if not term.stems.issubset(map(text.stems.get, window)):
        return set()
    positions = {position for position in window if text.stems.get(position) in term.stems}
    return positions if term.final_stem in (None, text.stems[max(positions)]) else set()
