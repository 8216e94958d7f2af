import type { ReactNode } from 'react';

import type { ChangeSummary, LotDetail } from '../../domain/api.generated';
import { describeLotResult, joinDetails } from '../../i18n/describeChange';
import { formatAmount } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { AppText } from '../AppText';
import { Circle, CIRCLE_MAX_FONT_SCALE } from '../Circle';
import { Column, layout, Row } from '../Stack';

export function LotSummary({
  lot,
  changes,
}: {
  lot: LotDetail;
  changes: ChangeSummary[];
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const result = changes
    .flatMap((change) => change.lotResults)
    .find(({ lotNumber }) => lotNumber === lot.number);
  return (
    <Row accessible style={layout.alignTop}>
      <Circle size={34} color="background">
        <AppText variant="labelStrong" maxFontSizeMultiplier={CIRCLE_MAX_FONT_SCALE}>
          {lot.number}
        </AppText>
      </Circle>
      <Column style={layout.fill}>
        <AppText variant="bodyStrong">{lot.title}</AppText>
        <AppText variant="label" color="textSecondary">
          {joinDetails([
            lot.valuePln === null
              ? t('matches.valueNotStated')
              : t('lots.netValue', { amount: formatAmount(locale, lot.valuePln) }),
            lot.bidSecurityPln !== null &&
              t('lots.bidSecurity', { amount: formatAmount(locale, lot.bidSecurityPln) }),
          ])}
        </AppText>
        {result && (
          <AppText variant="label" color={result.outcome === 'awarded' ? 'success' : 'highlight'}>
            {describeLotResult(locale, result)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
