import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { MatchCard } from '../components/matches/MatchCard';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { getEntry } from '../domain/workspace';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useListProps } from '../hooks/useListProps';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useLoadedMatches } from '../queries/matches';
import { useWorkspace } from '../queries/workspace';
import { useAccountRuntime } from '../runtime/contexts';

export function DismissedScreen({ navigation }: ScreenProps<'Dismissed'>): ReactNode {
  const { t } = useLocale();
  const { editSender } = useAccountRuntime();
  const now = useCurrentTime();
  const { matches } = useLoadedMatches();
  const workspace = useWorkspace();
  const listProps = useListProps('sm');
  const refreshControl = useRefreshControl();
  return (
    <Screen header={<ScreenHeader title={t('dismissed.title')} />}>
      <FlatList
        {...listProps}
        refreshControl={refreshControl}
        data={matches.filter(({ tenderId }) => getEntry(workspace, tenderId).isDismissed)}
        keyExtractor={({ tenderId }) => tenderId}
        renderItem={({ item: match }) => (
          <>
            <MatchCard
              match={match}
              stage={getEntry(workspace, match.tenderId).stage}
              isOpened
              now={now}
            />
            <Button
              variant="plain"
              icon="rotate-ccw"
              label={t('dismissed.restore')}
              accessibilityLabel={`${t('dismissed.restore')}: ${match.title}`}
              onPress={() =>
                editSender.enqueueEdit(match.tenderId, {
                  type: 'set_dismissed',
                  isDismissed: false,
                })
              }
            />
          </>
        )}
        ListHeaderComponent={<AccountOfflineBanner />}
        ListEmptyComponent={
          <EmptyState
            icon="eye-off"
            title={t('dismissed.empty')}
            action={{ label: t('matches.browse'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
