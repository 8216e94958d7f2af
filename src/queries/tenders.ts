import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  MatchSummary,
  Statistics,
  TenderDetail,
  TenderExplanation,
} from '../domain/api.generated';
import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { refetchQueries } from '../runtime/refetchQueries';
import { updateQueryData } from '../runtime/updateQueryData';
import type { ApiClient } from '../services/api/ApiClient';

import { useLoadedMatches } from './matches';

export function getTenderQueryOptions(
  api: ApiClient,
  tenderId: string,
): { queryKey: string[]; queryFn(): Promise<TenderDetail> } {
  return { queryKey: [queryKeys.tender, tenderId], queryFn: () => api.getTender(tenderId) };
}

export function useTenderQuery(tenderId: string): UseQueryResult<TenderDetail> {
  return useQuery(getTenderQueryOptions(useAccountRuntime().api, tenderId));
}

/** Returns the newer of the tender's list item and its detail. Either may be missing offline. */
export function useMatchSummary(tenderId: string): MatchSummary | undefined {
  const listItem = useLoadedMatches().matches.find((match) => match.tenderId === tenderId);
  const detail = useTenderQuery(tenderId).data;
  return detail && (!listItem || detail.revision > listItem.revision) ? detail : listItem;
}

export function useStatisticsQuery(tenderId: string): UseQueryResult<Statistics> {
  const { api } = useAccountRuntime();
  return useQuery({
    queryKey: [queryKeys.statistics, tenderId],
    queryFn: () => api.getStatistics(tenderId),
  });
}

/** Generates the explanation unless the detail has one, and caches it as part of the detail. */
export function useExplanationQuery(tender: TenderDetail): UseQueryResult<TenderExplanation> {
  const { api, queryClient } = useAccountRuntime();
  const { tenderId, revision } = tender;
  return useQuery({
    // After a language change the detail has the same revision, and another explanation or none.
    queryKey: [queryKeys.explanation, tenderId, revision, tender.explanation],
    async queryFn() {
      const explanation = await api.explainTender(tenderId);
      // The server has added the explanation's items to the checklist.
      await refetchQueries(queryClient, [queryKeys.workspace]);
      updateQueryData<TenderDetail>(queryClient, [queryKeys.tender, tenderId], (detail) =>
        detail?.revision === revision ? { ...detail, explanation } : undefined,
      );
      return explanation;
    },
    initialData: tender.explanation ?? undefined,
    enabled: ({ state }) => state.data === undefined,
  });
}
