"""Decides which glossary topics a text or a CPV code is about."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from collections.abc import Set as AbstractSet
from typing import NamedTuple

from namiar.cpv.vocabulary import get_cpv_prefix
from namiar.language import Language
from namiar.relevance.cpv_tree import list_prefixes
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


def get_code_topics(code: str) -> list[Topic]:
    """Return the topics that list `code`, or else its nearest listed ancestor."""
    for prefix in reversed(list_prefixes(code)):
        if prefix in _TOPICS_BY_PREFIX:
            return _TOPICS_BY_PREFIX[prefix]
    return []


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
    if not activities and any(map(_is_service_subject, mentions)):
        activities = {Activity.SERVICE}
    weights: dict[Topic, float] = {}
    reference_score = _MIN_REFERENCE_SCORE
    while scores := _score_topics(mentions, activities):
        topic = max(scores, key=lambda topic: (scores[topic], -topic.index))
        reference_score = min(max(reference_score, scores[topic]), _MAX_REFERENCE_SCORE)
        weight = min(scores[topic] / reference_score, 1.0)
        if weight < _MIN_TOPIC_WEIGHT:
            break
        weights[topic] = weight
        mentions = [
            mention
            for mention in mentions
            if topic not in mention.topics and topic not in mention.context_topics
        ]
    return weights


def _is_service_subject(mention: Mention) -> bool:
    return mention.weight == SUBJECT_WEIGHT and any(
        Activity.SERVICE in topic.activities for topic in mention.topics
    )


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
        if not _fits_activities(topic, activities):
            scores[topic] *= _OTHER_ACTIVITY_FACTOR
    return scores


def _fits_activities(topic: Topic, activities: AbstractSet[Activity]) -> bool:
    return (
        not activities
        or Activity.SERVICE in topic.activities
        or not topic.activities.isdisjoint(activities)
    )
