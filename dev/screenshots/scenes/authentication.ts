import type { MagicLinkGrant } from '../../../src/domain/api.generated';
import type { Scene, Step } from '../scene';
import { FREE_EMAIL, PASSWORD } from '../seed';
import { disconnectNetwork } from '../steps/device';
import { fillField, tapControl } from '../steps/input';
import {
  openMagicLink,
  openRevokedSession,
  openSharedAccount,
  openSignedOutApp,
} from '../steps/launch';
import { failRequest, stallRequest } from '../steps/responses';
import { findField, findText } from '../targets';

const signInSteps = [openSignedOutApp(), tapControl('welcome.existingAccount')];
const signUpSteps = [openSignedOutApp(), tapControl('authentication.signUp.title')];

function submitCredentials(mode: 'signIn' | 'signUp', email: string, password: string): Step[] {
  return [
    fillField('authentication.email', email),
    fillField('authentication.password', password),
    tapControl(`authentication.${mode}.title`),
  ];
}

function requestMagicLink(email: string): Step[] {
  return [
    ...signInSteps,
    fillField('authentication.email', email),
    tapControl('magicLink.request'),
  ];
}

export const authenticationScenes: Scene[] = [
  {
    name: 'welcome',
    steps: [openSignedOutApp()],
    expected: findText('welcome.headline'),
    maxPageCount: 2,
  },
  {
    name: 'welcome-offline',
    steps: [openSignedOutApp(), disconnectNetwork()],
    expected: findText('offline.title'),
  },
  {
    name: 'sign-in',
    steps: signInSteps,
    expected: findText('authentication.forgottenPassword'),
    maxPageCount: 2,
  },
  {
    name: 'sign-in-validation-errors',
    steps: [...signInSteps, ...submitCredentials('signIn', 'biuro@', '')],
    expected: findText('validation.passwordRequired'),
  },
  {
    name: 'sign-in-wrong-password',
    steps: [...signInSteps, ...submitCredentials('signIn', 'biuro@example.com', 'wrong-password')],
    expected: findText('errors.wrongCredentials'),
  },
  {
    name: 'sign-in-loading',
    steps: [
      stallRequest('POST /auth/signin'),
      ...signInSteps,
      ...submitCredentials('signIn', FREE_EMAIL, PASSWORD),
    ],
    expected: ({ page }) => page.locator('[aria-busy=true]'),
  },
  {
    name: 'sign-in-rate-limited',
    steps: [
      failRequest('POST /auth/signin', 'rate_limited'),
      ...signInSteps,
      ...submitCredentials('signIn', FREE_EMAIL, PASSWORD),
    ],
    expected: findText('errors.rateLimited', 5),
  },
  {
    name: 'sign-in-offline',
    steps: [
      ...signInSteps,
      disconnectNetwork(),
      ...submitCredentials('signIn', FREE_EMAIL, PASSWORD),
    ],
    expected: findText('errors.connection'),
  },
  {
    name: 'sign-in-session-expired',
    steps: [openRevokedSession()],
    expected: findText('authentication.sessionExpired'),
  },
  {
    name: 'sign-up',
    steps: signUpSteps,
    expected: findField('authentication.password'),
    maxPageCount: 2,
  },
  {
    name: 'sign-up-validation-errors',
    steps: [...signUpSteps, ...submitCredentials('signUp', 'biuro@', 'short')],
    expected: findText('validation.passwordTooShort'),
  },
  {
    name: 'sign-up-email-registered',
    steps: [...signUpSteps, ...submitCredentials('signUp', FREE_EMAIL, PASSWORD)],
    expected: findText('errors.emailAlreadyRegistered'),
  },
  {
    name: 'magic-link-sent',
    steps: requestMagicLink('biuro@example.com'),
    expected: findText('magicLink.sentTitle'),
  },
  {
    name: 'magic-link-resent',
    steps: [
      ...requestMagicLink('zamowienia.publiczne.sekretariat@example.com'),
      tapControl('magicLink.resend'),
    ],
    expected: findText('magicLink.resent'),
  },
  {
    name: 'magic-link-mail-unavailable',
    steps: [failRequest('POST /auth/magic', 'mail_unavailable'), ...requestMagicLink(FREE_EMAIL)],
    expected: findText('errors.mailUnavailable'),
  },
  {
    name: 'magic-link-loading',
    steps: [stallRequest('POST /auth/magic/consume'), openMagicLink()],
    expected: findText('magicLink.title'),
  },
  {
    name: 'magic-link-error',
    steps: [failRequest('POST /auth/magic/consume'), openMagicLink()],
    expected: findText('errors.unexpected'),
  },
  {
    name: 'magic-link-expired',
    steps: [failRequest('POST /auth/magic/consume', 'magic_link_expired'), openMagicLink()],
    expected: findText('magicLink.refusals.magic_link_expired.title'),
  },
  {
    name: 'magic-link-used',
    steps: [openMagicLink({ isUsed: true })],
    expected: findText('magicLink.refusals.magic_link_used.title'),
  },
  {
    name: 'magic-link-invalid',
    steps: [openSignedOutApp('/magic-link?token=truncated')],
    expected: findText('magicLink.refusals.magic_link_invalid.title'),
  },
  {
    name: 'magic-link-while-signed-in',
    steps: [openSharedAccount(FREE_EMAIL, '/magic-link?token=unused')],
    expected: findText('magicLink.alreadySignedIn'),
  },
  {
    name: 'magic-link-password-revoked',
    steps: [openMagicLink()],
    expected: findText('password.revoked.message'),
  },
  {
    name: 'magic-link-password-resettable',
    steps: [
      async ({ router }) =>
        router.transformResponse<MagicLinkGrant>('POST /auth/magic/consume', (grant) => ({
          ...grant,
          passwordRevoked: false,
          account: { ...grant.account, hasPassword: true },
        })),
      openMagicLink(),
    ],
    expected: findText('password.resettable.message'),
  },
];
