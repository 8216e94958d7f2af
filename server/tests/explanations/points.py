"""Builds the explanation of an invented tender, and selects its points by subject."""

from namiar.explanations.rules.builder import build_explanation
from namiar.language import Language
from tests.factories import build_tender_facts


def explain_tender(*, items=None, language=Language.POLISH, **overrides):
    """`items` maps item numbers to their texts."""
    other_terms = [{"item_number": number, "text": text} for number, text in (items or {}).items()]
    tender = build_tender_facts(other_terms=other_terms, **overrides)
    return build_explanation(tender=tender, language=language)


def get_point(points, subject):
    return next((point for point in points if point.key == subject), None)


def get_text(points, subject):
    """Return the point's text with ordinary spaces, or `None` when there is no such point."""
    point = get_point(points, subject)
    return point and point.text.replace("\u00a0", " ")
