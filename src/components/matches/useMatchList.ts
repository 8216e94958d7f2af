import { useDeferredValue, useMemo } from 'react';

import type { MatchSummary } from '../../domain/api.generated';
import { filterMatches, indexMatches, sortMatches } from '../../domain/matchList';
import { useLoadedMatches } from '../../queries/matches';
import { useProfileQuery } from '../../queries/profile';
import { useWorkspace } from '../../queries/workspace';
import { usePreference } from '../../runtime/contexts';

export interface MatchList {
  matches: MatchSummary[];
  undismissedCount: number;
  dismissedCount: number;
  overThresholdCount: number;
}

/** Returns the sorted and filtered matches. A keystroke repeats only the filter. */
export function useMatchList(typedText: string, now: number): MatchList {
  const { matches } = useLoadedMatches();
  const workspace = useWorkspace();
  const profile = useProfileQuery().data;
  const [sortOrder] = usePreference('sortOrder');
  const [isFilterEnabled] = usePreference('isSmallFirmFilterEnabled');
  const searchText = useDeferredValue(typedText);
  const thresholdPln = isFilterEnabled && profile ? profile.smallFirmThresholdPln : null;

  const items = useMemo(() => indexMatches(matches, now), [matches, now]);
  const sortedItems = useMemo(
    () =>
      sortMatches(
        items.filter(({ match }) => !workspace.get(match.tenderId)?.isDismissed),
        sortOrder,
      ),
    [items, workspace, sortOrder],
  );
  const filtered = useMemo(
    () => filterMatches(sortedItems, { searchText, thresholdPln }),
    [sortedItems, searchText, thresholdPln],
  );
  return {
    ...filtered,
    undismissedCount: sortedItems.length,
    dismissedCount: items.length - sortedItems.length,
  };
}
