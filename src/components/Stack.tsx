import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap, style, ...props }: StackProps): ReactNode {
  return <View style={[gap && { gap: spacing[gap] }, style]} {...props} />;
}

export function Row({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  return <View style={[layout.row, { columnGap: spacing[gap] }, style]} {...props} />;
}

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  alignTop: { alignItems: 'flex-start' },
  center: { alignItems: 'center', justifyContent: 'center' },
  /** Aligns bare text optically with the rounded cards around it. */
  inset: { paddingHorizontal: spacing.xxs },
});
