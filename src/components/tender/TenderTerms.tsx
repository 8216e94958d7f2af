import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TenderDetail } from '../../domain/api.generated';
import { useLocale } from '../../i18n/useLocale';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

import { CpvList } from './CpvList';
import { ExpandableCard, NoticeTextCard } from './ExpandableCard';
import { LotSummary } from './LotSummary';

const PREVIEW_ITEM_COUNT = 3;

/** The lots, the notice's own description and conditions, and the CPV codes. */
export function TenderTerms({ tender }: { tender: TenderDetail }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { tenderId, lots, cpvCodes } = tender;
  return (
    <>
      <Card
        title={t('lots.title')}
        caption={lots.length > 0 ? t('units.lots', { count: lots.length }) : undefined}
      >
        {lots.slice(0, PREVIEW_ITEM_COUNT).map((lot) => (
          <LotSummary key={lot.number} lot={lot} changes={tender.changes} />
        ))}
        {lots.length > 0 ? (
          <Button
            variant="outline"
            label={t('lots.showAll')}
            onPress={() => navigation.navigate('Lots', { tenderId })}
          />
        ) : (
          <AppText color="textSecondary">{t('lots.none')}</AppText>
        )}
      </Card>
      <NoticeTextCard title={t('tender.scope')} text={tender.scope} />
      <NoticeTextCard title={t('tender.conditions')} text={tender.participationConditions} />
      <ExpandableCard title={t('cpv.title')} isExpandable={cpvCodes.length > PREVIEW_ITEM_COUNT}>
        {(isComplete) => (
          <CpvList entries={isComplete ? cpvCodes : cpvCodes.slice(0, PREVIEW_ITEM_COUNT)} />
        )}
      </ExpandableCard>
    </>
  );
}
