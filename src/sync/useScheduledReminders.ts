import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { planReminders, type Reminder } from '../domain/reminders';
import { formatDeadline } from '../i18n/formatDates';
import type { Locale } from '../i18n/locale';
import { useLocale } from '../i18n/useLocale';
import { usePermissionQuery } from '../queries/notifications';
import { useStagedTendersQuery } from '../queries/workspace';
import { useAppRuntime, usePreference } from '../runtime/contexts';
import type { LocalNotification } from '../services/deviceServices';

// Android delivers an inexact alarm up to an hour late. Until then it must not be cancelled.
const DELIVERY_DELAY_MS = millisecondsInHour;

function createNotification(
  locale: Locale,
  { id, match, offsetDays, fireAt }: Reminder,
): LocalNotification {
  return {
    id,
    tenderId: match.tenderId,
    title: locale.t('reminders.notificationTitle', { count: offsetDays }),
    body: locale.t('reminders.notificationBody', {
      title: match.title,
      deadline: formatDeadline(locale, match.deadlineAt, 'weekdayLong'),
    }),
    fireTime: fireAt.getTime(),
  };
}

/** Reconciles the system's notifications at start, on each change and after each sync. */
export function useScheduledReminders(): void {
  const { services, setNotifications, showToast } = useAppRuntime();
  const locale = useLocale();
  const tenders = useStagedTendersQuery().data;
  const [offsets] = usePreference('reminderOffsets');
  const { data: permission, dataUpdatedAt: synchronizedAt } = usePermissionQuery();

  useEffect(() => {
    // Android 13 shows the permission prompt only once a channel exists.
    void services.notificationScheduler.configureChannels({
      reminders: locale.t('reminders.channelName'),
      matches: locale.t('settings.pushChannelName'),
    });
  }, [services, locale]);

  useEffect(() => {
    if (!tenders || !permission) return;
    const reminders =
      permission === 'granted'
        ? planReminders(tenders, offsets, Date.now() - DELIVERY_DELAY_MS)
        : [];
    setNotifications(reminders.map((reminder) => createNotification(locale, reminder))).catch(() =>
      showToast({ message: locale.t('reminders.schedulingFailed') }),
    );
  }, [tenders, offsets, permission, synchronizedAt, locale, setNotifications, showToast]);
}
