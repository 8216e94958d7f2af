import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AuthenticationScreen } from '../components/account/AuthenticationScreen';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { FormField, PasswordField } from '../components/FormField';
import { Column } from '../components/Stack';
import { Touchable } from '../components/Touchable';
import { signInSchema, signUpSchema } from '../domain/forms';
import { PASSWORD_MIN_LENGTH } from '../domain/inputLimits.generated';
import { describeError } from '../i18n/describeError';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useAuthenticate, useRequestMagicLink } from '../queries/authentication';
import { useAuthentication } from '../runtime/contexts';
import { hasErrorCode } from '../services/api/errors';
import { spacing } from '../theme';

const VARIANTS = {
  SignIn: {
    mode: 'signIn',
    schema: signInSchema,
    autoComplete: 'current-password',
    otherRoute: 'SignUp',
  },
  SignUp: {
    mode: 'signUp',
    schema: signUpSchema,
    autoComplete: 'new-password',
    otherRoute: 'SignIn',
  },
} as const;

/** The sign-in and the sign-up form. */
export function CredentialsScreen({
  route,
  navigation,
}: ScreenProps<'SignIn' | 'SignUp'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { mode, schema, autoComplete, otherRoute } = VARIANTS[route.name];
  const expiredAccount = useAuthentication().account;
  const authentication = useAuthenticate(mode);
  const magicLink = useRequestMagicLink();
  const { control, handleSubmit, getValues, setFocus, trigger } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: route.params?.email ?? expiredAccount?.email ?? '', password: '' },
  });

  const submitForm = handleSubmit((credentials) => authentication.mutate(credentials));
  const errorMessage = authentication.error && describeError(locale, authentication.error);
  const isEmailError = hasErrorCode(
    authentication.error,
    'invalid_email',
    'email_already_registered',
  );
  const isPasswordError = hasErrorCode(authentication.error, 'wrong_credentials');

  async function requestMagicLink(): Promise<void> {
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const email = schema.shape.email.parse(getValues('email'));
    magicLink.mutate(email, { onSuccess: () => navigation.navigate('MagicLinkSent', { email }) });
  }

  return (
    <AuthenticationScreen title={t(`authentication.${mode}.title`)}>
      {expiredAccount && authentication.isIdle && (
        <Banner icon="clock" message={t('authentication.sessionExpired')} />
      )}
      <FormField
        control={control}
        name="email"
        label={t('authentication.email')}
        error={isEmailError ? errorMessage : null}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('authentication.password')}
        placeholder={
          mode === 'signUp'
            ? t('password.placeholder', { minLength: PASSWORD_MIN_LENGTH })
            : undefined
        }
        error={isPasswordError ? errorMessage : null}
        autoComplete={autoComplete}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Column gap="sm" style={styles.actions}>
        <FieldError message={isEmailError || isPasswordError ? null : errorMessage} />
        <Button
          label={t(`authentication.${mode}.title`)}
          isLoading={authentication.isPending}
          onPress={submitForm}
        />
        <Button
          variant="outline"
          icon="mail"
          label={t('magicLink.request')}
          isLoading={magicLink.isPending}
          onPress={requestMagicLink}
        />
        <FieldError message={magicLink.error && describeError(locale, magicLink.error)} />
        {mode === 'signIn' && (
          <AppText variant="label" color="textSecondary" isCentered>
            {t('authentication.forgottenPassword')}
          </AppText>
        )}
        <Touchable
          role="link"
          label={t(`authentication.${mode}.otherAction`)}
          onPress={() => navigation.replace(otherRoute, { email: getValues('email') })}
        >
          <AppText color="textSecondary" isCentered>
            {t(`authentication.${mode}.otherQuestion`)}{' '}
            <AppText variant="bodyStrong">{t(`authentication.${mode}.otherAction`)}</AppText>
          </AppText>
        </Touchable>
      </Column>
    </AuthenticationScreen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.sm },
});
