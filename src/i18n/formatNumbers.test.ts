import { parseAmount } from '../domain/parseAmount';

import { formatAmount, formatCompactNumber, formatNumber } from './formatNumbers';
import { locales } from './locale';

test.each([
  [0, '0 zł', '0 zł'],
  [999, '999 zł', '999 zł'],
  [5000, '5 000 zł', '5,000 zł'],
  [999.999, '1 000 zł', '1,000 zł'],
  [1_234_567.5, '1 234 567,50 zł', '1,234,567.50 zł'],
])('formats the amount %d as %j and %j, with no-break spaces', (amount, ...expected) => {
  expect([formatAmount(locales.pl, amount), formatAmount(locales.en, amount)]).toEqual(
    expected.map((text) => text.replaceAll(' ', '\u00a0')),
  );
});

test.each([
  [845, '850', '850'],
  [523_400, '520 tys.', '520k'],
  [999_000, '1 mln', '1m'],
  [1_940_000, '1,9 mln', '1.9m'],
])('abbreviates %d as %j and %j', (value, ...expected) => {
  const texts = [formatCompactNumber(locales.pl, value), formatCompactNumber(locales.en, value)];

  expect(texts.map((text) => text.replaceAll('\u00a0', ' '))).toEqual(expected);
});

test.each(['pl', 'en'] as const)('parseAmount reads the numbers formatted for %s', (language) => {
  const amounts = [0, 0.5, 999.99, 1000, 1234.5, 20_000, 1_234_567.89];

  expect(amounts.map((amount) => parseAmount(formatNumber(locales[language], amount)))).toEqual(
    amounts,
  );
});
