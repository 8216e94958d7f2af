import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Chip, ChipGroup } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { PermissionBanner } from '../components/PermissionBanner';
import { QueryContent } from '../components/QueryContent';
import { Screen, ScrollScreen } from '../components/Screen';
import { PageHeading } from '../components/ScreenHeader';
import { Column } from '../components/Stack';
import { CalendarView } from '../components/workspace/CalendarView';
import { StageList } from '../components/workspace/StageList';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useLocale } from '../i18n/useLocale';
import { useStagedTendersQuery } from '../queries/workspace';

export function WorkspaceScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useStagedTendersQuery();
  const refreshControl = useRefreshControl();
  const [view, setView] = useState<'stages' | 'calendar'>('stages');
  const tenders = query.data ?? [];

  const header = (
    <Column gap="xs">
      <PageHeading>{t('workspace.title')}</PageHeading>
      <AccountOfflineBanner />
      {tenders.length > 0 && (
        <>
          <PermissionBanner />
          <ChipGroup>
            <Chip
              role="tab"
              icon="list"
              label={t('workspace.stages')}
              isSelected={view === 'stages'}
              onPress={() => setView('stages')}
            />
            <Chip
              role="tab"
              icon="calendar"
              label={t('calendar.title')}
              isSelected={view === 'calendar'}
              onPress={() => setView('calendar')}
            />
          </ChipGroup>
        </>
      )}
    </Column>
  );

  if (tenders.length > 0 && view === 'stages') {
    return (
      <Screen>
        <StageList tenders={tenders} header={header} />
      </Screen>
    );
  }
  return (
    <ScrollScreen refreshControl={refreshControl}>
      {header}
      <QueryContent query={query} skeletonHeights={[80, 80, 80]}>
        {() =>
          tenders.length > 0 ? (
            <CalendarView tenders={tenders} />
          ) : (
            <EmptyState
              icon="briefcase"
              title={t('workspace.empty')}
              description={t('workspace.emptyHint')}
              action={{
                label: t('matches.browse'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Matches' }),
              }}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
