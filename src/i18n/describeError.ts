import type { ParseKeys } from 'i18next';

import type { ErrorCode } from '../domain/api.generated';
import { PASSWORD_MIN_LENGTH, THRESHOLD_MAX_PLN } from '../domain/inputLimits.generated';
import { ApiError, ConnectionError } from '../services/api/errors';

import { en } from './en';
import { formatAmount } from './formatNumbers';
import type { Locale } from './locale';

const MESSAGE_KEYS = {
  invalid_email: 'validation.invalidEmail',
  password_too_long: 'validation.passwordTooLong',
  profile_empty: 'validation.profileEmpty',
  invalid_request: 'errors.invalidRequest',
  wrong_credentials: 'errors.wrongCredentials',
  wrong_current_password: 'errors.wrongCurrentPassword',
  email_already_registered: 'errors.emailAlreadyRegistered',
  not_found: 'errors.tenderNotFound',
  ai_unavailable: 'errors.suggestionsUnavailable',
  mail_unavailable: 'errors.mailUnavailable',
} as const satisfies Partial<Record<ErrorCode, ParseKeys>>;

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return key in table;
}

/** Returns the user's text for a form schema's `message`. */
export function describeValidationError(
  locale: Locale,
  message: string | undefined,
): string | undefined {
  if (!message || !isKeyOf(en.validation, message)) return undefined;
  return locale.t(`validation.${message}`, {
    minLength: PASSWORD_MIN_LENGTH,
    maxAmount: formatAmount(locale, THRESHOLD_MAX_PLN),
  });
}

/** Returns the user's text for a failed request. */
export function describeError({ t }: Locale, error: unknown): string {
  if (error instanceof ConnectionError) return t('errors.connection');
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  if (error.code === 'rate_limited') {
    return t('errors.rateLimited', { count: Math.ceil((error.retryAfterSeconds ?? 1) / 60) });
  }
  if (error.code === 'password_too_short') {
    return t('validation.passwordTooShort', { minLength: PASSWORD_MIN_LENGTH });
  }
  return isKeyOf(MESSAGE_KEYS, error.code) ? t(MESSAGE_KEYS[error.code]) : t('errors.unexpected');
}
