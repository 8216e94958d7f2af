"""Lists an account's workspace and applies the batches of its offline edit queue."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.matching.models import Match
from namiar.workspace.edits import apply_operation
from namiar.workspace.entries import EntryState, build_workspace_entry, lock_entries, save_entries
from namiar.workspace.models import ProcessedEdit, WorkspaceRow
from namiar.workspace.schemas import EditBatchResult, RejectedEdit, WorkspaceEdit, WorkspaceEntry

PROCESSED_EDIT_RETENTION = timedelta(days=180)

# The rejection code by edit id, or `None` for an accepted edit.
EditOutcomes = dict[UUID, ErrorCode | None]


async def list_entries(session: AsyncSession, *, user_id: UUID) -> list[WorkspaceEntry]:
    statement = (
        select(*[column for column in WorkspaceRow.__table__.c if column.name != "edit_times"])
        .where(WorkspaceRow.user_id == user_id)
        .order_by(WorkspaceRow.tender_id)
    )
    return [build_workspace_entry(row._asdict()) for row in await session.execute(statement)]


async def apply_edits(
    session: AsyncSession, *, user_id: UUID, edits: Sequence[WorkspaceEdit]
) -> EditBatchResult:
    tender_ids = await _get_accessible_tender_ids(session, user_id=user_id, edits=edits)
    previous_states = await lock_entries(session, user_id=user_id, tender_ids=tender_ids)
    earlier_outcomes = await _load_outcomes(session, user_id=user_id, edits=edits)

    new_edits = [edit for edit in edits if edit.id not in earlier_outcomes]
    states, new_outcomes = _apply_in_order(previous_states, new_edits)
    await save_entries(
        session, user_id=user_id, previous_states=previous_states, states=states.values()
    )
    await _save_outcomes(session, user_id=user_id, outcomes=new_outcomes)

    outcomes = earlier_outcomes | new_outcomes
    return EditBatchResult(
        rejected_edits=[
            RejectedEdit(id=edit.id, code=code) for edit in edits if (code := outcomes[edit.id])
        ],
        entries=[build_workspace_entry(dict(state)) for state in states.values()],
    )


def _apply_in_order(
    previous_states: Mapping[str, EntryState], edits: Sequence[WorkspaceEdit]
) -> tuple[dict[str, EntryState], EditOutcomes]:
    # Read under the account's lock, so that a later batch never has an earlier cap.
    current_time = get_current_time()
    states = dict(previous_states)
    outcomes: EditOutcomes = {}
    for edit in edits:
        if edit.id in outcomes:
            continue
        if edit.tender_id not in states:
            outcomes[edit.id] = ErrorCode.NOT_FOUND
            continue
        try:
            states[edit.tender_id] = apply_operation(
                states[edit.tender_id], edit.operation, edited_at=min(edit.edited_at, current_time)
            )
            outcomes[edit.id] = None
        except DomainError as error:
            outcomes[edit.id] = error.code
    return states, outcomes


async def _get_accessible_tender_ids(
    session: AsyncSession, *, user_id: UUID, edits: Sequence[WorkspaceEdit]
) -> list[str]:
    statement = select(Match.tender_id).where(
        Match.user_id == user_id,
        Match.visible,
        Match.tender_id.in_({edit.tender_id for edit in edits}),
    )
    return sorted(await session.scalars(statement))


async def _load_outcomes(
    session: AsyncSession, *, user_id: UUID, edits: Sequence[WorkspaceEdit]
) -> EditOutcomes:
    statement = select(ProcessedEdit.edit_id, ProcessedEdit.rejection_code).where(
        ProcessedEdit.user_id == user_id, ProcessedEdit.edit_id.in_([edit.id for edit in edits])
    )
    return {row.edit_id: row.rejection_code for row in await session.execute(statement)}


async def _save_outcomes(session: AsyncSession, *, user_id: UUID, outcomes: EditOutcomes) -> None:
    """Store `outcomes`, and delete the account's ones older than `PROCESSED_EDIT_RETENTION`."""
    if not outcomes:
        return
    processed_at = get_current_time()
    common_columns = {"user_id": user_id, "processed_at": processed_at}
    rows = [
        {**common_columns, "edit_id": edit_id, "rejection_code": code}
        for edit_id, code in outcomes.items()
    ]
    await session.execute(insert(ProcessedEdit).values(rows))
    await session.execute(
        delete(ProcessedEdit).where(
            ProcessedEdit.user_id == user_id,
            ProcessedEdit.processed_at < processed_at - PROCESSED_EDIT_RETENTION,
        )
    )
