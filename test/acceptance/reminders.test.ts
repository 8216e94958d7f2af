import { screen, waitFor } from '@testing-library/react-native';

import { listReminderTimes } from './support/actions';
import { createRoadContracts, ROAD, ROAD_REMINDER_TIMES } from './support/fixtures';
import { startSignedIn } from './support/scenarios';
import { server } from './support/server';

test('30 staged tenders get the soonest 64 of their 90 reminders', async () => {
  const { phone } = await startSignedIn({
    contracts: createRoadContracts(30),
    isStandard: true,
    isStaged: true,
  });

  await waitFor(() =>
    expect(listReminderTimes(phone)).toEqual([
      ...Array(30).fill('13 May 09:00'),
      ...Array(30).fill('17 May 09:00'),
      ...Array(4).fill('19 May 09:00'),
    ]),
  );
});

test('a deadline moved by a correction reschedules the reminders', async () => {
  const { phone, contract } = await startSignedIn({ isStaged: true });

  await server.moveDeadline(contract, '2027-05-25T10:00:00+02:00');

  await waitFor(() =>
    expect(listReminderTimes(phone)).toEqual(['18 May 09:00', '22 May 09:00', '24 May 09:00']),
  );
});

test('a cancellation cancels the reminders', async () => {
  const { phone, contract } = await startSignedIn({ isStaged: true });
  expect(listReminderTimes(phone)).toEqual(ROAD_REMINDER_TIMES);

  await server.publishResult(contract, { outcome: 'cancelled' });

  await waitFor(() => expect(listReminderTimes(phone)).toEqual([]));
});

test('reminders stay at 09:00 across the end of daylight-saving time', async () => {
  const { phone } = await startSignedIn({
    contracts: [{ ...ROAD, deadlineAt: '2027-11-02T10:00:00+01:00' }],
    isStaged: true,
  });

  expect(listReminderTimes(phone)).toEqual(['26 Oct 09:00', '30 Oct 09:00', '1 Nov 09:00']);
});

test('a tap on a reminder opens its tender from a cold start', async () => {
  const { phone } = await startSignedIn({ isStaged: true });
  await phone.closeApp();

  await phone.launchApp({ tap: phone.notificationScheduler.notifications[0] });

  expect(await screen.findByRole('heading', { name: ROAD.title })).toBeOnTheScreen();
});
