import type { MatchPage, Profile } from '../../../src/domain/api.generated';
import type { Scene } from '../scene';
import { STANDARD_EMAIL, TENDERS } from '../seed';
import { disconnectNetwork, failStorageWrites } from '../steps/device';
import { fillField, scrollListToEnd, tapControl, waitForTarget } from '../steps/input';
import { openNewAccount, openSharedAccount, openTender } from '../steps/launch';
import { failRequest, patchMatchStatus, patchResponse, stallRequest } from '../steps/responses';
import { findControl, findFirstMatch, findParent, findSkeleton, findText } from '../targets';

const UNMATCHED_PROFILE = {
  name: 'Pracownia Lutnicza Wiśniewski i Synowie sp. z o.o.',
  keywords: ['skrzypce'],
};

const dismissedSteps = [
  openSharedAccount(),
  scrollListToEnd(findFirstMatch()),
  tapControl('dismissed.link'),
];

export const matchScenes: Scene[] = [
  {
    name: 'start-loading',
    steps: [stallRequest('GET /profile'), openSharedAccount()],
    expected: findSkeleton(),
  },
  {
    name: 'start-error',
    steps: [failRequest('GET /profile'), openSharedAccount()],
    expected: findText('common.retry'),
  },
  { name: 'matches', steps: [openSharedAccount()], expected: findFirstMatch(), maxPageCount: 4 },
  {
    name: 'matches-standard-plan',
    steps: [openSharedAccount(STANDARD_EMAIL)],
    expected: findFirstMatch(),
    maxPageCount: 2,
  },
  // The number of today's sample matches depends on the date.
  {
    name: 'matches-below-limit',
    steps: [patchMatchStatus({ visibleCount: 3, hiddenCount: 0 }), openSharedAccount()],
    expected: findText('matches.freeCounter'),
  },
  {
    name: 'matches-limit-reached',
    steps: [patchMatchStatus({ visibleCount: 5, hiddenCount: 0 }), openSharedAccount()],
    expected: findParent(findText('matches.limitReached')),
  },
  {
    name: 'matches-limit-exceeded',
    steps: [patchMatchStatus({ visibleCount: 5, hiddenCount: 3 }), openSharedAccount()],
    expected: findParent(findText('matches.hiddenToday', 3)),
  },
  {
    name: 'matches-loading',
    steps: [
      stallRequest('GET /matches'),
      openSharedAccount(),
      waitForTarget(findControl('matches.title', 'tab')),
    ],
    expected: findSkeleton(),
  },
  {
    name: 'matches-error',
    steps: [failRequest('GET /matches'), openSharedAccount()],
    expected: findText('common.retry'),
  },
  {
    name: 'matches-offline',
    steps: [openSharedAccount(), disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  {
    name: 'matches-checking',
    steps: [patchMatchStatus({ isChecking: true }), openNewAccount(UNMATCHED_PROFILE)],
    expected: findText('matches.checking'),
  },
  {
    name: 'matches-recheck-offer',
    steps: [patchMatchStatus({ isRecheckOffered: true }), openSharedAccount(STANDARD_EMAIL)],
    expected: findText('matches.recheckOffer'),
  },
  {
    name: 'matches-sort-sheet',
    steps: [openSharedAccount(), tapControl('matches.sort')],
    expected: findText('common.done'),
  },
  {
    name: 'matches-search',
    steps: [openSharedAccount(), fillField('matches.search', 'chodnik')],
    expected: findControl('common.clearSearch'),
  },
  {
    name: 'matches-search-empty',
    steps: [openSharedAccount(), fillField('matches.search', 'lotnisko')],
    expected: findText('matches.empty.showAll'),
  },
  {
    name: 'matches-filtered-out',
    steps: [
      patchResponse<Profile>('GET /profile', { smallFirmThresholdPln: 5000 }),
      openSharedAccount(),
      fillField('matches.search', TENDERS.withMovedDeadline.title),
      tapControl('matches.smallFirmFilter', 'switch'),
    ],
    expected: findText('matches.empty.disableFilter'),
  },
  {
    name: 'matches-no-profile',
    steps: [openNewAccount(), tapControl('common.back')],
    expected: findText('profile.setUp'),
  },
  {
    name: 'matches-no-import',
    steps: [patchMatchStatus({ checkedTenderCount: null }), openNewAccount(UNMATCHED_PROFILE)],
    expected: findText('matches.empty.noImport'),
  },
  {
    name: 'matches-empty',
    steps: [openNewAccount(UNMATCHED_PROFILE)],
    expected: findText('matches.empty.nextCheck'),
    maxPageCount: 2,
  },
  {
    name: 'matches-all-dismissed',
    steps: [
      async ({ router }) =>
        router.transformResponse<MatchPage>('GET /matches', ({ matches }) => ({
          matches: matches.filter(TENDERS.dismissed.predicate),
          olderCursor: null,
        })),
      openSharedAccount(),
    ],
    expected: findText('matches.empty.allDismissed'),
    maxPageCount: 2,
  },
  {
    name: 'matches-archive-error',
    steps: [
      patchResponse<MatchPage>('GET /matches', { olderCursor: 'cursor' }),
      failRequest('GET /matches/archive'),
      openSharedAccount(),
      scrollListToEnd(findFirstMatch()),
      tapControl('matches.showOlder'),
      waitForTarget(findText('errors.unexpected')),
    ],
    expected: findControl('matches.showOlder'),
  },
  {
    name: 'matches-undo-toast',
    steps: [openTender(TENDERS.minimal), tapControl('dismissed.dismiss')],
    expected: findText('common.undo'),
  },
  {
    name: 'matches-storage-error',
    steps: [
      openSharedAccount(),
      failStorageWrites(),
      tapControl('matches.smallFirmFilter', 'switch'),
    ],
    expected: findText('errors.storage'),
  },
  { name: 'dismissed', steps: dismissedSteps, expected: findText('dismissed.restore') },
  {
    name: 'dismissed-empty',
    steps: [...dismissedSteps, tapControl('dismissed.restore')],
    expected: findText('dismissed.empty'),
  },
  {
    name: 'dismissed-offline',
    steps: [...dismissedSteps, disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  // A null list item violates the API schema and throws during rendering.
  {
    name: 'crash',
    steps: [patchResponse('GET /matches', { matches: [null] }), openSharedAccount()],
    expected: findText('errors.crashAction'),
  },
];
