import type { ReactNode } from 'react';

import type { MatchStatus } from '../../domain/api.generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocale } from '../../i18n/useLocale';
import { useRequestMatchCheck } from '../../queries/matches';
import { Banner } from '../Banner';

/** Says that a check of the open tenders is running, or offers one after an upgrade. */
export function CheckBanner({ status }: { status: MatchStatus }): ReactNode {
  const { t } = useLocale();
  const showError = useErrorToast();
  const check = useRequestMatchCheck();
  if (status.isChecking || check.isPending)
    return <Banner icon="loader" message={t('matches.checking')} />;
  if (!status.isRecheckOffered) return null;
  return (
    <Banner
      tone="success"
      icon="unlock"
      message={t('matches.recheckOffer')}
      action={{
        label: t('matches.recheck'),
        onPress: () => check.mutate(undefined, { onError: showError }),
      }}
    />
  );
}
