import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { URGENT_MAX_DAYS } from './countdown';
import { listKeyDates, type KeyDate } from './keyDates';
import { isOfferPending } from './reminders';
import { countWarsawDays } from './warsawTime';
import type { StagedTender } from './workspace';

export interface CalendarEvent extends KeyDate {
  tender: StagedTender;
}

/** A cancelled tender has no events, and a submitted one has only its deadline. */
export function listCalendarEvents(tenders: StagedTender[]): CalendarEvent[] {
  return tenders
    .filter(({ match }) => !match.isCancelled)
    .flatMap((tender) => listKeyDates(tender.match).map((keyDate) => ({ ...keyDate, tender })))
    .filter(({ kind, tender }) => kind === 'offer' || tender.entry.stage !== 'submitted')
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

/** Returns the weeks, Monday to Sunday, that overlap the month of `month`. */
export function listWeeks(month: Date): Date[][] {
  const interval = { start: startOfMonth(month), end: endOfMonth(month) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: 7 }, (_, dayIndex) => addDays(monday, dayIndex)),
  );
}

/** Returns whether the event is near and the firm still has to act on it. */
export function isEventUrgent({ tender, date }: CalendarEvent, now: number): boolean {
  const daysLeft = countWarsawDays(now, date);
  return isOfferPending(tender, now) && daysLeft >= 0 && daysLeft <= URGENT_MAX_DAYS;
}
