import type { ChecklistItem, MatchSummary, Stage, WorkspaceEntry } from './api.generated';
import { indexMatches, sortMatches } from './matchList';

export const STAGES: readonly Stage[] = ['considering', 'preparing', 'submitted'];

/** Workspace entries by tender id. */
export type Workspace = ReadonlyMap<string, WorkspaceEntry>;

export interface StagedTender {
  match: MatchSummary;
  entry: WorkspaceEntry;
}

export function getEntry(workspace: Workspace, tenderId: string): WorkspaceEntry {
  return (
    workspace.get(tenderId) ?? {
      tenderId,
      stage: null,
      note: '',
      remindersEnabled: true,
      isDismissed: false,
      isOpened: false,
      lastReadChangeId: 0,
      checklist: [],
    }
  );
}

/** Returns the tenders that have a stage, by deadline, with the closed ones last. */
export function listStagedTenders(
  matches: MatchSummary[],
  workspace: Workspace,
  now: number,
): StagedTender[] {
  const stagedMatches = matches.filter(({ tenderId }) => workspace.get(tenderId)?.stage);
  return sortMatches(indexMatches(stagedMatches, now), 'deadline').map(({ match }) => ({
    match,
    entry: getEntry(workspace, match.tenderId),
  }));
}

export function getChecklistProgress(checklist: ChecklistItem[]): { done: number; total: number } {
  return { done: checklist.filter((item) => item.isChecked).length, total: checklist.length };
}
