import { parseAmount } from './parseAmount';

test.each([
  '20000',
  '20 000',
  '20\u00a0000',
  '20\u202f000',
  '20.000',
  '20,000',
  '20 000,00 zł',
  '20.000,00',
  '20,000.00',
  ' 20000 PLN ',
  'PLN 20000',
  '20000zl',
  '20 000 złotych',
  '20 000,-',
  '20 000,- zł',
  '20 tys.',
  '20 tys. zł',
  '20 tysięcy',
  '20k',
  '0,02 mln',
])('reads %j as 20000', (input) => {
  expect(parseAmount(input)).toBe(20_000);
});

test.each([
  ['0', 0],
  ['1234,5', 1234.5],
  ['1234.56', 1234.56],
  ['1.234.567,89', 1_234_567.89],
  ['2 tysiące', 2000],
  ['502 złote', 502],
])('reads %j as %d', (input, expected) => {
  expect(parseAmount(input)).toBe(expected);
});

test.each(['', 'zł', 'dużo', '-5', '1e5', '20.00.0', '1,2345', '5,-3', '20 000 EUR'])(
  'rejects %j',
  (input) => {
    expect(parseAmount(input)).toBeNull();
  },
);
