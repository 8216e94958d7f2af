import type { ReactNode } from 'react';

import type { MatchSummary } from '../../domain/api.generated';
import { isClosed } from '../../domain/countdown';
import { isOfferPending, planReminders } from '../../domain/reminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useWorkspaceEntry } from '../../queries/workspace';
import { useAccountRuntime, usePreference } from '../../runtime/contexts';
import { SwitchRow } from '../ListRow';

export function ReminderSwitch({ match }: { match: MatchSummary }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { editSender } = useAccountRuntime();
  const entry = useWorkspaceEntry(match.tenderId);
  const [offsets] = usePreference('reminderOffsets');
  const now = useCurrentTime();
  const isAvailable = isOfferPending({ match, entry }, now);

  function describeReminders(): string {
    if (isClosed(match, now)) return t('reminders.states.closed');
    if (entry.stage === null) return t('reminders.states.needsStage');
    if (entry.stage === 'submitted') return t('reminders.states.submitted');
    if (!entry.remindersEnabled) return t('reminders.states.disabled');
    const reminders = planReminders([{ match, entry }], offsets, now);
    if (!reminders[0]) return t('reminders.states.noneLeft');
    return t('reminders.schedule', {
      dates: reminders.map(({ fireAt }) => formatDate(locale, fireAt, 'dayMonthShort')).join(', '),
      time: formatDate(locale, reminders[0].fireAt, 'time'),
    });
  }

  return (
    <SwitchRow
      title={t('reminders.title')}
      subtitle={describeReminders()}
      isOn={isAvailable && entry.remindersEnabled}
      isDisabled={!isAvailable}
      onChange={(remindersEnabled) =>
        editSender.enqueueEdit(match.tenderId, { type: 'set_reminders', remindersEnabled })
      }
    />
  );
}
