import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { TenderDetail } from '../domain/api.generated';
import { useMatchesQuery } from '../queries/matches';
import { getTenderQueryOptions } from '../queries/tenders';
import { useStagedTendersQuery } from '../queries/workspace';
import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';

const UNSTAGED_DETAIL_MAX_COUNT = 30;

function evictOldestQueries(
  queryClient: QueryClient,
  rootKey: string,
  stagedIds: Set<unknown>,
): void {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ queryKey: [rootKey], type: 'inactive' })
    .filter(({ queryKey: [, tenderId] }) => !stagedIds.has(tenderId))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(UNSTAGED_DETAIL_MAX_COUNT)
    .forEach((query) => queryCache.remove(query));
}

/** Keeps the detail of every staged tender cached and current, and caps the other details. */
export function useDetailCache(): void {
  const { api, queryClient } = useAccountRuntime();
  const tenders = useStagedTendersQuery().data;
  const synchronizedAt = useMatchesQuery().dataUpdatedAt;

  useEffect(() => {
    if (!tenders) return;
    for (const { match } of tenders) {
      const options = getTenderQueryOptions(api, match.tenderId);
      const detail = queryClient.getQueryData<TenderDetail>(options.queryKey);
      if (!detail || detail.revision < match.revision) {
        void queryClient.prefetchQuery({ ...options, staleTime: 0 });
      }
    }
    const stagedIds = new Set(tenders.map(({ match }) => match.tenderId));
    evictOldestQueries(queryClient, queryKeys.tender, stagedIds);
    evictOldestQueries(queryClient, queryKeys.statistics, stagedIds);
  }, [api, queryClient, tenders, synchronizedAt]);
}
