import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Criterion } from '../../domain/api.generated';
import { formatNumber } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Column, layout, Row } from '../Stack';

const CRITERION_COLORS: ColorName[] = ['highlight', 'accent', 'success', 'textPrimary'];

function getCriterionColor(index: number): ColorName {
  return CRITERION_COLORS[index] ?? 'textTertiary';
}

export function CriteriaChart({ criteria }: { criteria: Criterion[] }): ReactNode {
  const locale = useLocale();
  if (criteria.length === 0)
    return <AppText color="textSecondary">{locale.t('common.notStated')}</AppText>;
  return (
    <Column gap="xxs">
      {criteria.every(({ weightPct }) => weightPct !== null) && (
        <Row aria-hidden style={styles.bar}>
          {criteria.map(({ weightPct }, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { flexGrow: weightPct ?? 0, backgroundColor: colors[getCriterionColor(index)] },
              ]}
            />
          ))}
        </Row>
      )}
      {criteria.map(({ name, weightPct }, index) => (
        <Row key={index} accessible style={layout.alignTop}>
          <AppText color="textSecondary" style={layout.fill}>
            {name}
          </AppText>
          {weightPct === null ? (
            <AppText color="textTertiary">{locale.t('tender.noWeight')}</AppText>
          ) : (
            <AppText variant="bodyStrong" color={getCriterionColor(index)}>
              {formatNumber(locale, weightPct)}%
            </AppText>
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 3, paddingBottom: spacing.xxs },
  segment: { height: 8, borderRadius: radii.pill },
});
