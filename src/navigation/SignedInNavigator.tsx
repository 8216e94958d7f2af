import type { ReactNode } from 'react';

import { PasswordPrompt } from '../components/account/PasswordPrompt';
import { RejectedEditsSheet } from '../components/workspace/RejectedEditsSheet';
import { useProfileQuery } from '../queries/profile';
import { AccountLoadingScreen } from '../screens/AccountLoadingScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { ChangesScreen } from '../screens/ChangesScreen';
import { ChecklistScreen } from '../screens/ChecklistScreen';
import { DismissedScreen } from '../screens/DismissedScreen';
import { ExplanationScreen } from '../screens/ExplanationScreen';
import { LotsScreen } from '../screens/LotsScreen';
import { MagicLinkScreen } from '../screens/MagicLinkScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { PasswordScreen } from '../screens/PasswordScreen';
import { ProfileEditScreen } from '../screens/ProfileEditScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { StatisticsScreen } from '../screens/StatisticsScreen';
import { TenderScreen } from '../screens/TenderScreen';
import { ThresholdScreen } from '../screens/ThresholdScreen';

import { Stack } from './routes';
import { StackContainer, type LinkConfig } from './StackContainer';
import { TabNavigator } from './TabNavigator';

const LINK_CONFIG: LinkConfig = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Matches: 'matches' } },
    Tender: 'tenders/:tenderId',
    MagicLink: 'magic-link',
  },
};

export function SignedInNavigator(): ReactNode {
  const profileQuery = useProfileQuery();
  if (profileQuery.data === undefined) return <AccountLoadingScreen query={profileQuery} />;
  return (
    <StackContainer linkConfig={LINK_CONFIG}>
      <Stack.Navigator
        initialRouteName={profileQuery.data ? 'Tabs' : 'ProfileSetup'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
        <Stack.Screen name="Changes" component={ChangesScreen} />
        <Stack.Screen name="Dismissed" component={DismissedScreen} />
        <Stack.Screen
          name="Tender"
          component={TenderScreen}
          getId={({ params }) => params.tenderId}
        />
        <Stack.Screen name="Lots" component={LotsScreen} />
        <Stack.Screen
          name="Explanation"
          component={ExplanationScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Note" component={NoteScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="Threshold" component={ThresholdScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen
          name="MagicLink"
          component={MagicLinkScreen}
          getId={({ params }) => params?.token}
        />
      </Stack.Navigator>
      <PasswordPrompt />
      <RejectedEditsSheet />
    </StackContainer>
  );
}
