import type { ZodType } from 'zod';

import { buildProfile, ROAD_CPV } from '../../test/factories';

import {
  createProfileForm,
  createProfileInput,
  profileSchema,
  signInSchema,
  signUpSchema,
  thresholdSchema,
} from './forms';

function listErrors(schema: ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];
}

test('an e-mail address is trimmed and converted to lower case', () => {
  expect(signInSchema.parse({ email: ' Biuro@Example.COM ', password: 'x' }).email).toBe(
    'biuro@example.com',
  );
});

test.each(['', 'biuro', 'biuro@example', 'biuro @example.com', 'a@b@example.com'])(
  '%j is not an e-mail address',
  (email) => {
    expect(listErrors(signInSchema, { email, password: 'x' })).toEqual(['invalidEmail']);
  },
);

test.each([
  ['7 characters', 'a'.repeat(7), ['passwordTooShort']],
  ['8 characters', 'a'.repeat(8), []],
  ['72 bytes', 'ż'.repeat(36), []],
  ['74 bytes', 'ż'.repeat(37), ['passwordTooLong']],
])('validates a new password of %s', (_name, password, expected) => {
  expect(listErrors(signUpSchema, { email: 'biuro@example.com', password })).toEqual(expected);
});

test.each([
  ['100 000 000', []],
  ['100 000 001', ['amountTooLarge']],
  ['dużo', ['invalidAmount']],
])('validates the threshold %j', (amount, expected) => {
  expect(listErrors(thresholdSchema, { amount })).toEqual(expected);
});

test.each([
  [{ keywords: ['asfalt'], cpvCodes: [] }, []],
  [{ keywords: [], cpvCodes: [ROAD_CPV] }, []],
  [{ keywords: [], cpvCodes: [], excludedKeywords: ['most'] }, ['profileEmpty']],
  [{ name: '  ' }, ['companyNameRequired']],
])('validates a profile with %j', (fields, expected) => {
  expect(listErrors(profileSchema, createProfileForm(buildProfile(fields)))).toEqual(expected);
});

test('the profile input includes keywords that are typed but not yet added', () => {
  const form = {
    ...createProfileForm(null),
    keywords: { accepted: ['asfalt'], draft: 'most, droga' },
  };

  expect(createProfileInput(form).keywords).toEqual(['asfalt', 'most', 'droga']);
});
