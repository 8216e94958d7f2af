import type { ChangeSummary, LotResultSummary } from '../domain/api.generated';
import { getWarsawDate } from '../domain/warsawTime';

import { formatDeadline, formatWarsawDate } from './formatDates';
import { formatAmount } from './formatNumbers';
import type { Locale } from './locale';

export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeOfferCount({ t }: Locale, offerCount: number | null): string | null {
  return offerCount ? t('units.offers', { count: offerCount }) : null;
}

export function describeLotResult(locale: Locale, result: LotResultSummary): string {
  if (result.outcome !== 'awarded') return locale.t(`changes.outcomes.${result.outcome}`);
  const details = joinDetails([
    result.winningPricePln ? formatAmount(locale, result.winningPricePln) : null,
    result.winnerName,
    describeOfferCount(locale, result.offerCount),
  ]);
  return details || locale.t('changes.outcomes.awarded');
}

function describeDeadlineMove(
  locale: Locale,
  previousDeadlineAt: string,
  newDeadlineAt: string,
): string {
  const isSameDay = getWarsawDate(previousDeadlineAt) === getWarsawDate(newDeadlineAt);
  const isEarlier = Date.parse(newDeadlineAt) < Date.parse(previousDeadlineAt);
  return locale.t(isEarlier ? 'changes.deadlineShortened' : 'changes.deadlineMoved', {
    previous: formatWarsawDate(locale, previousDeadlineAt, isSameDay ? 'time' : 'dayMonthShort'),
    current: formatDeadline(locale, newDeadlineAt, 'dayMonthShort'),
  });
}

function describeResult(locale: Locale, lotResults: LotResultSummary[]): string {
  const [firstResult] = lotResults;
  if (firstResult?.outcome === 'awarded' && lotResults.length === 1) {
    return joinDetails([locale.t('changes.awarded'), describeLotResult(locale, firstResult)]);
  }
  return joinDetails([
    locale.t('changes.resultPublished'),
    lotResults.length > 0 && locale.t('units.lots', { count: lotResults.length }),
  ]);
}

export function describeChange(locale: Locale, change: ChangeSummary): string {
  if (change.kind === 'cancelled') return locale.t('changes.cancelled');
  if (change.kind === 'result_published') return describeResult(locale, change.lotResults);
  if (change.previousDeadlineAt && change.newDeadlineAt) {
    return describeDeadlineMove(locale, change.previousDeadlineAt, change.newDeadlineAt);
  }
  return locale.t('changes.corrected');
}
