import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckBanner } from '../components/matches/CheckBanner';
import { EmptyMatches, MATCH_SKELETON_HEIGHTS } from '../components/matches/EmptyMatches';
import { LimitCard } from '../components/matches/LimitCard';
import { MatchCard } from '../components/matches/MatchCard';
import { MatchControls } from '../components/matches/MatchControls';
import { MatchesHero } from '../components/matches/MatchesHero';
import { MatchListFooter } from '../components/matches/MatchListFooter';
import { useMatchList } from '../components/matches/useMatchList';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { Column } from '../components/Stack';
import { getCurrentStatus, isDailyLimitReached } from '../domain/matchStatus';
import { getEntry } from '../domain/workspace';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useListProps } from '../hooks/useListProps';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useScrollThreshold } from '../hooks/useScrollThreshold';
import { useMatchesQuery } from '../queries/matches';
import { useWorkspace } from '../queries/workspace';
import { colors, spacing } from '../theme';

const CARDS_ABOVE_LIMIT_CARD = 5;

export function MatchesScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const matchesQuery = useMatchesQuery();
  const workspace = useWorkspace();
  const [searchText, setSearchText] = useState('');
  const list = useMatchList(searchText, now);

  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  const listProps = useListProps('sm');
  const refreshControl = useRefreshControl(insets.top);
  const [isScrolled, handleScroll] = useScrollThreshold(spacing.sm);

  const status = matchesQuery.data && getCurrentStatus(matchesQuery.data.status, now);
  const limitCard = status && isDailyLimitReached(status) && searchText === '' && (
    <LimitCard status={status} />
  );
  const limitCardIndex = Math.min(CARDS_ABOVE_LIMIT_CARD, list.matches.length) - 1;

  return (
    <View style={styles.screen}>
      <FlatList
        {...listProps}
        ref={listRef}
        contentContainerStyle={[listProps.contentContainerStyle, styles.content]}
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        data={list.matches}
        keyExtractor={({ tenderId }) => tenderId}
        windowSize={7}
        renderItem={({ item: match, index }) => {
          const { stage, isOpened } = getEntry(workspace, match.tenderId);
          return (
            <Column gap="sm">
              <MatchCard match={match} stage={stage} isOpened={isOpened} now={now} />
              {index === limitCardIndex && limitCard}
            </Column>
          );
        }}
        ListHeaderComponent={
          <View style={styles.header}>
            <MatchesHero status={status} />
            <Column gap="sm" style={styles.controls}>
              <AccountOfflineBanner />
              {status && <CheckBanner status={status} />}
              {list.undismissedCount > 0 && (
                <MatchControls searchText={searchText} onSearchTextChange={setSearchText} />
              )}
            </Column>
          </View>
        }
        ListEmptyComponent={
          <Column gap="sm">
            <QueryContent query={matchesQuery} skeletonHeights={MATCH_SKELETON_HEIGHTS}>
              {(data) => (
                <EmptyMatches
                  list={list}
                  status={data.status}
                  onClearSearch={() => setSearchText('')}
                />
              )}
            </QueryContent>
            {limitCard}
          </Column>
        }
        ListFooterComponent={<MatchListFooter list={list} />}
      />
      {isScrolled && <View style={[styles.statusBarCover, { height: insets.top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingTop: 0, backgroundColor: colors.surface },
  header: { marginHorizontal: -spacing.md, marginBottom: -spacing.xxs },
  controls: { paddingHorizontal: spacing.md },
  statusBarCover: { position: 'absolute', width: '100%', backgroundColor: colors.background },
});
