import { screen, waitFor } from '@testing-library/react-native';

import { TestPhone } from '../TestPhone';
import { chooseOption, openTab, pressButton, typeText } from '../userActions';

import {
  closeExplanation,
  listMatchTitles,
  listReminderTimes,
  openExplanation,
  openNote,
  setAirplaneMode,
  signIn,
  signOut,
  signUpAndNameCompany,
  submitSignInForm,
  waitForIdleNetwork,
  writeNote,
} from './support/actions';
import { expireTokens, setCurrentTime } from './support/clock';
import { EMAIL, NOTE, PASSWORD, PAVEMENT, ROAD, ROAD_PROFILE } from './support/fixtures';
import { followMailedLink } from './support/mailbox';
import { network } from './support/network';
import { createAccount, launchNewPhone, startSignedIn } from './support/scenarios';
import { server } from './support/server';

const CLEANER_EMAIL = 'klarowni@example.com';
const CLEANING_PROFILE = {
  ...ROAD_PROFILE,
  name: 'Klarowni',
  keywords: ['sprzątanie'],
  cpvCodes: ['90910000-9'],
};
const CLEANING = {
  title: 'Sprzątanie budynku urzędu',
  description: 'Codzienne sprzątanie biur.',
  orderType: 'services',
  cpvCodes: ['90910000-9'],
};
const NEW_PASSWORD = 'nowe-haslo-2027';

async function submitPasswordChange() {
  await openTab('Settings');
  await pressButton('Account');
  await pressButton('Change password');
  await typeText('Current password', PASSWORD);
  await typeText('New password', NEW_PASSWORD);
  await pressButton('Save');
}

/** Requests a link, opens the mailed page, and returns the deep link to which the page redirects. */
async function requestMagicLink() {
  await pressButton('I already have an account');
  await typeText('E-mail', EMAIL);
  await pressButton('Send a sign-in link');
  await screen.findByText('Check your inbox');
  return followMailedLink(EMAIL);
}

test('a new user signs up and sees the tenders that fit', async () => {
  await server.publishNotices({ contracts: [ROAD, CLEANING] });
  await launchNewPhone();

  await signUpAndNameCompany();
  await pressButton('Add your own');
  await typeText('New keywords', 'drogi, chodniki');
  await pressButton('Next');
  await pressButton('Show my tenders');

  expect(await screen.findByText('1 of 5 today')).toBeOnTheScreen();
  expect(listMatchTitles()).toEqual([ROAD.title]);
});

describe('a second account on the same phone', () => {
  test('sees nothing of the account that signed out', async () => {
    const { phone } = await startSignedIn({ contracts: [ROAD, CLEANING], isStaged: true });
    await createAccount(CLEANER_EMAIL, CLEANING_PROFILE);
    await writeNote(ROAD.title, NOTE);

    await signOut();
    await signIn(CLEANER_EMAIL);

    await waitFor(() => expect(listMatchTitles()).toEqual([CLEANING.title]));
    expect(listReminderTimes(phone)).toEqual([]);
    expect([...phone.storage.values.values()].join()).not.toMatch(
      new RegExp([EMAIL, ROAD.title, NOTE].join('|')),
    );
  });

  test('does not send the queued edits of an account whose token expired', async () => {
    const { phone } = await startSignedIn();
    await createAccount(CLEANER_EMAIL, ROAD_PROFILE);
    await setAirplaneMode(phone, true);
    await writeNote(ROAD.title, NOTE);
    await expireTokens();
    await setAirplaneMode(phone, false);

    await submitSignInForm(CLEANER_EMAIL);
    await pressButton('Show older matches');
    await openNote(ROAD.title);
    await waitForIdleNetwork();

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('');
  });
});

test('an offline sign-out ends the session and its pushes after reconnecting', async () => {
  const { phone } = await startSignedIn({ isStandard: true });
  await setAirplaneMode(phone, true);
  await signOut();
  await phone.relaunchApp();
  await screen.findByText('I already have an account');
  expect(await server.countAccountRows()).toMatchObject({ user_sessions: 2, push_devices: 1 });

  await setAirplaneMode(phone, false);
  await waitForIdleNetwork();

  const rowCounts = await server.countAccountRows();
  expect(rowCounts.user_sessions).toBe(1);
  expect(rowCounts).not.toHaveProperty('push_devices');
});

