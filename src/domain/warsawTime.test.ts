import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { setDeviceTimeZone } from '../../test/deviceSettings';

import { countWarsawDays, getWarsawDate, getWarsawTime, isDeviceOnWarsawTime } from './warsawTime';

test('agrees with the time zone database around 01:00 UTC on every Sunday for 20 years', () => {
  const firstSunday = Date.parse('2021-01-03T01:00:00Z');
  const timestamps = Array.from(
    { length: 20 * 52 },
    (_, index) => firstSunday + index * millisecondsInWeek,
  ).flatMap((time) => [time - 1, time, time + millisecondsInDay]);
  const pattern = 'yyyy-MM-dd HH:mm';
  const expected = timestamps.map((time) => lightFormat(time, pattern));

  setDeviceTimeZone('Asia/Tokyo');

  expect(timestamps.map((time) => lightFormat(getWarsawTime(time), pattern))).toEqual(expected);
});

test('does not use Intl.DateTimeFormat, which Hermes implements only in part', () => {
  const constructor = jest.spyOn(Intl, 'DateTimeFormat');

  jest.isolateModules(() => jest.requireActual('./warsawTime').getWarsawTime(0));

  expect(constructor).not.toHaveBeenCalled();
});

test.each([
  ['2027-01-13T22:59:59Z', '2027-01-13'],
  ['2027-01-13T23:00:00Z', '2027-01-14'],
  ['2027-07-13T22:00:00Z', '2027-07-14'],
  ['2027-07-13', '2027-07-13'],
])('%s falls on %s in Warsaw', (timestamp, expected) => {
  setDeviceTimeZone('America/Los_Angeles');

  expect(getWarsawDate(timestamp)).toBe(expected);
});

test('counts calendar days across a daylight-saving change', () => {
  expect(countWarsawDays('2027-03-27T23:30:00+01:00', '2027-03-29T00:30:00+02:00')).toBe(2);
});

test.each([
  ['Europe/Warsaw', true],
  ['Europe/Berlin', true],
  ['Europe/London', false],
])('isDeviceOnWarsawTime in %s is %s', (timeZone, expected) => {
  setDeviceTimeZone(timeZone);

  expect(isDeviceOnWarsawTime('2027-07-13T10:00:00Z')).toBe(expected);
});
