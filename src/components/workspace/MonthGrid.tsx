import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWeeks, type CalendarEvent } from '../../domain/calendar';
import { formatIsoDate, type IsoDate } from '../../domain/warsawTime';
import { capitalizeText, formatDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { CIRCLE_MAX_FONT_SCALE } from '../Circle';
import { IconButton } from '../IconButton';
import { Column, layout, Row } from '../Stack';

import { CalendarDay } from './CalendarDay';

interface MonthGridProps {
  events: CalendarEvent[];
  now: number;
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
}

export function MonthGrid({ events, now, selectedDate, onSelect }: MonthGridProps): ReactNode {
  const locale = useLocale();
  const [month, setMonth] = useState(() => parseISO(selectedDate));
  const weeks = listWeeks(month);

  function renderDay(day: Date): ReactNode {
    const date = formatIsoDate(day);
    if (!isSameMonth(day, month)) return <View key={date} style={layout.fill} />;
    return (
      <CalendarDay
        key={date}
        date={date}
        events={events.filter((event) => event.date === date)}
        now={now}
        isSelected={date === selectedDate}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row gap="xs">
        <AppText variant="title" role="heading" style={[layout.fill, layout.inset]}>
          {capitalizeText(formatDate(locale, month, 'monthName'))}{' '}
          <AppText variant="title" color="textTertiary">
            {month.getFullYear()}
          </AppText>
        </AppText>
        <IconButton
          icon="chevron-left"
          label={locale.t('calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={locale.t('calendar.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View style={styles.grid}>
        <View aria-hidden style={layout.row}>
          {locale.t('calendar.weekdays', { returnObjects: true }).map((weekday) => (
            <AppText
              key={weekday}
              variant="label"
              color="textTertiary"
              isCentered
              maxFontSizeMultiplier={CIRCLE_MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {weekday}
            </AppText>
          ))}
        </View>
        {weeks.map((days, index) => (
          <View key={index} style={layout.row}>
            {days.map(renderDay)}
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets need all but 12 points of the narrowest screen.
  grid: { marginHorizontal: -spacing.sm },
  weekday: { flex: 1, paddingBottom: spacing.xxs },
});
