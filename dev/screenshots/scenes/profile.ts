import type { Scene, Step, Target } from '../scene';
import { disconnectNetwork } from '../steps/device';
import { fillField, tapControl, tapTarget, waitForTarget } from '../steps/input';
import { openNewAccount, openSharedAccount } from '../steps/launch';
import { failRequest, stallRequest } from '../steps/responses';
import { findField, findLiteralText, findSkeleton, findText } from '../targets';

const tradeSteps = [
  openNewAccount(),
  fillField('profile.companyName', 'Brukpol'),
  tapControl('common.next'),
];
const editSteps = [
  openSharedAccount(),
  tapControl('settings.title', 'tab'),
  tapControl('profile.title'),
];

function requestSuggestion(sentence = 'Układamy nawierzchnie asfaltowe i chodniki'): Step[] {
  return [...tradeSteps, fillField('profile.description', sentence), tapControl('profile.suggest')];
}

/** The count of matching tenders appears after a debounce delay. */
function findLiveCount(): Target {
  return ({ page }) => page.locator('[aria-live]', { hasText: /\d/ });
}

function searchCpvCodes(query: string): Step[] {
  return [...tradeSteps, tapControl('cpv.search'), fillField('cpv.searchLabel', query)];
}

export const profileScenes: Scene[] = [
  {
    name: 'setup-company',
    steps: [openNewAccount()],
    expected: findText('profile.questions.company'),
  },
  {
    name: 'setup-company-validation-error',
    steps: [openNewAccount(), tapControl('common.next')],
    expected: findText('validation.companyNameRequired'),
  },
  {
    name: 'setup-trade',
    steps: tradeSteps,
    expected: findText('profile.questions.trade'),
    maxPageCount: 2,
  },
  {
    name: 'setup-trade-suggestions',
    steps: [...requestSuggestion(), waitForTarget(findLiveCount())],
    expected: findText('profile.questions.trade'),
    maxPageCount: 4,
  },
  {
    name: 'setup-trade-no-suggestions',
    steps: requestSuggestion('Xyzzy qwerty'),
    expected: findText('profile.noSuggestions'),
  },
  {
    name: 'setup-trade-suggestion-error',
    steps: [failRequest('POST /profile/suggestions', 'ai_unavailable'), ...requestSuggestion()],
    expected: findText('errors.suggestionsUnavailable'),
  },
  {
    name: 'setup-trade-validation-error',
    steps: [...tradeSteps, tapControl('common.next')],
    expected: findText('validation.profileEmpty'),
  },
  {
    name: 'setup-trade-keyword-error',
    steps: [
      ...tradeSteps,
      tapControl('profile.keywords.add'),
      fillField('profile.keywords.inputLabel', 'asfalt, kostka brukowa, x'),
      tapControl('common.add'),
      waitForTarget(findLiveCount()),
    ],
    expected: findText('profile.keywordErrors.tooShort'),
  },
  {
    name: 'setup-trade-offline',
    steps: [...tradeSteps, disconnectNetwork()],
    expected: findText('offline.title'),
  },
  {
    name: 'setup-regions',
    steps: [
      ...requestSuggestion(),
      waitForTarget(findLiveCount()),
      tapControl('common.next'),
      tapControl('regions.PL10', 'checkbox'),
      tapControl('regions.PL14', 'checkbox'),
    ],
    expected: findText('profile.questions.regions'),
    maxPageCount: 2,
  },
  { name: 'cpv-search', steps: searchCpvCodes(''), expected: findText('cpv.promptTitle') },
  {
    name: 'cpv-search-results',
    steps: [...searchCpvCodes('452332'), tapTarget(findLiteralText('45233200-1'))],
    expected: findLiteralText('45233200-1'),
  },
  {
    name: 'cpv-search-pasted-list',
    steps: searchCpvCodes('45233120-6, 45233222, 45233142-1, 99999999'),
    expected: findText('cpv.addAll'),
  },
  { name: 'cpv-search-empty', steps: searchCpvCodes('xyzzy'), expected: findText('cpv.noResults') },
  {
    name: 'cpv-search-loading',
    steps: [stallRequest('POST /cpv/search'), ...searchCpvCodes('drogi')],
    expected: findSkeleton(),
  },
  {
    name: 'cpv-search-error',
    steps: [failRequest('POST /cpv/search'), ...searchCpvCodes('drogi')],
    expected: findText('common.retry'),
  },
  {
    name: 'profile-edit',
    steps: [...editSteps, waitForTarget(findLiveCount())],
    expected: findField('profile.companyName'),
    maxPageCount: 6,
  },
  {
    name: 'profile-edit-save-error',
    steps: [failRequest('PUT /profile'), ...editSteps, tapControl('common.save')],
    expected: findText('errors.unexpected'),
  },
  {
    name: 'profile-edit-offline',
    steps: [...editSteps, disconnectNetwork(), tapControl('common.save')],
    expected: findText('errors.connection'),
  },
  {
    name: 'profile-edit-discard-confirmation',
    steps: [
      ...editSteps,
      fillField('profile.companyName', 'Drobex i Syn'),
      tapControl('common.back'),
    ],
    expected: findText('discard.title'),
  },
];
