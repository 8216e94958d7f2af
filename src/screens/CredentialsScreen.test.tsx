import { screen } from '@testing-library/react-native';

import { TENDER_TITLE } from '../../test/factories';
import { api, launchSignedIn, phone, setOnline } from '../../test/screenFixtures';
import { pressButton, pressControl, typeText } from '../../test/userActions';

const EMAIL = 'biuro@example.com';
const PASSWORD = 'correct horse';
const MAGIC_LINK = 'namiar://magic-link?token=link-token';
const FORM_BUTTONS = { 'Sign in': 'I already have an account', 'Create account': 'Create account' };

async function openForm(form: keyof typeof FORM_BUTTONS) {
  await phone.launchApp();
  await pressButton(FORM_BUTTONS[form]);
}

async function submitForm(form: keyof typeof FORM_BUTTONS, email: string, password: string) {
  await openForm(form);
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton(form);
}

describe('credentials', () => {
  test.each([
    ['Create account', 'biuro@', PASSWORD, 'Enter an e-mail address such as office@company.pl'],
    ['Create account', EMAIL, '1234567', 'The password needs at least 8 characters'],
    ['Sign in', EMAIL, '', 'Enter your password'],
  ] as const)(
    '%s refuses %j with %j before any request',
    async (form, email, password, expected) => {
      await submitForm(form, email, password);

      expect(await screen.findByRole('alert')).toHaveTextContent(expected);
      expect([...api.listRequestBodies('sign_up'), ...api.listRequestBodies('sign_in')]).toEqual(
        [],
      );
    },
  );

  test('sign-in normalises the address and keeps the password as typed', async () => {
    await submitForm('Sign in', ' Biuro@Example.com ', ' Secret ');

    await screen.findByText(TENDER_TITLE);
    expect(api.listRequestBodies('sign_in')).toEqual([{ email: EMAIL, password: ' Secret ' }]);
  });

  test.each([
    [{ status: 401, code: 'wrong_credentials' }, 'Wrong e-mail or password'],
    [
      { status: 429, code: 'rate_limited', retryAfterSeconds: 130 },
      'Too many attempts. Try again in 3 minutes.',
    ],
  ] as const)('the reply %j is explained', async (reply, expected) => {
    api.failOperation('sign_in', reply);

    await submitForm('Sign in', EMAIL, PASSWORD);

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });

  test('a registered address carries over from sign-up to sign-in', async () => {
    api.failOperation('sign_up', { status: 409, code: 'email_already_registered' });
    await submitForm('Create account', EMAIL, PASSWORD);
    await screen.findByText(/already has an account/);

    await pressControl('link', 'Sign in');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  test('an offline attempt shows the banner and the cause', async () => {
    await setOnline(false);

    await submitForm('Sign in', EMAIL, PASSWORD);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Cannot reach the server/);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('the button is disabled during the request', async () => {
    api.suspendOperation('sign_in');

    await submitForm('Sign in', EMAIL, PASSWORD);

    expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeDisabled();
  });

  test('the password can be revealed', async () => {
    await openForm('Sign in');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('an expired session opens the form with its address', async () => {
    api.failOperation('get_account', { status: 401, code: 'unauthenticated' });

    await launchSignedIn();

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });
});

describe('magic link', () => {
  test('is requested without a password', async () => {
    await openForm('Sign in');
    await typeText('E-mail', EMAIL);

    await pressButton('Send a sign-in link');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(api.listRequestBodies('request_magic_link')).toEqual([{ email: EMAIL, language: 'en' }]);
  });

  test('says when mail is unavailable', async () => {
    api.failOperation('request_magic_link', { status: 503, code: 'mail_unavailable' });
    await openForm('Sign in');
    await typeText('E-mail', EMAIL);

    await pressButton('Send a sign-in link');

    expect(await screen.findByRole('alert')).toHaveTextContent(/cannot send e-mail/);
  });

  test.each([
    ['magic_link_expired', 'This link has expired'],
    ['magic_link_used', 'This link was already used'],
    ['magic_link_invalid', 'This link does not work'],
  ] as const)('%s is explained and leads to the form', async (code, expected) => {
    api.failOperation('consume_magic_link', { status: 410, code });
    await phone.launchApp({ url: MAGIC_LINK });
    expect(await screen.findByText(expected)).toBeOnTheScreen();

    await pressButton('Get a new link');

    expect(screen.getByText('Send a sign-in link')).toBeOnTheScreen();
  });

  test('can be used again after an offline attempt', async () => {
    await setOnline(false);
    await phone.launchApp({ url: MAGIC_LINK });
    await screen.findByText(/Cannot reach the server/);
    await setOnline(true);

    await pressButton('Sign in with this link');

    expect(await screen.findByText('Forgot your password?')).toBeOnTheScreen();
  });

  test('is not consumed without confirmation while an account is signed in', async () => {
    await launchSignedIn();

    await phone.openUrl(MAGIC_LINK);

    expect(await screen.findByText(/You are signed in as biuro@example.com/)).toBeOnTheScreen();
    expect(api.listRequestBodies('consume_magic_link')).toEqual([]);
  });
});
