"""Decides which glossary topics a text or a CPV code is about."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from collections.abc import Set as AbstractSet
from functools import lru_cache
from typing import NamedTuple

from namiar.cpv.vocabulary import get_cpv_prefix
from namiar.language import Language
from namiar.relevance.cpv_tree import CODE_CACHE_SIZE, list_prefixes
from namiar.relevance.glossary import TOPICS, TermMatch, Topic
from namiar.relevance.words import WORD_LISTS, Activity, ParsedText
from namiar.tenders.facts import OrderType

SUBJECT_WEIGHT = 1.0
MODIFIER_WEIGHT = 0.35

ACTIVITIES_BY_ORDER_TYPE = {
    OrderType.WORKS: Activity.BUILD,
    OrderType.SUPPLIES: Activity.SUPPLY,
    OrderType.SERVICES: Activity.SERVICE,
}

_CONTEXT_FACTOR = 0.5
_OTHER_ACTIVITY_FACTOR = 0.25
# A topic's weight is its score divided by the best score, which is clamped to this range.
_MIN_REFERENCE_SCORE = 0.6
_MAX_REFERENCE_SCORE = 1.3
_MIN_TOPIC_WEIGHT = 0.4


class Mention(NamedTuple):
    """One term or code, with the topics that it indicates and those that it only supports."""

    weight: float
    topics: Collection[Topic]
    context_topics: Collection[Topic] = ()


def _group_topics_by_prefix() -> dict[str, list[Topic]]:
    groups = defaultdict(list)
    for topic in TOPICS:
        for code in topic.cpv_codes:
            groups[get_cpv_prefix(code)].append(topic)
    return dict(groups)


_TOPICS_BY_PREFIX = _group_topics_by_prefix()


@lru_cache(maxsize=CODE_CACHE_SIZE)
def get_code_topics(code: str) -> list[Topic]:
    """Return the topics that list `code`, or else its nearest listed ancestor."""
    for prefix in reversed(list_prefixes(code)):
        if prefix in _TOPICS_BY_PREFIX:
            return _TOPICS_BY_PREFIX[prefix]
    return []


@lru_cache(maxsize=CODE_CACHE_SIZE)
def get_descendant_topics(code: str) -> list[Topic]:
    """Return the topics whose most typical code is within `code`."""
    own_prefix = get_cpv_prefix(code)
    return [topic for topic in TOPICS if topic.cpv_codes[0].startswith(own_prefix)]


def find_activities(text: ParsedText, language: Language) -> set[Activity]:
    activities_by_stem = WORD_LISTS[language].activities_by_stem
    return {
        activities_by_stem[stem]
        for position, stem in text.stems.items()
        if stem in activities_by_stem and position in text.subject_positions
    }


def build_mentions(matches: Iterable[TermMatch]) -> list[Mention]:
    return [
        Mention(
            SUBJECT_WEIGHT if is_subject else MODIFIER_WEIGHT, term.keywords, term.context_topics
        )
        for term, _, is_subject in matches
    ]


def select_topics(mentions: list[Mention], activities: AbstractSet[Activity]) -> dict[Topic, float]:
    """Return the topics that explain `mentions`, best first, with weights up to 1.

    Each mention counts for one topic only: "roads" is about design in "we design roads".
    """
    # The terms of a service name its activity themselves.
    activities = {Activity.SERVICE, *(activities or _assume_activities(mentions))}
    weights: dict[Topic, float] = {}
    reference_score = _MIN_REFERENCE_SCORE
    while scores := _score_topics(mentions, activities):
        best_score = max(scores.values())
        reference_score = min(max(reference_score, best_score), _MAX_REFERENCE_SCORE)
        weight = min(best_score / reference_score, 1.0)
        if weight < _MIN_TOPIC_WEIGHT:
            break
        weights |= {topic: weight for topic, score in scores.items() if score == best_score}
        selected = weights.keys()
        mentions = [
            mention
            for mention in mentions
            if selected.isdisjoint(mention.topics) and selected.isdisjoint(mention.context_topics)
        ]
    return weights


def _assume_activities(mentions: list[Mention]) -> AbstractSet[Activity]:
    """Nobody names only the object of their designs, so `Activity.DESIGN` is never assumed."""
    names_service = any(
        mention.weight == SUBJECT_WEIGHT and Activity.SERVICE in topic.activities
        for mention in mentions
        for topic in mention.topics
    )
    return {Activity.SERVICE} if names_service else set(Activity) - {Activity.DESIGN}


def _score_topics(mentions: list[Mention], activities: AbstractSet[Activity]) -> dict[Topic, float]:
    scores: dict[Topic, float] = {}
    for mention in mentions:
        for topic in mention.topics:
            scores[topic] = scores.get(topic, 0.0) + mention.weight
    for mention in mentions:
        for topic in mention.context_topics:
            if topic in scores:
                scores[topic] += _CONTEXT_FACTOR * mention.weight
    for topic in scores:
        if topic.activities.isdisjoint(activities):
            scores[topic] *= _OTHER_ACTIVITY_FACTOR
    return scores
