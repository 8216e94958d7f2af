import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { MatchSummary } from './api.generated';
import { isClosed } from './countdown';
import type { StagedTender } from './workspace';

export const REMINDER_OFFSETS = [7, 3, 1] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

const REMINDER_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

export interface Reminder {
  id: string;
  match: MatchSummary;
  offsetDays: ReminderOffset;
  fireAt: Date;
}

/** Returns whether the firm still has an offer to submit for the tender. */
export function isOfferPending({ match, entry }: StagedTender, now: number): boolean {
  return entry.stage !== null && entry.stage !== 'submitted' && !isClosed(match, now);
}

/** Returns every future reminder, soonest first. Each fires at 09:00 in the phone's time zone. */
export function planReminders(
  tenders: StagedTender[],
  offsets: readonly ReminderOffset[],
  now: number,
): Reminder[] {
  return tenders
    .filter((tender) => tender.entry.remindersEnabled && isOfferPending(tender, now))
    .flatMap(({ match }) =>
      offsets.map((offsetDays) => ({
        id: `${match.tenderId}:${offsetDays}`,
        match,
        offsetDays,
        fireAt: set(subDays(match.deadlineAt, offsetDays), REMINDER_TIME),
      })),
    )
    .filter(({ fireAt }) => fireAt.getTime() > now)
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
}
