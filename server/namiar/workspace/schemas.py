from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from namiar.errors import ErrorCode
from namiar.input_limits import CHECKLIST_TEXT_MAX_LENGTH, EDIT_BATCH_MAX_COUNT, NOTE_MAX_LENGTH
from namiar.schemas import ApiModel, StorableText
from namiar.tenders.schemas import TenderId
from namiar.workspace.models import Stage

ChecklistKey = Annotated[str, StringConstraints(max_length=80, pattern=r"^[0-9a-z_:-]+$")]
ChecklistText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=CHECKLIST_TEXT_MAX_LENGTH),
    StorableText,
]


class ChecklistItem(ApiModel):
    """`key` is an explanation point's key, or a UUID for an item that the user added."""

    key: str
    text: str
    is_checked: bool
    is_custom: bool


class WorkspaceEntry(ApiModel):
    tender_id: str
    stage: Stage | None
    note: str
    reminders_enabled: bool
    is_dismissed: bool
    is_opened: bool
    last_read_change_id: int
    checklist: list[ChecklistItem]


class SetStage(ApiModel):
    type: Literal["set_stage"]
    stage: Stage | None


class SetNote(ApiModel):
    type: Literal["set_note"]
    note: Annotated[str, Field(max_length=NOTE_MAX_LENGTH), StorableText]


class SetReminders(ApiModel):
    type: Literal["set_reminders"]
    reminders_enabled: bool


class SetDismissed(ApiModel):
    type: Literal["set_dismissed"]
    is_dismissed: bool


class MarkOpened(ApiModel):
    type: Literal["mark_opened"]


class MarkChangesRead(ApiModel):
    type: Literal["mark_changes_read"]
    last_read_change_id: Annotated[int, Field(ge=0, lt=2**53)]


class AddChecklistItem(ApiModel):
    type: Literal["add_checklist_item"]
    key: ChecklistKey
    text: ChecklistText


class CheckChecklistItem(ApiModel):
    type: Literal["check_checklist_item"]
    key: ChecklistKey
    is_checked: bool


class RemoveChecklistItem(ApiModel):
    type: Literal["remove_checklist_item"]
    key: ChecklistKey


EditOperation = Annotated[
    SetStage
    | SetNote
    | SetReminders
    | SetDismissed
    | MarkOpened
    | MarkChangesRead
    | AddChecklistItem
    | CheckChecklistItem
    | RemoveChecklistItem,
    Field(discriminator="type"),
]


class WorkspaceEdit(ApiModel):
    id: UUID
    tender_id: TenderId
    edited_at: AwareDatetime
    operation: EditOperation


class EditBatch(ApiModel):
    edits: Annotated[list[WorkspaceEdit], Field(max_length=EDIT_BATCH_MAX_COUNT)]


class RejectedEdit(ApiModel):
    id: UUID
    code: ErrorCode


class EditBatchResult(ApiModel):
    """Every edit outside `rejected_edits` was applied, superseded or already processed.

    `entries` is the current state of the tenders that the batch named.
    """

    rejected_edits: list[RejectedEdit]
    entries: list[WorkspaceEntry]
