import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BidSecurity, MatchSummary } from '../../domain/api.generated';
import { getCountdown } from '../../domain/countdown';
import { foldText } from '../../domain/text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { joinDetails } from '../../i18n/describeChange';
import { formatCountdown, formatDeadline } from '../../i18n/formatDates';
import { formatAmount } from '../../i18n/formatNumbers';
import type { Locale } from '../../i18n/locale';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { GradientCard } from '../GradientCard';
import { MetricCards, type Metric } from '../MetricCards';
import { ScoreRing } from '../ScoreRing';
import { Column, layout, Row } from '../Stack';

const LARGE_TITLE_MAX_LENGTH = 100;

function createValueMetric(locale: Locale, valuePln: number | null): Metric {
  const label = locale.t('tender.netValue');
  if (valuePln === null) return { label, value: locale.t('common.notStated'), isPhrase: true };
  return { label, value: formatAmount(locale, valuePln) };
}

function createBidSecurityMetric(
  locale: Locale,
  { state, amountPln, coverage }: BidSecurity,
): Metric {
  const { t } = locale;
  const label = t(`tender.bidSecurityLabels.${coverage}`);
  if (amountPln === null) {
    return {
      label,
      value: t(state === 'not_required' ? 'tender.notRequired' : 'tender.amountNotStated'),
      isPhrase: true,
    };
  }
  const amount = formatAmount(locale, amountPln);
  return {
    label,
    value: coverage === 'whole_tender' ? amount : t('tender.amountFrom', { amount }),
  };
}

/** Omits a city that ends the name, as in "Gmina Brzezie". */
function describeAuthority(name: string, city: string | null | undefined): string {
  return city && foldText(name).endsWith(` ${foldText(city)}`) ? name : joinDetails([name, city]);
}

interface TenderSummaryProps {
  match: MatchSummary;
  authorityCity: string | null | undefined;
}

/** The top of the detail screen. It needs only the list item, so it also shows offline. */
export function TenderSummary({ match, authorityCity }: TenderSummaryProps): ReactNode {
  const locale = useLocale();
  const countdown = getCountdown(match, useCurrentTime());
  const isOpen = countdown.state === 'open';
  const deadline = formatDeadline(locale, match.deadlineAt, isOpen ? 'weekdayLong' : 'full');
  return (
    <>
      <Column gap="xs" style={styles.heading}>
        <AppText
          variant={match.title.length > LARGE_TITLE_MAX_LENGTH ? 'subtitle' : 'title'}
          role="heading"
          selectable
        >
          {match.title}
        </AppText>
        <AppText color="textSecondary">
          {describeAuthority(match.authorityName, authorityCity)}
        </AppText>
      </Column>
      <GradientCard
        isMuted={!isOpen}
        label={locale.t(isOpen ? 'tender.timeLeft' : 'tender.status')}
        figure={formatCountdown(locale, countdown)}
        caption={isOpen ? deadline : locale.t('tender.lastDeadline', { deadline })}
      />
      <MetricCards
        metrics={[
          createValueMetric(locale, match.valuePln),
          createBidSecurityMetric(locale, match.bidSecurity),
        ]}
      />
      <Card>
        <Row style={styles.reason}>
          <ScoreRing score={match.score} />
          <AppText variant="label" color="textSecondary" style={layout.fill}>
            {match.reason}
          </AppText>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.sm },
  reason: { columnGap: 12 },
});
