import { screen } from '@testing-library/react-native';

import { generateMatches } from '../../benchmarks/generateMatches';
import {
  buildBidSecurity,
  buildEntry,
  buildMatch,
  buildMatchStatus,
  buildPlan,
  getTimestampInDays,
  NOW,
  TENDER_TITLE,
} from '../../test/factories';
import {
  advanceTime,
  api,
  launchSignedIn,
  phone,
  setOnline,
  waitForRequests,
} from '../../test/screenFixtures';
import {
  chooseOption,
  pressButton,
  pressControl,
  pullToRefresh,
  typeText,
} from '../../test/userActions';

const BRIDGE_MATCH = buildMatch({
  tenderId: 'bridge',
  title: 'Remont mostu',
  score: 65,
  deadlineAt: getTimestampInDays(2),
});

function listCardTitles() {
  return screen.queryAllByTestId('match-card').map(({ props }) => props.accessibilityLabel);
}

test('a card shows the first clause of the reason', async () => {
  api.tenders = [buildMatch({ reason: 'Includes “asfalt”; the buyer is in your region.' })];

  await launchSignedIn();

  expect(screen.getByText('Includes “asfalt”')).toBeOnTheScreen();
});

describe('empty states', () => {
  test('without a profile, offers the profile setup', async () => {
    api.profile = null;
    api.tenders = [];
    await launchSignedIn();
    await pressButton('Back');

    await pressButton('Set up the profile');

    expect(screen.getByText('What is your company called?')).toBeOnTheScreen();
  });

  test.each([
    [{ checkedTenderCount: null }, 'First analysis runs after the next daily import'],
    [{ checkedTenderCount: 1240 }, 'We checked 1,240 tenders, and none fits'],
    [{ isChecking: true }, 'Checking the open tenders for you…'],
  ])('with the status %j, says %j', async (status, expected) => {
    api.tenders = [];
    api.status = buildMatchStatus({ visibleCount: 0, ...status });

    await launchSignedIn();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('says when every match is dismissed', async () => {
    api.entries = [buildEntry({ stage: null, isDismissed: true })];

    await launchSignedIn();

    expect(await screen.findByText('You have been through all your matches')).toBeOnTheScreen();
  });

  test('offers to turn off a filter that hides everything', async () => {
    api.tenders = [buildMatch({ bidSecurity: buildBidSecurity(50_000) })];
    await launchSignedIn();

    await pressControl('switch', 'Small company');
    expect(screen.getByText('Turn off the filter to see 1 hidden tender')).toBeOnTheScreen();

    await pressButton('Turn off the filter');
    expect(listCardTitles()).toEqual([TENDER_TITLE]);
  });

  test('offers to clear a search that finds nothing', async () => {
    await launchSignedIn();

    await typeText('Search tenders', 'most');
    expect(screen.getByText('No tender has this in its title')).toBeOnTheScreen();

    await pressButton('Show all');
    expect(listCardTitles()).toEqual([TENDER_TITLE]);
  });
});

describe('limit card', () => {
  test.each([
    [3, '3 more matches today'],
    [0, 'Today’s limit is used up'],
  ])('with %d hidden matches, says %j', async (hiddenCount, expected) => {
    api.status = buildMatchStatus({ visibleCount: 5, hiddenCount });

    await launchSignedIn();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByText(/Standard is managed on the website/)).toBeOnTheScreen();
  });

  test('does not refer to the website when Standard is unavailable', async () => {
    api.status = buildMatchStatus({ visibleCount: 5 });
    api.plan = buildPlan({ isStandardAvailable: false });

    await launchSignedIn();

    expect(await screen.findByText(/Standard is not available at the moment/)).toBeOnTheScreen();
  });

  test.each([
    ['below the limit', { visibleCount: 3 }, '3 of 5 today'],
    ['on the day after the limit', { visibleCount: 5, quotaDate: '2027-01-12' }, '0 of 5 today'],
  ])('is absent %s', async (_name, status, expectedCounter) => {
    api.status = buildMatchStatus(status);

    await launchSignedIn();

    expect(await screen.findByText(expectedCounter)).toBeOnTheScreen();
    expect(screen.queryByText(/The free plan shows/)).not.toBeOnTheScreen();
  });
});

describe('older matches', () => {
  beforeEach(() => {
    api.handlers.list_current_matches = () => ({ matches: api.tenders, olderCursor: '30' });
    api.handlers.list_archived_matches = (_body, url) => {
      const cursor = String(url.searchParams.get('cursor'));
      const match = buildMatch({
        tenderId: cursor,
        title: `Archiwum ${cursor}`,
        deadlineAt: getTimestampInDays(-cursor),
      });
      return { matches: [match], olderCursor: cursor === '30' ? '60' : null };
    };
  });

  test('are appended page by page until the cursor ends', async () => {
    await launchSignedIn();

    await pressButton('Show older matches');
    await screen.findByText('Archiwum 30');
    await pressButton('Show older matches');
    await screen.findByText('Archiwum 60');

    expect(listCardTitles()).toEqual([TENDER_TITLE, 'Archiwum 30', 'Archiwum 60']);
    expect(screen.queryByText('Show older matches')).not.toBeOnTheScreen();
  });

  test('report a failed request', async () => {
    await launchSignedIn();
    await setOnline(false);

    await pressButton('Show older matches');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Cannot reach the server/);
  });
});

describe('updates', () => {
  test.each([
    ['a pull to refresh', pullToRefresh],
    ['a live event', () => api.publishEvent('matches_changed')],
  ])('%s shows a new match', async (_name, triggerUpdate) => {
    await launchSignedIn();
    api.tenders.push(BRIDGE_MATCH);

    await triggerUpdate();

    expect(await screen.findByText(BRIDGE_MATCH.title)).toBeOnTheScreen();
  });

  test('a running check is polled until its matches arrive', async () => {
    api.status = buildMatchStatus({ isRecheckOffered: true });
    await launchSignedIn();
    await pressButton('Check the open tenders again');
    await waitForRequests();

    api.status = buildMatchStatus();
    api.tenders.push(BRIDGE_MATCH);
    await advanceTime(2000);

    expect(await screen.findByText(BRIDGE_MATCH.title)).toBeOnTheScreen();
  });

  test('a card shows "Closed" when its deadline passes', async () => {
    api.tenders = [buildMatch({ deadlineAt: new Date(NOW + 60_000).toISOString() })];
    await launchSignedIn();
    await screen.findByText('1 min');

    await advanceTime(60_000);

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });
});

test('the sort order outlasts a restart', async () => {
  api.tenders.push(BRIDGE_MATCH);
  await launchSignedIn();
  await chooseOption('Sort by', 'Deadline');

  await phone.relaunchApp();
  await waitForRequests();

  expect(listCardTitles()).toEqual([BRIDGE_MATCH.title, TENDER_TITLE]);
});

describe('with 2,000 matches', () => {
  beforeEach(async () => {
    api.tenders = generateMatches(2000, NOW);
    await launchSignedIn();
  });

  test('only a screenful of cards is rendered', () => {
    expect(listCardTitles()).toHaveLength(10);
  });

  test('no storage key exceeds 1 MB', () => {
    const sizes = [...phone.storage.values.values()].map((value) => Buffer.byteLength(value));

    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(1_000_000);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test('an offline start can search all of them', async () => {
    await setOnline(false);
    await phone.relaunchApp();

    await typeText('Search tenders', 'nr 101999');

    expect(listCardTitles()).toEqual([api.tenders.at(-1)?.title]);
  });
});
