import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLocale } from '../i18n/useLocale';
import { colors, radii, spacing } from '../theme';

const PULSE_DURATION_MS = 800;

/** Pulsing blocks with the `heights` of the cards that are loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactNode {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulse]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]}>
          <View style={[styles.line, styles.longLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  block: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  line: { width: '40%', height: 10, borderRadius: radii.pill, backgroundColor: colors.divider },
  longLine: { width: '70%' },
});
