import { setDeviceTimeZone } from '../../test/deviceSettings';
import { NOW } from '../../test/factories';

import { getCountdown } from './countdown';

describe.each(['Europe/Warsaw', 'America/Los_Angeles'])(
  'on 13 January at 10:00, in %s',
  (timeZone) => {
    test.each([
      ['2027-01-17T08:00:00+01:00', 4, 'days', false],
      ['2027-01-16T23:59:00+01:00', 3, 'days', true],
      ['2027-01-14T10:00:00+01:00', 1, 'days', true],
      ['2027-01-14T09:59:00+01:00', 23, 'hours', true],
      ['2027-01-13T11:00:00+01:00', 1, 'hours', true],
      ['2027-01-13T10:59:00+01:00', 59, 'minutes', true],
      ['2027-01-13T10:00:01+01:00', 1, 'minutes', true],
    ])('%s is in %d %s', (deadlineAt, count, unit, isUrgent) => {
      setDeviceTimeZone(timeZone);

      expect(getCountdown({ deadlineAt, isCancelled: false }, NOW)).toEqual({
        state: 'open',
        count,
        unit,
        isUrgent,
      });
    });
  },
);

test('a tender is closed from its deadline', () => {
  expect(getCountdown({ deadlineAt: '2027-01-13T09:00:00Z', isCancelled: false }, NOW).state).toBe(
    'closed',
  );
});

test('a cancelled tender has no countdown', () => {
  expect(getCountdown({ deadlineAt: '2027-01-14T09:00:00Z', isCancelled: true }, NOW)).toEqual({
    state: 'cancelled',
    isUrgent: false,
  });
});

test('24 hours within a 25-hour day count as 1 day', () => {
  const tender = { deadlineAt: '2027-10-31T23:59:00+01:00', isCancelled: false };

  expect(getCountdown(tender, Date.parse('2027-10-31T00:10:00+02:00'))).toMatchObject({
    count: 1,
    unit: 'days',
  });
});
