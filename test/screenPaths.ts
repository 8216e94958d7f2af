import type { StackParamList, TabParamList } from '../src/navigation/routes';

import { TENDER_TITLE } from './factories';
import { launchSignedIn, waitForRequests } from './screenFixtures';
import { openTab, pressButton } from './userActions';

type ScreenPath = [tab: keyof TabParamList, ...buttonNames: (string | RegExp)[]];

/** The tab and the buttons that lead to each screen of an account with a profile. */
export const SCREEN_PATHS = {
  Matches: ['Matches'],
  Changes: ['Matches', /^Changes/],
  Dismissed: ['Matches', /^Dismissed/],
  Tender: ['Matches', TENDER_TITLE],
  Lots: ['Matches', TENDER_TITLE, 'All lots in detail'],
  Explanation: ['Matches', TENDER_TITLE, 'Explain'],
  Checklist: ['Matches', TENDER_TITLE, 'Checklist'],
  Note: ['Matches', TENDER_TITLE, 'Notes'],
  Statistics: ['Matches', TENDER_TITLE, 'Statistics'],
  Workspace: ['Workspace'],
  Settings: ['Settings'],
  ProfileEdit: ['Settings', 'Company profile'],
  Threshold: ['Settings', 'Small-company threshold'],
  Account: ['Settings', 'Account'],
  Password: ['Settings', 'Account', /password$/],
} satisfies Partial<Record<keyof StackParamList | keyof TabParamList, ScreenPath>>;

export type SignedInScreen = keyof typeof SCREEN_PATHS;

export async function openScreen(screenName: SignedInScreen) {
  const [tab, ...buttonNames] = SCREEN_PATHS[screenName];
  await openTab(tab);
  for (const name of buttonNames) await pressButton(name);
  await waitForRequests();
}

export async function launchAtScreen(screenName: SignedInScreen) {
  await launchSignedIn();
  await openScreen(screenName);
}
