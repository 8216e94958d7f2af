import { useEffect } from 'react';

import type { AccountRuntime } from '../runtime/accountRuntime';
import { useAccountRuntime, useEditQueue, useStatus } from '../runtime/contexts';

import { useRetryTriggers } from './useRetryTriggers';

/** Sends the queued edits and refetches everything that is on screen. */
export async function synchronizeAccount({
  editSender,
  queryClient,
}: AccountRuntime): Promise<void> {
  await Promise.all([
    editSender.sendPendingEdits(),
    queryClient.invalidateQueries({}, { cancelRefetch: false }),
  ]);
}

export function useSynchronization(): void {
  const runtime = useAccountRuntime();
  const isOffline = useStatus('isOffline');
  const { pendingEdits } = useEditQueue();

  useEffect(() => void runtime.editSender.sendPendingEdits(), [runtime]);
  useRetryTriggers(() => void synchronizeAccount(runtime), isOffline || pendingEdits.length > 0);
}
