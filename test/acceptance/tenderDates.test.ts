import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../userActions';

import { listLabels, listReminderTimes, setAirplaneMode } from './support/actions';
import { setCurrentTime } from './support/clock';
import { PAVEMENT, ROAD } from './support/fixtures';
import { startSignedIn } from './support/scenarios';
import { server } from './support/server';

const MOVED_DEADLINE = '2027-05-25T10:00:00+02:00';
const MOVE_MESSAGE = 'Deadline moved from 20 May to 25 May, 10:00';

describe('changes', () => {
  test('the bell lists what happened to staged tenders by day, with unread marks', async () => {
    const { phone, otherPhone, contract } = await startSignedIn();
    const pavement = await server.publishContract(PAVEMENT);
    await otherPhone.stageAllMatches();
    await phone.setForeground(false);
    await server.moveDeadline(contract, MOVED_DEADLINE);
    await setCurrentTime('2027-06-14T12:00:00+02:00');
    await server.publishResult(pavement, { outcome: 'cancelled' });
    await setCurrentTime('2027-06-15T12:00:00+02:00');
    await server.publishResult(contract, {
      winnerName: 'Trakt-Bud',
      winningPricePln: 480_000,
      offerCount: 4,
    });

    await phone.setForeground(true);
    await pressButton('Changes, unread: 3');

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Changes',
      'Today',
      'Yesterday',
      '10 May',
    ]);
    expect(listLabels(screen.getAllByLabelText(/^Unread/))).toEqual([
      `Unread · Awarded · 480,000\u00a0zł · Trakt-Bud · 4 offers · ${ROAD.title}`,
      `Unread · Procedure cancelled · ${PAVEMENT.title}`,
      `Unread · ${MOVE_MESSAGE} · ${ROAD.title}`,
    ]);
  });

  test('the Workspace row and the detail show the change, on Standard too', async () => {
    const { contract } = await startSignedIn({ isStandard: true, isStaged: true });
    await server.moveDeadline(contract, MOVED_DEADLINE);

    await openTab('Workspace');
    expect(await screen.findByText(MOVE_MESSAGE)).toBeOnTheScreen();

    await pressButton(ROAD.title);
    expect(await screen.findByText(MOVE_MESSAGE)).toBeOnTheScreen();
  });

  test('opening a change marks it as read, also offline', async () => {
    const { phone, contract } = await startSignedIn({ isStaged: true });
    await server.moveDeadline(contract, MOVED_DEADLINE);
    await pressButton('Changes, unread: 1');
    await setAirplaneMode(phone, true);

    await pressButton(/^Unread/);
    await pressButton('Back');

    expect(screen.getByLabelText(`${MOVE_MESSAGE} · ${ROAD.title}`)).toBeOnTheScreen();
  });

  test('upcoming reminders are listed even when notifications are denied', async () => {
    const { phone } = await startSignedIn({ isStaged: true, permission: 'denied' });

    await pressButton('Changes');

    expect(screen.getAllByText(/ May, 9:00 · \d days? before$/)).toHaveLength(3);
    expect(listReminderTimes(phone)).toEqual([]);
  });
});

describe('key dates', () => {
  test('a weekend and a public holiday round to the earlier working day', async () => {
    // 27 May 2027 is Corpus Christi.
    await startSignedIn({ contracts: [{ ...ROAD, deadlineAt: '2027-05-31T10:00:00+02:00' }] });

    await pressButton(ROAD.title);

    expect(screen.root).toHaveTextContent(/Send your questionsWed, 26 May/);
    expect(screen.root).toHaveTextContent(/Transfer the bid securityFri, 28 May/);
    expect(screen.root).toHaveTextContent(/Submit the offerMon, 31 May, 10:00/);
  });

  test('an extension moves the transfer day, but not the last day for questions', async () => {
    const { contract } = await startSignedIn();
    await pressButton(ROAD.title);

    await server.moveDeadline(contract, MOVED_DEADLINE);
    await screen.findByText(MOVE_MESSAGE);

    expect(screen.root).toHaveTextContent(/Send your questionsFri, 14 May/);
    expect(screen.root).toHaveTextContent(/Transfer the bid securityMon, 24 May/);
  });
});

describe('calendar', () => {
  async function openCalendarOffline() {
    const { phone } = await startSignedIn({ contracts: [ROAD, PAVEMENT], isStaged: true });
    await setAirplaneMode(phone, true);
    await openTab('Workspace');
    await openTab('Calendar');
  }

  test('marks the deadlines and key dates of the month', async () => {
    await openCalendarOffline();

    expect(listLabels(screen.getAllByLabelText(/ May · /))).toEqual([
      'Friday, 14 May · Send your questions',
      'Wednesday, 19 May · Transfer the bid security',
      'Thursday, 20 May · Submit the offer',
    ]);
  });

  test('a day of another month lists the tender that is due', async () => {
    await openCalendarOffline();

    await pressButton('Next month');
    await pressButton(/^Tuesday, 8 June/);

    expect(screen.getByRole('button', { name: PAVEMENT.title })).toHaveTextContent(
      /Submit the offer by 11:00/,
    );
  });
});
