import { useState, type ReactElement, type ReactNode } from 'react';
import { SectionList } from 'react-native';

import type { MatchSummary } from '../../domain/api.generated';
import { STAGES, type StagedTender } from '../../domain/workspace';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useListProps } from '../../hooks/useListProps';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useLocale } from '../../i18n/useLocale';
import { useChangeItemsQuery } from '../../queries/changes';
import { useAccountRuntime } from '../../runtime/contexts';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { SectionHeading } from '../SectionHeading';

import { StageRow } from './StageRow';

export function StageList({
  tenders,
  header,
}: {
  tenders: StagedTender[];
  header: ReactElement;
}): ReactNode {
  const { t } = useLocale();
  const { editSender } = useAccountRuntime();
  const now = useCurrentTime();
  const changeItems = useChangeItemsQuery().data;
  const listProps = useListProps();
  const refreshControl = useRefreshControl();
  const [matchToClear, setMatchToClear] = useState<MatchSummary | null>(null);
  const sections = STAGES.map((stage) => ({
    key: stage,
    data: tenders.filter(({ entry }) => entry.stage === stage),
  }));

  return (
    <>
      <SectionList
        {...listProps}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ match }) => match.tenderId}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={t(`stages.${section.key}`)} count={section.data.length} />
        )}
        renderItem={({ item }) => (
          <StageRow
            tender={item}
            latestChange={
              changeItems?.find(({ change }) => change.tenderId === item.match.tenderId)?.change
            }
            now={now}
            onClear={() => setMatchToClear(item.match)}
          />
        )}
      />
      {matchToClear && (
        <ConfirmationSheet
          isDestructive
          title={t('workspace.clearStageTitle')}
          message={t('workspace.clearStageMessage', { title: matchToClear.title })}
          confirmLabel={t('workspace.clearStage')}
          onConfirm={() => {
            editSender.enqueueEdit(matchToClear.tenderId, { type: 'set_stage', stage: null });
            setMatchToClear(null);
          }}
          onCancel={() => setMatchToClear(null)}
        />
      )}
    </>
  );
}
