import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { WelcomeIllustration } from '../components/account/WelcomeIllustration';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Gradient } from '../components/Gradient';
import { Logo } from '../components/Logo';
import { OfflineBanner } from '../components/OfflineBanner';
import { ScrollScreen } from '../components/Screen';
import { Column, layout } from '../components/Stack';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';

const COMPACT_MAX_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useLocale();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale <= COMPACT_MAX_HEIGHT;
  return (
    <ScrollScreen background={<Gradient shape="welcome" />} gap={isCompact ? 'md' : 'lg'}>
      <WelcomeIllustration isCompact={isCompact} />
      <Column gap="sm">
        <Logo />
        <AppText variant={isCompact ? 'title' : 'heading'} role="heading" style={layout.inset}>
          {t('welcome.headline')}
        </AppText>
        <AppText color="textSecondary" style={layout.inset}>
          {t('welcome.description')}
        </AppText>
      </Column>
      <Column gap="sm">
        <OfflineBanner />
        <Button
          label={t('authentication.signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="outline"
          label={t('welcome.existingAccount')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </ScrollScreen>
  );
}
