import { NOTE_MAX_LENGTH } from '../../../src/domain/inputLimits.generated';
import type { Scene } from '../scene';
import { TENDERS } from '../seed';
import { disconnectNetwork } from '../steps/device';
import { fillField, tapControl, waitForTarget } from '../steps/input';
import { openTender } from '../steps/launch';
import { failRequest, rejectEdits, stallRequest } from '../steps/responses';
import { findField, findSkeleton, findText } from '../targets';

const EXPLANATION_ENDPOINT = 'POST /tenders/{tender_id}/explanation';
const NOTE_TEXT = 'Wizja lokalna we wtorek o 10:00. Zapytać o termin dostawy kostki.';

const cachedExplanationSteps = [
  openTender(TENDERS.withMovedDeadline),
  tapControl('tender.explain'),
];
const newExplanationSteps = [openTender(TENDERS.minimal), tapControl('tender.explain')];
const checklistSteps = [openTender(TENDERS.withLots), tapControl('checklist.title')];
const noteSteps = [openTender(TENDERS.withLots), tapControl('note.title')];

export const preparationScenes: Scene[] = [
  {
    name: 'explanation',
    steps: cachedExplanationSteps,
    expected: findText('explanation.risks'),
    maxPageCount: 7,
  },
  {
    name: 'explanation-loading',
    steps: [stallRequest(EXPLANATION_ENDPOINT), ...newExplanationSteps],
    expected: findSkeleton(),
  },
  {
    name: 'explanation-error',
    steps: [failRequest(EXPLANATION_ENDPOINT, 'ai_unavailable'), ...newExplanationSteps],
    expected: findText('explanation.unavailable'),
  },
  {
    name: 'explanation-limit-reached',
    steps: [failRequest(EXPLANATION_ENDPOINT, 'explanation_limit_reached'), ...newExplanationSteps],
    expected: findText('explanation.limitReached'),
  },
  {
    name: 'explanation-offline',
    steps: [openTender(TENDERS.minimal), disconnectNetwork(), tapControl('tender.explain')],
    expected: findText('common.retry'),
  },
  {
    name: 'checklist',
    steps: checklistSteps,
    expected: findText('explanation.prepare'),
    maxPageCount: 3,
  },
  {
    name: 'checklist-source',
    steps: [...checklistSteps, tapControl('checklist.showSource')],
    expected: findText('explanation.source'),
  },
  {
    name: 'checklist-empty',
    steps: [openTender(TENDERS.minimal), tapControl('checklist.title')],
    expected: findText('checklist.empty'),
  },
  {
    name: 'checklist-loading',
    steps: [stallRequest('GET /workspace'), ...checklistSteps],
    expected: findSkeleton(),
  },
  {
    name: 'checklist-error',
    steps: [failRequest('GET /workspace'), ...checklistSteps],
    expected: findText('common.retry'),
  },
  {
    name: 'checklist-offline',
    steps: [...checklistSteps, disconnectNetwork()],
    expected: findText('offline.lastUpdated'),
  },
  {
    name: 'note-empty',
    steps: [openTender(TENDERS.minimal), tapControl('note.title')],
    expected: findField('note.inputLabel'),
  },
  {
    name: 'note-saved',
    steps: [...noteSteps, fillField('note.inputLabel', NOTE_TEXT)],
    expected: findText('note.saveStates.saved'),
  },
  {
    name: 'note-saving',
    steps: [
      stallRequest('POST /workspace/edits'),
      ...noteSteps,
      fillField('note.inputLabel', NOTE_TEXT),
    ],
    expected: findText('note.saveStates.saving'),
  },
  {
    name: 'note-queued',
    steps: [...noteSteps, disconnectNetwork(), fillField('note.inputLabel', NOTE_TEXT)],
    expected: findText('note.saveStates.queued'),
  },
  {
    name: 'note-limit-reached',
    steps: [
      ...noteSteps,
      fillField('note.inputLabel', ''.padEnd(NOTE_MAX_LENGTH, `${NOTE_TEXT} `)),
      waitForTarget(findText('note.saveStates.saved')),
    ],
    expected: findText('note.limitReached'),
  },
  {
    name: 'note-loading',
    steps: [stallRequest('GET /workspace'), ...noteSteps],
    expected: findSkeleton(),
  },
  {
    name: 'note-error',
    steps: [failRequest('GET /workspace'), ...noteSteps],
    expected: findText('common.retry'),
  },
  {
    name: 'note-delete-confirmation',
    steps: [...noteSteps, tapControl('note.delete')],
    expected: findText('note.deleteTitle'),
  },
  {
    name: 'note-rejected-edit',
    steps: [rejectEdits(), ...noteSteps, fillField('note.inputLabel', NOTE_TEXT)],
    expected: findText('rejectedEdits.message'),
  },
];
