import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { buildEdit, buildEntry, TENDER_ID } from '../../test/factories';
import type { EditBatch, EditBatchResult, ErrorCode } from '../domain/api.generated';
import { ApiError, ConnectionError } from '../services/api/errors';
import type { EditQueue } from '../store/editQueue';

import { EditSender } from './EditSender';
import { createQueryClient } from './queryCache';
import { queryKeys } from './queryKeys';

const EMPTY_RESULT: EditBatchResult = { entries: [], rejectedEdits: [] };
const NOTE_EDIT = buildEdit({ type: 'set_note', note: 'Call Anna' });
const STAGE_EDIT = buildEdit({ type: 'set_stage', stage: 'preparing' });

let applyEdits: jest.Mock<Promise<EditBatchResult>, [EditBatch]>;
let queue: StoreApi<EditQueue>;
let queryClient: QueryClient;
let sender: EditSender;

function buildApiError(code: ErrorCode) {
  return new ApiError({ code, message: code, retryAfterSeconds: null });
}

function listSentBatches() {
  return applyEdits.mock.calls.map(([{ edits }]) => edits);
}

beforeEach(() => {
  applyEdits = jest.fn().mockResolvedValue(EMPTY_RESULT);
  queue = createStore<EditQueue>(() => ({
    pendingEdits: [NOTE_EDIT, STAGE_EDIT],
    rejectedEdits: [],
  }));
  queryClient = createQueryClient();
  sender = new EditSender({ applyEdits }, queue, queryClient);
});

test('sends a long queue in order, 20 edits a request', async () => {
  const edits = Array.from({ length: 25 }, (_, index) =>
    buildEdit({ type: 'mark_opened' }, `tender-${index}`),
  );
  queue.setState({ pendingEdits: edits });

  await sender.sendPendingEdits();

  expect(listSentBatches()).toEqual([edits.slice(0, 20), edits.slice(20)]);
});

test('concurrent calls send one request', async () => {
  await Promise.all([sender.sendPendingEdits(), sender.sendPendingEdits()]);

  expect(applyEdits).toHaveBeenCalledTimes(1);
});

test('sends an edit that supersedes one in a running request', async () => {
  const sending = sender.sendPendingEdits();

  sender.enqueueEdit(TENDER_ID, { type: 'set_note', note: 'Call Anna today' });
  await sending;

  expect(listSentBatches()[1]).toMatchObject([{ operation: { note: 'Call Anna today' } }]);
});

test.each([
  new ConnectionError('request failed'),
  buildApiError('unauthenticated'),
  buildApiError('rate_limited'),
  buildApiError('internal_error'),
])('resends the same edits after %s', async (error) => {
  applyEdits.mockRejectedValueOnce(error);
  await sender.sendPendingEdits();
  expect(applyEdits).toHaveBeenCalledTimes(1);

  await sender.sendPendingEdits();

  expect(listSentBatches()[1]).toEqual([NOTE_EDIT, STAGE_EDIT]);
});

test('moves a rejected edit from the queue to the report', async () => {
  applyEdits.mockResolvedValue({
    entries: [],
    rejectedEdits: [{ id: NOTE_EDIT.id, code: 'not_found' }],
  });

  await sender.sendPendingEdits();

  expect(queue.getState()).toEqual({ pendingEdits: [], rejectedEdits: [NOTE_EDIT] });
});

test.each(['invalid_request', 'body_too_large'] as const)(
  'isolates the edit that fails its batch with %s',
  async (code) => {
    applyEdits.mockImplementation(async ({ edits }) => {
      if (edits.includes(NOTE_EDIT)) throw buildApiError(code);
      return EMPTY_RESULT;
    });

    await sender.sendPendingEdits();

    expect(listSentBatches().at(-1)).toEqual([STAGE_EDIT]);
    expect(queue.getState()).toEqual({ pendingEdits: [], rejectedEdits: [NOTE_EDIT] });
  },
);

test('replaces only the cached entries that the reply contains', async () => {
  const otherEntry = buildEntry({ tenderId: 'tender-2' });
  const updatedEntry = buildEntry({ note: 'Call Anna' });
  queryClient.setQueryData([queryKeys.workspace], [otherEntry, buildEntry()]);
  applyEdits.mockResolvedValue({ entries: [updatedEntry], rejectedEdits: [] });

  await sender.sendPendingEdits();

  expect(queryClient.getQueryData([queryKeys.workspace])).toEqual([otherEntry, updatedEntry]);
});

test('after stopSending, queues an edit without sending it', () => {
  sender.stopSending();

  sender.enqueueEdit(TENDER_ID, { type: 'mark_opened' });

  expect(queue.getState().pendingEdits).toHaveLength(3);
  expect(applyEdits).not.toHaveBeenCalled();
});
