import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { OfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { ScrollScreen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { AwardStatistics } from '../components/statistics/AwardStatistics';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { joinDetails } from '../i18n/describeChange';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useStatisticsQuery } from '../queries/tenders';
import { spacing } from '../theme';

export function StatisticsScreen({ route, navigation }: ScreenProps<'Statistics'>): ReactNode {
  const { t } = useLocale();
  const query = useStatisticsQuery(route.params.tenderId);
  const refreshControl = useRefreshControl();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('statistics.title')} />}
      refreshControl={refreshControl}
    >
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeletonHeights={[124, 76, 190]}>
        {({ cpvLabel, cpvPrefix, periodMonths, procedureCount, summary }) => (
          <>
            <AppText variant="label" color="textSecondary" style={styles.scope}>
              {joinDetails([
                cpvLabel,
                cpvPrefix && t('statistics.cpvPrefix', { cpvPrefix }),
                t('statistics.period', { count: periodMonths }),
              ])}
            </AppText>
            {summary ? (
              <AwardStatistics summary={summary} procedureCount={procedureCount} />
            ) : (
              <EmptyState
                icon="bar-chart-2"
                title={t('statistics.notEnough')}
                description={t('statistics.notEnoughHint')}
                action={{ label: t('tender.back'), onPress: navigation.goBack }}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.xs },
});
