"""Builds an explanation from a notice's own facts, without a language model."""

from namiar.explanations.schemas import TenderExplanation
from namiar.language import Language
from namiar.tenders.facts import TenderFacts


def build_explanation(*, tender: TenderFacts, language: Language) -> TenderExplanation:
    return TenderExplanation(scope=tender.title, prepare=[], risks=[])
