import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TenderDetail } from '../../domain/api.generated';
import { variesByLot } from '../../domain/lots';
import { formatPeriod, formatWarsawDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { DividedList } from '../DividedList';
import { layout } from '../Stack';

import { FactRow } from './FactRow';

export function TenderFacts({ tender }: { tender: TenderDetail }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <View style={layout.inset}>
      <DividedList>
        <FactRow
          label={t('tender.procedure')}
          value={t(`tender.procedureTypes.${tender.procedureType}`)}
        />
        <FactRow
          label={t('tender.published')}
          value={formatWarsawDate(locale, tender.publishedAt, 'full')}
        />
        <FactRow
          label={t('tender.duration')}
          value={
            variesByLot(tender.lots, 'duration')
              ? t('tender.variesByLot')
              : formatPeriod(locale, tender.duration)
          }
        />
        {tender.offerValidity && (
          <FactRow
            label={t('tender.offerValidity')}
            value={formatPeriod(locale, tender.offerValidity)}
          />
        )}
        <FactRow
          label={t('tender.performanceBond')}
          value={t(tender.performanceBondRequired ? 'tender.required' : 'tender.notRequired')}
        />
        <FactRow label={t('tender.noticeNumber')} value={tender.noticeNumber} />
      </DividedList>
    </View>
  );
}
