import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { colors, radii, type TextVariant } from '../theme';

import { AppText } from './AppText';
import { Gradient } from './Gradient';

interface GradientCardProps {
  label: string;
  figure: string;
  caption: string;
  /** A muted card has no gradient. It shows something that has ended. */
  isMuted?: boolean;
}

/** Returns the largest type in which `figure` stays off the gradient's gold corner. */
function selectFigureVariant(figure: string, isNarrow: boolean): TextVariant {
  if (figure.length <= (isNarrow ? 5 : 7)) return 'figure';
  if (figure.length <= (isNarrow ? 9 : 12)) return 'figureCompact';
  return figure.length <= (isNarrow ? 12 : 15) ? 'heading' : 'title';
}

export function GradientCard({ label, figure, caption, isMuted }: GradientCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <View accessible style={styles.card}>
      {!isMuted && <Gradient shape="card" />}
      <View style={styles.content}>
        <AppText variant="label">{label}</AppText>
        <AppText
          variant={selectFigureVariant(figure, isNarrow)}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {figure}
        </AppText>
        <AppText variant="label">{caption}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.gradientCard, overflow: 'hidden', backgroundColor: colors.surface },
  content: { width: '80%', paddingVertical: 20, paddingLeft: 20 },
});
