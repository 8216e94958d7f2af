import type { ReactNode } from 'react';

import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { ProgressBar } from '../components/ProgressBar';
import { QueryContent } from '../components/QueryContent';
import { ScrollScreen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TenderCaption } from '../components/tender/TenderCaption';
import { Checklist } from '../components/workspace/Checklist';
import { getChecklistProgress } from '../domain/workspace';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useTenderQuery } from '../queries/tenders';
import { useWorkspaceEntry, useWorkspaceQuery } from '../queries/workspace';

export function ChecklistScreen({ route, navigation }: ScreenProps<'Checklist'>): ReactNode {
  const { t } = useLocale();
  const { tenderId } = route.params;
  const workspaceQuery = useWorkspaceQuery();
  const { checklist } = useWorkspaceEntry(tenderId);
  const explanation = useTenderQuery(tenderId).data?.explanation;
  const refreshControl = useRefreshControl();
  const progress = getChecklistProgress(checklist);
  return (
    <ScrollScreen
      gap="sm"
      header={<ScreenHeader title={t('checklist.title')} />}
      refreshControl={refreshControl}
    >
      <TenderCaption tenderId={tenderId} />
      <AccountOfflineBanner />
      <QueryContent query={workspaceQuery} skeletonHeights={[240]}>
        {() => (
          <>
            <Card
              title={t('explanation.prepare')}
              caption={progress.total > 0 ? t('common.progress', progress) : undefined}
            >
              {progress.total > 0 && <ProgressBar fraction={progress.done / progress.total} />}
              <Checklist tenderId={tenderId} points={explanation?.prepare ?? []} />
            </Card>
            {checklist.every(({ isCustom }) => isCustom) && (
              <EmptyState
                icon="zap"
                title={t('checklist.empty')}
                description={t('checklist.emptyHint')}
                action={{
                  label: t('tender.explain'),
                  onPress: () => navigation.navigate('Explanation', { tenderId }),
                }}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
