"""Builds an explanation from a notice's own facts, without a language model."""

from namiar.explanations.rules import conditions, documents, procedure, securities, staff
from namiar.explanations.rules.contract_terms import find_contract_terms
from namiar.explanations.rules.criteria import find_criteria
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import Notice
from namiar.explanations.rules.references import find_references
from namiar.explanations.rules.scope import build_scope
from namiar.explanations.schemas import ExplanationPoint, TenderExplanation
from namiar.input_limits import CHECKLIST_TEXT_MAX_LENGTH
from namiar.language import Language
from namiar.tenders.facts import TenderFacts
from namiar.text import truncate_text


def build_explanation(*, tender: TenderFacts, language: Language) -> TenderExplanation:
    notice = Notice(tender)
    prepare_points = []
    risk_points = []
    for subject, quotation, prepare, risk in _collect_findings(notice):
        key = subject.value
        if prepare:
            text = truncate_text(prepare.get_translation(language), CHECKLIST_TEXT_MAX_LENGTH)
            prepare_points.append(ExplanationPoint(key=key, text=text, quotation=quotation))
        if risk:
            text = risk.get_translation(language)
            risk_points.append(ExplanationPoint(key=key, text=text, quotation=quotation))
    return TenderExplanation(
        scope=build_scope(notice, language), prepare=prepare_points, risks=risk_points
    )


def _collect_findings(notice: Notice) -> list[Finding]:
    """Return the findings in display order: what can exclude a firm precedes what costs money."""
    condition_findings = _collect_conditions(notice)
    findings = [
        procedure.find_reservation(notice),
        procedure.find_site_visit(notice),
        procedure.find_short_deadline(notice),
        *documents.find_offer_forms(notice),
        *condition_findings,
        None if condition_findings else conditions.find_unlisted_conditions(notice),
        securities.find_bid_security(notice),
        documents.find_product_documents(notice),
        documents.find_final_product_documents(notice),
        documents.find_samples(notice),
        *documents.find_exclusion_documents(notice),
        procedure.find_lot_limit(notice),
        find_criteria(notice),
        securities.find_performance_bond(notice),
        *find_contract_terms(notice),
        procedure.find_negotiation(notice),
    ]
    return [finding for finding in findings if finding]


def _collect_conditions(notice: Notice) -> list[Finding]:
    findings = [
        conditions.find_permits(notice),
        find_references(notice),
        staff.find_staff(notice),
        staff.find_equipment(notice),
        *conditions.find_financial_conditions(notice),
    ]
    return [finding for finding in findings if finding]
