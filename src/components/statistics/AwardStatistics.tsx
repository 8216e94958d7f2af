import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AwardSummary, RecentAward } from '../../domain/api.generated';
import { describeOfferCount, joinDetails } from '../../i18n/describeChange';
import { formatAmount, formatNumber } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { DividedList } from '../DividedList';
import { Footnote } from '../Footnote';
import { GradientCard } from '../GradientCard';
import { MetricCards } from '../MetricCards';
import { SectionHeading } from '../SectionHeading';
import { layout, Row } from '../Stack';

import { PriceHistogram } from './PriceHistogram';

function AwardRow({ award }: { award: RecentAward }): ReactNode {
  const locale = useLocale();
  return (
    <Row accessible gap="md" style={styles.award}>
      <View style={styles.awardDetails}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {award.title}
        </AppText>
        <AppText variant="label" color="textSecondary" numberOfLines={2}>
          {joinDetails([describeOfferCount(locale, award.offerCount), award.winnerName])}
        </AppText>
      </View>
      <AppText variant="bodyStrong">
        {formatAmount(locale, Math.round(award.winningPricePln))}
      </AppText>
    </Row>
  );
}

export function AwardStatistics({
  summary,
  procedureCount,
}: {
  summary: AwardSummary;
  procedureCount: number;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { medianOfferCount } = summary;
  return (
    <>
      <GradientCard
        label={t('statistics.medianPrice')}
        figure={formatAmount(locale, Math.round(summary.medianPricePln))}
        caption={t('statistics.priceRange', {
          min: formatNumber(locale, Math.round(summary.minPricePln)),
          max: formatAmount(locale, Math.round(summary.maxPricePln)),
        })}
      />
      <MetricCards
        metrics={[
          { label: t('statistics.procedures'), value: formatNumber(locale, procedureCount) },
          {
            label: t('statistics.medianOffers'),
            value:
              medianOfferCount === null
                ? t('common.notStated')
                : formatNumber(locale, medianOfferCount),
            isPhrase: medianOfferCount === null,
          },
        ]}
      />
      <PriceHistogram summary={summary} />
      <SectionHeading title={t('statistics.recentAwards')} />
      <View style={layout.inset}>
        <DividedList>
          {summary.recentAwards.map((award, index) => (
            <AwardRow key={index} award={award} />
          ))}
        </DividedList>
      </View>
      <Footnote>{t('statistics.grossPrices')}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  award: { flexWrap: 'wrap', paddingVertical: spacing.sm },
  awardDetails: { flex: 1, minWidth: '50%' },
});
