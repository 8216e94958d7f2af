import { setDeviceTimeZone } from '../../test/deviceSettings';
import { buildStagedTender, getTimestampInDays, NOW } from '../../test/factories';

import { planReminders, REMINDER_OFFSETS } from './reminders';

function listFireTimes(deadlineAt: string) {
  return planReminders([buildStagedTender({ deadlineAt })], REMINDER_OFFSETS, NOW).map(
    ({ fireAt }) => fireAt,
  );
}

test('plans 09:00 on the days 7, 3 and 1 before the deadline', () => {
  expect(listFireTimes('2027-01-25T11:30:15+01:00')).toEqual([
    new Date('2027-01-18T09:00+01:00'),
    new Date('2027-01-22T09:00+01:00'),
    new Date('2027-01-24T09:00+01:00'),
  ]);
});

test('skips reminders in the past, including the one earlier today', () => {
  expect(listFireTimes('2027-01-16T12:00+01:00')).toEqual([new Date('2027-01-15T09:00+01:00')]);
});

test('keeps 09:00 across the start of summer time', () => {
  expect(listFireTimes('2027-03-31T00:30+02:00')).toEqual([
    new Date('2027-03-24T09:00+01:00'),
    new Date('2027-03-28T09:00+02:00'),
    new Date('2027-03-30T09:00+02:00'),
  ]);
});

test('keeps 09:00 across the end of summer time', () => {
  expect(listFireTimes('2027-11-02T23:30+01:00')).toEqual([
    new Date('2027-10-26T09:00+02:00'),
    new Date('2027-10-30T09:00+02:00'),
    new Date('2027-11-01T09:00+01:00'),
  ]);
});

test('uses the local day and time of a phone in another time zone', () => {
  setDeviceTimeZone('America/Los_Angeles');

  // The deadline is on 24 January at 23:00 in Los Angeles.
  expect(listFireTimes('2027-01-25T08:00+01:00')).toEqual([
    new Date('2027-01-17T09:00-08:00'),
    new Date('2027-01-21T09:00-08:00'),
    new Date('2027-01-23T09:00-08:00'),
  ]);
});

test('plans only the enabled offsets', () => {
  expect(planReminders([buildStagedTender()], [3], NOW)).toMatchObject([{ offsetDays: 3 }]);
});

test('orders the reminders of all tenders by time', () => {
  const tenders = [
    buildStagedTender({ tenderId: 'later', deadlineAt: getTimestampInDays(12) }),
    buildStagedTender({ tenderId: 'sooner', deadlineAt: getTimestampInDays(9) }),
  ];

  expect(planReminders(tenders, [1, 7], NOW).map(({ id }) => id)).toEqual([
    'sooner:7',
    'later:7',
    'sooner:1',
    'later:1',
  ]);
});

test.each([
  ['has no stage', buildStagedTender({}, { stage: null })],
  ['is submitted', buildStagedTender({}, { stage: 'submitted' })],
  ['has reminders disabled', buildStagedTender({}, { remindersEnabled: false })],
  ['is cancelled', buildStagedTender({ isCancelled: true })],
])('plans nothing for a tender that %s', (_name, tender) => {
  expect(planReminders([tender], REMINDER_OFFSETS, NOW)).toEqual([]);
});