describe('a password change', () => {
  test('keeps this phone signed in and registered for pushes', async () => {
    await startSignedIn({ isStandard: true });

    await submitPasswordChange();
    await screen.findByText('Password saved');
    await waitForIdleNetwork();
    await server.publishContract(PAVEMENT);

    expect(screen.getByText('Account ID')).toBeOnTheScreen();
    expect(await server.listPushTexts()).toHaveLength(1);
  });

  test('keeps this phone signed in when the old token is refused before the reply', async () => {
    const { phone } = await startSignedIn();
    const deliverResponse = network.delayNextResponse('PUT /account/password');
    await submitPasswordChange();
    await waitForIdleNetwork();
    await phone.setForeground(true);
    await waitForIdleNetwork();

    deliverResponse();

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
    expect(await screen.findByText('Account ID')).toBeOnTheScreen();
  });

  test('on another phone signs this one out', async () => {
    const { otherPhone } = await startSignedIn();

    await otherPhone.changePassword(NEW_PASSWORD);

    expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  });
});

describe('a magic link', () => {
  test('creates an account and signs in to it', async () => {
    const phone = await launchNewPhone();

    await phone.openUrl(await requestMagicLink());

    expect(await screen.findByText('What is your company called?')).toBeOnTheScreen();
  });

  test('signs in from a cold start', async () => {
    await createAccount();
    const phone = await launchNewPhone();
    const url = await requestMagicLink();
    await phone.closeApp();

    await phone.launchApp({ url });
    await pressButton('Not now');

    expect(await screen.findByText(ROAD_PROFILE.name)).toBeOnTheScreen();
  });

  test('expires after 15 minutes', async () => {
    const phone = await launchNewPhone();
    const url = await requestMagicLink();
    await setCurrentTime('2027-05-10T12:16:00+02:00');

    await phone.openUrl(url);

    expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
  });

  test('works only once', async () => {
    const firstPhone = await launchNewPhone();
    const url = await requestMagicLink();
    await firstPhone.openUrl(url);
    await screen.findByText('What is your company called?');
    await firstPhone.closeApp();

    await new TestPhone(server.apiUrl).launchApp({ url });

    expect(await screen.findByText('This link was already used')).toBeOnTheScreen();
  });

  test('revokes the earlier password when it verifies the address', async () => {
    await createAccount();
    const phone = await launchNewPhone();
    await phone.openUrl(await requestMagicLink());
    await screen.findByText(/we removed the password/);
    await pressButton('Not now');

    await signOut();
    await signIn();

    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  test('offers a new password, which needs no old one', async () => {
    await createAccount();
    const phone = await launchNewPhone();
    await phone.openUrl(await requestMagicLink());

    await pressButton('Set a new password');
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Save');
    await screen.findByText('Password saved');
    await signOut();
    await signIn(EMAIL, NEW_PASSWORD);

    expect(await screen.findByText(ROAD_PROFILE.name)).toBeOnTheScreen();
  });
});

describe('a language change', () => {
  test('applies to the screens and to pushes', async () => {
    await startSignedIn({ isStandard: true });
    await openTab('Settings');

    await chooseOption('Language', 'Polski');
    await waitForIdleNetwork();
    await server.publishContract(PAVEMENT);

    expect(screen.getByRole('tab', { name: 'Ustawienia' })).toBeSelected();
    expect(await server.listPushTexts()).toEqual(['1 nowy przetarg pasuje do Twojego profilu']);
  });

  test('replaces a cached explanation that opens before the detail is refetched', async () => {
    const { otherPhone } = await startSignedIn();
    await openExplanation(ROAD.title);
    const { tenderId, explanation } = await otherPhone.getTender(ROAD.title);
    await closeExplanation();
    await openTab('Settings');
    await chooseOption('Language', 'Polski');
    await waitForIdleNetwork();
    const deliverResponse = network.delayNextResponse(`GET /tenders/${tenderId}`);

    await openTab('Dopasowania');
    await pressButton(ROAD.title);
    await pressButton('Wyjaśnij');
    deliverResponse();
    await waitForIdleNetwork();

    expect(await screen.findByText('Zakres')).toBeOnTheScreen();
    expect(screen.queryByText(explanation!.scope)).not.toBeOnTheScreen();
  });
});
