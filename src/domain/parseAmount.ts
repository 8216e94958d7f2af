import { foldText } from './text';

const CURRENCY = /(zlotych|zlote|zloty|zl|pln)\.?|,-(?!\d)/g;
const MULTIPLIERS: Record<string, number> = { k: 1e3, tys: 1e3, mln: 1e6 };

const ABBREVIATED_AMOUNT = /^(\d+(?:[.,]\d+)?)(k|tys|mln)(?:\.|iace?|iecy)?$/;
const PLAIN_AMOUNT = /^(\d+)(?:[.,](\d{0,2}))?$/;
const POINT_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;
const COMMA_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/**
 * Parses an amount in złoty as people type it, or returns null. An amount has at most two
 * decimals, so a separator before three digits is a thousands separator.
 */
export function parseAmount(input: string): number | null {
  const text = foldText(input).replace(/ /g, '').replace(CURRENCY, '');

  const [, mantissa, abbreviation = ''] = ABBREVIATED_AMOUNT.exec(text) ?? [];
  const multiplier = MULTIPLIERS[abbreviation];
  if (mantissa && multiplier) {
    return Math.round(Number(mantissa.replace(',', '.')) * multiplier);
  }

  const [, integerPart, fractionPart = ''] =
    PLAIN_AMOUNT.exec(text) ??
    POINT_GROUPED_AMOUNT.exec(text) ??
    COMMA_GROUPED_AMOUNT.exec(text) ??
    [];
  return integerPart ? Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`) : null;
}
