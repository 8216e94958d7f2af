/** Form schemas. Each error message is a key of the `validation` translations. */
import { z } from 'zod';

import type { CpvEntry, Profile, ProfileInput, Voivodeship } from './api.generated';
import {
  EMAIL_MAX_LENGTH,
  PASSWORD_MAX_BYTES,
  PASSWORD_MIN_LENGTH,
  THRESHOLD_MAX_PLN,
} from './inputLimits.generated';
import { addKeywords } from './keywords';
import { parseAmount } from './parseAmount';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(EMAIL_MAX_LENGTH, 'invalidEmail')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/, 'invalidEmail');

const newPassword = z
  .string()
  .min(PASSWORD_MIN_LENGTH, 'passwordTooShort')
  .refine((text) => new TextEncoder().encode(text).length <= PASSWORD_MAX_BYTES, 'passwordTooLong');

export const signInSchema = z.object({ email, password: z.string().min(1, 'passwordRequired') });
export const signUpSchema = z.object({ email, password: newPassword });
export const passwordSchema = z.object({ currentPassword: z.string(), newPassword });

export const thresholdSchema = z.object({
  amount: z
    .string()
    .transform(parseAmount)
    .pipe(z.number('invalidAmount').max(THRESHOLD_MAX_PLN, 'amountTooLarge')),
});

/** Accepted keywords, and `draft`, the typed text that has not become keywords yet. */
const keywordList = z
  .object({ accepted: z.array(z.string()), draft: z.string() })
  .refine(({ accepted, draft }) => addKeywords(accepted, draft).errors.length === 0);

export type KeywordList = z.infer<typeof keywordList>;

function listKeywords({ accepted, draft }: KeywordList): string[] {
  return addKeywords(accepted, draft).keywords;
}

export const profileSchema = z
  .object({
    name: z.string().trim().min(1, 'companyNameRequired'),
    description: z.string(),
    keywords: keywordList,
    excludedKeywords: keywordList,
    cpvCodes: z.custom<CpvEntry[]>(),
    regions: z.custom<Voivodeship[]>(),
  })
  .refine(({ keywords, cpvCodes }) => listKeywords(keywords).length + cpvCodes.length > 0, {
    path: ['cpvCodes'],
    message: 'profileEmpty',
  });

export type ProfileForm = z.infer<typeof profileSchema>;

export function createProfileForm(profile: Profile | null): ProfileForm {
  return {
    name: profile?.name ?? '',
    description: profile?.description ?? '',
    keywords: { accepted: profile?.keywords ?? [], draft: '' },
    excludedKeywords: { accepted: profile?.excludedKeywords ?? [], draft: '' },
    cpvCodes: profile?.cpvCodes ?? [],
    regions: profile?.regions ?? [],
  };
}

export function createProfileInput(form: ProfileForm): ProfileInput {
  return {
    ...form,
    keywords: listKeywords(form.keywords),
    excludedKeywords: listKeywords(form.excludedKeywords),
    cpvCodes: form.cpvCodes.map(({ code }) => code),
  };
}
