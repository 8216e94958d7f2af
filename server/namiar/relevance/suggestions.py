"""Proposes Polish keywords and CPV codes for a Polish or English sentence.

The glossary is the first source. A word that it lacks is looked up in the CPV labels, and then in
the titles of the open tenders.
"""

import re
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from collections.abc import Set as AbstractSet
from itertools import chain, zip_longest
from typing import NamedTuple

from namiar.cpv.vocabulary import DIVISION_DIGIT_COUNT, CpvCategory, get_cpv_category
from namiar.language import Language
from namiar.relevance.candidates import KeywordLocation, MatchingProfile
from namiar.relevance.cpv_tree import is_broad_code
from namiar.relevance.glossary import TermMatch, Topic, find_terms
from namiar.relevance.label_matching import LabelMatch, find_best_label
from namiar.relevance.language_detection import detect_language
from namiar.relevance.profile_analysis import build_phrase
from namiar.relevance.tender_index import TenderIndex
from namiar.relevance.topics import build_mentions, find_activities, select_topics
from namiar.relevance.words import WORD_LISTS, Activity, ParsedText, Word
from namiar.tenders.facts import OrderType

SUGGESTED_KEYWORD_MAX_COUNT = 8
SUGGESTED_CODE_MAX_COUNT = 6

_TYPICAL_KEYWORD_COUNT = 4
_CERTAIN_TOPIC_MIN_WEIGHT = 0.7
_UNKNOWN_WORD_MAX_COUNT = 6
_LABEL_MIN_COVERAGE = 0.5
_LABEL_KEYWORD_MAX_WORD_COUNT = 4
_TENDER_CODE_COUNT = 2

_ORDER_TYPES_BY_ACTIVITY = {
    Activity.SUPPLY: {OrderType.SUPPLIES},
    Activity.BUILD: {OrderType.WORKS, OrderType.SUPPLIES},
    Activity.MAINTAIN: {OrderType.SERVICES, OrderType.WORKS},
    Activity.DESIGN: {OrderType.SERVICES},
    Activity.RENT: {OrderType.SERVICES, OrderType.SUPPLIES},
    Activity.SERVICE: {OrderType.SERVICES, OrderType.WORKS},
}


class Proposal(NamedTuple):
    keywords: list[str]
    cpv_codes: list[str]


class _Sentence(NamedTuple):
    language: Language
    words: list[Word]
    text: ParsedText
    matches: list[TermMatch]
    activities: AbstractSet[Activity]


def build_suggestion(sentence: str, tender_index: TenderIndex) -> Proposal:
    """Both lists are empty when nothing fits `sentence`."""
    proposals = list(_generate_proposals(_analyze_sentence(sentence), tender_index))
    keywords_by_stems: dict[frozenset[str], str] = {}
    for keyword in chain.from_iterable(proposal.keywords for proposal in proposals):
        keywords_by_stems.setdefault(frozenset(build_phrase(keyword)), keyword)
    codes = dict.fromkeys(chain.from_iterable(proposal.cpv_codes for proposal in proposals))
    return Proposal(
        keywords=list(keywords_by_stems.values())[:SUGGESTED_KEYWORD_MAX_COUNT],
        cpv_codes=list(codes)[:SUGGESTED_CODE_MAX_COUNT],
    )


def _analyze_sentence(sentence: str) -> _Sentence:
    language = detect_language(sentence)
    text = WORD_LISTS[language].parse_text(sentence)
    return _Sentence(
        language=language,
        words=WORD_LISTS[language].split_text(sentence),
        text=text,
        matches=find_terms(text, language),
        activities=find_activities(text, language),
    )


