/** The literals are what version 1.0.0 writes. Add to them, but never change them. */
import { MemoryStorage, MemoryTokenStorage } from '../../test/MemoryStorage';
import { applyEdits } from '../domain/edits';

import { loadAuthenticationStore } from './authentication';
import { loadEditQueueStore } from './editQueue';
import { loadPreferenceStore } from './preferences';

const PREFERENCES_V1 = `{"version":1,"state":{
  "language":"pl","reminderOffsets":[7,1],"isPushEnabled":false,"sortOrder":"deadline",
  "isSmallFirmFilterEnabled":true}}`;

const AUTHENTICATION_V1 = `{"version":1,"state":{
  "account":{"id":"account-1","email":"biuro@example.com"},
  "token":"token-2","tokensToRevoke":["token-1"]}}`;

const EDIT_QUEUE_V1 = `{"version":1,"state":{"pendingEdits":[
  {"id":"1","tenderId":"tender-1","editedAt":"2027-01-13T09:00:01.000Z",
   "operation":{"type":"set_stage","stage":"preparing"}},
  {"id":"2","tenderId":"tender-1","editedAt":"2027-01-13T09:00:02.000Z",
   "operation":{"type":"set_note","note":"Zadzwonić\\ndo gminy"}},
  {"id":"3","tenderId":"tender-1","editedAt":"2027-01-13T09:00:03.000Z",
   "operation":{"type":"set_reminders","remindersEnabled":false}},
  {"id":"4","tenderId":"tender-1","editedAt":"2027-01-13T09:00:04.000Z",
   "operation":{"type":"set_dismissed","isDismissed":true}},
  {"id":"5","tenderId":"tender-1","editedAt":"2027-01-13T09:00:05.000Z",
   "operation":{"type":"mark_opened"}},
  {"id":"6","tenderId":"tender-1","editedAt":"2027-01-13T09:00:06.000Z",
   "operation":{"type":"mark_changes_read","lastReadChangeId":4}},
  {"id":"7","tenderId":"tender-1","editedAt":"2027-01-13T09:00:07.000Z",
   "operation":{"type":"add_checklist_item","key":"visit","text":"Wizja lokalna"}},
  {"id":"8","tenderId":"tender-1","editedAt":"2027-01-13T09:00:08.000Z",
   "operation":{"type":"check_checklist_item","key":"visit","isChecked":true}},
  {"id":"9","tenderId":"tender-1","editedAt":"2027-01-13T09:00:09.000Z",
   "operation":{"type":"remove_checklist_item","key":"policy"}}
],"rejectedEdits":[
  {"id":"10","tenderId":"tender-2","editedAt":"2027-01-13T09:00:10.000Z",
   "operation":{"type":"set_note","note":"Odrzucona"}}
]}}`;

let storage: MemoryStorage;
let tokenStorage: MemoryTokenStorage;

async function readPreferences() {
  return (await loadPreferenceStore(storage, jest.fn())).getState();
}

beforeEach(() => {
  storage = new MemoryStorage();
  tokenStorage = new MemoryTokenStorage();
});

test('opens the preferences of version 1', async () => {
  await storage.setItem('preferences', PREFERENCES_V1);

  expect(await readPreferences()).toMatchObject({
    language: 'pl',
    reminderOffsets: [7, 1],
    isPushEnabled: false,
    sortOrder: 'deadline',
    isSmallFirmFilterEnabled: true,
  });
});

test('opens the authentication of version 1', async () => {
  tokenStorage.value = AUTHENTICATION_V1;

  const store = await loadAuthenticationStore(tokenStorage, jest.fn());

  expect(store.getState()).toMatchObject({
    account: { id: 'account-1', email: 'biuro@example.com' },
    token: 'token-2',
    tokensToRevoke: ['token-1'],
  });
});

test('opens and applies the edit queue of version 1', async () => {
  await storage.setItem('edits/account-1', EDIT_QUEUE_V1);

  const store = await loadEditQueueStore(storage, 'account-1', jest.fn());

  expect(store.getState().rejectedEdits).toMatchObject([{ operation: { note: 'Odrzucona' } }]);
  expect(applyEdits([], store.getState().pendingEdits).get('tender-1')).toMatchObject({
    stage: 'preparing',
    note: 'Zadzwonić\ndo gminy',
    remindersEnabled: false,
    isDismissed: true,
    isOpened: true,
    lastReadChangeId: 4,
    checklist: [{ text: 'Wizja lokalna', isChecked: true }],
  });
});

test('an unknown or missing preference takes its default and keeps the others', async () => {
  await storage.setItem(
    'preferences',
    '{"version":1,"state":{"language":"pl","sortOrder":"value"}}',
  );

  expect(await readPreferences()).toMatchObject({
    language: 'pl',
    sortOrder: 'relevance',
    reminderOffsets: [7, 3, 1],
  });
});

test.each(['{"token":"secret', '{"version":99,"state":{"token":"secret"}}'])(
  'the unreadable authentication %j starts signed out and is not logged',
  async (value) => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    tokenStorage.value = value;

    const store = await loadAuthenticationStore(tokenStorage, jest.fn());

    expect(store.getState().token).toBeNull();
    expect(warnSpy).toHaveBeenLastCalledWith(expect.not.stringContaining('secret'));
  },
);
