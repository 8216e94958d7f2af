import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Statistics, TenderDetail } from '../../domain/api.generated';
import { collapseWhitespace, isWebUrl } from '../../domain/text';
import { getChecklistProgress } from '../../domain/workspace';
import { useErrorToast } from '../../hooks/useErrorToast';
import { formatAmount } from '../../i18n/formatNumbers';
import type { Locale } from '../../i18n/locale';
import { useLocale } from '../../i18n/useLocale';
import { useStatisticsQuery } from '../../queries/tenders';
import { useWorkspaceEntry } from '../../queries/workspace';
import { useAppRuntime } from '../../runtime/contexts';
import { DividedCard } from '../DividedList';
import { ActionRow } from '../ListRow';

function describeStatistics(locale: Locale, statistics: Statistics | undefined): string {
  if (!statistics?.summary) return locale.t('statistics.linkHint');
  const amount = formatAmount(locale, Math.round(statistics.summary.medianPricePln));
  return locale.t('statistics.linkMedian', { amount });
}

/** `detail` is undefined while it loads, and offline when it is not cached. */
export function TenderLinks({
  tenderId,
  detail,
}: {
  tenderId: string;
  detail: TenderDetail | undefined;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { linkOpener } = useAppRuntime().services;
  const showError = useErrorToast();
  const { note, checklist } = useWorkspaceEntry(tenderId);
  const statistics = useStatisticsQuery(tenderId).data;
  const webPages = [
    { name: 'notice', icon: 'file-text', url: detail?.noticeUrl ?? '' },
    { name: 'procedure', icon: 'folder', url: detail?.procedureUrl ?? '' },
  ] as const;

  return (
    <DividedCard>
      <ActionRow
        icon="edit-3"
        title={t('note.title')}
        subtitle={collapseWhitespace(note) || t('note.linkHint')}
        subtitleLineCount={1}
        onPress={() => navigation.navigate('Note', { tenderId })}
      />
      <ActionRow
        icon="check-square"
        title={t('checklist.title')}
        subtitle={
          checklist.length > 0
            ? t('checklist.progress', getChecklistProgress(checklist))
            : t('checklist.linkHint')
        }
        onPress={() => navigation.navigate('Checklist', { tenderId })}
      />
      <ActionRow
        icon="bar-chart-2"
        title={t('statistics.link')}
        subtitle={describeStatistics(locale, statistics)}
        onPress={() => navigation.navigate('Statistics', { tenderId })}
      />
      {webPages
        .filter(({ url }) => isWebUrl(url))
        .map(({ name, icon, url }) => (
          <ActionRow
            key={name}
            kind="link"
            icon={icon}
            title={t(`tender.webPages.${name}.title`)}
            subtitle={t(`tender.webPages.${name}.hint`)}
            onPress={() => linkOpener.openWebPage(url).catch(showError)}
          />
        ))}
    </DividedCard>
  );
}
