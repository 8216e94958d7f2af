import { buildEdit, buildEntry, TENDER_ID } from '../../test/factories';

import type { WorkspaceEntry } from './api.generated';
import { appendEdit, applyEdits, type EditOperation } from './edits';

const ITEM = { key: 'references', text: 'References', isChecked: false, isCustom: false };
const ENTRY = buildEntry({
  note: 'Call Anna',
  isOpened: false,
  lastReadChangeId: 5,
  checklist: [ITEM],
});

describe('applyEdits', () => {
  test.each<[EditOperation, Partial<WorkspaceEntry>]>([
    [{ type: 'set_stage', stage: null }, { stage: null }],
    [{ type: 'set_note', note: '' }, { note: '' }],
    [{ type: 'set_reminders', remindersEnabled: false }, { remindersEnabled: false }],
    [{ type: 'set_dismissed', isDismissed: true }, { isDismissed: true }],
    [{ type: 'mark_opened' }, { isOpened: true }],
    [{ type: 'mark_changes_read', lastReadChangeId: 8 }, { lastReadChangeId: 8 }],
    [{ type: 'mark_changes_read', lastReadChangeId: 2 }, {}],
    [
      { type: 'add_checklist_item', key: 'visit', text: 'Visit' },
      { checklist: [ITEM, { key: 'visit', text: 'Visit', isChecked: false, isCustom: true }] },
    ],
    [{ type: 'add_checklist_item', key: ITEM.key, text: ITEM.text }, {}],
    [
      { type: 'check_checklist_item', key: ITEM.key, isChecked: true },
      { checklist: [{ ...ITEM, isChecked: true }] },
    ],
    [{ type: 'check_checklist_item', key: 'removed', isChecked: true }, {}],
    [{ type: 'remove_checklist_item', key: ITEM.key }, { checklist: [] }],
  ])('%j changes only %j', (operation, expectedFields) => {
    expect(applyEdits([ENTRY], [buildEdit(operation)]).get(TENDER_ID)).toEqual({
      ...ENTRY,
      ...expectedFields,
    });
  });

  test('creates a missing entry with reminders enabled', () => {
    const workspace = applyEdits([], [buildEdit({ type: 'set_stage', stage: 'preparing' })]);

    expect(workspace.get(TENDER_ID)).toMatchObject({ stage: 'preparing', remindersEnabled: true });
  });

  test('applies edits in order', () => {
    const edits = [
      buildEdit({ type: 'add_checklist_item', key: 'visit', text: 'Visit' }),
      buildEdit({ type: 'check_checklist_item', key: 'visit', isChecked: true }),
    ];

    expect(applyEdits([], edits).get(TENDER_ID)?.checklist).toMatchObject([{ isChecked: true }]);
  });
});

describe('appendEdit', () => {
  const noteEdit = buildEdit({ type: 'set_note', note: 'first' });

  test('replaces an earlier edit of the same field', () => {
    const edit = buildEdit({ type: 'set_note', note: 'second' });

    expect(appendEdit([noteEdit], edit)).toEqual([edit]);
  });

  test.each([
    ['field', noteEdit, buildEdit({ type: 'set_stage', stage: null })],
    ['tender', noteEdit, buildEdit({ type: 'set_note', note: 'second' }, 'tender-2')],
    [
      'checklist item',
      buildEdit({ type: 'remove_checklist_item', key: 'a' }),
      buildEdit({ type: 'remove_checklist_item', key: 'b' }),
    ],
  ])('keeps an edit of another %s', (_name, queuedEdit, edit) => {
    expect(appendEdit([queuedEdit], edit)).toEqual([queuedEdit, edit]);
  });
});
