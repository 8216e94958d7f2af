import { waitFor } from '@testing-library/react-native';

import { chooseOption, openTab, pressButton, pressControl } from '../userActions';

import { waitForIdleNetwork } from './support/actions';
import { setCurrentTime } from './support/clock';
import { ROAD } from './support/fixtures';
import { network } from './support/network';
import { startSignedIn } from './support/scenarios';

const SYNCHRONIZATION_ROUTES = [
  'GET /account',
  'GET /changes',
  'GET /matches',
  'GET /matches/status',
  'GET /profile',
  'GET /workspace',
  'POST /plan/refresh',
];

const EDIT_ROUTES = ['GET /workspace', 'POST /workspace/edits'];

function listRequestedRoutes() {
  return network.requestedRoutes.map((route) => route.replace(/\d{4}-BZP-\d+/, 'ID')).sort();
}

async function expectRequests(action: () => Promise<void>, expectedRoutes: string[]) {
  await waitForIdleNetwork();
  network.requestedRoutes = [];
  await action();
  await waitFor(() =>
    expect(listRequestedRoutes()).toEqual(expect.arrayContaining(expectedRoutes)),
  );
  await waitForIdleNetwork();
  expect(listRequestedRoutes()).toEqual(expectedRoutes);
}

test('a cold start requests each resource once', async () => {
  const { phone } = await startSignedIn({ isStaged: true });

  await expectRequests(() => phone.relaunchApp(), SYNCHRONIZATION_ROUTES);
});

test('a return to the foreground requests each resource once', async () => {
  const { phone } = await startSignedIn({ isStaged: true });
  await phone.setForeground(false);

  await expectRequests(() => phone.setForeground(true), SYNCHRONIZATION_ROUTES);
});

test('opening and staging a tender minutes later does not download the matches again', async () => {
  await startSignedIn();
  await setCurrentTime('2027-05-10T12:10:00+02:00');

  await expectRequests(
    () => pressButton(ROAD.title),
    ['GET /tenders/ID', 'GET /tenders/ID/statistics', ...EDIT_ROUTES],
  );
  await expectRequests(
    () => chooseOption('Stage', 'Considering'),
    ['GET /changes', ...EDIT_ROUTES],
  );
});

test('a push registration that is off is not deleted again on foreground', async () => {
  const { phone } = await startSignedIn({ isStandard: true });
  await openTab('Settings');
  await pressControl('switch', 'Push alerts');
  await phone.setForeground(false);

  await expectRequests(() => phone.setForeground(true), SYNCHRONIZATION_ROUTES);
});
