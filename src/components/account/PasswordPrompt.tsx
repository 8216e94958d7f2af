import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { useAppRuntime, useStatus } from '../../runtime/contexts';
import { ConfirmationSheet } from '../ConfirmationSheet';

/** Offers to set a password after a magic link, which is the way back from a forgotten one. */
export function PasswordPrompt(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { status } = useAppRuntime();
  const prompt = useStatus('passwordPrompt');
  if (!prompt) return null;

  function closePrompt(): void {
    status.setState({ passwordPrompt: null });
  }

  return (
    <ConfirmationSheet
      title={t(`password.${prompt}.title`)}
      message={t(`password.${prompt}.message`)}
      confirmLabel={t('password.setNew')}
      cancelLabel={t('common.notNow')}
      onCancel={closePrompt}
      onConfirm={() => {
        closePrompt();
        navigation.navigate('Password');
      }}
    />
  );
}
