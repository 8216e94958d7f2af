import type { AccountRuntime } from '../runtime/accountRuntime';
import { queryKeys } from '../runtime/queryKeys';
import { refetchQueries } from '../runtime/refetchQueries';

/** Refetched first. The account's reply shows whether the server is reachable and the token valid. */
export const IMMEDIATE_KEYS = [queryKeys.account, queryKeys.permission];

/** Refetched once the WebSocket is ready, so that no change falls between a reply and the events. */
export const DEFERRED_KEYS = [
  queryKeys.plan,
  queryKeys.profile,
  queryKeys.matches,
  queryKeys.workspace,
  queryKeys.changes,
  queryKeys.tender,
  queryKeys.statistics,
  queryKeys.pushRegistration,
];

/** Sends the queued edits before it refetches `rootKeys`, so that the replies include them. */
export async function refreshQueries(runtime: AccountRuntime, rootKeys: string[]): Promise<void> {
  await runtime.editSender.sendPendingEdits();
  await refetchQueries(runtime.queryClient, rootKeys);
}
