import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { SectionList } from 'react-native';

import { CHANGE_APPEARANCES } from '../components/changes/changeAppearances';
import { FeedRow, type FeedRowProps } from '../components/changes/FeedRow';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { PermissionBanner } from '../components/PermissionBanner';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SectionHeading } from '../components/SectionHeading';
import { Column } from '../components/Stack';
import { groupChangesByDay, type ChangeItem } from '../domain/changes';
import { planReminders, type Reminder } from '../domain/reminders';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useListProps } from '../hooks/useListProps';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { describeChange } from '../i18n/describeChange';
import { capitalizeText, formatDate, formatRelativeDay } from '../i18n/formatDates';
import type { Locale } from '../i18n/locale';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useChangeItemsQuery } from '../queries/changes';
import { useStagedTendersQuery } from '../queries/workspace';
import { useAccountRuntime, usePreference } from '../runtime/contexts';

type FeedItem = FeedRowProps & { id: string };

function createChangeItem(locale: Locale, { change, tenderTitle, isUnread }: ChangeItem): FeedItem {
  return {
    ...CHANGE_APPEARANCES[change.kind],
    id: String(change.id),
    tenderId: change.tenderId,
    tenderTitle,
    message: describeChange(locale, change),
    isUnread,
  };
}

function createReminderItem(
  locale: Locale,
  { id, match, offsetDays, fireAt }: Reminder,
  now: number,
): FeedItem {
  const message = locale.t('reminders.listItem', {
    count: offsetDays,
    day: formatRelativeDay(locale, fireAt, now),
    time: formatDate(locale, fireAt, 'time'),
  });
  return {
    id,
    icon: 'bell',
    tenderId: match.tenderId,
    tenderTitle: match.title,
    message: capitalizeText(message),
  };
}

export function ChangesScreen({ navigation }: ScreenProps<'Changes'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { editSender } = useAccountRuntime();
  const now = useCurrentTime();
  const changesQuery = useChangeItemsQuery();
  const [offsets] = usePreference('reminderOffsets');
  const reminders = planReminders(useStagedTendersQuery().data ?? [], offsets, now);
  const listProps = useListProps();
  const refreshControl = useRefreshControl();

  const changeItems = changesQuery.data ?? [];
  const unreadChanges = changeItems.filter(({ isUnread }) => isUnread).map(({ change }) => change);
  const sections = groupChangesByDay(changeItems).map(({ date, data }) => ({
    title: capitalizeText(formatRelativeDay(locale, parseISO(date), now)),
    data: data.map((item) => createChangeItem(locale, item)),
  }));
  if (reminders.length > 0) {
    sections.push({
      title: t('reminders.upcoming'),
      data: reminders.map((reminder) => createReminderItem(locale, reminder, now)),
    });
  }

  function markAllAsRead(): void {
    // In ascending order, because a tender's last edit replaces its earlier ones in the queue.
    for (const { id, tenderId } of [...unreadChanges].sort((a, b) => a.id - b.id)) {
      editSender.enqueueEdit(tenderId, { type: 'mark_changes_read', lastReadChangeId: id });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('changes.title')}>
          {unreadChanges.length > 0 && (
            <IconButton icon="check" label={t('changes.markAllAsRead')} onPress={markAllAsRead} />
          )}
        </ScreenHeader>
      }
    >
      <SectionList
        {...listProps}
        refreshControl={refreshControl}
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
        renderItem={({ item }) => <FeedRow {...item} />}
        ListHeaderComponent={
          <Column gap="xs">
            <AccountOfflineBanner />
            {reminders.length > 0 && <PermissionBanner />}
            <QueryContent query={changesQuery} skeletonHeights={[80, 80, 80]}>
              {() =>
                sections.length === 0 && (
                  <EmptyState
                    icon="bell"
                    title={t('changes.empty')}
                    description={t('changes.emptyHint')}
                    action={{ label: t('matches.browse'), onPress: navigation.goBack }}
                  />
                )
              }
            </QueryContent>
          </Column>
        }
      />
    </Screen>
  );
}
