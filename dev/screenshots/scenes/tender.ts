import type { Scene } from '../scene';
import { FREE_EMAIL, TENDERS } from '../seed';
import { disconnectNetwork, setPermission } from '../steps/device';
import { tapControl, waitForTarget } from '../steps/input';
import { openSharedAccount, openTender } from '../steps/launch';
import { failRequest, stallRequest } from '../steps/responses';
import { findControl, findLiteralText, findSkeleton, findText } from '../targets';

const lotsSteps = [openTender(TENDERS.withLots), tapControl('lots.showAll')];
const statisticsSteps = [openTender(TENDERS.withMovedDeadline), tapControl('statistics.link')];

export const tenderScenes: Scene[] = [
  {
    name: 'tender',
    steps: [openTender(TENDERS.withMovedDeadline)],
    expected: findText('tender.criteria'),
    maxPageCount: 9,
  },
  {
    name: 'tender-with-lots',
    steps: [openTender(TENDERS.withLots)],
    expected: findText('lots.showAll'),
    maxPageCount: 9,
  },
  {
    name: 'tender-without-value',
    steps: [openTender(TENDERS.minimal)],
    expected: findText('tender.netValue'),
  },
  {
    name: 'tender-dismissed',
    steps: [openTender(TENDERS.dismissed)],
    expected: findControl('dismissed.restore'),
  },
  {
    name: 'tender-closed',
    steps: [openTender(TENDERS.closed)],
    expected: findText('tender.closed'),
  },
  {
    name: 'tender-cancelled',
    steps: [openTender(TENDERS.cancelled)],
    expected: findText('changes.cancelled'),
  },
  {
    name: 'tender-result',
    steps: [openTender(TENDERS.awarded)],
    expected: findText('tender.closed'),
    maxPageCount: 4,
  },
  {
    name: 'tender-loading',
    steps: [
      stallRequest('GET /matches'),
      stallRequest('GET /tenders/{tender_id}'),
      openTender(TENDERS.minimal),
      waitForTarget(findControl('common.back')),
    ],
    expected: findSkeleton(),
  },
  {
    name: 'tender-details-loading',
    steps: [
      stallRequest('GET /tenders/{tender_id}'),
      openTender(TENDERS.minimal),
      waitForTarget(findText('tender.timeLeft')),
    ],
    expected: findSkeleton(),
  },
  {
    name: 'tender-error',
    steps: [failRequest('GET /tenders/{tender_id}'), openTender(TENDERS.minimal)],
    expected: findText('common.retry'),
  },
  {
    name: 'tender-not-found',
    steps: [openSharedAccount(FREE_EMAIL, '/tenders/2020-BZP-00000000')],
    expected: findText('errors.tenderNotFound'),
  },
  {
    name: 'tender-offline',
    steps: [openTender(TENDERS.withMovedDeadline), disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  {
    name: 'tender-permission-denied',
    steps: [setPermission('denied'), openTender(TENDERS.withMovedDeadline)],
    expected: findText('reminders.openSystemSettings'),
  },
  {
    name: 'tender-stage-sheet',
    steps: [openTender(TENDERS.withLots), tapControl('tender.stage')],
    expected: findText('common.done'),
  },
  { name: 'lots', steps: lotsSteps, expected: findLiteralText('Obwód Olszyn'), maxPageCount: 2 },
  {
    name: 'lots-offline',
    steps: [...lotsSteps, disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  {
    name: 'statistics',
    steps: statisticsSteps,
    expected: findText('statistics.distribution'),
    maxPageCount: 3,
  },
  {
    name: 'statistics-empty',
    steps: [openTender(TENDERS.minimal), tapControl('statistics.link')],
    expected: findText('statistics.notEnough'),
  },
  {
    name: 'statistics-loading',
    steps: [stallRequest('GET /tenders/{tender_id}/statistics'), ...statisticsSteps],
    expected: findSkeleton(),
  },
  {
    name: 'statistics-error',
    steps: [failRequest('GET /tenders/{tender_id}/statistics'), ...statisticsSteps],
    expected: findText('common.retry'),
  },
  {
    name: 'statistics-offline',
    steps: [...statisticsSteps, disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
];
