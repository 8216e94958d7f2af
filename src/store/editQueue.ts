import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { WorkspaceEdit } from '../domain/api.generated';
import type { EditOperation } from '../domain/edits';
import type { KeyValueStorage } from '../services/deviceServices';
import { getEditQueueKey } from '../services/storageKeys';

import { loadPersistedStore } from './loadPersistedStore';

export interface EditQueue {
  pendingEdits: WorkspaceEdit[];
  /** Edits that the server refused. They are kept until the user dismisses the report. */
  rejectedEdits: WorkspaceEdit[];
}

const edits = z.array(
  z.object({
    id: z.string(),
    tenderId: z.string(),
    editedAt: z.string(),
    // The server validates the operation's fields, and a refusal is reported to the user.
    operation: z.custom<EditOperation>((value) => typeof value === 'object' && value !== null),
  }),
);

export function loadEditQueueStore(
  storage: KeyValueStorage,
  accountId: string,
  onWriteError: (error: unknown) => void,
): Promise<StoreApi<EditQueue>> {
  const key = getEditQueueKey(accountId);
  return loadPersistedStore<EditQueue>({
    schema: z.object({ pendingEdits: edits, rejectedEdits: edits }),
    initialState: { pendingEdits: [], rejectedEdits: [] },
    readValue: () => storage.getItem(key),
    writeValue: (value) => storage.setItem(key, value),
    onWriteError,
  });
}
