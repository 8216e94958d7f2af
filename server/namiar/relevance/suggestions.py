"""Proposes Polish keywords and CPV codes for a Polish or English sentence.

The glossary is the first source. A phrase that it lacks is looked up in the CPV labels, or else
proposed as typed, with the codes of the open tenders that have it in their title.
"""

from collections import Counter
from collections.abc import Iterable, Sequence
from itertools import chain, zip_longest
from typing import NamedTuple

from namiar.cpv.vocabulary import DIVISION_DIGIT_COUNT, CpvCategory, get_cpv_category
from namiar.input_limits import KEYWORD_MAX_LENGTH
from namiar.language import Language
from namiar.relevance.candidates import MATCH_MIN_SCORE, KeywordLocation, MatchingProfile
from namiar.relevance.cpv_tree import get_order_type, is_broad_code
from namiar.relevance.glossary import TermMatch, Topic
from namiar.relevance.label_matching import build_label_keywords, find_named_category
from namiar.relevance.profile_analysis import build_phrase
from namiar.relevance.sentences import Sentence, SubjectPhrase, analyze_sentence, correct_spelling
from namiar.relevance.tender_index import TenderIndex
from namiar.relevance.topics import build_mentions, get_code_topics, select_topics
from namiar.relevance.words import POLISH_WORDS, Activity
from namiar.tenders.facts import OrderType

SUGGESTED_KEYWORD_MAX_COUNT = 8
SUGGESTED_CODE_MAX_COUNT = 6

_MAIN_TOPIC_KEYWORD_COUNT = 4
_CERTAIN_TOPIC_MIN_WEIGHT = 0.7
_SPECIALITY_MAX_COUNT = 2
_PHRASE_MAX_COUNT = 6
_TENDER_CODE_COUNT = 2


class Proposal(NamedTuple):
    keywords: list[str]
    cpv_codes: list[str]


def build_suggestion(sentence: str, tender_index: TenderIndex) -> Proposal:
    """Both lists are empty when nothing fits `sentence`, even with its spelling corrected."""
    corrections = (correct_spelling(sentence, language) for language in Language)
    for text in chain([sentence], corrections):
        suggestion = _merge_proposals(_list_proposals(analyze_sentence(text), tender_index))
        if any(suggestion):
            break
    return suggestion


def _merge_proposals(proposals: Sequence[Proposal]) -> Proposal:
    keywords_by_stems: dict[frozenset[str], str] = {}
    for keyword in chain.from_iterable(proposal.keywords for proposal in proposals):
        keywords_by_stems.setdefault(frozenset(build_phrase(keyword)), keyword)
    codes = dict.fromkeys(chain.from_iterable(proposal.cpv_codes for proposal in proposals))
    return Proposal(
        keywords=list(keywords_by_stems.values())[:SUGGESTED_KEYWORD_MAX_COUNT],
        cpv_codes=list(codes)[:SUGGESTED_CODE_MAX_COUNT],
    )


def _list_proposals(sentence: Sentence, tender_index: TenderIndex) -> list[Proposal]:
    """Return what `sentence` names, and then what is typical of its topics."""
    matches = [match for match in sentence.matches if not _is_in_other_label(match, sentence)]
    weights = select_topics(build_mentions(matches), sentence.activities)
    topics = _select_certain_topics(weights, sentence)
    phrase_proposals = [
        _propose_phrase(phrase, sentence, topics, tender_index)
        for phrase in sentence.phrases[:_PHRASE_MAX_COUNT]
    ]
    if not topics and not any(map(any, phrase_proposals)):
        topics = list(weights) or _guess_topics(sentence)
    topic_proposals = [
        _propose_topic(topic, matches, is_main_topic=topic is topics[0]) for topic in topics
    ]
    return [
        Proposal(
            _list_named_keywords(matches, topics),
            [proposal.cpv_codes[0] for proposal in topic_proposals],
        ),
        *phrase_proposals,
        Proposal(
            _interleave_lists(proposal.keywords for proposal in topic_proposals),
            _interleave_lists(proposal.cpv_codes for proposal in topic_proposals),
        ),
    ]


