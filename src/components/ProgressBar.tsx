import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

/** Decorative: the text beside it states the same progress. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 5,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', backgroundColor: colors.selectedFill },
});