def _generate_proposals(sentence: _Sentence, tender_index: TenderIndex) -> Iterator[Proposal]:
    """Yield what `sentence` names, and then what is typical of its topics."""
    weights = select_topics(build_mentions(sentence.matches), sentence.activities)
    topics = [topic for topic, weight in weights.items() if weight >= _CERTAIN_TOPIC_MIN_WEIGHT]
    word_proposals = [
        proposal
        for word in _list_unexplained_words(sentence, topics)
        if (proposal := _propose_for_word(word, sentence, topics, tender_index))
    ]
    if not topics and not word_proposals:
        topics = list(weights)
    yield Proposal(
        [
            match.term.keywords[topic]
            for match in sentence.matches
            for topic in topics
            if topic in match.term.keywords
        ],
        [topic.cpv_codes[0] for topic in topics],
    )
    yield from word_proposals
    yield Proposal(
        _interleave_lists(topic.keywords[:_TYPICAL_KEYWORD_COUNT] for topic in topics),
        _interleave_lists(topic.cpv_codes for topic in topics),
    )


def _list_unexplained_words(sentence: _Sentence, topics: Sequence[Topic]) -> list[Word]:
    """Return the specific words of the subject that are in no term of `topics`."""
    positions = sentence.text.subject_positions.difference(
        *(
            match.positions
            for match in sentence.matches
            if any(topic in topics for topic in [*match.term.keywords, *match.term.context_topics])
        )
    )
    stems = {sentence.text.stems[position] for position in positions}
    stems -= WORD_LISTS[sentence.language].customer_stems
    words = {word.stem: word for word in sentence.words if word.is_specific and word.stem in stems}
    return list(words.values())[:_UNKNOWN_WORD_MAX_COUNT]


def _propose_for_word(
    word: Word, sentence: _Sentence, topics: Sequence[Topic], tender_index: TenderIndex
) -> Proposal | None:
    order_types = {
        order_type
        for activity in sentence.activities
        for order_type in _ORDER_TYPES_BY_ACTIVITY[activity]
    }
    label_match = find_best_label(
        word.stem,
        sentence_stems=set(sentence.text.stems.values()),
        order_types=order_types or set(OrderType),
        language=sentence.language,
    )
    if label_match and _is_plausible_label(label_match, topics):
        return _propose_from_label(label_match.category, word, sentence.language)
    if not topics and sentence.language == Language.POLISH:
        return _propose_from_tenders(word, tender_index)
    return None


def _is_plausible_label(label_match: LabelMatch, topics: Sequence[Topic]) -> bool:
    """With known `topics`, only a label in their divisions that is named in full is plausible."""
    if not topics:
        return label_match.coverage >= _LABEL_MIN_COVERAGE
    divisions = tuple(code[:DIVISION_DIGIT_COUNT] for topic in topics for code in topic.cpv_codes)
    return label_match.coverage == 1 and label_match.category.code.startswith(divisions)


def _propose_from_label(category: CpvCategory, word: Word, language: Language) -> Proposal:
    """The start of a short label is a keyword in its dictionary form."""
    name = re.split(r"[,;(]| i | oraz | lub ", category.polish_label)[0].strip()
    if len(name.split()) <= _LABEL_KEYWORD_MAX_WORD_COUNT:
        return Proposal([name.lower()], [category.code])
    return Proposal([word.text] if language == Language.POLISH else [], [category.code])


def _propose_from_tenders(word: Word, tender_index: TenderIndex) -> Proposal | None:
    """Propose `word` as typed, with the usual main codes of the tenders that it is a title of."""
    [candidates] = tender_index.find_candidates([MatchingProfile(keywords=(word.text,))])
    tenders = [
        candidate.tender
        for candidate in candidates
        if KeywordLocation.TITLE in candidate.keyword_locations
    ]
    if not tenders:
        return None
    categories = filter(None, (get_cpv_category(tender.main_cpv_code or "") for tender in tenders))
    code_counts = Counter(
        category.code for category in categories if not is_broad_code(category.code)
    )
    return Proposal([word.text], [code for code, _ in code_counts.most_common(_TENDER_CODE_COUNT)])


def _interleave_lists(lists: Iterable[Sequence[str]]) -> list[str]:
    return [item for item in chain.from_iterable(zip_longest(*lists)) if item is not None]