def _is_in_other_label(match: TermMatch, sentence: Sentence) -> bool:
    """Whether the term is part of another trade's label, as "meters" is in "parking meters"."""
    categories = [
        find_named_category(phrase.stems, sentence.activities, sentence.language)
        for phrase in sentence.phrases
        if match.term.stems < set(phrase.stems)
    ]
    return any(
        match.term.keywords.keys().isdisjoint(get_code_topics(category.code))
        for category in filter(None, categories)
    )


def _select_certain_topics(weights: dict[Topic, float], sentence: Sentence) -> list[Topic]:
    """A firm that only sells known goods offers no service: its "meal" is not catering."""
    topics = [topic for topic, weight in weights.items() if weight >= _CERTAIN_TOPIC_MIN_WEIGHT]
    goods = [topic for topic in topics if Activity.SUPPLY in topic.activities]
    return goods if goods and sentence.activities == {Activity.SUPPLY} else topics


def _guess_topics(sentence: Sentence) -> list[Topic]:
    """Return the usual topic of a sentence that has only context words, such as "Ochrona"."""
    topics = [topic for match in sentence.matches for topic in match.term.context_topics]
    return [] if sentence.phrases else topics[:1]


def _list_named_keywords(matches: Sequence[TermMatch], topics: Sequence[Topic]) -> list[str]:
    keywords = (match.term.keywords.get(topic) for match in matches for topic in topics)
    return list(dict.fromkeys(filter(None, keywords)))


def _propose_topic(topic: Topic, matches: Sequence[TermMatch], *, is_main_topic: bool) -> Proposal:
    """Return the typical keywords and codes. A specialist gets only its specialities' codes."""
    if speciality_codes := _find_speciality_codes(topic, _list_named_keywords(matches, [topic])):
        return Proposal([], speciality_codes)
    keyword_count = _MAIN_TOPIC_KEYWORD_COUNT if is_main_topic else len(topic.general_keywords)
    return Proposal(list(topic.keywords[:keyword_count]), list(topic.cpv_codes))


def _find_speciality_codes(topic: Topic, keywords: Sequence[str]) -> list[str]:
    """Return a code per keyword if `keywords` are a few narrow categories of `topic`, else none."""
    if len(keywords) > _SPECIALITY_MAX_COUNT or set(keywords).intersection(topic.general_keywords):
        return []
    categories = [
        find_named_category(stems, topic.activities, Language.POLISH)
        for stems in map(POLISH_WORDS.list_specific_stems, keywords)
    ]
    codes = [item.code for item in categories if item and _shares_division(item, topic)]
    return codes if len(codes) == len(keywords) else []


def _propose_phrase(
    phrase: SubjectPhrase, sentence: Sentence, topics: Sequence[Topic], tender_index: TenderIndex
) -> Proposal:
    category = find_named_category(phrase.stems, sentence.activities, sentence.language)
    if category and (not topics or _is_plausible_addition(category, phrase, topics)):
        return Proposal(build_label_keywords(category), [category.code])
    is_too_long = len(phrase.text) > KEYWORD_MAX_LENGTH
    if sentence.language != Language.POLISH or phrase.follows_preposition or is_too_long:
        return Proposal([], [])
    codes = [] if topics else _find_usual_codes(phrase.text, tender_index)
    return Proposal([phrase.text] if codes or phrase.is_dictionary_form else [], codes)


def _is_plausible_addition(
    category: CpvCategory, phrase: SubjectPhrase, topics: Sequence[Topic]
) -> bool:
    """A single word is ambiguous, so it may add only further goods of the topics' divisions."""
    is_goods = get_order_type(category.code) == OrderType.SUPPLIES
    if len(phrase.stems) == 1:
        return is_goods and any(_shares_division(category, topic) for topic in topics)
    return not is_goods or any(Activity.SUPPLY in topic.activities for topic in topics)


def _shares_division(category: CpvCategory, topic: Topic) -> bool:
    return category.code.startswith(tuple(code[:DIVISION_DIGIT_COUNT] for code in topic.cpv_codes))


def _find_usual_codes(keyword: str, tender_index: TenderIndex) -> list[str]:
    """Return the most frequent main codes of the tenders that have `keyword` in their title."""
    [candidates] = tender_index.find_candidates([MatchingProfile(keywords=(keyword,))])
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
