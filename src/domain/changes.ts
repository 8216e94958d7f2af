import type { ChangeSummary } from './api.generated';
import { getWarsawDate, type IsoDate } from './warsawTime';
import type { StagedTender } from './workspace';

export interface ChangeItem {
  change: ChangeSummary;
  tenderTitle: string;
  isUnread: boolean;
}

/** Returns the changes of the tenders that have a stage now, newest first. */
export function listChangeItems(changes: ChangeSummary[], tenders: StagedTender[]): ChangeItem[] {
  const tendersById = new Map(tenders.map((tender) => [tender.match.tenderId, tender]));
  return changes
    .flatMap((change) => {
      const tender = tendersById.get(change.tenderId);
      if (!tender) return [];
      const isUnread = change.id > tender.entry.lastReadChangeId;
      return { change, tenderTitle: tender.match.title, isUnread };
    })
    .sort((a, b) => Date.parse(b.change.publishedAt) - Date.parse(a.change.publishedAt));
}

export function groupChangesByDay(items: ChangeItem[]): { date: IsoDate; data: ChangeItem[] }[] {
  const groups: { date: IsoDate; data: ChangeItem[] }[] = [];
  for (const item of items) {
    const date = getWarsawDate(item.change.publishedAt);
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === date) lastGroup.data.push(item);
    else groups.push({ date, data: [item] });
  }
  return groups;
}
