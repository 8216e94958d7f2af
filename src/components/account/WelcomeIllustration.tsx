import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAmount } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { colors, radii, spacing } from '../../theme';
import { MatchCardLayout } from '../matches/MatchCardLayout';
import { Tag } from '../Tag';

/** Two tilted cards that show what a match looks like. A short screen has space for one. */
export function WelcomeIllustration({ isCompact }: { isCompact: boolean }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <View aria-hidden style={styles.container}>
      {!isCompact && (
        <View style={styles.backCard}>
          <MatchCardLayout score={78} {...t('welcome.backCard', { returnObjects: true })}>
            <Tag icon="clock" text={t('units.days', { count: 14 })} />
          </MatchCardLayout>
        </View>
      )}
      <View style={styles.frontCard}>
        <MatchCardLayout score={94} {...t('welcome.frontCard', { returnObjects: true })}>
          <Tag icon="clock" text={t('units.days', { count: 9 })} />
          <Tag text={formatAmount(locale, 1_240_000)} />
        </MatchCardLayout>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  backCard: { marginBottom: -46, transform: [{ scale: 0.87 }, { rotate: '3deg' }] },
  frontCard: {
    borderRadius: radii.card,
    boxShadow: `0 4px 28px ${colors.backdrop}`,
    transform: [{ rotate: '-2deg' }],
  },
});
