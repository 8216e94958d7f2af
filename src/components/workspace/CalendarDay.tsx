import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { isEventUrgent, type CalendarEvent } from '../../domain/calendar';
import { getWarsawDate, type IsoDate } from '../../domain/warsawTime';
import { joinDetails } from '../../i18n/describeChange';
import { formatWarsawDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Circle, CIRCLE_MAX_FONT_SCALE } from '../Circle';
import { Touchable } from '../Touchable';

const MAX_SIZE = 52;
const RING_WIDTH = 4;

interface CalendarDayProps {
  date: IsoDate;
  events: CalendarEvent[];
  now: number;
  isSelected: boolean;
  onPress(): void;
}

/** A filled circle is an offer deadline, a dot is another key date, and a ring is the selection. */
export function CalendarDay({
  date,
  events,
  now,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const locale = useLocale();
  const size = Math.min(MAX_SIZE, Math.floor(useWindowDimensions().width / 7.5));
  const today = getWarsawDate(now);
  const deadlines = events.filter(({ kind }) => kind === 'offer');
  const hasDeadline = deadlines.length > 0;

  const deadlineFill = deadlines.some((event) => isEventUrgent(event, now))
    ? 'highlight'
    : 'selectedFill';
  let textColor: ColorName = date < today ? 'textTertiary' : 'textPrimary';
  if (date === today) textColor = 'accent';
  if (hasDeadline) textColor = 'textInverse';

  return (
    <Touchable
      label={joinDetails([
        formatWarsawDate(locale, date, 'weekdayFull'),
        ...new Set(events.map(({ kind }) => locale.t(`keyDates.${kind}`))),
      ])}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <Circle size={size} borderColor={isSelected ? 'accent' : undefined}>
        <Circle size={size - 2 * RING_WIDTH} color={hasDeadline ? deadlineFill : 'surface'}>
          <AppText
            variant="bodyStrong"
            color={textColor}
            maxFontSizeMultiplier={CIRCLE_MAX_FONT_SCALE}
          >
            {formatWarsawDate(locale, date, 'day')}
          </AppText>
          {events.length > deadlines.length && (
            <Circle size={5} color={hasDeadline ? 'switchTrack' : 'accent'} style={styles.dot} />
          )}
        </Circle>
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  dot: { position: 'absolute', bottom: '9%' },
});
