import { buildChange } from '../../test/factories';
import type { LotResultSummary } from '../domain/api.generated';

import { describeChange } from './describeChange';
import { locales } from './locale';

const AWARD: LotResultSummary = {
  lotNumber: 1,
  outcome: 'awarded',
  offerCount: 4,
  winningPricePln: 380_000,
  winnerName: 'Bruk-Bud',
};

test.each([
  ['2027-01-29T10:00:00Z', 'Deadline moved from 22 Jan to 29 Jan, 11:00'],
  ['2027-01-22T13:00:00Z', 'Deadline moved from 10:00 to 22 Jan, 14:00'],
  ['2027-01-20T09:00:00Z', 'Deadline brought forward from 22 Jan to 20 Jan, 10:00'],
])('describes a deadline moved to %s', (newDeadlineAt, expected) => {
  const change = buildChange({
    kind: 'deadline_moved',
    previousDeadlineAt: '2027-01-22T09:00:00Z',
    newDeadlineAt,
  });

  expect(describeChange(locales.en, change)).toBe(expected);
});

test.each([
  ['one lot', [AWARD], 'Awarded · 380,000\u00a0zł · Bruk-Bud · 4 offers'],
  ['two lots', [AWARD, { ...AWARD, lotNumber: 2 }], 'Result published · 2 lots'],
  ['no lots', [], 'Result published'],
])('describes a result with %s', (_name, lotResults, expected) => {
  expect(describeChange(locales.en, buildChange({ kind: 'result_published', lotResults }))).toBe(
    expected,
  );
});
