import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { PasswordField } from '../components/FormField';
import { OfflineBanner } from '../components/OfflineBanner';
import { ScrollScreen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import type { Account } from '../domain/api.generated';
import { passwordSchema } from '../domain/forms';
import { PASSWORD_MIN_LENGTH } from '../domain/inputLimits.generated';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { describeError } from '../i18n/describeError';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useAccountQuery, useChangePassword } from '../queries/account';
import { useRequestMagicLink } from '../queries/authentication';
import { useAppRuntime } from '../runtime/contexts';
import { hasErrorCode } from '../services/api/errors';

function needsCurrentPassword(
  { hasPassword, passwordResetAllowedUntil }: Account,
  now: number,
): boolean {
  return (
    hasPassword && (!passwordResetAllowedUntil || Date.parse(passwordResetAllowedUntil) <= now)
  );
}

function ForgottenPassword({ email }: { email: string }): ReactNode {
  const locale = useLocale();
  const magicLink = useRequestMagicLink();
  if (magicLink.isSuccess)
    return <Banner tone="success" icon="mail" message={locale.t('password.linkSent', { email })} />;
  return (
    <>
      <TextButton
        icon="mail"
        label={locale.t('password.forgotten')}
        onPress={() => magicLink.mutate(email)}
      />
      <FieldError message={magicLink.error && describeError(locale, magicLink.error)} />
    </>
  );
}

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { showToast } = useAppRuntime();
  const now = useCurrentTime();
  const account = useAccountQuery().data;
  const change = useChangePassword();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const errorMessage = change.error && describeError(locale, change.error);
  const isCurrentPasswordWrong = hasErrorCode(change.error, 'wrong_current_password');
  const isCurrentPasswordShown =
    isCurrentPasswordWrong || !account || needsCurrentPassword(account, now);
  const savePassword = handleSubmit(({ currentPassword, newPassword }) =>
    change.mutate(
      { currentPassword: currentPassword || null, newPassword },
      {
        onSuccess() {
          showToast({ message: t('password.saved') });
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <ScrollScreen
      gap="md"
      header={
        <ScreenHeader title={t(isCurrentPasswordShown ? 'password.change' : 'password.set')} />
      }
      footer={
        <>
          <FieldError message={isCurrentPasswordWrong ? null : errorMessage} />
          <Button label={t('common.save')} isLoading={change.isPending} onPress={savePassword} />
        </>
      }
    >
      <OfflineBanner />
      <AppText color="textSecondary">{t('password.description')}</AppText>
      {isCurrentPasswordShown && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          error={isCurrentPasswordWrong ? errorMessage : null}
          autoComplete="current-password"
        />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        label={t('password.new')}
        placeholder={t('password.placeholder', { minLength: PASSWORD_MIN_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={() => savePassword()}
      />
      {isCurrentPasswordShown && account && <ForgottenPassword email={account.email} />}
    </ScrollScreen>
  );
}
