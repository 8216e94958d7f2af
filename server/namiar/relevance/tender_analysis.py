"""Turns a tender into the texts and vectors that the index stores."""

from collections import Counter
from collections.abc import Collection, Iterator
from typing import Generic, NamedTuple, TypeVar

from namiar.cpv.vocabulary import DIVISION_DIGIT_COUNT
from namiar.language import Language
from namiar.relevance.candidates import KeywordLocation
from namiar.relevance.cpv_tree import GROUP_DIGIT_COUNT, list_prefixes
from namiar.relevance.glossary import Topic, find_terms
from namiar.relevance.phrase_index import StemmedText
from namiar.relevance.topics import (
    ACTIVITIES_BY_ORDER_TYPE,
    build_mentions,
    find_activities,
    get_code_topics,
    select_topics,
)
from namiar.relevance.vector_index import SparseVector, merge_vectors, scale_vector
from namiar.relevance.word_statistics import compute_root_shares, weigh_label_roots, weigh_roots
from namiar.relevance.words import POLISH_WORDS, ParsedText
from namiar.tenders.facts import MatchableTender, OrderType, Voivodeship

# A scope names its subject first, and goes on to details and legal terms.
_SCOPE_SUBJECT_LENGTH = 300
_SCOPE_TOPICS_LENGTH = 700
_ADDITIONAL_CODE_WEIGHT = 0.6

Value = TypeVar("Value")


class TenderVectors(NamedTuple, Generic[Value]):
    """The headings of a tender are its title and the titles of its lots."""

    regions: Value
    order_types: Value
    code_groups: Value
    code_prefixes: Value
    heading_topics: Value
    code_topic_shares: Value
    scope_topic_shares: Value
    heading_root_shares: Value
    label_root_shares: Value
    scope_root_shares: Value


def stem_tender_texts(tender_index: int, tender: MatchableTender) -> Iterator[StemmedText]:
    texts = [
        (KeywordLocation.TITLE, tender.title),
        (KeywordLocation.SCOPE, tender.scope),
        *((KeywordLocation.LOT_TITLE, lot.title) for lot in tender.lots),
    ]
    for location, text in texts:
        yield StemmedText(tender_index, location, POLISH_WORDS.stem_text(text))


def build_tender_vectors(tender: MatchableTender) -> TenderVectors[SparseVector]:
    title = POLISH_WORDS.parse_text(tender.title)
    lot_titles = [POLISH_WORDS.parse_text(lot.title) for lot in tender.lots]
    scope_subject = POLISH_WORDS.parse_text(tender.scope[:_SCOPE_SUBJECT_LENGTH])
    code_weights = _weigh_codes(tender)
    return TenderVectors(
        regions=dict.fromkeys([tender.voivodeship] if tender.voivodeship else Voivodeship, 1.0),
        order_types=dict.fromkeys([tender.order_type] if tender.order_type else OrderType, 1.0),
        code_groups={
            code[:length]: 1.0
            for code in code_weights
            for length in (DIVISION_DIGIT_COUNT, GROUP_DIGIT_COUNT)
        },
        code_prefixes=merge_vectors(
            dict.fromkeys(list_prefixes(code), weight) for code, weight in code_weights.items()
        ),
        heading_topics=merge_vectors(
            _weigh_heading_topics(heading, tender.order_type) for heading in [title, *lot_titles]
        ),
        code_topic_shares=_compute_topic_shares([get_code_topics(code) for code in code_weights]),
        scope_topic_shares=_compute_scope_topic_shares(tender.scope),
        heading_root_shares=merge_vectors(
            compute_root_shares(weigh_roots(heading)) for heading in [title, *lot_titles]
        ),
        label_root_shares=compute_root_shares(
            merge_vectors(
                scale_vector(weigh_label_roots(code), weight)
                for code, weight in code_weights.items()
            )
        ),
        scope_root_shares=compute_root_shares(
            merge_vectors(map(weigh_roots, [scope_subject, *lot_titles]))
        ),
    )


def _weigh_codes(tender: MatchableTender) -> dict[str, float]:
    main_codes = filter(None, [tender.main_cpv_code, *(lot.main_cpv_code for lot in tender.lots)])
    return dict.fromkeys(tender.cpv_codes, _ADDITIONAL_CODE_WEIGHT) | dict.fromkeys(main_codes, 1.0)


def _weigh_heading_topics(heading: ParsedText, order_type: OrderType | None) -> SparseVector:
    activities = find_activities(heading, Language.POLISH)
    if order_type:
        activities.add(ACTIVITIES_BY_ORDER_TYPE[order_type])
    mentions = build_mentions(find_terms(heading, Language.POLISH))
    return {topic.name: weight for topic, weight in select_topics(mentions, activities).items()}


def _compute_scope_topic_shares(scope: str) -> SparseVector:
    matches = find_terms(POLISH_WORDS.parse_text(scope[:_SCOPE_TOPICS_LENGTH]), Language.POLISH)
    return _compute_topic_shares([match.term.keywords for match in matches])


def _compute_topic_shares(topic_groups: list[Collection[Topic]]) -> SparseVector:
    """Return the share of the non-empty `topic_groups` that contain each topic."""
    group_count = sum(1 for topics in topic_groups if topics)
    counts = Counter(topic.name for topics in topic_groups for topic in topics)
    return {name: count / group_count for name, count in counts.items()}
