import { buildStagedTender, NOW } from '../../test/factories';

import { isEventUrgent, listCalendarEvents, listWeeks } from './calendar';
import { formatIsoDate } from './warsawTime';

describe('listCalendarEvents', () => {
  test('orders the key dates of all tenders by Warsaw day', () => {
    const tenders = [
      buildStagedTender(),
      buildStagedTender({
        questionsDueOn: '2027-01-15',
        bidSecurityDueOn: null,
        deadlineAt: '2027-01-18T23:00:00Z',
      }),
    ];

    expect(listCalendarEvents(tenders).map(({ date, kind }) => `${date} ${kind}`)).toEqual([
      '2027-01-15 questions',
      '2027-01-18 questions',
      '2027-01-19 offer',
      '2027-01-20 bidSecurity',
      '2027-01-22 offer',
    ]);
  });

  test('lists only the deadline of a submitted tender', () => {
    expect(listCalendarEvents([buildStagedTender({}, { stage: 'submitted' })])).toMatchObject([
      { kind: 'offer' },
    ]);
  });

  test('omits a cancelled tender', () => {
    expect(listCalendarEvents([buildStagedTender({ isCancelled: true })])).toEqual([]);
  });
});

test.each([
  ['February', 1, '2027-02-01', '2027-02-28', 28],
  ['March', 2, '2027-03-01', '2027-04-04', 35],
  ['August', 7, '2027-07-26', '2027-09-05', 42],
  ['October', 9, '2027-09-27', '2027-10-31', 35],
])(
  'listWeeks covers %s with distinct days from a Monday to a Sunday',
  (_name, monthIndex, ...expected) => {
    const dates = listWeeks(new Date(2027, monthIndex, 15))
      .flat()
      .map(formatIsoDate);

    expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual(expected);
  },
);

test.each([
  ['2027-01-12', 'preparing', false],
  ['2027-01-13', 'preparing', true],
  ['2027-01-16', 'preparing', true],
  ['2027-01-17', 'preparing', false],
  ['2027-01-14', 'submitted', false],
] as const)('on 13 January, isEventUrgent for %s at stage %s is %s', (date, stage, expected) => {
  const tender = buildStagedTender({}, { stage });

  expect(isEventUrgent({ kind: 'questions', date, tender }, NOW)).toBe(expected);
});
