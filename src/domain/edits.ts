import type { WorkspaceEdit, WorkspaceEntry } from './api.generated';
import { getEntry, type Workspace } from './workspace';

export type EditOperation = WorkspaceEdit['operation'];

function getChangedFields(
  entry: WorkspaceEntry,
  operation: EditOperation,
): Partial<WorkspaceEntry> {
  switch (operation.type) {
    case 'set_stage':
      return { stage: operation.stage };
    case 'set_note':
      return { note: operation.note };
    case 'set_reminders':
      return { remindersEnabled: operation.remindersEnabled };
    case 'set_dismissed':
      return { isDismissed: operation.isDismissed };
    case 'mark_opened':
      return { isOpened: true };
    case 'mark_changes_read':
      return { lastReadChangeId: Math.max(entry.lastReadChangeId, operation.lastReadChangeId) };
    case 'add_checklist_item': {
      const { key, text } = operation;
      if (entry.checklist.some((item) => item.key === key)) return {};
      return { checklist: [...entry.checklist, { key, text, isChecked: false, isCustom: true }] };
    }
    case 'check_checklist_item':
      return {
        checklist: entry.checklist.map((item) =>
          item.key === operation.key ? { ...item, isChecked: operation.isChecked } : item,
        ),
      };
    case 'remove_checklist_item':
      return { checklist: entry.checklist.filter((item) => item.key !== operation.key) };
  }
}

/** Applies the queued edits to the server's entries, so that a refetch cannot undo them. */
export function applyEdits(entries: WorkspaceEntry[], edits: WorkspaceEdit[]): Workspace {
  const workspace = new Map(entries.map((entry) => [entry.tenderId, entry]));
  for (const { tenderId, operation } of edits) {
    const entry = getEntry(workspace, tenderId);
    workspace.set(tenderId, { ...entry, ...getChangedFields(entry, operation) });
  }
  return workspace;
}

function getEditedField({ tenderId, operation }: WorkspaceEdit): string {
  return [tenderId, operation.type, 'key' in operation ? operation.key : ''].join('/');
}

/** Appends `edit` and drops the earlier edit of the same field, which it supersedes. */
export function appendEdit(edits: WorkspaceEdit[], edit: WorkspaceEdit): WorkspaceEdit[] {
  const editedField = getEditedField(edit);
  return [...edits.filter((queuedEdit) => getEditedField(queuedEdit) !== editedField), edit];
}
