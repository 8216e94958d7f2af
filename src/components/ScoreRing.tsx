import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle as SvgCircle, Svg } from 'react-native-svg';

import { useLocale } from '../i18n/useLocale';
import { colors } from '../theme';

import { AppText } from './AppText';
import { Circle, CIRCLE_MAX_FONT_SCALE } from './Circle';

const SIZE = 48;
const RING = { cx: 24, cy: 24, r: 22, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function getRingColor(score: number): string {
  if (score >= 85) return colors.highlight;
  return score >= 70 ? colors.accent : colors.textSecondary;
}

export function ScoreRing({ score, isMuted }: { score: number; isMuted?: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <Circle size={SIZE} accessible role="img" aria-label={t('matches.score', { score })}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <SvgCircle {...RING} stroke={colors.divider} />
        <SvgCircle
          {...RING}
          stroke={isMuted ? colors.textTertiary : getRingColor(score)}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
        />
      </Svg>
      <AppText variant="subtitle" maxFontSizeMultiplier={CIRCLE_MAX_FONT_SCALE}>
        {score}
      </AppText>
    </Circle>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
