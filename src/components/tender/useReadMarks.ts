import { useEffect, useEffectEvent } from 'react';

import { useMatchSummary, useTenderQuery } from '../../queries/tenders';
import { useWorkspaceEntry } from '../../queries/workspace';
import { useAccountRuntime } from '../../runtime/contexts';

/** Records that the user has seen the tender and the changes that its screen shows. */
export function useReadMarks(tenderId: string): void {
  const { editSender } = useAccountRuntime();
  const entry = useWorkspaceEntry(tenderId);
  const isShown = useMatchSummary(tenderId) !== undefined;
  const changes = useTenderQuery(tenderId).data?.changes ?? [];
  const latestChangeId = Math.max(0, ...changes.map(({ id }) => id));

  // `entry` is not a dependency: a mark that the server refuses must not be queued again.
  const markAsRead = useEffectEvent((lastReadChangeId: number) => {
    if (!entry.isOpened) editSender.enqueueEdit(tenderId, { type: 'mark_opened' });
    if (lastReadChangeId > entry.lastReadChangeId)
      editSender.enqueueEdit(tenderId, { type: 'mark_changes_read', lastReadChangeId });
  });

  useEffect(() => {
    if (isShown) markAsRead(latestChangeId);
  }, [isShown, latestChangeId]);
}
