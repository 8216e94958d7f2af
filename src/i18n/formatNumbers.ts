import type { Locale } from './locale';

const NO_BREAK_SPACE = '\u00a0';

// Intl is not used: its Polish format omits the separator at four digits, and Hermes on iOS has
// no compact notation.
const SEPARATORS = {
  pl: { thousands: NO_BREAK_SPACE, decimal: ',' },
  en: { thousands: ',', decimal: '.' },
};

function localizeDigits({ language }: Locale, digits: string): string {
  const { thousands, decimal } = SEPARATORS[language];
  const [integerPart = '', fractionPart] = digits.split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, thousands);
  return fractionPart ? groupedPart + decimal + fractionPart : groupedPart;
}

export function formatNumber(locale: Locale, value: number): string {
  return localizeDigits(locale, String(Number(value.toFixed(2))));
}

/** Shows grosze only when there are any. */
export function formatAmount(locale: Locale, amountPln: number): string {
  return `${localizeDigits(locale, amountPln.toFixed(2).replace('.00', ''))}${NO_BREAK_SPACE}zł`;
}

/** Rounds to two significant digits: `1,9 mln`, `520 tys.`. */
export function formatCompactNumber(locale: Locale, value: number): string {
  const rounded = Number(value.toPrecision(2));
  if (rounded >= 1e6)
    return locale.t('units.millions', { value: formatNumber(locale, rounded / 1e6) });
  if (rounded >= 1e3)
    return locale.t('units.thousands', { value: formatNumber(locale, rounded / 1e3) });
  return formatNumber(locale, rounded);
}
