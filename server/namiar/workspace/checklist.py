"""Stores an explanation's "what to prepare" points as checklist items."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from namiar.explanations.schemas import ExplanationPoint
from namiar.workspace.edits import prune_tombstones
from namiar.workspace.entries import lock_entries, save_entries
from namiar.workspace.models import ItemState, StoredChecklistItem


async def replace_suggested_items(
    session: AsyncSession, *, user_id: UUID, tender_id: str, points: Sequence[ExplanationPoint]
) -> None:
    """Put `points` at the top of the checklist. Publishes the change and does not commit."""
    previous_states = await lock_entries(session, user_id=user_id, tender_ids=[tender_id])
    state = previous_states[tender_id]
    items = merge_points(state.checklist_items, points)
    await save_entries(
        session,
        user_id=user_id,
        previous_states=previous_states,
        states=[state.model_copy(update={"checklist_items": items})],
    )


def merge_points(
    items: Sequence[StoredChecklistItem], points: Sequence[ExplanationPoint]
) -> list[StoredChecklistItem]:
    """Return the items of `points`, then the earlier suggested items, then the custom items."""
    unmatched_items = {item.key: item for item in items}
    points_by_key = {point.key: point for point in points}
    suggested_items = [
        _build_suggested_item(point, unmatched_items.pop(key, None))
        for key, point in points_by_key.items()
    ]
    other_items = [_mark_if_obsolete(item) for item in unmatched_items.values()]
    return prune_tombstones(suggested_items + other_items)


def _build_suggested_item(
    point: ExplanationPoint, previous_item: StoredChecklistItem | None
) -> StoredChecklistItem:
    if previous_item is None:
        return StoredChecklistItem(key=point.key, text=point.text, is_custom=False)
    state = ItemState.REMOVED if previous_item.state == ItemState.REMOVED else ItemState.VISIBLE
    return previous_item.model_copy(update={"text": point.text, "state": state})


def _mark_if_obsolete(item: StoredChecklistItem) -> StoredChecklistItem:
    if item.is_custom or item.is_checked or item.state == ItemState.REMOVED:
        return item
    return item.model_copy(update={"state": ItemState.OBSOLETE})
