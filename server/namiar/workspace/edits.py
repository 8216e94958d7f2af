"""Applies one edit to an entry: the last write wins per field and per checklist item."""

from datetime import UTC, datetime
from typing import assert_never

from namiar.errors import DomainError, ErrorCode
from namiar.input_limits import CHECKLIST_MAX_COUNT
from namiar.workspace.entries import EntryState
from namiar.workspace.models import ItemState, StoredChecklistItem
from namiar.workspace.schemas import (
    AddChecklistItem,
    CheckChecklistItem,
    EditOperation,
    MarkChangesRead,
    MarkOpened,
    RemoveChecklistItem,
    SetDismissed,
    SetNote,
    SetReminders,
    SetStage,
)

TOMBSTONE_MAX_COUNT = 2 * CHECKLIST_MAX_COUNT
EARLIEST_TIME = datetime.min.replace(tzinfo=UTC)

ChecklistOperation = AddChecklistItem | CheckChecklistItem | RemoveChecklistItem


def apply_operation(
    state: EntryState, operation: EditOperation, *, edited_at: datetime
) -> EntryState:
    """Return `state` after `operation`, or raise `DomainError` to reject the edit."""
    match operation:
        case SetStage():
            return _set_field(state, "stage", operation.stage, edited_at)
        case SetNote():
            return _set_field(state, "note", operation.note, edited_at)
        case SetReminders():
            return _set_field(state, "reminders_enabled", operation.reminders_enabled, edited_at)
        case SetDismissed():
            return _set_field(state, "is_dismissed", operation.is_dismissed, edited_at)
        case MarkOpened():
            return state.model_copy(update={"is_opened": True})
        case MarkChangesRead():
            change_id = max(state.last_read_change_id, operation.last_read_change_id)
            return state.model_copy(update={"last_read_change_id": change_id})
        case AddChecklistItem() | CheckChecklistItem() | RemoveChecklistItem():
            items = _edit_checklist(state.checklist_items, operation, edited_at)
            return state.model_copy(update={"checklist_items": items})
        case _:
            assert_never(operation)


def prune_tombstones(items: list[StoredChecklistItem]) -> list[StoredChecklistItem]:
    """Keep the `TOMBSTONE_MAX_COUNT` most recently edited tombstones, to bound the row's size."""
    tombstones = [item for item in items if item.state != ItemState.VISIBLE]
    tombstones.sort(key=lambda item: item.edited_at or EARLIEST_TIME, reverse=True)
    pruned_keys = {item.key for item in tombstones[TOMBSTONE_MAX_COUNT:]}
    return [item for item in items if item.key not in pruned_keys]


def _is_superseded(edited_at: datetime, stored_edited_at: datetime | None) -> bool:
    """Of two edits with equal times, the one that is applied later wins."""
    return stored_edited_at is not None and edited_at < stored_edited_at


def _set_field(state: EntryState, name: str, value: object, edited_at: datetime) -> EntryState:
    if _is_superseded(edited_at, state.edit_times.get(name)):
        return state
    edit_times = state.edit_times | {name: edited_at}
    return state.model_copy(update={name: value, "edit_times": edit_times})


def _edit_checklist(
    items: list[StoredChecklistItem], operation: ChecklistOperation, edited_at: datetime
) -> list[StoredChecklistItem]:
    items_by_key = {item.key: item for item in items}
    item = items_by_key.get(operation.key)
    if item is None:
        if isinstance(operation, RemoveChecklistItem):
            return items
        if isinstance(operation, CheckChecklistItem):
            raise DomainError(ErrorCode.NOT_FOUND, f"no checklist item has key={operation.key!r}")
        item = StoredChecklistItem(key=operation.key, text=operation.text, is_custom=True)
    if _is_superseded(edited_at, item.edited_at):
        return items

    changes = _get_item_changes(operation)
    if changes["state"] == ItemState.VISIBLE:
        _check_capacity(items, key=operation.key)
    items_by_key[operation.key] = item.model_copy(update=changes | {"edited_at": edited_at})
    return prune_tombstones(list(items_by_key.values()))


def _get_item_changes(operation: ChecklistOperation) -> dict[str, object]:
    match operation:
        case AddChecklistItem():
            return {"state": ItemState.VISIBLE, "is_checked": False, "text": operation.text}
        case CheckChecklistItem():
            return {"state": ItemState.VISIBLE, "is_checked": operation.is_checked}
        case RemoveChecklistItem():
            return {"state": ItemState.REMOVED}


def _check_capacity(items: list[StoredChecklistItem], *, key: str) -> None:
    visible_keys = {item.key for item in items if item.state == ItemState.VISIBLE}
    if key not in visible_keys and len(visible_keys) >= CHECKLIST_MAX_COUNT:
        raise DomainError(
            ErrorCode.CHECKLIST_FULL, f"checklist has the maximum of {CHECKLIST_MAX_COUNT} items"
        )
