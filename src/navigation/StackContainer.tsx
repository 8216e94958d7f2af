import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo, type ReactNode } from 'react';

import { useAppRuntime } from '../runtime/contexts';
import { APP_LINK_PREFIX } from '../services/IncomingLinks';
import { colors } from '../theme';

import type { StackParamList } from './routes';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export interface LinkConfig {
  /** The screen below a linked one, so that "back" works after a cold start. */
  initialRouteName: keyof StackParamList;
  screens: PathConfigMap<StackParamList>;
}

/** A navigation container that follows deep links and notification taps. */
export function StackContainer({
  linkConfig,
  children,
}: {
  linkConfig: LinkConfig;
  children: ReactNode;
}): ReactNode {
  const { incomingLinks } = useAppRuntime();
  const linking = useMemo<LinkingOptions<StackParamList>>(
    () => ({
      // Expo Go has its own scheme, which `createURL` returns.
      prefixes: [APP_LINK_PREFIX, createURL('/')],
      config: linkConfig,
      getInitialURL: () => incomingLinks.takeLaunchUrl(),
      subscribe: (listener) => incomingLinks.subscribeToUrls(listener),
    }),
    [incomingLinks, linkConfig],
  );
  return (
    <NavigationContainer theme={THEME} linking={linking}>
      {children}
    </NavigationContainer>
  );
}
