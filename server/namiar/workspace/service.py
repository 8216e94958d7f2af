"""Lists an account's workspace and applies the batches of its offline edit queue."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.workspace.edits import apply_operation
from namiar.workspace.entries import EntryState, build_workspace_entry, lock_entries, save_entries
from namiar.workspace.models import ProcessedEdit, WorkspaceRow
from namiar.workspace.schemas import EditBatchResult, RejectedEdit, WorkspaceEdit, WorkspaceEntry

PROCESSED_EDIT_RETENTION = timedelta(days=180)

# The rejection code by edit id, or `None` for an accepted edit.
EditOutcomes = dict[UUID, ErrorCode | None]

_SELECT_ENTRIES = (
    select(*[column for column in WorkspaceRow.__table__.c if column.name != "edit_times"])
    .where(WorkspaceRow.user_id == bindparam("user_id"))
    .order_by(WorkspaceRow.tender_id)
)
_SELECT_OUTCOMES = select(ProcessedEdit.edit_id, ProcessedEdit.rejection_code).where(
    ProcessedEdit.user_id == bindparam("user_id"), ProcessedEdit.edit_id.in_(bindparam("edit_ids"))
)
_INSERT_OUTCOME = insert(ProcessedEdit).execution_options(render_nulls=True)


async def list_entries(session: AsyncSession, *, user_id: UUID) -> list[WorkspaceEntry]:
    result = await session.execute(_SELECT_ENTRIES, {"user_id": user_id})
    return [build_workspace_entry(row) for row in result.mappings()]


async def delete_expired_edits(session: AsyncSession) -> None:
    expired_before = get_current_time() - PROCESSED_EDIT_RETENTION
    await session.execute(delete(ProcessedEdit).where(ProcessedEdit.processed_at < expired_before))


async def apply_edits(
    session: AsyncSession, *, user_id: UUID, edits: Sequence[WorkspaceEdit]
) -> EditBatchResult:
    tender_ids = [edit.tender_id for edit in edits]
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


async def _load_outcomes(
    session: AsyncSession, *, user_id: UUID, edits: Sequence[WorkspaceEdit]
) -> EditOutcomes:
    parameters = {"user_id": user_id, "edit_ids": [edit.id for edit in edits]}
    return dict((await session.execute(_SELECT_OUTCOMES, parameters)).all())


async def _save_outcomes(session: AsyncSession, *, user_id: UUID, outcomes: EditOutcomes) -> None:
    common_columns = {"user_id": user_id, "processed_at": get_current_time()}
    rows = [
        {**common_columns, "edit_id": edit_id, "rejection_code": code}
        for edit_id, code in outcomes.items()
    ]
    if rows:
        await session.execute(_INSERT_OUTCOME, rows)
