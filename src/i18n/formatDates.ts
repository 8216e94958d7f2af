import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';

import type { Period } from '../domain/api.generated';
import type { Countdown } from '../domain/countdown';
import { getWarsawTime, isDeviceOnWarsawTime, type Timestamp } from '../domain/warsawTime';

import type { Locale } from './locale';

const DATE_LOCALES = { pl, en: enGB };

const PATTERNS = {
  day: 'd',
  monthShort: 'MMM',
  monthName: 'LLLL',
  dayMonth: 'd MMMM',
  dayMonthShort: 'd MMM',
  full: 'd MMMM yyyy',
  weekdayShort: 'EEE, d MMM',
  weekdayLong: 'EEE, d MMMM',
  weekdayFull: 'EEEE, d MMMM',
  time: 'H:mm',
};

type DateStyle = keyof typeof PATTERNS;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats `date` in its own time zone, which for a plain `Date` is the phone's. */
export function formatDate({ language }: Locale, date: Date, style: DateStyle): string {
  return format(date, PATTERNS[style], { locale: DATE_LOCALES[language] });
}

/** Also formats an `IsoDate`, because midnight UTC falls on the same day in Warsaw. */
export function formatWarsawDate(locale: Locale, timestamp: Timestamp, style: DateStyle): string {
  return formatDate(locale, getWarsawTime(timestamp), style);
}

/** The time is labelled when the phone is in another time zone. */
export function formatWarsawTime(locale: Locale, timestamp: Timestamp): string {
  const time = formatWarsawDate(locale, timestamp, 'time');
  return isDeviceOnWarsawTime(timestamp) ? time : locale.t('dates.warsawTime', { time });
}

export function formatDeadline(locale: Locale, timestamp: Timestamp, style: DateStyle): string {
  return `${formatWarsawDate(locale, timestamp, style)}, ${formatWarsawTime(locale, timestamp)}`;
}

export function formatRelativeDay(locale: Locale, date: Date, now: number): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === -1) return locale.t('dates.yesterday');
  if (dayOffset === 0) return locale.t('dates.today');
  if (dayOffset === 1) return locale.t('dates.tomorrow');
  return formatDate(locale, date, 'dayMonth');
}

export function formatCountdown({ t }: Locale, countdown: Countdown): string {
  if (countdown.state !== 'open') return t(`tender.${countdown.state}`);
  return t(`units.${countdown.unit}`, { count: countdown.count });
}

export function formatPeriod(locale: Locale, period: Period | null): string {
  const { t } = locale;
  if (period?.count && period.unit) return t(`units.${period.unit}`, { count: period.count });
  if (!period?.endsOn) return t('common.notStated');
  const end = formatWarsawDate(locale, period.endsOn, 'full');
  if (!period.startsOn) return t('dates.until', { end });
  return t('dates.range', { start: formatWarsawDate(locale, period.startsOn, 'full'), end });
}
