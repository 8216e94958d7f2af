import type { ReactNode } from 'react';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { formatDate, formatRelativeDay } from '../i18n/formatDates';
import { useLocale } from '../i18n/useLocale';
import { useMatchesQuery } from '../queries/matches';
import { useStatus } from '../runtime/contexts';

import { Banner } from './Banner';

/** `updatedAt` is when the data on screen was fetched, or 0 when there is none. */
export function OfflineBanner({ updatedAt = 0 }: { updatedAt?: number }): ReactNode {
  const locale = useLocale();
  const now = useCurrentTime();
  const isOffline = useStatus('isOffline');
  if (!isOffline) return null;

  const date = new Date(updatedAt);
  const message = updatedAt
    ? locale.t('offline.lastUpdated', {
        day: formatRelativeDay(locale, date, now),
        time: formatDate(locale, date, 'time'),
      })
    : locale.t('offline.title');
  return <Banner icon="wifi-off" message={message} />;
}

/** The banner of a screen that shows cached data, dated by the last fetch of the matches. */
export function AccountOfflineBanner(): ReactNode {
  return <OfflineBanner updatedAt={useMatchesQuery().dataUpdatedAt} />;
}
