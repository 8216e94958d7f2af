"""Proposes Polish keywords and CPV codes for a Polish or English sentence.

The glossary is the first source. A word that it lacks is looked up in the CPV labels, and then in
the titles of the open tenders.
"""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from collections.abc import Set as AbstractSet
from itertools import chain, zip_longest
from typing import NamedTuple

from namiar.cpv.vocabulary import DIVISION_DIGIT_COUNT, get_cpv_category
from namiar.input_limits import KEYWORD_MAX_LENGTH
from namiar.language import Language
from namiar.relevance.candidates import MATCH_MIN_SCORE, KeywordLocation, MatchingProfile
from namiar.relevance.cpv_tree import is_broad_code
from namiar.relevance.glossary import TermMatch, Topic, find_terms
from namiar.relevance.label_matching import build_label_keywords, find_named_category
from namiar.relevance.language_detection import detect_language
from namiar.relevance.profile_analysis import build_phrase
from namiar.relevance.tender_index import TenderIndex
from namiar.relevance.topics import build_mentions, find_activities, select_topics
from namiar.relevance.words import WORD_LISTS, Activity, ParsedText, Word
from namiar.tenders.facts import OrderType

SUGGESTED_KEYWORD_MAX_COUNT = 8
SUGGESTED_CODE_MAX_COUNT = 6

_MAIN_TOPIC_KEYWORD_COUNT = 4
_OTHER_TOPIC_KEYWORD_COUNT = 2
_CERTAIN_TOPIC_MIN_WEIGHT = 0.7
_UNKNOWN_WORD_MAX_COUNT = 6
_TENDER_CODE_COUNT = 2
# The object of a verb that has one of these endings is also in its dictionary form.
_POLISH_PLURAL_ENDINGS = ("e", "i", "y")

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
    matches = find_terms(text, language)
    if not any(match.is_subject and match.term.keywords for match in matches):
        # In "we supply farmers with seed", the trade is in the modifier.
        customer_stems = WORD_LISTS[language].customer_stems
        matches = [
            match._replace(is_subject=not match.term.stems <= customer_stems) for match in matches
        ]
    return _Sentence(
        language=language,
        words=WORD_LISTS[language].split_text(sentence),
        text=text,
        matches=matches,
        activities=find_activities(text, language),
    )


def _generate_proposals(sentence: _Sentence, tender_index: TenderIndex) -> Iterator[Proposal]:
    """Yield what `sentence` names, and then what is typical of its topics."""
    weights = select_topics(build_mentions(sentence.matches), sentence.activities)
    topics = [topic for topic, weight in weights.items() if weight >= _CERTAIN_TOPIC_MIN_WEIGHT]
    words = _list_unexplained_words(sentence)
    word_proposals = _propose_from_labels(words, sentence, topics)
    if not topics and not word_proposals:
        word_proposals = _propose_typed_words(words, sentence, tender_index)
    if not topics and not word_proposals:
        topics = list(weights) or _list_context_topics(sentence)[:1]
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
        _interleave_lists(
            topic.keywords[: _OTHER_TOPIC_KEYWORD_COUNT if index else _MAIN_TOPIC_KEYWORD_COUNT]
            for index, topic in enumerate(topics)
        ),
        _interleave_lists(topic.cpv_codes for topic in topics),
    )


def _list_context_topics(sentence: _Sentence) -> list[Topic]:
    return [topic for match in sentence.matches for topic in match.term.context_topics]


def _list_unexplained_words(sentence: _Sentence) -> list[Word]:
    """Return the specific words of the subject that are in no term of the glossary."""
    positions = sentence.text.subject_positions.difference(
        *(match.positions for match in sentence.matches)
    )
    stems = {sentence.text.stems[position] for position in positions}
    stems -= WORD_LISTS[sentence.language].customer_stems
    words = {word.stem: word for word in sentence.words if word.is_specific and word.stem in stems}
    return list(words.values())[:_UNKNOWN_WORD_MAX_COUNT]


def _propose_from_labels(
    words: list[Word], sentence: _Sentence, topics: Sequence[Topic]
) -> list[Proposal]:
    """Next to known `topics`, only further goods of their divisions are plausible."""
    activities = sentence.activities if sentence.activities and not topics else [Activity.SUPPLY]
    order_types = set().union(*(_ORDER_TYPES_BY_ACTIVITY[activity] for activity in activities))
    divisions = tuple(topic.cpv_codes[0][:DIVISION_DIGIT_COUNT] for topic in topics)
    stems = {word.stem for word in words}
    categories = [
        find_named_category(
            word.stem, sentence_stems=stems, order_types=order_types, language=sentence.language
        )
        for word in words
    ]
    return [
        Proposal(build_label_keywords(category), [category.code])
        for category in categories
        if category and (not topics or category.code.startswith(divisions))
    ]


def _propose_typed_words(
    words: list[Word], sentence: _Sentence, tender_index: TenderIndex
) -> list[Proposal]:
    """Propose the Polish `words` that are in titles of tenders, or are objects of an activity."""
    if sentence.language != Language.POLISH:
        return []
    codes_by_word = {word.text: _find_usual_codes(word.text, tender_index) for word in words}
    return [
        Proposal([word], codes)
        for word, codes in codes_by_word.items()
        if len(word) <= KEYWORD_MAX_LENGTH
        and (codes or (sentence.activities and word.endswith(_POLISH_PLURAL_ENDINGS)))
    ]


def _find_usual_codes(word: str, tender_index: TenderIndex) -> list[str]:
    """Return the most frequent main codes of the tenders that have `word` in their title."""
    [candidates] = tender_index.find_candidates([MatchingProfile(keywords=(word,))])
    categories = [
        get_cpv_category(candidate.tender.main_cpv_code or "")
        for candidate in candidates
        if candidate.lexical_score >= MATCH_MIN_SCORE
        and KeywordLocation.TITLE in candidate.keyword_locations
    ]
    code_counts = Counter(
        category.code for category in categories if category and not is_broad_code(category.code)
    )
    return [code for code, _ in code_counts.most_common(_TENDER_CODE_COUNT)]


def _interleave_lists(lists: Iterable[Sequence[str]]) -> list[str]:
    return [item for item in chain.from_iterable(zip_longest(*lists)) if item is not None]
