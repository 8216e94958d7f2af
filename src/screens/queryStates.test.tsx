/** The loading, error and offline states of every screen that shows server data. */
import { screen } from '@testing-library/react-native';

import { buildChange, buildEntry, buildLot, buildTender, TENDER_TITLE } from '../../test/factories';
import type { OperationId } from '../../test/MemoryApi';
import {
  advanceTime,
  api,
  launchSignedIn,
  phone,
  setOnline,
  waitForRequests,
} from '../../test/screenFixtures';
import { openScreen, type SignedInScreen } from '../../test/screenPaths';
import { pressButton } from '../../test/userActions';

const SCREENS: [SignedInScreen, OperationId, content: string][] = [
  ['Matches', 'list_current_matches', TENDER_TITLE],
  ['Workspace', 'list_workspace_entries', TENDER_TITLE],
  ['Settings', 'refresh_plan', 'Free plan'],
  ['Changes', 'list_changes', 'The notice was corrected'],
  ['Tender', 'get_tender', 'Evaluation criteria'],
  ['Note', 'list_workspace_entries', '0 / 5,000'],
  ['Checklist', 'list_workspace_entries', 'What to prepare'],
  ['Statistics', 'get_statistics', 'Recent awards'],
  ['Account', 'get_account', 'Account ID'],
];

beforeEach(() => {
  api.tenders = [buildTender({ changes: [buildChange()], lots: [buildLot(1)] })];
  api.entries = [buildEntry({ lastReadChangeId: 1 })];
});

describe.each(SCREENS)('%s', (screenName, operationId, content) => {
  test('shows a skeleton while loading', async () => {
    api.suspendOperation(operationId);
    await launchSignedIn();

    await openScreen(screenName);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText(content)).not.toBeOnTheScreen();
  });

  test('recovers from a server error on retry', async () => {
    api.failOperation(operationId);
    await launchSignedIn();
    await openScreen(screenName);
    expect(screen.getByText('Something went wrong. Try again in a moment.')).toBeOnTheScreen();

    api.restoreOperation(operationId);
    await pressButton('Try again');

    expect(await screen.findByText(content)).toBeOnTheScreen();
  });

  test('shows its cached data after an offline start', async () => {
    await launchSignedIn();
    await openScreen(screenName);
    await setOnline(false);
    await phone.relaunchApp();

    await openScreen(screenName);

    expect(screen.getByText(content)).toBeOnTheScreen();
    // The note editor has its own indicator instead of the banner.
    expect(screen.queryAllByText('No connection. Last updated today, 10:00')).toHaveLength(
      screenName === 'Note' ? 0 : 1,
    );
  });
});

test('the offline banner appears when a request takes 10 s', async () => {
  await launchSignedIn();
  api.suspendOperation('get_match_status');
  api.publishEvent('matches_changed');

  await advanceTime(9900);
  expect(screen.queryByText(/No connection/)).not.toBeOnTheScreen();

  await advanceTime(200);
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

test('the offline banner disappears when the server answers again', async () => {
  await launchSignedIn();
  api.isReachable = false;
  await phone.relaunchApp();
  await screen.findByText(/No connection/);

  api.isReachable = true;
  await advanceTime(15_000);

  expect(screen.queryByText(/No connection/)).not.toBeOnTheScreen();
});

test('the cache still opens after 60 days offline', async () => {
  await launchSignedIn();
  await setOnline(false);
  jest.setSystemTime(new Date('2027-03-14T09:00:00Z'));

  await phone.relaunchApp();

  expect(await screen.findByText(TENDER_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('No connection. Last updated 13 January, 10:00')).toBeOnTheScreen();
});

describe('before the profile is known', () => {
  test('a skeleton is shown', async () => {
    api.suspendOperation('get_profile');

    await launchSignedIn();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('an error offers to sign out', async () => {
    api.failOperation('get_profile');
    await launchSignedIn();

    await pressButton('Sign out');

    expect(await screen.findByText('I already have an account')).toBeOnTheScreen();
  });

  test('an offline start continues on reconnection', async () => {
    await setOnline(false);
    await launchSignedIn();
    await screen.findByText(/Cannot reach the server/);

    await setOnline(true);
    await waitForRequests();

    expect(screen.getByText(TENDER_TITLE)).toBeOnTheScreen();
  });
});
