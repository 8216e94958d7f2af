from typing import NamedTuple

from namiar.explanations.rules.wording import Text
from namiar.explanations.subjects import Subject
from namiar.tenders.facts import NoticeItem


class Finding(NamedTuple):
    """What one rule found: something to prepare, a risk, or both."""

    subject: Subject
    quotation: NoticeItem | None = None
    prepare: Text | None = None
    risk: Text | None = None
