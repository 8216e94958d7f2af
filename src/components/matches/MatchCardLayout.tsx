import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ScoreRing } from '../ScoreRing';
import { Column, layout, Row } from '../Stack';

interface MatchCardLayoutProps {
  score: number;
  title: string;
  authorityName: string;
  reason: string;
  isDimmed?: boolean;
  /** The tags of the last row. */
  children: ReactNode;
}

export function MatchCardLayout({
  score,
  title,
  authorityName,
  reason,
  isDimmed,
  children,
}: MatchCardLayoutProps): ReactNode {
  const detailColor = isDimmed ? 'textTertiary' : 'textSecondary';
  return (
    <Card isRaised={!isDimmed} style={[styles.card, isDimmed && styles.dimmed]}>
      <Row style={styles.heading}>
        <ScoreRing score={score} isMuted={isDimmed} />
        <Column style={styles.names}>
          <AppText
            variant="subtitle"
            color={isDimmed ? 'textSecondary' : 'textPrimary'}
            numberOfLines={3}
          >
            {title}
          </AppText>
          <AppText variant="label" color={detailColor} numberOfLines={1}>
            {authorityName}
          </AppText>
        </Column>
      </Row>
      <Row gap="xs">
        <Icon name="zap" size={14} color={isDimmed ? 'textTertiary' : 'highlight'} />
        <AppText variant="label" color={detailColor} numberOfLines={1} style={layout.fill}>
          {reason}
        </AppText>
      </Row>
      <Row gap="xs" style={styles.tags}>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 9, paddingVertical: 14 },
  dimmed: { borderWidth: 1, borderColor: colors.divider },
  heading: { alignItems: 'flex-start', columnGap: 12 },
  names: { flex: 1, gap: 2 },
  tags: { flexWrap: 'wrap', rowGap: spacing.xs },
});
