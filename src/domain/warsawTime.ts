import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** A calendar day as `YYYY-MM-DD`. Such strings compare in date order. */
export type IsoDate = string;

/** An ISO timestamp, or milliseconds since the epoch. */
export type Timestamp = string | number;

export function getWarsawTime(timestamp: Timestamp): Date {
  return new TZDate(new Date(timestamp), 'Europe/Warsaw');
}

export function formatIsoDate(date: Date): IsoDate {
  return format(date, 'yyyy-MM-dd');
}

export function getWarsawDate(timestamp: Timestamp): IsoDate {
  return formatIsoDate(getWarsawTime(timestamp));
}

export function isDeviceOnWarsawTime(timestamp: Timestamp): boolean {
  return new Date(timestamp).getTimezoneOffset() === getWarsawTime(timestamp).getTimezoneOffset();
}

export function countWarsawDays(start: Timestamp, end: Timestamp): number {
  return differenceInCalendarDays(getWarsawTime(end), getWarsawTime(start));
}
