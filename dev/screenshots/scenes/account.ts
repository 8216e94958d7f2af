import type { Scene, Step } from '../scene';
import { PASSWORD } from '../seed';
import { disconnectNetwork } from '../steps/device';
import { fillField, tapControl } from '../steps/input';
import { openMagicLink, openNewAccount, openSharedAccount } from '../steps/launch';
import { failRequest, stallRequest } from '../steps/responses';
import { findField, findSkeleton, findText } from '../targets';

const navigationSteps = [tapControl('settings.title', 'tab'), tapControl('account.title')];
const accountSteps = [openSharedAccount(), ...navigationSteps];
// A password change revokes the account's other sessions, so it needs an account of its own.
const passwordSteps = [
  openNewAccount(),
  tapControl('common.back'),
  ...navigationSteps,
  tapControl('password.change'),
];

function changePassword(currentPassword: string, newPassword: string): Step[] {
  return [
    ...passwordSteps,
    fillField('password.current', currentPassword),
    fillField('password.new', newPassword),
    tapControl('common.save'),
  ];
}

export const accountScenes: Scene[] = [
  { name: 'account', steps: accountSteps, expected: findText('account.id') },
  {
    name: 'account-loading',
    steps: [stallRequest('GET /account'), ...accountSteps],
    expected: findSkeleton(),
  },
  {
    name: 'account-error',
    steps: [failRequest('GET /account'), ...accountSteps],
    expected: findText('common.retry'),
  },
  {
    name: 'account-offline',
    steps: [...accountSteps, disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  { name: 'password-change', steps: passwordSteps, expected: findField('password.current') },
  {
    name: 'password-validation-error',
    steps: changePassword(PASSWORD, 'short'),
    expected: findText('validation.passwordTooShort'),
  },
  {
    name: 'password-wrong-current',
    steps: changePassword('wrong-password', 'new-password'),
    expected: findText('errors.wrongCurrentPassword'),
  },
  {
    name: 'password-saved',
    steps: changePassword(PASSWORD, 'new-password'),
    expected: findText('password.saved'),
  },
  {
    name: 'password-link-sent',
    steps: [...passwordSteps, tapControl('password.forgotten')],
    expected: findText('password.linkSent'),
  },
  {
    name: 'password-offline',
    steps: [...passwordSteps, disconnectNetwork()],
    expected: findText('offline.title'),
  },
  {
    name: 'password-set',
    steps: [openMagicLink(), tapControl('password.setNew')],
    expected: findField('password.new'),
  },
];
