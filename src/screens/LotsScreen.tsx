import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Divider } from '../components/DividedList';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { QueryFallback } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { CpvList } from '../components/tender/CpvList';
import { CriteriaChart } from '../components/tender/CriteriaChart';
import { LotSummary } from '../components/tender/LotSummary';
import { useListProps } from '../hooks/useListProps';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { formatPeriod } from '../i18n/formatDates';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useTenderQuery } from '../queries/tenders';

export function LotsScreen({ route }: ScreenProps<'Lots'>): ReactNode {
  const locale = useLocale();
  const query = useTenderQuery(route.params.tenderId);
  const listProps = useListProps();
  const refreshControl = useRefreshControl();
  return (
    <Screen header={<ScreenHeader title={locale.t('lots.title')} />}>
      <FlatList
        {...listProps}
        refreshControl={refreshControl}
        data={query.data?.lots}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item: lot }) => (
          <Card>
            <LotSummary lot={lot} changes={query.data?.changes ?? []} />
            <CriteriaChart criteria={lot.criteria} />
            <Divider />
            <CpvList entries={lot.cpvCodes} />
            <AppText variant="label" color="textSecondary">
              {locale.t('tender.duration')}: {formatPeriod(locale, lot.duration)}
            </AppText>
          </Card>
        )}
        ListHeaderComponent={<AccountOfflineBanner />}
        ListEmptyComponent={<QueryFallback query={query} skeletonHeights={[200, 200]} />}
      />
    </Screen>
  );
}
