import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Matches: undefined;
  Workspace: undefined;
  Settings: undefined;
};

type TenderParams = { tenderId: string };

export type StackParamList = {
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  MagicLinkSent: { email: string };
  MagicLink: { token?: string } | undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProfileSetup: undefined;
  ProfileEdit: undefined;
  Changes: undefined;
  Dismissed: undefined;
  Tender: TenderParams;
  Lots: TenderParams;
  Explanation: TenderParams;
  Checklist: TenderParams;
  Note: TenderParams;
  Statistics: TenderParams;
  Threshold: undefined;
  Account: undefined;
  Password: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
