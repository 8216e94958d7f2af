import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { AppText } from './AppText';
import { Card } from './Card';

export interface Metric {
  label: string;
  value: string;
  /** The value is a phrase that stands in for a figure, such as "Not stated". */
  isPhrase?: boolean;
}

/** Cards side by side. They stack when their values do not fit. */
export function MetricCards({ metrics }: { metrics: Metric[] }): ReactNode {
  return (
    <View style={styles.container}>
      {metrics.map(({ label, value, isPhrase }) => (
        <Card key={label} style={styles.card}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText variant={isPhrase ? 'subtitle' : 'title'} style={styles.value}>
            {value}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  card: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: spacing.xxs, paddingVertical: 14 },
  value: { lineHeight: 27 },
});
