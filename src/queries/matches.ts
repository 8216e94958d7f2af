import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { MatchPage, MatchStatus, MatchSummary } from '../domain/api.generated';
import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { refetchQueries } from '../runtime/refetchQueries';

// Shows the end of a check even where the network blocks WebSockets.
const CHECK_POLL_INTERVAL_MS = 2000;

export function useMatchesQuery(): UseQueryResult<MatchPage & { status: MatchStatus }> {
  const { api } = useAccountRuntime();
  return useQuery({
    queryKey: [queryKeys.matches],
    async queryFn() {
      // The status is read first, so that a finished check always comes with its matches.
      const status = await api.getMatchStatus();
      return { status, ...(await api.listCurrentMatches()) };
    },
    refetchInterval: ({ state }) =>
      state.data?.status.isChecking && !state.error ? CHECK_POLL_INTERVAL_MS : false,
  });
}

export function useRequestMatchCheck(): UseMutationResult<MatchStatus, Error, void> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: () => api.requestMatchCheck(),
    onSuccess: () => refetchQueries(queryClient, [queryKeys.matches]),
  });
}

interface LoadedMatches {
  matches: MatchSummary[];
  hasOlderMatches: boolean;
  isLoadingOlderMatches: boolean;
  loadOlderMatches(): Promise<unknown>;
}

/** Returns the current matches, followed by the pages of the archive that the user has loaded. */
export function useLoadedMatches(): LoadedMatches {
  const { api } = useAccountRuntime();
  const { matches: currentMatches, olderCursor } = useMatchesQuery().data ?? {};
  const archive = useInfiniteQuery({
    queryKey: [queryKeys.archive],
    queryFn: ({ pageParam }) => api.listArchivedMatches(pageParam),
    initialPageParam: olderCursor ?? '',
    getNextPageParam: (page) => page.olderCursor,
    enabled: false,
  });
  const archivePages = archive.data?.pages;

  const matches = useMemo(() => {
    if (!currentMatches || !archivePages) return currentMatches ?? [];
    const currentIds = new Set(currentMatches.map(({ tenderId }) => tenderId));
    const archivedMatches = archivePages.flatMap((page) => page.matches);
    return [
      ...currentMatches,
      ...archivedMatches.filter(({ tenderId }) => !currentIds.has(tenderId)),
    ];
  }, [currentMatches, archivePages]);

  return {
    matches,
    hasOlderMatches: archivePages ? archive.hasNextPage : Boolean(olderCursor),
    isLoadingOlderMatches: archive.isFetching,
    loadOlderMatches: () => archive.fetchNextPage({ throwOnError: true }),
  };
}
