import type { ReactNode } from 'react';

import { AuthenticationScreen } from '../components/account/AuthenticationScreen';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { DividedCard } from '../components/DividedList';
import { FieldError } from '../components/FieldError';
import { ListRow } from '../components/ListRow';
import { layout } from '../components/Stack';
import { describeError } from '../i18n/describeError';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useRequestMagicLink } from '../queries/authentication';

export function MagicLinkSentScreen({ route }: ScreenProps<'MagicLinkSent'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { email } = route.params;
  const magicLink = useRequestMagicLink();
  return (
    <AuthenticationScreen title={t('magicLink.sentTitle')}>
      <DividedCard>
        <ListRow
          icon="mail"
          iconColor="highlight"
          title={email}
          subtitle={t('magicLink.sentHint')}
        />
      </DividedCard>
      <AppText color="textSecondary" style={layout.inset}>
        {t('magicLink.sentMessage')}
      </AppText>
      <Button
        variant="outline"
        label={t('magicLink.resend')}
        isLoading={magicLink.isPending}
        onPress={() => magicLink.mutate(email)}
      />
      {magicLink.isSuccess && (
        <Banner tone="success" icon="check" message={t('magicLink.resent')} />
      )}
      <FieldError message={magicLink.error && describeError(locale, magicLink.error)} />
    </AuthenticationScreen>
  );
}
