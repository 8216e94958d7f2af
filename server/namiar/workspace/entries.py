"""Loads and stores workspace entries for a read-modify-write under the account's lock."""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.errors import DomainError, ErrorCode
from namiar.events.publisher import publish_event
from namiar.events.schemas import EventType
from namiar.matching.quota import lock_accounts
from namiar.schemas import ApiModel
from namiar.workspace.models import ItemState, Stage, StoredChecklistItem, WorkspaceRow
from namiar.workspace.schemas import WorkspaceEntry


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


def build_workspace_entry(columns: Mapping[str, Any]) -> WorkspaceEntry:
    """Return what the app sees of the entry with the column values `columns`."""
    checklist = [item for item in columns["checklist_items"] if item.state == ItemState.VISIBLE]
    return WorkspaceEntry.model_validate({**columns, "checklist": checklist})


async def lock_entries(
    session: AsyncSession, *, user_id: UUID, tender_ids: Collection[str]
) -> dict[str, EntryState]:
    """Return the state of each of `tender_ids`, and block the account's other writers.

    The lock is on the `users` row: it covers entries that have no row yet, and a single lock
    cannot deadlock with another batch or with the deletion of the account.
    """
    if not await lock_accounts(session, user_ids=[user_id]):
        raise DomainError(ErrorCode.UNAUTHENTICATED, f"user_id={user_id} is deleted")

    rows = await session.execute(
        select(WorkspaceRow.__table__).where(
            WorkspaceRow.user_id == user_id, WorkspaceRow.tender_id.in_(tender_ids)
        )
    )
    default_states = {tender_id: EntryState(tender_id=tender_id) for tender_id in tender_ids}
    return default_states | {row.tender_id: EntryState.model_validate(row) for row in rows}


async def save_entries(
    session: AsyncSession,
    *,
    user_id: UUID,
    previous_states: Mapping[str, EntryState],
    states: Collection[EntryState],
) -> None:
    """Write the changed `states` in one statement, and publish a change that the app can see."""
    changed_states = [state for state in states if state != previous_states[state.tender_id]]
    if not changed_states:
        return

    statement = insert(WorkspaceRow).values(
        [{"user_id": user_id, **dict(state)} for state in changed_states]
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[WorkspaceRow.user_id, WorkspaceRow.tender_id],
            set_={name: statement.excluded[name] for name in EntryState.model_fields},
        )
    )
    if any(
        build_workspace_entry(dict(state))
        != build_workspace_entry(dict(previous_states[state.tender_id]))
        for state in changed_states
    ):
        await publish_event(session, event_type=EventType.WORKSPACE_CHANGED, user_ids=[user_id])
