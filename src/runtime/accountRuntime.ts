import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { ApiClient } from '../services/api/ApiClient';
import type { KeyValueStorage } from '../services/deviceServices';
import { loadEditQueueStore, type EditQueue } from '../store/editQueue';

import { EditSender } from './EditSender';
import { loadQueryCache } from './queryCache';

/** The objects that exist while one account is signed in. */
export interface AccountRuntime {
  accountId: string;
  api: ApiClient;
  queryClient: QueryClient;
  editQueue: StoreApi<EditQueue>;
  editSender: EditSender;
  closeRuntime(): Promise<void>;
}

interface AccountRuntimeOptions {
  accountId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  onWriteError(error: unknown): void;
}

export async function loadAccountRuntime({
  accountId,
  api,
  storage,
  onWriteError,
}: AccountRuntimeOptions): Promise<AccountRuntime> {
  const [{ queryClient, closeCache }, editQueue] = await Promise.all([
    loadQueryCache(storage, accountId),
    loadEditQueueStore(storage, accountId, onWriteError),
  ]);
  const editSender = new EditSender(api, editQueue, queryClient);

  function closeRuntime(): Promise<void> {
    editSender.stopSending();
    return closeCache();
  }

  return { accountId, api, queryClient, editQueue, editSender, closeRuntime };
}
