import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AuthenticationScreen } from '../components/account/AuthenticationScreen';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { layout } from '../components/Stack';
import { describeError } from '../i18n/describeError';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useConsumeMagicLink } from '../queries/authentication';
import { useAuthentication } from '../runtime/contexts';
import { hasErrorCode } from '../services/api/errors';
import { colors } from '../theme';

const REFUSAL_CODES = ['magic_link_expired', 'magic_link_used', 'magic_link_invalid'] as const;

/** Opens from the link in the e-mail. A signed-in user confirms: it may be another account's. */
export function MagicLinkScreen({ route, navigation }: ScreenProps<'MagicLink'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const token = route.params?.token ?? '';
  const authentication = useAuthentication();
  const [signedInEmail] = useState(
    authentication.token ? authentication.account?.email : undefined,
  );
  const { mutate: consumeLink, error, isPending } = useConsumeMagicLink();

  useEffect(() => {
    if (!signedInEmail) consumeLink(token);
  }, [signedInEmail, consumeLink, token]);

  const refusalCode = REFUSAL_CODES.find((code) => hasErrorCode(error, code));
  if (refusalCode) {
    return (
      <AuthenticationScreen title={t(`magicLink.refusals.${refusalCode}.title`)}>
        <AppText color="textSecondary" style={layout.inset}>
          {t(`magicLink.refusals.${refusalCode}.message`)}
        </AppText>
        <Button
          label={t('magicLink.requestNew')}
          onPress={() => navigation.popTo(signedInEmail ? 'Password' : 'SignIn')}
        />
      </AuthenticationScreen>
    );
  }
  return (
    <AuthenticationScreen title={t('magicLink.title')}>
      {signedInEmail !== undefined && (
        <AppText color="textSecondary" style={layout.inset}>
          {t('magicLink.alreadySignedIn', { email: signedInEmail })}
        </AppText>
      )}
      <FieldError message={error && describeError(locale, error)} />
      {signedInEmail || error ? (
        <Button
          label={t('magicLink.useLink')}
          isLoading={isPending}
          onPress={() => consumeLink(token, { onSuccess: () => navigation.popToTop() })}
        />
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.textPrimary}
          aria-label={t('common.loading')}
        />
      )}
    </AuthenticationScreen>
  );
}
