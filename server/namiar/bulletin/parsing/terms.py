"""Collects the free-text items of a contract notice that explanations are built from."""

import re
from enum import StrEnum

from namiar.bulletin.parsing.body import NoticeBody
from namiar.tenders.facts import NoticeItem


class ItemNumber(StrEnum):
    """Item numbers of a contract notice. Section IX has text but no numbered items."""

    RESERVED_FOR_SHELTERED_EMPLOYERS = "2.11"
    RESERVED_FOR_SOCIAL_ENTERPRISES = "2.13"
    LOTS_PER_OFFER = "4.1.10"
    LOTS_PER_CONTRACTOR = "4.1.12"
    DESCRIPTION = "4.2.2"
    OPTIONS = "4.2.9"
    CRITERION_NAME = "4.3.5"
    PARTICIPATION_CONDITIONS = "5.4"
    PRELIMINARY_DECLARATION = "5.5"
    EXCLUSION_DOCUMENTS = "5.6"
    CONDITION_DOCUMENTS = "5.7"
    PRODUCT_DOCUMENTS = "5.8"
    PRODUCT_DOCUMENTS_SUPPLEMENT = "5.9"
    OTHER_DOCUMENTS = "5.11"
    ELECTRONIC_AUCTION = "6.3"
    BID_SECURITY = "6.4.1"
    PERFORMANCE_BOND = "6.5"
    CONDITIONAL_FUNDING = "6.7"
    ADVANCE_PAYMENTS = "7.2"
    PERFORMANCE_REQUIREMENTS = "7.6"
    ADDITIONAL_INFORMATION = "IX"


_DOCUMENT_ITEMS = (
    ItemNumber.EXCLUSION_DOCUMENTS,
    ItemNumber.CONDITION_DOCUMENTS,
    ItemNumber.PRODUCT_DOCUMENTS,
    ItemNumber.OTHER_DOCUMENTS,
)
_FREE_TEXT_TERMS = (
    ItemNumber.OPTIONS,
    ItemNumber.BID_SECURITY,
    ItemNumber.ADVANCE_PAYMENTS,
    ItemNumber.PERFORMANCE_REQUIREMENTS,
)
# Items whose meaning is in the label, each with the pattern of the values that are kept.
_LABELLED_TERMS = {
    ItemNumber.RESERVED_FOR_SHELTERED_EMPLOYERS: "Tak",
    ItemNumber.RESERVED_FOR_SOCIAL_ENTERPRISES: "Tak",
    ItemNumber.LOTS_PER_OFFER: ".*",
    ItemNumber.LOTS_PER_CONTRACTOR: ".+",
    ItemNumber.PRELIMINARY_DECLARATION: "Tak",
    ItemNumber.PRODUCT_DOCUMENTS_SUPPLEMENT: "Nie",
    ItemNumber.ELECTRONIC_AUCTION: "Tak",
    ItemNumber.PERFORMANCE_BOND: "Tak",
    ItemNumber.CONDITIONAL_FUNDING: "Tak",
}
_NOT_APPLICABLE = re.compile(
    r"\W*(?:nie ?dotyczy|n/?d|brak|(?:zamawiający )?nie wymaga(?:ne| się)?)?\W*", re.IGNORECASE
)


def get_participation_conditions(body: NoticeBody) -> str | None:
    text = body.get_value(ItemNumber.PARTICIPATION_CONDITIONS)
    return text if _is_applicable(text) else None


def get_required_documents(body: NoticeBody) -> list[NoticeItem]:
    return _build_items({number: body.get_value(number) for number in _DOCUMENT_ITEMS})


def get_other_terms(body: NoticeBody) -> list[NoticeItem]:
    texts = {number: body.get_value(number) for number in _FREE_TEXT_TERMS}
    for number, kept_values in _LABELLED_TERMS.items():
        if re.fullmatch(kept_values, value := body.get_value(number)):
            texts[number] = f"{body.get_label(number)} {value}".strip()
    section_number = ItemNumber.ADDITIONAL_INFORMATION
    texts[section_number] = body.get_section_text(section_number)
    return _build_items(texts)


def _build_items(texts: dict[ItemNumber, str]) -> list[NoticeItem]:
    return [
        NoticeItem(item_number=number.value, text=texts[number])
        for number in ItemNumber
        if number in texts and _is_applicable(texts[number])
    ]


def _is_applicable(text: str) -> bool:
    return not _NOT_APPLICABLE.fullmatch(text)
