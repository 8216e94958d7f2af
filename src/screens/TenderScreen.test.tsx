import { screen } from '@testing-library/react-native';

import {
  buildBidSecurity,
  buildEntry,
  buildLot,
  buildStatistics,
  buildTender,
  TENDER_ID,
} from '../../test/factories';
import {
  advanceTime,
  api,
  launchSignedIn,
  setOnline,
  waitForRequests,
} from '../../test/screenFixtures';
import { launchAtScreen, openScreen } from '../../test/screenPaths';
import { pressButton, typeText } from '../../test/userActions';

describe('detail', () => {
  test.each([
    ['Not required', { ...buildBidSecurity(null), state: 'not_required' as const }],
    ['Required, amount not stated', buildBidSecurity(null)],
    ['from 2,500 zł', buildBidSecurity(2500, 'every_lot')],
  ])('shows a bid security as %j', async (expected, bidSecurity) => {
    api.tenders = [buildTender({ bidSecurity, performanceBondRequired: true })];

    await launchAtScreen('Tender');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("does not repeat a city that ends the authority's name", async () => {
    api.tenders = [buildTender({ authorityName: 'GMINA BRZEZIE', authorityCity: 'Brzezie' })];

    await launchAtScreen('Tender');

    expect(screen.getByText('GMINA BRZEZIE')).toBeOnTheScreen();
  });

  test('offers no link to a procedure address that is not a web page', async () => {
    api.tenders = [buildTender({ procedureUrl: 'mailto:przetargi@example.com' })];

    await launchAtScreen('Tender');

    expect(screen.getByRole('link')).toHaveAccessibleName('Open full notice');
  });

  test('shows the summary of an uncached tender offline', async () => {
    await launchSignedIn();
    await setOnline(false);

    await openScreen('Tender');

    expect(screen.getByText('Fri, 22 January, 10:00')).toBeOnTheScreen();
    expect(screen.getByText(/Cannot reach the server/)).toBeOnTheScreen();
  });

  test('explains a link to a tender that is not a match', async () => {
    api.tenders = [];
    api.failOperation('get_tender', { status: 404, code: 'not_found' });

    await launchSignedIn({ url: `namiar://tenders/${TENDER_ID}` });

    expect(await screen.findByText('This tender is not among your matches.')).toBeOnTheScreen();
  });
});

test('the list of 84 lots is virtualised', async () => {
  api.tenders = [
    buildTender({ lots: Array.from({ length: 84 }, (_, index) => buildLot(index + 1)) }),
  ];

  await launchAtScreen('Lots');

  expect(screen.getAllByText(/^Odcinek/)).toHaveLength(10);
});

test('statistics without a summary lead back to the tender', async () => {
  api.handlers.get_statistics = () => buildStatistics({ procedureCount: 2, summary: null });
  await launchAtScreen('Statistics');

  await pressButton('Back to the tender');

  expect(screen.getByText('Key dates')).toBeOnTheScreen();
});

test('restoring the last dismissed tender shows the empty state', async () => {
  api.entries = [buildEntry({ stage: null, isDismissed: true })];
  await launchAtScreen('Dismissed');

  await pressButton(/^Restore/);

  expect(screen.getByText('You have no dismissed tenders')).toBeOnTheScreen();
});

describe('explanation', () => {
  test('shows a skeleton until its request times out', async () => {
    api.suspendOperation('explain_tender');
    await launchAtScreen('Explanation');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await advanceTime(25_000);

    expect(screen.getByText('Explanation unavailable, try again')).toBeOnTheScreen();
  });

  test('recovers from an error on retry', async () => {
    api.failOperation('explain_tender', { status: 502, code: 'ai_unavailable' });
    await launchAtScreen('Explanation');

    api.restoreOperation('explain_tender');
    await pressButton('Try again');

    expect(await screen.findByText('A site visit is mandatory')).toBeOnTheScreen();
  });

  test('explains the daily limit', async () => {
    api.failOperation('explain_tender', { status: 429, code: 'explanation_limit_reached' });

    await launchAtScreen('Explanation');

    expect(await screen.findByText('Today’s explanations are used up')).toBeOnTheScreen();
  });

  test('opens again offline', async () => {
    await launchAtScreen('Explanation');
    await screen.findByText('A site visit is mandatory');
    await pressButton('Close');
    await setOnline(false);

    await pressButton('Explain');

    expect(screen.getByText('A site visit is mandatory')).toBeOnTheScreen();
  });
});

describe('checklist', () => {
  test('its empty state leads to the explanation', async () => {
    await launchAtScreen('Checklist');

    await pressButton('Explain');

    expect(await screen.findByText('The tender in brief')).toBeOnTheScreen();
  });

  test('a typed item is added when the user leaves the screen', async () => {
    await launchAtScreen('Checklist');
    await typeText('Add your own item', ' Site  visit ');

    await pressButton('Back');
    await waitForRequests();

    expect(api.entries).toMatchObject([{ checklist: [{ text: 'Site visit' }] }]);
  });

  test('says when it is full', async () => {
    const checklist = Array.from({ length: 60 }, (_, index) => ({
      key: `item-${index}`,
      text: `Item ${index}`,
      isChecked: false,
      isCustom: false,
    }));
    api.entries = [buildEntry({ checklist })];
    await launchAtScreen('Checklist');

    await typeText('Add your own item', 'Site visit');

    expect(screen.getByText('A checklist holds at most 60 items')).toBeOnTheScreen();
  });
});
