import { useEffect, useMemo, useRef } from 'react';

import { useAccountQuery, usePlanQuery } from '../queries/account';
import { useMatchesQuery } from '../queries/matches';
import { useWorkspaceQuery } from '../queries/workspace';
import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { refetchQueries } from '../runtime/refetchQueries';

const PLAN_DEPENDENTS = [queryKeys.matches];
const STAGE_DEPENDENTS = [queryKeys.changes];
const LANGUAGE_DEPENDENTS = [queryKeys.profile, queryKeys.tender, queryKeys.statistics];

function useRefetchOnChange(value: string | undefined, rootKeys: string[]): void {
  const { queryClient } = useAccountRuntime();
  const previousValue = useRef(value);
  useEffect(() => {
    if (previousValue.current !== undefined && previousValue.current !== value) {
      void refetchQueries(queryClient, rootKeys);
    }
    previousValue.current = value;
  }, [queryClient, value, rootKeys]);
}

/** A stage or a note moves an archived match to the current list, which is cached. */
function useTrackedMatchRefetch(): void {
  const { queryClient } = useAccountRuntime();
  const entries = useWorkspaceQuery().data;
  const matches = useMatchesQuery().data?.matches;
  const missingIds = useMemo(() => {
    if (!entries || !matches) return '';
    const currentIds = new Set(matches.map(({ tenderId }) => tenderId));
    return entries
      .filter(({ tenderId, stage, note }) => (stage || note) && !currentIds.has(tenderId))
      .map(({ tenderId }) => tenderId)
      .join();
  }, [entries, matches]);

  useEffect(() => {
    if (missingIds) void refetchQueries(queryClient, [queryKeys.matches]);
  }, [queryClient, missingIds]);
}

/** Refetches the data that the server derives from the plan, the stages and the language. */
export function useDependentRefetches(): void {
  const stagedEntries = useWorkspaceQuery().data?.filter(({ stage }) => stage !== null);
  const stagedIds = stagedEntries?.map(({ tenderId }) => tenderId).sort();

  useRefetchOnChange(usePlanQuery().data?.name, PLAN_DEPENDENTS);
  useRefetchOnChange(stagedIds?.join(), STAGE_DEPENDENTS);
  useRefetchOnChange(useAccountQuery().data?.language, LANGUAGE_DEPENDENTS);
  useTrackedMatchRefetch();
}
