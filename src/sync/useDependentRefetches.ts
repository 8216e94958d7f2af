import { useEffect, useRef } from 'react';

import { useAccountQuery, usePlanQuery } from '../queries/account';
import { useWorkspaceQuery } from '../queries/workspace';
import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { refetchQueries } from '../runtime/refetchQueries';

const PLAN_DEPENDENTS = [queryKeys.matches];
const STAGE_DEPENDENTS = [queryKeys.matches, queryKeys.changes];
const LANGUAGE_DEPENDENTS = [
  queryKeys.profile,
  queryKeys.matches,
  queryKeys.tender,
  queryKeys.statistics,
];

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

/** Refetches the data that the server derives from the plan, the stages and the language. */
export function useDependentRefetches(): void {
  const stagedEntries = useWorkspaceQuery().data?.filter(({ stage }) => stage !== null);
  const stagedIds = stagedEntries?.map(({ tenderId }) => tenderId).sort();

  useRefetchOnChange(usePlanQuery().data?.name, PLAN_DEPENDENTS);
  useRefetchOnChange(stagedIds?.join(), STAGE_DEPENDENTS);
  useRefetchOnChange(useAccountQuery().data?.language, LANGUAGE_DEPENDENTS);
}
