import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listChangeItems, type ChangeItem } from '../domain/changes';
import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';

import { combineQueries, type QueryState } from './queryState';
import { useStagedTendersQuery } from './workspace';

export function useChangeItemsQuery(): QueryState<ChangeItem[]> {
  const { api } = useAccountRuntime();
  const changesQuery = useQuery({
    queryKey: [queryKeys.changes],
    queryFn: () => api.listChanges(),
  });
  const tendersQuery = useStagedTendersQuery();
  const items = useMemo(
    () => listChangeItems(changesQuery.data ?? [], tendersQuery.data ?? []),
    [changesQuery.data, tendersQuery.data],
  );
  return combineQueries([changesQuery, tendersQuery], items);
}
