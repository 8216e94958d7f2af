import { KEYWORD_MAX_COUNT, KEYWORD_MAX_LENGTH } from './inputLimits.generated';
import { addKeywords } from './keywords';

test('splits a list on commas, semicolons and line breaks', () => {
  expect(addKeywords([], 'asfalt, chodnik;most\r\nparking\n\n,')).toEqual({
    keywords: ['asfalt', 'chodnik', 'most', 'parking'],
    errors: [],
  });
});

test.each([
  ['spreadsheet cells', 'asfalt\tłąka'],
  ['a bulleted list', '• asfalt\n- łąka\n-'],
  ['a numbered list', '1. asfalt\n2) łąka'],
  ['quoted items', '„asfalt”, "łąka"'],
  ['decomposed diacritics', 'asfalt, łąka'.normalize('NFD')],
])('reads %s like a plain list', (_, input) => {
  expect(addKeywords([], input)).toEqual({ keywords: ['asfalt', 'łąka'], errors: [] });
});

test('keeps a decimal comma inside a keyword', () => {
  expect(addKeywords([], 'linia 0,4 kV, kabel').keywords).toEqual(['linia 0,4 kV', 'kabel']);
});

test('keeps a phrase as one keyword with single spaces', () => {
  expect(addKeywords([], '  kostka \u00a0 brukowa ').keywords).toEqual(['kostka brukowa']);
});

test('ignores a duplicate that differs in case or diacritics', () => {
  expect(addKeywords(['sprzątanie'], 'SPRZATANIE, łąka, laka').keywords).toEqual([
    'sprzątanie',
    'łąka',
  ]);
});

test.each([
  ['tooShort', 'a'],
  ['tooLong', 'a'.repeat(KEYWORD_MAX_LENGTH + 1)],
])('reports a %s keyword and adds the others', (reason, keyword) => {
  expect(addKeywords([], `${keyword}, IT`)).toEqual({
    keywords: ['IT'],
    errors: [{ reason, keyword }],
  });
});

test('reports the keywords above the maximum count', () => {
  const existing = Array.from({ length: KEYWORD_MAX_COUNT - 1 }, (_, index) => `słowo ${index}`);

  expect(addKeywords(existing, 'asfalt, most')).toEqual({
    keywords: [...existing, 'asfalt'],
    errors: [{ reason: 'tooMany', keyword: 'most' }],
  });
});
