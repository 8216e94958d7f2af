import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseOption,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  typeText,
} from '../userActions';

import {
  closeExplanation,
  listLabels,
  listMatchTitles,
  listReminderTimes,
  openExplanation,
  openNote,
  setAirplaneMode,
  signIn,
  signUpAndNameCompany,
  writeNote,
} from './support/actions';
import {
  createRoadContracts,
  EMAIL,
  NOTE,
  PAVEMENT,
  ROAD,
  ROAD_REMINDER_TIMES,
} from './support/fixtures';
import { launchNewPhone, startSignedIn } from './support/scenarios';
import { server } from './support/server';

function listAcceptedLabels() {
  return {
    keywords: listLabels(screen.getAllByRole('button', { name: /^Remove: / })),
    cpvCodes: listLabels(screen.getAllByRole('checkbox', { name: /\d{8}-\d$/, checked: true })),
  };
}

test('1. Profile required', async () => {
  await launchNewPhone();
  await signUpAndNameCompany();

  await pressButton('Next');

  expect(await screen.findByText('Add at least one keyword or CPV code')).toBeOnTheScreen();
  expect(await server.countAccountRows()).toEqual({ users: 1, user_sessions: 1 });
});

test('2. Profile suggestions', async () => {
  await launchNewPhone();
  await signUpAndNameCompany();

  await typeText('The business in one sentence', 'We lay asphalt roads and pavements');
  await pressButton('Suggest');
  const { keywords, cpvCodes } = await waitFor(listAcceptedLabels);
  await pressButton(keywords[0]);
  await pressControl('checkbox', cpvCodes[0]);
  await pressButton('Next');
  await pressButton('Show my tenders');
  await pressButton('Drobex');

  expect(listAcceptedLabels()).toEqual({
    keywords: keywords.slice(1),
    cpvCodes: cpvCodes.slice(1),
  });
});

test('3. Free limit', async () => {
  await startSignedIn({ contracts: [] });

  await server.publishNotices({ contracts: createRoadContracts(8) });

  expect(await screen.findByText('5 of 5 today')).toBeOnTheScreen();
  expect(listMatchTitles()).toHaveLength(5);
  expect(screen.getByText('3 more matches today')).toBeOnTheScreen();

  await server.setPlan(EMAIL, 'standard');

  await waitFor(() => expect(listMatchTitles()).toHaveLength(8));
});

test('4. Match content', async () => {
  const contract = {
    ...ROAD,
    authority: { name: 'Gmina Brzezie', city: 'Zalesie' },
    valuePln: 1_240_000,
    bidSecurityPln: null,
    criterionWeights: { Cena: 60, Gwarancja: 40 },
    lots: [
      { description: 'Droga północna', valuePln: 740_000, bidSecurityPln: 7000 },
      { description: 'Droga południowa', valuePln: 500_000, bidSecurityPln: 5000 },
    ],
  };
  const { phone, otherPhone } = await startSignedIn({ contracts: [contract] });
  const { score, reason, noticeUrl } = await otherPhone.getTender(ROAD.title);

  await pressButton(ROAD.title);
  await pressControl('link', 'Open full notice');

  const expectedTexts = [
    'Gmina Brzezie · Zalesie',
    'Thu, 20 May, 10:00',
    '1,240,000 zł',
    '45233120-6',
    'from 5,000 zł',
    'Cena',
    '60%',
    'Gwarancja',
    '40%',
    'Droga północna',
    '740,000 zł net · Bid security 7,000 zł',
    'Droga południowa',
    reason,
  ];
  expectedTexts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
  expect(screen.getByLabelText(`Relevance ${score} out of 100`)).toBeOnTheScreen();
  expect(phone.linkOpener.openedUrls).toEqual([noticeUrl]);
});

test('5. Small-company filter', async () => {
  await startSignedIn({
    contracts: [
      { title: 'Remont drogi gminnej', bidSecurityPln: 5000 },
      { title: 'Remont drogi krajowej', bidSecurityPln: 50_000 },
      { title: 'Remont drogi powiatowej', bidSecurityText: 'Wysokość wadium określa SWZ.' },
    ],
  });
  expect(listMatchTitles()).toHaveLength(3);

  await pressControl('switch', 'Small company');

  expect(listMatchTitles().sort()).toEqual(['Remont drogi gminnej', 'Remont drogi powiatowej']);
});

