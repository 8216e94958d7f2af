from namiar.schemas import ApiModel
from namiar.tenders.facts import NoticeItem


class ExplanationPoint(ApiModel):
    """`key` identifies the point's subject across regenerations and languages."""

    key: str
    text: str
    quotation: NoticeItem | None = None


class TenderExplanation(ApiModel):
    scope: str
    prepare: list[ExplanationPoint]
    risks: list[ExplanationPoint]
