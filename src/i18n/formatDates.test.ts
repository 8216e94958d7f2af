import { setDeviceTimeZone } from '../../test/deviceSettings';
import { NOW } from '../../test/factories';

import { formatDeadline, formatPeriod, formatRelativeDay, formatWarsawDate } from './formatDates';
import { locales } from './locale';

test.each([
  ['pl', '22 stycznia 2027, 8:30'],
  ['en', '22 January 2027, 8:30'],
] as const)('formats a deadline in %s', (language, expected) => {
  expect(formatDeadline(locales[language], '2027-01-22T07:30:00Z', 'full')).toBe(expected);
});

test('labels the Warsaw time of a deadline on a phone in another time zone', () => {
  setDeviceTimeZone('America/Los_Angeles');

  expect(formatDeadline(locales.en, '2027-01-22T07:30:00Z', 'full')).toBe(
    '22 January 2027, 8:30 Warsaw time',
  );
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'keeps the day of a date in %s',
  (timeZone) => {
    setDeviceTimeZone(timeZone);

    expect(formatWarsawDate(locales.en, '2027-01-18', 'weekdayFull')).toBe('Monday, 18 January');
  },
);

test.each([
  ['2027-01-11T23:59+01:00', '11 January'],
  ['2027-01-12T00:00+01:00', 'yesterday'],
  ['2027-01-13T23:59+01:00', 'today'],
  ['2027-01-14T00:00+01:00', 'tomorrow'],
])('on 13 January, the day of %s is %j', (timestamp, expected) => {
  expect(formatRelativeDay(locales.en, new Date(timestamp), NOW)).toBe(expected);
});

test.each([
  [{}, 'Not stated'],
  [{ count: 6, unit: 'months' }, '6 months'],
  [{ endsOn: '2027-06-30' }, 'until 30 June 2027'],
  [{ startsOn: '2027-03-01', endsOn: '2027-06-30' }, '1 March 2027 – 30 June 2027'],
] as const)('formats the period %j as %j', (fields, expected) => {
  const period = { count: null, unit: null, startsOn: null, endsOn: null, ...fields };

  expect(formatPeriod(locales.en, period)).toBe(expected);
});
