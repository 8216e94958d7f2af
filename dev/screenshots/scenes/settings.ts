import type { Plan } from '../../../src/domain/api.generated';
import type { Scene } from '../scene';
import { STANDARD_EMAIL, TENDERS } from '../seed';
import { disconnectNetwork, setPermission } from '../steps/device';
import { fillField, tapControl } from '../steps/input';
import { openNewAccount, openSharedAccount, openTender } from '../steps/launch';
import { failRequest, patchResponse, stallRequest } from '../steps/responses';
import { findControl, findSkeleton, findText } from '../targets';

const freeSteps = [openSharedAccount(), tapControl('settings.title', 'tab')];
const standardSteps = [openSharedAccount(STANDARD_EMAIL), tapControl('settings.title', 'tab')];
const thresholdSteps = [...freeSteps, tapControl('threshold.title')];

export const settingsScenes: Scene[] = [
  { name: 'settings', steps: freeSteps, expected: findText('plan.names.free'), maxPageCount: 3 },
  {
    name: 'settings-standard-plan',
    steps: standardSteps,
    expected: findText('plan.periodEnd.active'),
    maxPageCount: 3,
  },
  {
    name: 'settings-standard-plan-past-due',
    steps: [patchResponse<Plan>('POST /plan/refresh', { status: 'past_due' }), ...standardSteps],
    expected: findText('plan.periodEnd.past_due'),
  },
  {
    name: 'settings-standard-plan-cancelled',
    steps: [patchResponse<Plan>('POST /plan/refresh', { status: 'cancelled' }), ...standardSteps],
    expected: findText('plan.periodEnd.cancelled'),
  },
  {
    name: 'settings-push-error',
    steps: [failRequest('PUT /push-device'), ...standardSteps],
    expected: findText('settings.pushStates.failed'),
  },
  {
    name: 'settings-permission-denied',
    steps: [setPermission('denied'), ...standardSteps],
    expected: findText('reminders.openSystemSettings'),
  },
  {
    name: 'settings-no-profile',
    steps: [openNewAccount(), tapControl('common.back'), tapControl('settings.title', 'tab')],
    expected: findControl('profile.setUp'),
  },
  {
    name: 'settings-loading',
    steps: [stallRequest('POST /plan/refresh'), ...freeSteps],
    expected: findSkeleton(),
  },
  {
    name: 'settings-error',
    steps: [failRequest('POST /plan/refresh'), ...freeSteps],
    expected: findText('common.retry'),
  },
  {
    name: 'settings-offline',
    steps: [...freeSteps, disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  {
    name: 'settings-language-sheet',
    steps: [...freeSteps, tapControl('settings.language')],
    expected: findText('common.done'),
  },
  {
    name: 'sign-out-confirmation',
    steps: [
      openTender(TENDERS.minimal),
      disconnectNetwork(),
      tapControl('reminders.title', 'switch'),
      tapControl('common.back'),
      tapControl('settings.title', 'tab'),
      tapControl('settings.signOut'),
    ],
    expected: findText('settings.unsentEditsTitle'),
  },
  {
    name: 'delete-account-confirmation',
    steps: [...freeSteps, tapControl('account.delete')],
    expected: findText('account.deleteTitle'),
  },
  {
    name: 'delete-account-standard-plan',
    steps: [...standardSteps, tapControl('account.delete')],
    expected: findText('account.deleteKeepsSubscription'),
  },
  {
    name: 'delete-account-error',
    steps: [
      failRequest('DELETE /account'),
      ...freeSteps,
      tapControl('account.delete'),
      tapControl('account.deleteConfirm'),
    ],
    expected: findText('errors.unexpected'),
  },
  { name: 'threshold', steps: thresholdSteps, expected: findText('threshold.description') },
  {
    name: 'threshold-validation-error',
    steps: [...thresholdSteps, fillField('threshold.inputLabel', ''), tapControl('common.save')],
    expected: findText('validation.invalidAmount'),
  },
  {
    name: 'threshold-offline',
    steps: [...thresholdSteps, disconnectNetwork(), tapControl('common.save')],
    expected: findText('errors.connection'),
  },
];
