import type { Scene } from '../scene';
import { TENDERS } from '../seed';
import { disconnectNetwork, setPermission } from '../steps/device';
import { swipeLeft, tapControl, tapTarget } from '../steps/input';
import { openNewAccount, openSharedAccount } from '../steps/launch';
import { failRequest, stallRequest } from '../steps/responses';
import { findControl, findLiteralText, findSkeleton, findText } from '../targets';

const workspaceSteps = [openSharedAccount(), tapControl('workspace.title', 'tab')];
const calendarSteps = [...workspaceSteps, tapControl('calendar.title', 'tab')];
const changesSteps = [openSharedAccount(), tapControl('changes.titleWithUnread')];

export const workspaceScenes: Scene[] = [
  {
    name: 'workspace',
    steps: workspaceSteps,
    expected: findControl('workspace.stages', 'tab'),
    maxPageCount: 3,
  },
  {
    name: 'workspace-swiped-row',
    steps: [...workspaceSteps, swipeLeft(findLiteralText(TENDERS.withMovedDeadline.title))],
    expected: findLiteralText(TENDERS.withMovedDeadline.title),
  },
  {
    name: 'workspace-clear-confirmation',
    steps: [...workspaceSteps, tapControl('workspace.clearStage')],
    expected: findText('workspace.clearStageTitle'),
  },
  {
    name: 'workspace-empty',
    steps: [openNewAccount({ keywords: ['chodnik'] }), tapControl('workspace.title', 'tab')],
    expected: findText('workspace.empty'),
  },
  {
    name: 'workspace-loading',
    steps: [stallRequest('GET /workspace'), ...workspaceSteps],
    expected: findSkeleton(),
  },
  {
    name: 'workspace-error',
    steps: [failRequest('GET /workspace'), ...workspaceSteps],
    expected: findText('common.retry'),
  },
  {
    name: 'workspace-offline',
    steps: [...workspaceSteps, disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  {
    name: 'workspace-permission-denied',
    steps: [setPermission('denied'), ...workspaceSteps],
    expected: findText('reminders.openSystemSettings'),
  },
  {
    name: 'workspace-permission-undetermined',
    steps: [setPermission('undetermined'), ...workspaceSteps],
    expected: findText('reminders.allowNotifications'),
  },
  {
    name: 'calendar',
    steps: calendarSteps,
    expected: findControl('calendar.nextMonth'),
    maxPageCount: 2,
  },
  // No seeded tender has a date three months ahead.
  {
    name: 'calendar-empty-day',
    steps: [
      ...calendarSteps,
      ...Array.from({ length: 3 }, () => tapControl('calendar.nextMonth')),
      tapTarget(({ page }) => page.getByRole('button', { name: /, 15 / })),
    ],
    expected: findText('calendar.noEvents'),
  },
  {
    name: 'changes',
    steps: changesSteps,
    expected: findText('reminders.upcoming'),
    maxPageCount: 3,
  },
  {
    name: 'changes-empty',
    steps: [openNewAccount({ keywords: ['chodnik'] }), tapControl('changes.title')],
    expected: findText('changes.empty'),
  },
  {
    name: 'changes-loading',
    steps: [stallRequest('GET /matches'), openSharedAccount(), tapControl('changes.title')],
    expected: findSkeleton(),
  },
  {
    name: 'changes-error',
    steps: [failRequest('GET /changes'), openSharedAccount(), tapControl('changes.title')],
    expected: findText('common.retry'),
  },
  {
    name: 'changes-offline',
    steps: [...changesSteps, disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  {
    name: 'changes-permission-denied',
    steps: [setPermission('denied'), ...changesSteps],
    expected: findText('reminders.openSystemSettings'),
  },
];
