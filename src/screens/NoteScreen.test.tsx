import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../test/factories';
import { advanceTime, api, phone, setOnline, waitForRequests } from '../../test/screenFixtures';
import { launchAtScreen } from '../../test/screenPaths';
import { chooseOption, pressButton, typeText } from '../../test/userActions';

const STORED_NOTE = 'Ask about drainage';

beforeEach(async () => {
  api.entries = [buildEntry({ note: STORED_NOTE })];
  await launchAtScreen('Note');
});

test('saves 1 s after the last keystroke', async () => {
  await typeText('Note text', 'Call');
  await advanceTime(600);
  await typeText('Note text', 'Call Anna');

  await advanceTime(999);
  expect(api.entries).toMatchObject([{ note: STORED_NOTE }]);

  await waitForRequests();
  expect(api.entries).toMatchObject([{ note: 'Call Anna' }]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test.each([
  ['the screen', () => pressButton('Back')],
  ['the app', () => phone.setForeground(false)],
])('saves at once when the user leaves %s', async (_name, leaveEditor) => {
  await typeText('Note text', 'Call Anna');

  await leaveEditor();
  await waitForRequests();

  expect(api.entries).toMatchObject([{ note: 'Call Anna' }]);
});

test('says that an offline note is queued', async () => {
  await setOnline(false);

  await typeText('Note text', 'Call Anna');
  await advanceTime(1000);

  expect(screen.getByText('Saved on this phone, waiting for a connection')).toBeOnTheScreen();
});

test('reports that a full storage cannot hold the note', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await setOnline(false);
  phone.storage.totalMaxBytes = 0;

  await typeText('Note text', 'Call Anna');
  await advanceTime(1000);

  expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
});

test('an edit from another phone does not replace unsaved text', async () => {
  await typeText('Note text', 'Call Anna');

  api.entries = [buildEntry({ note: 'From another phone' })];
  api.publishEvent('workspace_changed');
  await waitForRequests();

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Call Anna');
});

test('stops at 5,000 characters and says so', async () => {
  await typeText('Note text', 'ż'.repeat(5000));

  expect(screen.getByLabelText('Note text')).toHaveProp('maxLength', 5000);
  expect(screen.getByRole('alert')).toHaveTextContent(/A note holds 5,000 characters/);
});

test.each([
  ['Delete', ''],
  ['Cancel', STORED_NOTE],
])('answering %j to the deletion question leaves the note %j', async (answer, note) => {
  await pressButton('Delete note');

  await pressButton(answer);
  await waitForRequests();

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue(note);
  expect(api.entries).toMatchObject([{ note }]);
});

describe('a note that the server rejects', () => {
  beforeEach(async () => {
    const applyEdits = api.handlers.apply_edits;
    api.handlers.apply_edits = ({ edits }, url) => {
      const noteEdits = edits.filter(({ operation }) => operation.type === 'set_note');
      const { entries } = applyEdits(
        { edits: edits.filter((edit) => !noteEdits.includes(edit)) },
        url,
      );
      return {
        entries,
        rejectedEdits: noteEdits.map(({ id }) => ({ id, code: 'invalid_request' })),
      };
    };
    await setOnline(false);
    await typeText('Note text', 'Call Anna');
    await pressButton('Back');
    await chooseOption('Stage', 'Submitted');
    await setOnline(true);
  });

  test('is reported with its text until the user closes the report', async () => {
    expect(screen.getByText('Some changes were not saved')).toBeOnTheScreen();
    expect(screen.getByText('Call Anna')).toBeOnTheScreen();

    await pressButton('Got it');

    expect(screen.queryByText('Call Anna')).not.toBeOnTheScreen();
  });

  test('does not block a later edit', () => {
    expect(api.entries).toMatchObject([{ note: STORED_NOTE, stage: 'submitted' }]);
  });
});
