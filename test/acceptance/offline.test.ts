import { screen } from '@testing-library/react-native';

import { chooseOption, openTab, pressButton, pullToRefresh } from '../userActions';

import {
  listMatchTitles,
  openExplanation,
  openNote,
  setAirplaneMode,
  submitSignInForm,
  waitForIdleNetwork,
  writeNote,
} from './support/actions';
import { expireTokens, setCurrentTime } from './support/clock';
import { NOTE, ROAD } from './support/fixtures';
import { network } from './support/network';
import { startSignedIn } from './support/scenarios';
import { server } from './support/server';

describe('cached data', () => {
  test('a start without a connection shows the matches and when they were last updated', async () => {
    const { phone } = await startSignedIn();
    await setCurrentTime('2027-05-10T15:30:00+02:00');
    await writeNote(ROAD.title, NOTE);
    await setAirplaneMode(phone, true);
    await setCurrentTime('2027-05-11T08:00:00+02:00');

    await phone.relaunchApp();

    expect(
      await screen.findByText('No connection. Last updated yesterday, 12:00'),
    ).toBeOnTheScreen();
    expect(listMatchTitles()).toEqual([ROAD.title]);
  });

  test('an opened detail and its explanation are available after an offline restart', async () => {
    const { phone, otherPhone } = await startSignedIn();
    await openExplanation(ROAD.title);
    const { explanation, noticeNumber } = await otherPhone.getTender(ROAD.title);
    await setAirplaneMode(phone, true);
    await phone.relaunchApp();

    await pressButton(ROAD.title);
    expect(screen.getByText(noticeNumber)).toBeOnTheScreen();

    await pressButton('Explain');
    expect(screen.getByText(explanation!.scope)).toBeOnTheScreen();
  });

  test('the cached detail of a staged tender receives a result without being opened', async () => {
    const { phone, contract } = await startSignedIn({ isStaged: true });
    await server.publishResult(contract, { winnerName: 'Trakt-Bud' });
    await screen.findByLabelText('Changes, unread: 1');
    await setAirplaneMode(phone, true);
    await phone.relaunchApp();

    await pressButton(ROAD.title);

    expect(screen.getByText(/^Awarded.*Trakt-Bud/)).toBeOnTheScreen();
  });

  test('the banner stays while the phone is connected and the server is unreachable', async () => {
    const { phone } = await startSignedIn();
    network.setConnected(false);
    await pullToRefresh();
    await screen.findByText(/^No connection/);

    await phone.setConnectivity(true);

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  test('an archived match is cached once it has a stage', async () => {
    const { phone } = await startSignedIn();
    await setCurrentTime('2027-07-01T12:00:00+02:00');
    await pullToRefresh();
    await pressButton('Show older matches');
    await pressButton(ROAD.title);
    await chooseOption('Stage', 'Submitted');
    await setAirplaneMode(phone, true);

    await phone.relaunchApp();
    await openTab('Workspace');

    expect(screen.getByText(ROAD.title)).toBeOnTheScreen();
  });
});

describe('queued edits', () => {
  test('a note edited offline survives a restart and is sent after reconnecting', async () => {
    const { phone, otherPhone } = await startSignedIn();
    await setAirplaneMode(phone, true);
    await writeNote(ROAD.title, NOTE);

    await phone.relaunchApp();
    await openNote(ROAD.title);
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(NOTE);

    await setAirplaneMode(phone, false);
    await screen.findByText('Saved');
    expect(await otherPhone.getWorkspaceEntry(ROAD.title)).toMatchObject({ note: NOTE });
  });

  test('edits outlast an expired token and are sent after the next sign-in', async () => {
    const { phone } = await startSignedIn();
    await setAirplaneMode(phone, true);
    await writeNote(ROAD.title, NOTE);
    await expireTokens();

    await setAirplaneMode(phone, false);
    await screen.findByText(/^Your session has ended/);
    await submitSignInForm();
    await openNote(ROAD.title);

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(NOTE);
    expect(await server.countAccountRows()).toMatchObject({ workspace_entries: 1 });
  });
});

describe('two phones editing one tender', () => {
  test('edits of different fields are both kept', async () => {
    const { phone, otherPhone } = await startSignedIn();
    await setAirplaneMode(phone, true);
    await writeNote(ROAD.title, NOTE);
    await otherPhone.editTender(ROAD.title, { type: 'set_stage', stage: 'preparing' });

    await setAirplaneMode(phone, false);

    expect(await screen.findByText('Preparing')).toBeOnTheScreen();
    expect(await otherPhone.getWorkspaceEntry(ROAD.title)).toMatchObject({
      note: NOTE,
      stage: 'preparing',
    });
  });

  test('the later edit of a field wins, although the earlier one is sent last', async () => {
    const { phone, otherPhone } = await startSignedIn();
    await setAirplaneMode(phone, true);
    await writeNote(ROAD.title, 'Earlier note');
    await setCurrentTime('2027-05-10T12:05:00+02:00');
    await otherPhone.editTender(ROAD.title, { type: 'set_note', note: 'Later note' });

    await setAirplaneMode(phone, false);
    await openNote(ROAD.title);

    expect(await screen.findByDisplayValue('Later note')).toBeOnTheScreen();
  });

  test('a late reply to an edit does not undo a newer edit from the other phone', async () => {
    const { otherPhone } = await startSignedIn();
    await pressButton(ROAD.title);
    await waitForIdleNetwork();
    const deliverResponse = network.delayNextResponse('POST /workspace/edits');
    await chooseOption('Stage', 'Considering');
    await waitForIdleNetwork();
    await otherPhone.editTender(ROAD.title, { type: 'set_note', note: NOTE });
    await waitForIdleNetwork();

    deliverResponse();
    await waitForIdleNetwork();

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });
});
