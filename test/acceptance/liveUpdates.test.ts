import { screen } from '@testing-library/react-native';

import { openTab } from '../userActions';

import { openNote } from './support/actions';
import { EMAIL, NOTE, PAVEMENT, ROAD, ROAD_PROFILE } from './support/fixtures';
import { network } from './support/network';
import { startSignedIn } from './support/scenarios';
import { server } from './support/server';

test('new matches appear while the list is open', async () => {
  await startSignedIn();

  await server.publishContract(PAVEMENT);

  expect(await screen.findByText(PAVEMENT.title)).toBeOnTheScreen();
});

test('a plan change appears in Settings', async () => {
  await startSignedIn();
  await openTab('Settings');

  await server.setPlan(EMAIL, 'standard');

  expect(await screen.findByText('Renews on 9 June 2027')).toBeOnTheScreen();
});

test('a note from another phone appears in the open editor', async () => {
  const { otherPhone } = await startSignedIn();
  await openNote(ROAD.title);

  await otherPhone.editTender(ROAD.title, { type: 'set_note', note: NOTE });

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('a change made while the WebSocket was disconnected appears after it reconnects', async () => {
  const { otherPhone } = await startSignedIn();
  network.setConnected(false);
  await otherPhone.saveProfile({ ...ROAD_PROFILE, name: 'Drobex i Syn' });

  network.setConnected(true);

  expect(await screen.findByText('Drobex i Syn')).toBeOnTheScreen();
});

test('a network that blocks WebSockets still gets new matches on foreground', async () => {
  network.areWebSocketsBlocked = true;
  const { phone } = await startSignedIn();
  await phone.setForeground(false);
  await server.publishContract(PAVEMENT);

  await phone.setForeground(true);

  expect(await screen.findByText(PAVEMENT.title)).toBeOnTheScreen();
});
