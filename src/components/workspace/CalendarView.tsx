import { useState, type ReactNode } from 'react';

import { isEventUrgent, listCalendarEvents, type CalendarEvent } from '../../domain/calendar';
import { getWarsawDate } from '../../domain/warsawTime';
import type { StagedTender } from '../../domain/workspace';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { capitalizeText, formatWarsawDate, formatWarsawTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { AppText } from '../AppText';
import { SectionHeading } from '../SectionHeading';
import { layout } from '../Stack';

import { MonthGrid } from './MonthGrid';
import { TenderRow } from './TenderRow';

function EventRow({ event, now }: { event: CalendarEvent; now: number }): ReactNode {
  const locale = useLocale();
  const isUrgent = isEventUrgent(event, now);
  const text =
    event.kind === 'offer'
      ? locale.t(
          event.tender.entry.stage === 'submitted' ? 'calendar.submitted' : 'calendar.submitBy',
          { time: formatWarsawTime(locale, event.tender.match.deadlineAt) },
        )
      : locale.t(`keyDates.${event.kind}`);
  return (
    <TenderRow
      tender={event.tender}
      date={event.date}
      isUrgent={isUrgent}
      lines={[{ text, color: isUrgent ? 'highlight' : 'textSecondary' }]}
    />
  );
}

export function CalendarView({ tenders }: { tenders: StagedTender[] }): ReactNode {
  const locale = useLocale();
  const now = useCurrentTime();
  const today = getWarsawDate(now);
  const events = listCalendarEvents(tenders);
  const [selectedDate, setSelectedDate] = useState(
    events.find(({ date }) => date >= today)?.date ?? today,
  );
  const selectedEvents = events.filter(({ date }) => date === selectedDate);
  return (
    <>
      <MonthGrid events={events} now={now} selectedDate={selectedDate} onSelect={setSelectedDate} />
      <SectionHeading
        title={capitalizeText(formatWarsawDate(locale, selectedDate, 'weekdayFull'))}
      />
      {selectedEvents.map((event) => (
        <EventRow key={event.tender.match.tenderId + event.kind} event={event} now={now} />
      ))}
      {selectedEvents.length === 0 && (
        <AppText color="textSecondary" style={layout.inset}>
          {locale.t('calendar.noEvents')}
        </AppText>
      )}
    </>
  );
}
