import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { WorkspaceEntry } from '../domain/api.generated';
import { applyEdits } from '../domain/edits';
import {
  getEntry,
  listStagedTenders,
  type StagedTender,
  type Workspace,
} from '../domain/workspace';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useAccountRuntime, useEditQueue } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';

import { useLoadedMatches, useMatchesQuery } from './matches';
import { combineQueries, type QueryState } from './queryState';

export function useWorkspaceQuery(): UseQueryResult<WorkspaceEntry[]> {
  const { api } = useAccountRuntime();
  return useQuery({ queryKey: [queryKeys.workspace], queryFn: () => api.listWorkspaceEntries() });
}

/** Returns the server's entries with the queued edits applied. */
export function useWorkspace(): Workspace {
  const entries = useWorkspaceQuery().data;
  const { pendingEdits } = useEditQueue();
  return useMemo(() => applyEdits(entries ?? [], pendingEdits), [entries, pendingEdits]);
}

export function useWorkspaceEntry(tenderId: string): WorkspaceEntry {
  return getEntry(useWorkspace(), tenderId);
}

/** `data` is undefined until both the matches and the workspace are loaded. */
export function useStagedTendersQuery(): QueryState<StagedTender[]> {
  const matchesQuery = useMatchesQuery();
  const workspaceQuery = useWorkspaceQuery();
  const { matches } = useLoadedMatches();
  const workspace = useWorkspace();
  const now = useCurrentTime();
  const tenders = useMemo(
    () => listStagedTenders(matches, workspace, now),
    [matches, workspace, now],
  );
  return combineQueries([matchesQuery, workspaceQuery], tenders);
}
