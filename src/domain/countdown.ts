import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { MatchSummary } from './api.generated';
import { countWarsawDays } from './warsawTime';

export const URGENT_MAX_DAYS = 3;

type Deadline = Pick<MatchSummary, 'deadlineAt' | 'isCancelled'>;

export type Countdown =
  | { state: 'open'; unit: 'days' | 'hours' | 'minutes'; count: number; isUrgent: boolean }
  | { state: 'closed' | 'cancelled'; isUrgent: false };

export function isClosed({ deadlineAt, isCancelled }: Deadline, now: number): boolean {
  return isCancelled || Date.parse(deadlineAt) <= now;
}

/** Counts Warsaw calendar days, then whole hours in the last 24 hours, then minutes. */
export function getCountdown(tender: Deadline, now: number): Countdown {
  if (isClosed(tender, now)) {
    return { state: tender.isCancelled ? 'cancelled' : 'closed', isUrgent: false };
  }
  const hours = differenceInHours(tender.deadlineAt, now);
  if (hours < 1) {
    const minutes = Math.max(1, differenceInMinutes(tender.deadlineAt, now));
    return { state: 'open', unit: 'minutes', count: minutes, isUrgent: true };
  }
  if (hours < 24) {
    return { state: 'open', unit: 'hours', count: hours, isUrgent: true };
  }
  // The day on which summer time ends has 25 hours.
  const days = Math.max(1, countWarsawDays(now, tender.deadlineAt));
  return { state: 'open', unit: 'days', count: days, isUrgent: days <= URGENT_MAX_DAYS };
}
