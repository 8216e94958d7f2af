import { readdirSync } from 'node:fs';

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import {
  buildChange,
  buildEntry,
  buildLot,
  buildMatch,
  buildProfile,
  buildTender,
  ROAD_CPV,
} from '../../test/factories';
import { api, launchSignedIn, phone, waitForRequests } from '../../test/screenFixtures';
import { launchAtScreen, SCREEN_PATHS, type SignedInScreen } from '../../test/screenPaths';
import { openTab, pressButton, typeText } from '../../test/userActions';

const VISITS: Record<string, () => Promise<void>> = {
  ...Object.fromEntries(
    Object.keys(SCREEN_PATHS).map((name) => [name, () => launchAtScreen(name as SignedInScreen)]),
  ),
  Welcome: () => phone.launchApp(),
  Credentials: async () => {
    await phone.launchApp();
    await pressButton('Create account');
  },
  MagicLinkSent: async () => {
    await phone.launchApp();
    await pressButton('Create account');
    await typeText('E-mail', 'biuro@example.com');
    await pressButton('Send a sign-in link');
  },
  MagicLink: () => launchSignedIn({ url: 'namiar://magic-link?token=link-token' }),
  AccountLoading: async () => {
    api.failOperation('get_profile');
    await launchSignedIn();
  },
  ProfileSetup: async () => {
    api.profile = null;
    await launchSignedIn();
  },
  'the calendar': async () => {
    await launchAtScreen('Workspace');
    await openTab('Calendar');
  },
  'the CPV search': async () => {
    await launchAtScreen('ProfileEdit');
    await pressButton('Find a code');
  },
  'a confirmation sheet': async () => {
    await launchAtScreen('Settings');
    await pressButton('Delete account');
  },
};

/** Finds controls by their touch handlers, so that one without a role is also found. */
function listControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' && Boolean(props.onClick ?? props.onPress ?? props.onChangeText),
  )
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(({ props }) => ({
      // A text input has its role from the platform.
      role: props.role ?? props.accessibilityRole ?? (props.onChangeText && 'textbox'),
      label: props['aria-label'] ?? props.accessibilityLabel,
      state: props.accessibilityState?.checked ?? props.accessibilityState?.selected,
    }));
}

beforeEach(() => {
  const checklist = [{ key: 'visit', text: 'Site visit', isChecked: false, isCustom: true }];
  api.profile = buildProfile({ cpvCodes: [ROAD_CPV] });
  api.tenders = [
    buildTender({ lots: [buildLot(1)], changes: [buildChange()], scope: 'Roboty. '.repeat(40) }),
    buildMatch({ tenderId: 'dismissed', title: 'Remont mostu' }),
  ];
  api.entries = [
    buildEntry({ note: 'Call Anna', checklist }),
    buildEntry({ tenderId: 'dismissed', stage: null, isDismissed: true }),
  ];
});

test('every screen has a visit', () => {
  const screenNames = readdirSync(__dirname).flatMap(
    (file) => /^(\w+)Screen\.tsx$/.exec(file)?.[1] ?? [],
  );

  expect(Object.keys(VISITS)).toEqual(expect.arrayContaining(screenNames));
});

test.each(Object.entries(VISITS))(
  'every control of %s has a role, a label and its state',
  async (_name, visitScreen) => {
    await visitScreen();
    await waitForRequests();

    const controls = listControls();
    const incompleteControls = controls.filter(
      ({ role, label, state }) =>
        !role || !label || (['checkbox', 'switch', 'tab'].includes(role) && state === undefined),
    );
    expect(controls).not.toEqual([]);
    expect(incompleteControls).toEqual([]);
  },
);
