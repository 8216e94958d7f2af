import { useState, type ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { useAppRuntime, useEditQueue } from '../../runtime/contexts';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { ActionRow } from '../ListRow';

export function SignOutRow(): ReactNode {
  const { t } = useLocale();
  const { sessionManager } = useAppRuntime();
  const { pendingEdits } = useEditQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        kind="command"
        icon="log-out"
        title={t('settings.signOut')}
        onPress={() =>
          pendingEdits.length > 0 ? setIsConfirming(true) : sessionManager.endSession()
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('settings.unsentEditsTitle')}
          message={t('settings.unsentEditsMessage')}
          confirmLabel={t('settings.signOutAnyway')}
          onConfirm={() => sessionManager.endSession()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
