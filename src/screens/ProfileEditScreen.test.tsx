import { screen } from '@testing-library/react-native';

import { PAVING_CPV, ROAD_CPV, TENDER_TITLE } from '../../test/factories';
import { api, setOnline, waitForRequests } from '../../test/screenFixtures';
import { launchAtScreen } from '../../test/screenPaths';
import { pressButton, pressControl, typeText } from '../../test/userActions';

async function typeKeywords(text: string) {
  await pressButton('Add your own');
  await typeText('New keywords', text);
}

async function excludeKeyword(keyword: string) {
  await pressButton('Exclude a word');
  await typeText('New excluded words', keyword);
  await pressButton('Add');
}

async function searchCpvCodes(text: string) {
  await pressButton('Find a code');
  await typeText('Name or code', text);
}

async function saveProfile() {
  await pressButton('Save');
  await waitForRequests();
}

beforeEach(() => launchAtScreen('ProfileEdit'));

describe('keywords', () => {
  test('a pasted list becomes chips without duplicates', async () => {
    await typeKeywords('chodnik, most;ASFALT\nkostka  brukowa');

    expect(
      screen.getAllByLabelText(/^Remove/).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Remove: asfalt', 'Remove: chodnik', 'Remove: most', 'Remove: kostka brukowa']);
  });

  test('a refused keyword stays in the field with its cause', async () => {
    await typeKeywords('x, most');

    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent('“x” is too short');
    expect(screen.getByLabelText('New keywords')).toHaveDisplayValue('x');
  });

  test('a typed keyword is saved without pressing Add', async () => {
    await typeKeywords('most');

    await saveProfile();

    expect(api.profile?.keywords).toEqual(['asfalt', 'most']);
  });

  test('an invalid typed keyword blocks saving with its cause', async () => {
    await typeKeywords('x');

    await saveProfile();

    expect(screen.getByRole('alert')).toHaveTextContent('“x” is too short');
    expect(api.listRequestBodies('save_profile')).toEqual([]);
  });

  test('an excluded keyword is saved', async () => {
    await excludeKeyword('projekt');

    await saveProfile();

    expect(api.profile?.excludedKeywords).toEqual(['projekt']);
  });

  test('an excluded keyword updates the live count', async () => {
    await screen.findByText('12 open tenders fit now');
    api.handlers.preview_profile = ({ excludedKeywords }) => ({
      matchingTenderCount: 12 - excludedKeywords.length,
      openTenderCount: 1240,
    });

    await excludeKeyword('projekt');

    expect(await screen.findByText('11 open tenders fit now')).toBeOnTheScreen();
  });
});

describe('CPV codes', () => {
  test('the problems of a pasted list name their codes', async () => {
    api.handlers.search_cpv_codes = () => ({
      isCodeList: true,
      entries: [],
      problems: [
        { input: '45233120-5', reason: 'wrong_check_digit', expectedCode: '45233120-6' },
        { input: '99999999', reason: 'unknown_code', expectedCode: null },
      ],
    });

    await searchCpvCodes('45233120-5, 99999999');

    expect(await screen.findByText('There is no CPV code 99999999')).toBeOnTheScreen();
    expect(
      screen.getByText('45233120-5 has a wrong check digit. Did you mean 45233120-6?'),
    ).toBeOnTheScreen();
  });

  test('a pasted list is added at once', async () => {
    api.handlers.search_cpv_codes = () => ({
      isCodeList: true,
      entries: [ROAD_CPV, PAVING_CPV],
      problems: [],
    });
    await searchCpvCodes('45233120 45233222');

    await pressButton('Add all');
    await pressButton('Done');
    await saveProfile();

    expect(api.profile?.cpvCodes).toEqual([ROAD_CPV, PAVING_CPV]);
  });

  test('a search without results says so', async () => {
    await searchCpvCodes('teleportacja');

    expect(await screen.findByText('No such code')).toBeOnTheScreen();
  });

  test('an offline search names the cause', async () => {
    await setOnline(false);

    await searchCpvCodes('drogi');

    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  test.each([
    [' ', /First describe the business/],
    ['We do things', /We found nothing for this description/],
  ])('the sentence %j is answered with %s', async (sentence, expected) => {
    await typeText('The business in one sentence', sentence);

    await pressButton('Suggest');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('opens Matches without the discard question', async () => {
    await pressControl('checkbox', 'Masovia');

    await saveProfile();

    expect(await screen.findByText(TENDER_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  test('a 429 is explained and the input stays', async () => {
    api.failOperation('save_profile', { status: 429, code: 'rate_limited', retryAfterSeconds: 20 });
    await typeText('Company name', 'Bruk-Bud');

    await saveProfile();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Too many attempts. Try again in 1 minute.',
    );
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Bruk-Bud');
  });
});

describe('leaving', () => {
  test('an unchanged form asks nothing', async () => {
    await pressButton('Back');

    expect(screen.getByText('Your plan')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the input', async () => {
    await typeKeywords('most');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('New keywords')).toHaveDisplayValue('most');
  });

  test('"Discard" leaves without saving', async () => {
    await typeText('Company name', 'Bruk-Bud');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('Your plan')).toBeOnTheScreen();
    expect(api.listRequestBodies('save_profile')).toEqual([]);
  });
});
