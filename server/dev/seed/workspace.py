"""Applies the workspace edits that the app would send for a seeded account."""

from collections.abc import Sequence
from uuid import uuid4

from dev.environment import DevEnvironment
from dev.seed.definitions import SeedTender
from namiar.accounts.models import User
from namiar.clock import get_current_time
from namiar.explanations.service import explain_tender
from namiar.tenders.changes import list_staged_tender_changes
from namiar.workspace.schemas import (
    AddChecklistItem,
    CheckChecklistItem,
    EditOperation,
    MarkChangesRead,
    MarkOpened,
    SetDismissed,
    SetNote,
    SetStage,
    WorkspaceEdit,
)
from namiar.workspace.service import apply_edits


async def edit_workspace(
    environment: DevEnvironment, *, user: User, tender: SeedTender, tender_id: str
) -> None:
    operations: list[EditOperation] = [
        MarkOpened(type="mark_opened"),
        SetStage(type="set_stage", stage=tender.stage),
        SetNote(type="set_note", note=tender.note),
        SetDismissed(type="set_dismissed", is_dismissed=tender.is_dismissed),
    ]
    if tender.checked_item_count:
        async with environment.session_factory() as session:
            explanation = await explain_tender(
                session, user=user, tender_id=tender_id, ai_client=environment.services.ai_client
            )
            await session.commit()
        operations += [
            CheckChecklistItem(type="check_checklist_item", key=point.key, is_checked=True)
            for point in explanation.prepare[: tender.checked_item_count]
        ]
    operations += [
        AddChecklistItem(type="add_checklist_item", key=str(uuid4()), text=text)
        for text in tender.custom_checklist_texts
    ]
    await _apply_operations(environment, user=user, tender_id=tender_id, operations=operations)


async def mark_changes_read(environment: DevEnvironment, *, user: User) -> None:
    async with environment.session_factory() as session:
        changes = await list_staged_tender_changes(session, user_id=user.id)
    for change in changes:
        operation = MarkChangesRead(type="mark_changes_read", last_read_change_id=change.id)
        await _apply_operations(
            environment, user=user, tender_id=change.tender_id, operations=[operation]
        )


async def _apply_operations(
    environment: DevEnvironment, *, user: User, tender_id: str, operations: Sequence[EditOperation]
) -> None:
    edits = [
        WorkspaceEdit(
            id=uuid4(), tender_id=tender_id, edited_at=get_current_time(), operation=operation
        )
        for operation in operations
    ]
    async with environment.session_factory.begin() as session:
        result = await apply_edits(session, user_id=user.id, edits=edits)
    if result.rejected_edits:
        raise RuntimeError(
            f"A seed edit of tender_id={tender_id!r} for email={user.email!r} was rejected with"
            f" {result.rejected_edits[0].code}; each seed tender must match its account's profile"
        )