test('6. Search and sort', async () => {
  const earlier = {
    title: 'Remont dróg i placu targowego',
    description: 'Roboty ziemne.',
    cpvCodes: ['45233140-2'],
    deadlineAt: '2027-05-18T10:00:00+02:00',
  };
  const later = { title: 'Budowa drogi z chodnikiem', deadlineAt: '2027-05-25T10:00:00+02:00' };
  await startSignedIn({ contracts: [later, PAVEMENT, earlier] });
  expect(listMatchTitles()).toHaveLength(3);

  await typeText('Search tenders', 'drog');
  expect(listMatchTitles()).toEqual([later.title, earlier.title]);

  await chooseOption('Sort by', 'Deadline');
  expect(listMatchTitles()).toEqual([earlier.title, later.title]);
});

test('7. Reminders', async () => {
  const { phone } = await startSignedIn({ permission: 'undetermined' });
  await pressButton(ROAD.title);

  await chooseOption('Stage', 'Considering');
  await waitFor(() => expect(listReminderTimes(phone)).toEqual(ROAD_REMINDER_TIMES));

  await chooseOption('Stage', 'Submitted');
  await waitFor(() => expect(listReminderTimes(phone)).toEqual([]));
});

test('8. Notes offline', async () => {
  const { phone, otherPhone } = await startSignedIn();
  await setAirplaneMode(phone, true);

  await openNote(ROAD.title);
  await typeText('Note text', NOTE);
  expect(await screen.findByText(/^Saved on this phone/)).toBeOnTheScreen();

  await setAirplaneMode(phone, false);
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(await otherPhone.getWorkspaceEntry(ROAD.title)).toMatchObject({ note: NOTE });
});

test('9. AI explanation failure', async () => {
  const { otherPhone } = await startSignedIn();
  await server.setAiAvailability(false);

  await pressButton(ROAD.title);
  await pressButton('Explain');

  expect(await screen.findByText('Explanation unavailable, try again')).toBeOnTheScreen();
  expect((await otherPhone.getTender(ROAD.title)).explanation).toBeNull();

  await server.setAiAvailability(true);
  await pressButton('Try again');

  expect(await screen.findByText('What to watch out for')).toBeOnTheScreen();
});

test('10. Statistics', async () => {
  const results = createRoadContracts(3).map((contract) => ({ contract }));
  await server.publishNotices({ results: results.slice(0, 2) });
  await startSignedIn();

  await pressButton(ROAD.title);
  await pressButton('Statistics');

  expect(await screen.findByText('Not enough similar procedures')).toBeOnTheScreen();

  await server.publishNotices({ results: results.slice(2) });
  await pullToRefresh();

  expect(await screen.findByText('Median winning price, gross')).toBeOnTheScreen();
});

test('11. Push gating', async () => {
  const { otherPhone } = await startSignedIn({ contracts: [] });

  await openTab('Settings');
  await server.publishContract(ROAD);

  expect(screen.getByRole('switch', { name: 'Push alerts' })).toBeDisabled();
  expect(await otherPhone.listMatches()).toHaveLength(1);
  expect(await server.listPushTexts()).toEqual([]);
});

test('12. Account deletion', async () => {
  const { phone } = await startSignedIn({ isStandard: true, isStaged: true });
  await server.publishContract(PAVEMENT);
  await writeNote(ROAD.title, NOTE);
  await openExplanation(ROAD.title);
  await closeExplanation();
  expect(Object.keys(await server.countAccountRows())).toEqual(
    expect.arrayContaining([
      'company_profiles',
      'daily_quotas',
      'entitlements',
      'explanations',
      'matches',
      'push_devices',
      'workspace_entries',
    ]),
  );

  await openTab('Settings');
  await pressButton('Delete account');
  await pressButton('Delete for good');
  await screen.findByText('I already have an account');

  expect(await server.countAccountRows()).toEqual({});
  expect(await phone.storage.getAllKeys()).toEqual([]);
  expect(listReminderTimes(phone)).toEqual([]);
  await signIn();
  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
});
