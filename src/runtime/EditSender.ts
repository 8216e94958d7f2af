import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import type { EditBatchResult, WorkspaceEdit, WorkspaceEntry } from '../domain/api.generated';
import { appendEdit, type EditOperation } from '../domain/edits';
import { EDIT_BATCH_MAX_COUNT } from '../domain/inputLimits.generated';
import type { ApiClient } from '../services/api/ApiClient';
import { ApiError, ConnectionError, hasErrorCode } from '../services/api/errors';
import type { EditQueue } from '../store/editQueue';

import { queryKeys } from './queryKeys';
import { refetchQueries } from './refetchQueries';

/** Queues workspace edits durably and sends them to the server in order. */
export class EditSender {
  private isSending = false;
  private isStopped = false;
  private latestSend = Promise.resolve();

  constructor(
    private readonly api: Pick<ApiClient, 'applyEdits'>,
    private readonly queue: StoreApi<EditQueue>,
    private readonly queryClient: QueryClient,
  ) {}

  enqueueEdit(tenderId: string, operation: EditOperation): void {
    const edit = { id: randomUUID(), tenderId, editedAt: new Date().toISOString(), operation };
    this.queue.setState(({ pendingEdits }) => ({ pendingEdits: appendEdit(pendingEdits, edit) }));
    void this.sendPendingEdits();
  }

  /** Resolves when the queue is empty or a request has failed. */
  sendPendingEdits(): Promise<void> {
    if (!this.isSending) this.latestSend = this.sendBatches();
    return this.latestSend;
  }

  /** Later edits are still queued, and are sent after the account's next sign-in. */
  stopSending(): void {
    this.isStopped = true;
  }

  private async sendBatches(): Promise<void> {
    this.isSending = true;
    try {
      while (!this.isStopped && this.queue.getState().pendingEdits.length > 0) {
        await this.sendBatch(this.queue.getState().pendingEdits.slice(0, EDIT_BATCH_MAX_COUNT));
      }
    } catch (error) {
      // After a failed request the edits stay queued for the next call.
      if (!(error instanceof ApiError || error instanceof ConnectionError)) throw error;
    } finally {
      this.isSending = false;
    }
  }

  private async sendBatch(edits: WorkspaceEdit[]): Promise<void> {
    try {
      this.recordResult(edits, await this.api.applyEdits({ edits }));
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_request', 'body_too_large')) throw error;
      if (edits.length === 1) {
        const rejectedEdits = edits.map(({ id }) => ({ id, code: 'invalid_request' as const }));
        this.recordResult(edits, { rejectedEdits, entries: [] });
        return;
      }
      // One malformed edit fails its whole batch. Sending them singly isolates it.
      for (const edit of edits) await this.sendBatch([edit]);
    }
  }

  private recordResult(edits: WorkspaceEdit[], result: EditBatchResult): void {
    if (this.isStopped) return;
    this.updateCachedEntries(result.entries);

    const sentIds = new Set(edits.map(({ id }) => id));
    const rejectedIds = new Set(result.rejectedEdits.map(({ id }) => id));
    this.queue.setState(({ pendingEdits, rejectedEdits }) => ({
      pendingEdits: pendingEdits.filter(({ id }) => !sentIds.has(id)),
      rejectedEdits: [...rejectedEdits, ...edits.filter(({ id }) => rejectedIds.has(id))],
    }));
  }

  private updateCachedEntries(updatedEntries: WorkspaceEntry[]): void {
    const queryKey = [queryKeys.workspace];
    const state = this.queryClient.getQueryState<WorkspaceEntry[]>(queryKey);
    if (state?.data) {
      const updatedIds = new Set(updatedEntries.map(({ tenderId }) => tenderId));
      const otherEntries = state.data.filter(({ tenderId }) => !updatedIds.has(tenderId));
      this.queryClient.setQueryData(queryKey, [...otherEntries, ...updatedEntries]);
    }
    // A fetch in progress may have read the entries before these edits.
    if (!state?.data || state.fetchStatus === 'fetching') {
      void refetchQueries(this.queryClient, queryKey);
    }
  }
}
