import type { ReactNode } from 'react';

import { useAuthentication } from '../runtime/contexts';
import { CredentialsScreen } from '../screens/CredentialsScreen';
import { MagicLinkScreen } from '../screens/MagicLinkScreen';
import { MagicLinkSentScreen } from '../screens/MagicLinkSentScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

import { Stack } from './routes';
import { StackContainer, type LinkConfig } from './StackContainer';

const LINK_CONFIG: LinkConfig = {
  initialRouteName: 'Welcome',
  screens: { MagicLink: 'magic-link' },
};

export function SignedOutNavigator(): ReactNode {
  const hasExpiredSession = useAuthentication().account !== null;
  return (
    <StackContainer linkConfig={LINK_CONFIG}>
      <Stack.Navigator
        initialRouteName={hasExpiredSession ? 'SignIn' : 'Welcome'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={CredentialsScreen} />
        <Stack.Screen name="SignUp" component={CredentialsScreen} />
        <Stack.Screen name="MagicLinkSent" component={MagicLinkSentScreen} />
        <Stack.Screen
          name="MagicLink"
          component={MagicLinkScreen}
          getId={({ params }) => params?.token}
        />
      </Stack.Navigator>
    </StackContainer>
  );
}
