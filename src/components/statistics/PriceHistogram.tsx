import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AwardSummary, PriceBucket } from '../../domain/api.generated';
import { formatCompactNumber } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { layout, Row } from '../Stack';

const CHART_HEIGHT = 84;

export function PriceHistogram({ summary }: { summary: AwardSummary }): ReactNode {
  const locale = useLocale();
  const { histogram, medianPricePln, lowerQuartilePricePln, upperQuartilePricePln } = summary;
  const maxCount = Math.max(1, ...histogram.map(({ awardCount }) => awardCount));
  const medianBucket = histogram.find(({ toPln }) => medianPricePln <= toPln);
  const axisStart = histogram[0]?.fromPln ?? summary.minPricePln;
  const axisEnd = histogram.at(-1)?.toPln ?? summary.maxPricePln;
  // The axis is logarithmic, so its middle is the geometric mean.
  const axisValues = [axisStart, Math.sqrt(axisStart * axisEnd), axisEnd];

  function getBarColor(bucket: PriceBucket): string {
    if (bucket === medianBucket) return colors.highlight;
    const isBetweenQuartiles =
      bucket.toPln > lowerQuartilePricePln && bucket.fromPln < upperQuartilePricePln;
    return isBetweenQuartiles ? colors.accent : colors.inactiveFill;
  }

  return (
    <Card title={locale.t('statistics.distribution')} style={styles.card}>
      <AppText variant="label" color="textSecondary">
        {locale.t('statistics.quartiles', {
          lower: formatCompactNumber(locale, lowerQuartilePricePln),
          upper: formatCompactNumber(locale, upperQuartilePricePln),
        })}
      </AppText>
      <Row aria-hidden gap="xxs" style={styles.chart}>
        {histogram.map((bucket, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: (CHART_HEIGHT * bucket.awardCount) / maxCount,
                backgroundColor: getBarColor(bucket),
              },
            ]}
          />
        ))}
      </Row>
      <Row aria-hidden style={layout.spread}>
        {axisValues.map((value, index) => (
          <AppText key={index} variant="label" color="textTertiary">
            {formatCompactNumber(locale, value)}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  chart: { height: CHART_HEIGHT, alignItems: 'flex-end', marginTop: spacing.sm },
  bar: { flex: 1, minHeight: 3, borderRadius: spacing.xs },
});
