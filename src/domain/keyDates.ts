import type { MatchSummary } from './api.generated';
import { getWarsawDate, type IsoDate } from './warsawTime';

export interface KeyDate {
  kind: 'questions' | 'bidSecurity' | 'offer';
  date: IsoDate;
}

/** Returns the tender's key dates in order. The server computes the working days. */
export function listKeyDates(match: MatchSummary): KeyDate[] {
  const keyDates: KeyDate[] = [{ kind: 'questions', date: match.questionsDueOn }];
  if (match.bidSecurityDueOn) keyDates.push({ kind: 'bidSecurity', date: match.bidSecurityDueOn });
  keyDates.push({ kind: 'offer', date: getWarsawDate(match.deadlineAt) });
  return keyDates;
}
