import type { MatchStatus } from './api.generated';
import { getWarsawDate } from './warsawTime';

/** Resets the counts of a status that was cached on an earlier day. */
export function getCurrentStatus(status: MatchStatus, now: number): MatchStatus {
  if (status.quotaDate >= getWarsawDate(now)) return status;
  return { ...status, visibleCount: 0, hiddenCount: 0, isChecking: false };
}

export function isDailyLimitReached({ visibleCount, dailyLimit }: MatchStatus): boolean {
  return dailyLimit !== null && visibleCount >= dailyLimit;
}
