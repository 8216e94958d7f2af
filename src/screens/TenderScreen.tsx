import type { ReactNode } from 'react';

import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { CHANGE_APPEARANCES } from '../components/changes/changeAppearances';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { PermissionBanner } from '../components/PermissionBanner';
import { QueryContent } from '../components/QueryContent';
import { ScrollScreen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { CriteriaChart } from '../components/tender/CriteriaChart';
import { KeyDatesCard } from '../components/tender/KeyDatesCard';
import { TenderActions } from '../components/tender/TenderActions';
import { TenderFacts } from '../components/tender/TenderFacts';
import { DismissButton, ShareButton } from '../components/tender/TenderHeaderButtons';
import { TenderLinks } from '../components/tender/TenderLinks';
import { TenderSummary } from '../components/tender/TenderSummary';
import { TenderTerms } from '../components/tender/TenderTerms';
import { useReadMarks } from '../components/tender/useReadMarks';
import { variesByLot } from '../domain/lots';
import { isOfferPending } from '../domain/reminders';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useScrollThreshold } from '../hooks/useScrollThreshold';
import { describeChange } from '../i18n/describeChange';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useMatchSummary, useTenderQuery } from '../queries/tenders';
import { useWorkspaceEntry } from '../queries/workspace';

const HEADER_TITLE_SCROLL_OFFSET = 56;

export function TenderScreen({ route }: ScreenProps<'Tender'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { tenderId } = route.params;
  const now = useCurrentTime();
  const match = useMatchSummary(tenderId);
  const detailQuery = useTenderQuery(tenderId);
  const detail = detailQuery.data;
  const entry = useWorkspaceEntry(tenderId);
  const refreshControl = useRefreshControl();
  const [isScrolled, handleScroll] = useScrollThreshold(HEADER_TITLE_SCROLL_OFFSET);
  useReadMarks(tenderId);

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      onScroll={handleScroll}
      header={
        <ScreenHeader isTitleCompact title={isScrolled ? match?.title : undefined}>
          {match && <ShareButton match={match} noticeUrl={detail?.noticeUrl} />}
          {match && !isScrolled && <DismissButton tenderId={tenderId} />}
        </ScreenHeader>
      }
      footer={match && <TenderActions tenderId={tenderId} />}
    >
      <AccountOfflineBanner />
      {match && entry.remindersEnabled && isOfferPending({ match, entry }, now) && (
        <PermissionBanner />
      )}
      {match && <TenderSummary match={match} authorityCity={detail?.authorityCity} />}
      <QueryContent query={detailQuery} skeletonHeights={[140, 120]}>
        {(tender) => (
          <>
            {tender.changes.map((change) => (
              <Banner
                key={change.id}
                {...CHANGE_APPEARANCES[change.kind]}
                message={describeChange(locale, change)}
              />
            ))}
            <TenderFacts tender={tender} />
            <Card
              title={t('tender.criteria')}
              caption={variesByLot(tender.lots, 'criteria') ? t('tender.firstLotOnly') : undefined}
            >
              <CriteriaChart criteria={tender.criteria} />
            </Card>
          </>
        )}
      </QueryContent>
      {match && <KeyDatesCard match={match} />}
      {match && <TenderLinks tenderId={tenderId} detail={detail} />}
      {detail && <TenderTerms tender={detail} />}
    </ScrollScreen>
  );
}
