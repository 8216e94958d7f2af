import { useState, type ReactNode } from 'react';

import { describeError } from '../../i18n/describeError';
import { useLocale } from '../../i18n/useLocale';
import { useDeleteAccount, usePlanQuery } from '../../queries/account';
import { Banner } from '../Banner';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { FieldError } from '../FieldError';
import { ActionRow } from '../ListRow';

export function DeleteAccountRow(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const plan = usePlanQuery().data;
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        kind="command"
        icon="trash-2"
        color="error"
        title={t('account.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.deleteConfirm')}
          isLoading={deletion.isPending}
          onConfirm={deletion.mutate}
          onCancel={() => setIsConfirming(false)}
        >
          {plan?.name === 'standard' && (
            <Banner icon="info" message={t('account.deleteKeepsSubscription')} />
          )}
          <FieldError message={deletion.error && describeError(locale, deletion.error)} />
        </ConfirmationSheet>
      )}
    </>
  );
}
