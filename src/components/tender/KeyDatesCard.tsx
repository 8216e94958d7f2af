import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MatchSummary } from '../../domain/api.generated';
import { isClosed } from '../../domain/countdown';
import { listKeyDates, type KeyDate } from '../../domain/keyDates';
import { getWarsawDate } from '../../domain/warsawTime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDeadline, formatWarsawDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Circle } from '../Circle';
import { Divider } from '../DividedList';
import { Column, layout, Row } from '../Stack';

import { ReminderSwitch } from './ReminderSwitch';

const APPEARANCES = {
  past: { dot: { color: 'inactiveFill' }, labelColor: 'textTertiary', dateColor: 'textTertiary' },
  next: { dot: { color: 'highlight' }, labelColor: 'textPrimary', dateColor: 'highlight' },
  later: {
    dot: { borderColor: 'textSecondary' },
    labelColor: 'textPrimary',
    dateColor: 'textSecondary',
  },
} as const;

interface KeyDateRowProps {
  match: MatchSummary;
  keyDate: KeyDate;
  timing: keyof typeof APPEARANCES;
}

function KeyDateRow({ match, keyDate, timing }: KeyDateRowProps): ReactNode {
  const locale = useLocale();
  const { dot, labelColor, dateColor } = APPEARANCES[timing];
  return (
    <Row accessible>
      <Circle size={12} {...dot} />
      <Row style={[layout.fill, layout.wrap, layout.spread]}>
        <AppText color={labelColor}>{locale.t(`keyDates.${keyDate.kind}`)}</AppText>
        <AppText variant="label" color={dateColor} style={timing === 'past' && styles.pastDate}>
          {keyDate.kind === 'offer'
            ? formatDeadline(locale, match.deadlineAt, 'weekdayShort')
            : formatWarsawDate(locale, keyDate.date, 'weekdayShort')}
        </AppText>
      </Row>
    </Row>
  );
}

export function KeyDatesCard({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useLocale();
  const now = useCurrentTime();
  const keyDates = listKeyDates(match);
  const nextDate = isClosed(match, now)
    ? undefined
    : keyDates.find(({ date }) => date >= getWarsawDate(now))?.date;

  function getTiming({ date }: KeyDate): keyof typeof APPEARANCES {
    if (!nextDate || date < nextDate) return 'past';
    return date === nextDate ? 'next' : 'later';
  }

  return (
    <Card title={t('keyDates.title')} style={styles.card}>
      {keyDates.map((keyDate) => (
        <KeyDateRow
          key={keyDate.kind}
          match={match}
          keyDate={keyDate}
          timing={getTiming(keyDate)}
        />
      ))}
      <Column>
        <Divider />
        <ReminderSwitch match={match} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: spacing.xs },
  pastDate: { textDecorationLine: 'line-through' },
});
