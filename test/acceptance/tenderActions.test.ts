import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl, typeText } from '../userActions';

import {
  closeExplanation,
  listMatchTitles,
  openExplanation,
  setAirplaneMode,
  waitForIdleNetwork,
} from './support/actions';
import { PAVEMENT, ROAD } from './support/fixtures';
import { network } from './support/network';
import { startSignedIn } from './support/scenarios';
import { server } from './support/server';

describe('checklist', () => {
  const BID_SECURITY_ITEM = /bid security/i;

  test('ticks and own items count as progress on the Workspace row', async () => {
    await startSignedIn({ isStaged: true });
    await openExplanation(ROAD.title);
    const suggestedCount = (await screen.findAllByRole('checkbox')).length;

    await pressControl('checkbox', BID_SECURITY_ITEM);
    await typeText('Add your own item', 'Call the quarry');
    await pressButton('Add');
    await closeExplanation();
    await openTab('Workspace');

    expect(screen.getByText(`1 of ${suggestedCount + 1}`)).toBeOnTheScreen();
  });

  test('a tick made offline is sent after reconnecting', async () => {
    const { phone, otherPhone } = await startSignedIn();
    await openExplanation(ROAD.title);
    await setAirplaneMode(phone, true);

    await pressControl('checkbox', BID_SECURITY_ITEM);
    expect(screen.getByRole('checkbox', { name: BID_SECURITY_ITEM })).toBeChecked();

    await setAirplaneMode(phone, false);
    await waitForIdleNetwork();
    const entry = await otherPhone.getWorkspaceEntry(ROAD.title);
    expect(entry?.checklist.filter(({ isChecked }) => isChecked)).toMatchObject([
      { text: expect.stringMatching(BID_SECURITY_ITEM) },
    ]);
  });

  test('a tick survives the explanation that a correction regenerates', async () => {
    const { otherPhone, contract } = await startSignedIn();
    await openExplanation(ROAD.title);
    await pressControl('checkbox', BID_SECURITY_ITEM);
    await pressButton('Close');
    await server.moveDeadline(contract, '2027-05-25T10:00:00+02:00');
    await screen.findByText(/^Deadline moved/);

    await pressButton('Explain');

    expect(await screen.findByRole('checkbox', { name: BID_SECURITY_ITEM })).toBeChecked();
    expect((await otherPhone.getTender(ROAD.title)).explanation).not.toBeNull();
  });

  test('an explanation that arrives after a correction is not cached for the new notice', async () => {
    const { otherPhone, contract } = await startSignedIn();
    const { tenderId } = await otherPhone.getTender(ROAD.title);
    const deliverResponse = network.delayNextResponse(`POST /tenders/${tenderId}/explanation`);
    await pressButton(ROAD.title);
    await pressButton('Explain');
    await waitForIdleNetwork();
    await pressButton('Close');
    await server.moveDeadline(contract, '2027-05-25T10:00:00+02:00');
    await screen.findByText(/^Deadline moved/);

    deliverResponse();
    await waitForIdleNetwork();
    await pressButton('Explain');
    await screen.findByText('What to prepare');

    expect((await otherPhone.getTender(ROAD.title)).explanation).not.toBeNull();
  });
});

describe('not for me', () => {
  async function dismissMatch(title: string) {
    await pressButton(title);
    await pressButton('Not for me');
  }

  test('removes the match from the list, on every phone', async () => {
    const { otherPhone } = await startSignedIn({ contracts: [ROAD, PAVEMENT] });

    await dismissMatch(ROAD.title);
    await waitForIdleNetwork();

    expect(listMatchTitles()).toEqual([PAVEMENT.title]);
    expect(await otherPhone.getWorkspaceEntry(ROAD.title)).toMatchObject({ isDismissed: true });
  });

  test('undo returns the match', async () => {
    await startSignedIn();
    await dismissMatch(ROAD.title);

    await pressButton('Undo');
    await waitForIdleNetwork();

    expect(listMatchTitles()).toEqual([ROAD.title]);
  });

  test('a dismissed match can be found and restored, also offline', async () => {
    const { phone } = await startSignedIn();
    await setAirplaneMode(phone, true);
    await dismissMatch(ROAD.title);

    await pressButton('Dismissed (1)');
    await pressButton(`Restore: ${ROAD.title}`);
    await pressButton('Back');

    expect(listMatchTitles()).toEqual([ROAD.title]);
  });

  test('a match is marked as new until it is opened', async () => {
    await startSignedIn({ contracts: [ROAD, PAVEMENT] });

    await pressButton(ROAD.title);
    await pressButton('Back');

    expect(screen.getByLabelText(ROAD.title)).not.toHaveTextContent(/New/);
    expect(screen.getByLabelText(PAVEMENT.title)).toHaveTextContent(/New/);
  });
});

describe('share and links', () => {
  test('the share sheet gets the title, authority, deadline and notice address', async () => {
    const { phone, otherPhone } = await startSignedIn();
    const { noticeUrl } = await otherPhone.getTender(ROAD.title);
    await pressButton(ROAD.title);
    await screen.findByText('Open full notice');

    await pressButton('Share');

    expect(phone.linkOpener.sharedTexts).toEqual([
      `${ROAD.title}\nGmina Dębowa Góra\nOffer deadline: 20 May 2027, 10:00\n${noticeUrl}`,
    ]);
  });

  test("the procedure's own page opens", async () => {
    const procedureUrl = 'https://zamowienia.example/postepowania/42';
    const { phone } = await startSignedIn({ contracts: [{ ...ROAD, procedureUrl }] });

    await pressButton(ROAD.title);
    await pressControl('link', 'Documents and submission');

    expect(phone.linkOpener.openedUrls).toEqual([procedureUrl]);
  });

  test('an address that is not http or https gets no link', async () => {
    await startSignedIn({ contracts: [{ ...ROAD, procedureUrl: 'tel:+48221234567' }] });

    await pressButton(ROAD.title);
    await screen.findByText('Open full notice');

    expect(screen.queryByText('Documents and submission')).not.toBeOnTheScreen();
  });
});
