"""Loads and stores workspace entries for a read-modify-write under the account's lock."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.errors import DomainError, ErrorCode
from namiar.events.publisher import publish_event
from namiar.events.schemas import EventType
from namiar.matching.models import Match
from namiar.matching.quota import lock_accounts
from namiar.schemas import ApiModel
from namiar.workspace.models import ItemState, Stage, StoredChecklistItem, WorkspaceRow
from namiar.workspace.schemas import ChecklistItem, WorkspaceEntry


class EntryState(ApiModel):
    """An immutable copy of a `WorkspaceRow`. The defaults describe a tender without a row."""

    tender_id: str
    stage: Stage | None = None
    note: str = ""
    reminders_enabled: bool = True
    is_dismissed: bool = False
    is_opened: bool = False
    last_read_change_id: int = 0
    checklist_items: list[StoredChecklistItem] = Field(default_factory=list)
    edit_times: dict[str, datetime] = Field(default_factory=dict)


_ENTRIES = WorkspaceRow.__table__
_SELECT_ACCESSIBLE_ENTRIES = (
    select(Match.tender_id.label("matched_tender_id"), _ENTRIES)
    .outerjoin_from(
        Match,
        _ENTRIES,
        (WorkspaceRow.user_id == Match.user_id) & (WorkspaceRow.tender_id == Match.tender_id),
    )
    .where(Match.user_id == bindparam("user_id"), Match.visible)
    .where(Match.tender_id.in_(bindparam("tender_ids")))
)
_INSERT_ENTRY = insert(WorkspaceRow).execution_options(render_nulls=True)
_UPSERT_ENTRY = _INSERT_ENTRY.on_conflict_do_update(
    index_elements=[WorkspaceRow.user_id, WorkspaceRow.tender_id],
    set_={name: _INSERT_ENTRY.excluded[name] for name in EntryState.model_fields},
)


def build_workspace_entry(columns: Mapping[Any, Any]) -> WorkspaceEntry:
    """Return what the app sees of the entry with the column values `columns`."""
    checklist = [
        ChecklistItem(
            key=item.key, text=item.text, is_checked=item.is_checked, is_custom=item.is_custom
        )
        for item in columns["checklist_items"]
        if item.state == ItemState.VISIBLE
    ]
    return WorkspaceEntry(**columns, checklist=checklist)


async def lock_entries(
    session: AsyncSession, *, user_id: UUID, tender_ids: Sequence[str]
) -> dict[str, EntryState]:
    """Block the account's other writers, and return the states of its visible `tender_ids`.

    The lock is on the `users` row: it covers entries that have no row yet, and a single lock
    cannot deadlock with another batch or with the deletion of the account.
    """
    if not await lock_accounts(session, user_ids=[user_id]):
        raise DomainError(ErrorCode.UNAUTHENTICATED, f"user_id={user_id} is deleted")

    parameters = {"user_id": user_id, "tender_ids": tender_ids}
    result = await session.execute(_SELECT_ACCESSIBLE_ENTRIES, parameters)
    states = [
        EntryState(**row) if row["tender_id"] else EntryState(tender_id=row["matched_tender_id"])
        for row in result.mappings()
    ]
    return {state.tender_id: state for state in states}


async def save_entries(
    session: AsyncSession,
    *,
    user_id: UUID,
    previous_states: Mapping[str, EntryState],
    states: Collection[EntryState],
) -> None:
    """Write the changed `states` in one round trip, and publish a change that the app can see."""
    changed_states = [state for state in states if state != previous_states[state.tender_id]]
    if not changed_states:
        return

    rows = [{"user_id": user_id, **dict(state)} for state in changed_states]
    await session.execute(_UPSERT_ENTRY, rows)
    if any(
        build_workspace_entry(dict(state))
        != build_workspace_entry(dict(previous_states[state.tender_id]))
        for state in changed_states
    ):
        await publish_event(session, event_type=EventType.WORKSPACE_CHANGED, user_ids=[user_id])
