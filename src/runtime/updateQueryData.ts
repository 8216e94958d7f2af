import type { QueryClient, QueryKey, Updater } from '@tanstack/react-query';

/** Caches the result of a change. A fetch in progress is restarted: its reply may predate it. */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updater: Updater<Data | undefined, Data | undefined>,
): void {
  queryClient.setQueryData<Data>(queryKey, updater);
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}
