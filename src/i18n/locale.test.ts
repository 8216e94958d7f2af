import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { locales, selectLanguage } from './locale';
import { pl } from './pl';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], pl: ['one', 'few', 'many', 'other'] };

function listMessages(resources: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{\w+}}/g))].sort();
}

function readSourceCode() {
  const sourceDirectory = path.join(__dirname, '..');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|\b(en|pl)\.ts$/.test(file))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .join('\n');
}

/**
 * A key is used if the source has it as a literal, reads its whole group, or builds it in a
 * template from values that also occur in the source.
 */
function listUnusedKeys(keys: string[], source: string) {
  const words = new Set(source.match(/\w+/g));
  const groups = [...source.matchAll(/t\(\s*'([\w.]+)',\s*{\s*returnObjects/g)].map(
    ([, group]) => `${group}.`,
  );
  const templates = [...source.matchAll(/`(\w+\.[^`]*)`/g)].map(
    ([, template = '']) =>
      new RegExp(
        `^${template
          .replace(/\${.*?}/g, '\0')
          .replace(/[^\w\0]/g, '\\$&')
          .replace(/\0/g, '(\\w+)')}$`,
      ),
  );
  return keys.filter(
    (key) =>
      !source.includes(`'${key}'`) &&
      !groups.some((group) => key.startsWith(group)) &&
      !templates.some((template) =>
        template
          .exec(key)
          ?.slice(1)
          .every((value) => words.has(value)),
      ),
  );
}

const messages = { en: new Map(listMessages(en)), pl: new Map(listMessages(pl)) };

describe.each(['en', 'pl'] as const)('%s', (language) => {
  test('has every key in each of its plural forms, and no other key', () => {
    const expectedKeys = [...messages.en.keys()].flatMap((key) =>
      PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );

    expect([...messages[language].keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English text in every form', () => {
    const mismatches = [...messages[language]].filter(([key, text]) => {
      const englishText = messages.en.get(key.replace(PLURAL_SUFFIX, '_other'));
      // A singular form may spell out its count.
      const suffix = key.endsWith('_one') ? '{{count}}' : '';
      return (
        listPlaceholders(text + suffix).join() !== listPlaceholders(englishText + suffix).join()
      );
    });

    expect(mismatches).toEqual([]);
  });
});

test('every key is used', () => {
  const keys = [...messages.en.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));

  expect(listUnusedKeys(keys, readSourceCode())).toEqual([]);
});

test.each([
  [0, '0 ofert'],
  [1, '1 oferta'],
  [2, '2 oferty'],
  [5, '5 ofert'],
  [12, '12 ofert'],
  [22, '22 oferty'],
  [101, '101 ofert'],
])('the Polish plural of %d is %j', (count, expected) => {
  expect(locales.pl.t('units.offers', { count })).toBe(expected);
});

test('interpolated text is not escaped', () => {
  expect(locales.en.t('common.addItem', { item: 'B&R <IT>' })).toBe('Add: B&R <IT>');
});

test.each(['{{deadline}}', '$t(common.add)', '$&'])(
  'the interpolated text %j stays text',
  (title) => {
    expect(locales.en.t('reminders.notificationBody', { title, deadline: 'Friday' })).toBe(
      `${title} (Friday)`,
    );
  },
);

test.each([
  [['pl', 'en'], 'pl'],
  [['uk', 'pl'], 'pl'],
  [['en', 'pl'], 'en'],
  [['de', null], 'en'],
])('the device languages %j select %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expected);
});
