/**
 * Warsaw time from the EU's daylight-saving rule (Directive 2000/84/EC). `@date-fns/tz` is not
 * used, because on Hermes it requires five Intl polyfills and a time zone database.
 */
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A calendar day as `YYYY-MM-DD`. Such strings compare in date order. */
export type IsoDate = string;

/** An ISO timestamp, or milliseconds since the epoch. */
export type Timestamp = string | number;

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of a month with 31 days. */
function getTransitionTime(year: number, monthIndex: number): number {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}

function getWarsawOffsetMinutes(date: Date): number {
  const year = date.getUTCFullYear();
  const isSummerTime =
    date.getTime() >= getTransitionTime(year, MARCH_INDEX) &&
    date.getTime() < getTransitionTime(year, OCTOBER_INDEX);
  return isSummerTime ? 120 : 60;
}

/** Returns a date whose fields show Warsaw time. It is for formatting, not for comparing. */
export function getWarsawTime(timestamp: Timestamp): Date {
  const date = new Date(timestamp);
  return new UTCDateMini(date.getTime() + getWarsawOffsetMinutes(date) * millisecondsInMinute);
}

export function formatIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function getWarsawDate(timestamp: Timestamp): IsoDate {
  return formatIsoDate(getWarsawTime(timestamp));
}

export function isDeviceOnWarsawTime(timestamp: Timestamp): boolean {
  const date = new Date(timestamp);
  return -date.getTimezoneOffset() === getWarsawOffsetMinutes(date);
}

export function countWarsawDays(start: Timestamp, end: Timestamp): number {
  return (Date.parse(getWarsawDate(end)) - Date.parse(getWarsawDate(start))) / millisecondsInDay;
}
