"""Derives a tender's state from all of its corrections and results.

The functions read notices in the order of publication, so the order of import does not matter.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import groupby

from namiar.awards.models import LotResult
from namiar.bulletin.models import Correction
from namiar.bulletin.notices import LotOutcome
from namiar.tenders.models import ChangeKind, Tender


@dataclass(frozen=True, kw_only=True)
class Change:
    """The values of a `TenderChange`."""

    notice_number: str
    kind: ChangeKind
    published_at: datetime
    previous_deadline_at: datetime | None = None
    new_deadline_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class TenderHistory:
    deadline_at: datetime
    cancelled_at: datetime | None
    changes: frozenset[Change]


def get_publication_order(notice: Change | Correction | LotResult) -> tuple[datetime, str]:
    return notice.published_at, notice.notice_number


def derive_history(
    *, tender: Tender, corrections: Sequence[Correction], lot_results: Sequence[LotResult]
) -> TenderHistory:
    corrections = sorted(corrections, key=get_publication_order)
    result_changes = _derive_result_changes(tender, sorted(lot_results, key=get_publication_order))
    is_cancelled = bool(result_changes) and result_changes[-1].kind == ChangeKind.CANCELLED
    return TenderHistory(
        deadline_at=_derive_deadline(tender, corrections),
        cancelled_at=result_changes[-1].published_at if is_cancelled else None,
        changes=frozenset(_derive_correction_changes(tender, corrections) + result_changes),
    )


def _derive_deadline(tender: Tender, corrections: Sequence[Correction]) -> datetime:
    """Return the latest corrected deadline, unless the tender already has a more recent one.

    The bulletin overwrites a contract notice's deadline with each correction. A fetched deadline
    that no known notice mentions therefore comes from a correction that is not imported yet, and
    only a correction that was published after the fetch replaces it.
    """
    mentioned_deadlines: set[datetime | None] = {tender.original_deadline_at}
    for correction in corrections:
        mentioned_deadlines |= {correction.previous_deadline_at, correction.new_deadline_at}
    is_mentioned = tender.deadline_at in mentioned_deadlines
    for correction in reversed(corrections):
        is_more_recent = is_mentioned or correction.published_at > tender.imported_at
        if correction.new_deadline_at is not None and is_more_recent:
            return correction.new_deadline_at
    return tender.deadline_at


def _derive_correction_changes(tender: Tender, corrections: Sequence[Correction]) -> list[Change]:
    changes = []
    corrected_deadline_at: datetime | None = None
    for correction in corrections:
        previous_deadline_at = (
            corrected_deadline_at or correction.previous_deadline_at or tender.original_deadline_at
        )
        moves_deadline = correction.new_deadline_at not in (None, previous_deadline_at)
        changes.append(
            Change(
                notice_number=correction.notice_number,
                kind=ChangeKind.DEADLINE_MOVED if moves_deadline else ChangeKind.CORRECTED,
                published_at=correction.published_at,
                previous_deadline_at=previous_deadline_at if moves_deadline else None,
                new_deadline_at=correction.new_deadline_at if moves_deadline else None,
            )
        )
        corrected_deadline_at = correction.new_deadline_at or corrected_deadline_at
    return changes


def _derive_result_changes(tender: Tender, lot_results: Sequence[LotResult]) -> list[Change]:
    changes = []
    # Result notices number an undivided tender as lot 1.
    outcomes = dict.fromkeys(range(1, max(tender.lot_count, 1) + 1), LotOutcome.UNDECIDED)
    for (published_at, notice_number), lots in groupby(lot_results, get_publication_order):
        outcomes |= {lot.lot_number: lot.outcome for lot in lots}
        is_cancelled = set(outcomes.values()) == {LotOutcome.CANCELLED}
        kind = ChangeKind.CANCELLED if is_cancelled else ChangeKind.RESULT_PUBLISHED
        changes.append(Change(notice_number=notice_number, kind=kind, published_at=published_at))
    return changes
