import { screen } from '@testing-library/react-native';

import { setDeviceLanguage } from '../test/deviceSettings';
import { buildEntry, buildMatch, TENDER_ID, TENDER_TITLE } from '../test/factories';
import { api, launchSignedIn, phone, waitForRequests } from '../test/screenFixtures';
import { launchAtScreen, openScreen } from '../test/screenPaths';
import { chooseOption, pressButton } from '../test/userActions';

import * as keyDates from './domain/keyDates';

test('follows the language of the phone', async () => {
  setDeviceLanguage('pl');

  await launchSignedIn();

  expect(screen.getByRole('tab', { name: 'Ustawienia' })).toBeOnTheScreen();
});

test('setting the first stage asks for the permission and schedules readable reminders', async () => {
  await launchAtScreen('Tender');
  expect(phone.notificationScheduler.permission).toBe('undetermined');

  await chooseOption('Stage', 'Considering');
  await waitForRequests();

  expect(phone.notificationScheduler.notifications.at(-1)).toMatchObject({
    title: 'The offer deadline is tomorrow',
    body: `${TENDER_TITLE} (Fri, 22 January, 10:00)`,
  });
});

test('reports reminders that the system refuses', async () => {
  api.entries = [buildEntry()];
  phone.notificationScheduler.permission = 'granted';
  jest
    .spyOn(phone.notificationScheduler, 'scheduleNotification')
    .mockRejectedValue(new Error('alarm limit reached'));

  await launchSignedIn();

  expect(await screen.findByText(/The phone did not accept the reminders/)).toBeOnTheScreen();
});

describe('a notification tap', () => {
  test.each([TENDER_ID, '2027/BZP 00000001'])(
    'opens tender %j from a cold start',
    async (tenderId) => {
      api.tenders = [buildMatch({ tenderId, title: 'Remont mostu' })];

      await launchSignedIn({ tap: { tenderId } });

      expect(await screen.findByRole('heading', { name: 'Remont mostu' })).toBeOnTheScreen();
    },
  );

  test('has Matches below its tender after a cold start', async () => {
    await launchSignedIn({ tap: { tenderId: TENDER_ID } });

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
  });

  test('on a push opens Matches', async () => {
    await launchAtScreen('Account');

    await phone.tapNotification({ tenderId: null });

    expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
  });
});

describe('the error boundary', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

  test('leads from a crashed screen back to Matches', async () => {
    await launchSignedIn();
    jest.spyOn(keyDates, 'listKeyDates').mockImplementation(() => {
      throw new Error('rendering failed');
    });
    await openScreen('Tender');
    expect(screen.getByText('Your saved notes and stages are safe.')).toBeOnTheScreen();

    await pressButton('Back to the app');

    expect(await screen.findByRole('tab', { name: 'Matches' })).toBeSelected();
  });

  test('repeats a start that could not read the token', async () => {
    await launchSignedIn();
    jest.spyOn(phone.tokenStorage, 'readValue').mockRejectedValueOnce(new Error('keychain locked'));
    await phone.relaunchApp();

    await pressButton('Back to the app');

    expect(await screen.findByText(TENDER_TITLE)).toBeOnTheScreen();
  });
});
