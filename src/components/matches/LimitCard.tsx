import type { ReactNode } from 'react';

import type { MatchStatus } from '../../domain/api.generated';
import { useLocale } from '../../i18n/useLocale';
import { usePlanQuery } from '../../queries/account';
import { sizes } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Circle } from '../Circle';
import { Icon } from '../Icon';
import { Column, layout, Row } from '../Stack';

export function LimitCard({ status }: { status: MatchStatus }): ReactNode {
  const { t } = useLocale();
  const isStandardAvailable = usePlanQuery().data?.isStandardAvailable ?? true;
  return (
    <Card isRaised>
      <Row gap="md" style={layout.alignTop}>
        <Circle size={sizes.touchTarget} color="background">
          <Icon name="lock" size={18} color="highlight" />
        </Circle>
        <Column gap="xxs" style={layout.fill}>
          <AppText variant="subtitle">
            {status.hiddenCount > 0
              ? t('matches.hiddenToday', { count: status.hiddenCount })
              : t('matches.limitReached')}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t('matches.limitExplanation', { limit: status.dailyLimit })}{' '}
            {t(isStandardAvailable ? 'plan.managedOnWebsite' : 'plan.standardUnavailable')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
