import { screen } from '@testing-library/react-native';

import { buildAccount, buildEntry, buildPlan, TENDER_ID } from '../../test/factories';
import { api, phone, setOnline, waitForRequests } from '../../test/screenFixtures';
import { launchAtScreen } from '../../test/screenPaths';
import { chooseOption, pressButton, pressControl, typeText } from '../../test/userActions';

test.each([
  ['active', 'Renews on 1 February 2027'],
  ['past_due', 'Payment overdue. Valid until 1 February 2027'],
] as const)('a Standard plan that is %s shows %j', async (status, expected) => {
  api.plan = buildPlan({ name: 'standard', status, currentPeriodEnd: '2027-01-31T23:00:00Z' });

  await launchAtScreen('Settings');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the language applies to the app and to the account', async () => {
  await launchAtScreen('Settings');

  await chooseOption('Language', 'Polski');
  await waitForRequests();

  expect(screen.getByRole('heading', { name: 'Ustawienia' })).toBeOnTheScreen();
  expect(api.account.language).toBe('pl');
});

describe('notifications', () => {
  test('disabling an offset cancels its reminder', async () => {
    api.entries = [buildEntry()];
    phone.notificationScheduler.permission = 'granted';
    await launchAtScreen('Settings');

    await pressControl('checkbox', '3 days');

    expect(phone.notificationScheduler.notifications.map(({ id }) => id)).toEqual([
      `${TENDER_ID}:7`,
      `${TENDER_ID}:1`,
    ]);
  });

  test('enabling push asks for the permission and registers the phone', async () => {
    api.plan = buildPlan({ name: 'standard' });
    await launchAtScreen('Settings');

    await pressControl('switch', 'Push alerts');

    await screen.findByRole('switch', { name: 'Push alerts', checked: true });
    expect(api.listRequestBodies('register_push_device')).toMatchObject([
      { token: phone.deviceToken },
    ]);
  });

  test('a failed push registration is reported', async () => {
    api.plan = buildPlan({ name: 'standard' });
    api.failOperation('register_push_device');
    phone.notificationScheduler.permission = 'granted';

    await launchAtScreen('Settings');

    expect(await screen.findByText('Could not be set up on this phone')).toBeOnTheScreen();
  });
});

describe('threshold', () => {
  const LABEL = 'Highest bid security, in złoty';

  beforeEach(() => launchAtScreen('Threshold'));

  test('a typed amount is saved and shown in Settings', async () => {
    await typeText(LABEL, '7 500,50 zł');

    await pressButton('Save');

    expect(await screen.findByText('Bid security up to 7,500.50 zł')).toBeOnTheScreen();
  });

  test('text that is not an amount is refused', async () => {
    await typeText(LABEL, '7,5,0');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an amount in złoty/);
  });

  test('leaving with an unsaved preset asks first', async () => {
    await pressControl('radio', '5,000 zł');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('password', () => {
  test('a wrong current password is reported', async () => {
    api.failOperation('change_password', { status: 403, code: 'wrong_current_password' });
    await launchAtScreen('Password');
    await typeText('Current password', 'wrong horse');
    await typeText('New password', 'correct horse');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('The current password is wrong');
  });

  test('an account without a password sets one directly', async () => {
    api.account = buildAccount({ hasPassword: false });
    await launchAtScreen('Password');
    expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();

    await typeText('New password', 'correct horse');
    await pressButton('Save');

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('warns that the subscription continues', async () => {
    api.plan = buildPlan({ name: 'standard' });
    await launchAtScreen('Settings');

    await pressButton('Delete account');

    expect(screen.getByText(/does not cancel the Standard subscription/)).toBeOnTheScreen();
  });

  test('fails visibly offline', async () => {
    await launchAtScreen('Settings');
    await setOnline(false);

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Cannot reach the server/);
  });
});
