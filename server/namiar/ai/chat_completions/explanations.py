"""Checks the model's explanation against the notice."""

from namiar.ai.chat_completions.outputs import ExplanationOutput, PointOutput
from namiar.bulletin.parsing.terms import ItemNumber
from namiar.explanations.schemas import ExplanationPoint, TenderExplanation
from namiar.input_limits import CHECKLIST_TEXT_MAX_LENGTH
from namiar.tenders.facts import NoticeItem, TenderFacts
from namiar.text import collapse_whitespace, truncate_text

SCOPE_MAX_LENGTH = 1000
RISK_MAX_LENGTH = 400
QUOTATION_MAX_LENGTH = 200


def get_notice_items(tender: TenderFacts) -> list[NoticeItem]:
    """Return the items of `tender` that have text."""
    items = [
        NoticeItem(item_number=ItemNumber.DESCRIPTION, text=tender.scope),
        NoticeItem(
            item_number=ItemNumber.PARTICIPATION_CONDITIONS,
            text=tender.participation_conditions or "",
        ),
        *tender.required_documents,
        *tender.other_terms,
    ]
    return [item for item in items if item.text]


def convert_explanation(output: ExplanationOutput, tender: TenderFacts) -> TenderExplanation:
    items = get_notice_items(tender)
    return TenderExplanation(
        scope=truncate_text(output.scope, SCOPE_MAX_LENGTH),
        prepare=_convert_points(output.prepare, items, text_max_length=CHECKLIST_TEXT_MAX_LENGTH),
        risks=_convert_points(output.risks, items, text_max_length=RISK_MAX_LENGTH),
    )


def _convert_points(
    outputs: list[PointOutput], items: list[NoticeItem], *, text_max_length: int
) -> list[ExplanationPoint]:
    """Return one point per subject. Texts that share a subject are joined, so none is dropped."""
    points = []
    for subject in dict.fromkeys(output.subject for output in outputs):
        group = [output for output in outputs if output.subject == subject]
        text = " ".join(dict.fromkeys(output.text for output in group))
        points.append(
            ExplanationPoint(
                key=subject.value,
                text=truncate_text(text, text_max_length),
                quotation=_find_quotation(group[0].quotation or "", items),
            )
        )
    return points


def _find_quotation(quotation: str, items: list[NoticeItem]) -> NoticeItem | None:
    """Return `quotation` with the number of the item that contains it, or `None`."""
    passage = quotation.strip('„”"… ')
    for item in items:
        if passage and passage in collapse_whitespace(item.text):
            text = truncate_text(passage, QUOTATION_MAX_LENGTH)
            return NoticeItem(item_number=item.item_number, text=text)
    return None
