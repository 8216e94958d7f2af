import type { ReactNode } from 'react';

import type { Plan } from '../../domain/api.generated';
import { formatWarsawDate } from '../../i18n/formatDates';
import type { Locale } from '../../i18n/locale';
import { useLocale } from '../../i18n/useLocale';
import { GradientCard } from '../GradientCard';

function describePlan(locale: Locale, { dailyMatchLimit, status, currentPeriodEnd }: Plan): string {
  if (dailyMatchLimit !== null) return locale.t('plan.dailyLimit', { count: dailyMatchLimit });
  if (!currentPeriodEnd) return locale.t('plan.unlimited');
  return locale.t(`plan.periodEnd.${status}`, {
    date: formatWarsawDate(locale, currentPeriodEnd, 'full'),
  });
}

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const locale = useLocale();
  return (
    <GradientCard
      label={locale.t('plan.label')}
      figure={locale.t(`plan.names.${plan.name}`)}
      caption={describePlan(locale, plan)}
    />
  );
}
