"""Turns a profile into the phrases and vectors that are looked up in the index."""

from collections.abc import Collection, Mapping, Sequence
from functools import lru_cache
from typing import NamedTuple

from namiar.cpv.vocabulary import get_cpv_prefix
from namiar.language import Language
from namiar.relevance.candidates import MatchingProfile
from namiar.relevance.cpv_tree import (
    CODE_CACHE_SIZE,
    GROUP_DIGIT_COUNT,
    get_order_type,
    get_prefix_similarities,
    is_broad_code,
)
from namiar.relevance.glossary import TOPICS, Topic, find_terms
from namiar.relevance.language_detection import detect_language
from namiar.relevance.phrase_index import Phrase
from namiar.relevance.topics import (
    ACTIVITIES_BY_ORDER_TYPE,
    SUBJECT_WEIGHT,
    Mention,
    build_mentions,
    find_activities,
    get_code_topics,
    get_descendant_topics,
    select_topics,
)
from namiar.relevance.vector_index import SparseVector, merge_vectors, scale_vector
from namiar.relevance.word_statistics import weigh_label_roots, weigh_roots
from namiar.relevance.words import POLISH_WORDS, WORD_LISTS, Activity
from namiar.tenders.facts import OrderType, Voivodeship

_KEYWORD_CACHE_SIZE = 10_000
_DESCRIPTION_ROOT_WEIGHT = 0.7
_LABEL_ROOT_WEIGHT = 0.5
_BROAD_CODE_WEIGHT = 0.3

_ALL_REGIONS: SparseVector = {region.value: 1.0 for region in Voivodeship}
_ALL_ORDER_TYPES: SparseVector = {order_type.value: 1.0 for order_type in OrderType}
_ORDER_TYPES_BY_TOPIC = {topic: set(map(get_order_type, topic.cpv_codes)) for topic in TOPICS}


class ProfileQuery(NamedTuple):
    """`keywords` has one phrase per keyword of the profile, in the same order."""

    keywords: list[Phrase]
    excluded_keywords: list[Phrase]
    regions: SparseVector
    order_types: SparseVector
    code_groups: SparseVector
    code_prefixes: SparseVector
    topics: SparseVector
    roots: SparseVector
    is_specialist: bool


class _Evidence(NamedTuple):
    """What the description, one keyword or one code says about the firm."""

    mentions: list[Mention]
    activities: set[Activity]
    roots: SparseVector


def build_profile_query(profile: MatchingProfile) -> ProfileQuery:
    description = _analyze_description(profile.description)
    evidence = [
        description,
        *map(_analyze_keyword, profile.keywords),
        *map(_analyze_code, profile.cpv_codes),
    ]
    topic_weights = select_topics(
        [mention for item in evidence for mention in item.mentions],
        {activity for item in evidence for activity in item.activities},
    )
    if not profile.keywords:
        # No keyword narrows a general code down, so it stands for every trade within it.
        for code in _list_decisive_codes(profile):
            topic_weights |= dict.fromkeys(get_descendant_topics(code), 1.0)
    return ProfileQuery(
        keywords=list(map(build_phrase, profile.keywords)),
        excluded_keywords=list(map(build_phrase, profile.excluded_keywords)),
        regions=dict.fromkeys(profile.regions, 1.0) or _ALL_REGIONS,
        order_types=_weigh_order_types(profile, topic_weights, description.activities),
        # A division's code, such as 45000000-7, has a two-digit prefix and covers all its groups.
        code_groups={get_cpv_prefix(code)[:GROUP_DIGIT_COUNT]: 1.0 for code in profile.cpv_codes},
        code_prefixes=_weigh_code_prefixes(profile),
        topics={topic.name: weight for topic, weight in topic_weights.items()},
        roots=merge_vectors(item.roots for item in evidence),
        is_specialist=_is_specialist(profile, topic_weights),
    )


@lru_cache(maxsize=_KEYWORD_CACHE_SIZE)
def build_phrase(text: str) -> Phrase:
    return tuple(dict.fromkeys(POLISH_WORDS.stem_text(text)))


def _analyze_text(text: str, language: Language, root_weight: float) -> _Evidence:
    parsed_text = WORD_LISTS[language].parse_text(text)
    return _Evidence(
        build_mentions(find_terms(parsed_text, language)),
        find_activities(parsed_text, language),
        scale_vector(weigh_roots(parsed_text), root_weight) if language == Language.POLISH else {},
    )


def _analyze_description(description: str) -> _Evidence:
    return _analyze_text(description, detect_language(description), _DESCRIPTION_ROOT_WEIGHT)


@lru_cache(maxsize=_KEYWORD_CACHE_SIZE)
def _analyze_keyword(keyword: str) -> _Evidence:
    return _analyze_text(keyword, Language.POLISH, 1.0)


@lru_cache(maxsize=CODE_CACHE_SIZE)
def _analyze_code(code: str) -> _Evidence:
    return _Evidence(
        [Mention(SUBJECT_WEIGHT, get_code_topics(code))],
        {ACTIVITIES_BY_ORDER_TYPE[get_order_type(code)]},
        scale_vector(weigh_label_roots(code), _LABEL_ROOT_WEIGHT),
    )


def _is_specialist(profile: MatchingProfile, topics: Collection[Topic]) -> bool:
    """Whether every keyword is narrower than `topics`, as "droga leśna" is and "droga" is not."""
    if not profile.keywords or not topics:
        return False
    return set(map(_get_specific_stems, profile.keywords)).isdisjoint(
        _get_specific_stems(keyword) for topic in topics for keyword in topic.general_keywords
    )


@lru_cache(maxsize=_KEYWORD_CACHE_SIZE)
def _get_specific_stems(keyword: str) -> frozenset[str]:
    return frozenset(POLISH_WORDS.list_specific_stems(keyword))


def _weigh_order_types(
    profile: MatchingProfile, topic_weights: Mapping[Topic, float], activities: set[Activity]
) -> SparseVector:
    vectors: list[SparseVector] = [
        dict.fromkeys(_ORDER_TYPES_BY_TOPIC[topic], weight)
        for topic, weight in topic_weights.items()
    ]
    vectors.append(dict.fromkeys(map(get_order_type, profile.cpv_codes), 1.0))
    if activities == {Activity.MAINTAIN}:
        # The topic of a firm that repairs forklifts has only the codes of their supply.
        vectors.append({OrderType.SERVICES: 1.0})
    return merge_vectors(vectors) or _ALL_ORDER_TYPES


def _weigh_code_prefixes(profile: MatchingProfile) -> SparseVector:
    decisive_codes = _list_decisive_codes(profile)
    return merge_vectors(
        get_prefix_similarities(code)
        if code in decisive_codes
        else scale_vector(get_prefix_similarities(code), _BROAD_CODE_WEIGHT)
        for code in profile.cpv_codes
    )


def _list_decisive_codes(profile: MatchingProfile) -> Sequence[str]:
    """A broad code, such as 45000000-7, decides only in a profile with nothing more specific."""
    specific_codes = [code for code in profile.cpv_codes if not is_broad_code(code)]
    return specific_codes if specific_codes or profile.keywords else profile.cpv_codes
