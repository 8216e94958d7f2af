import { KEYWORD_MAX_COUNT, KEYWORD_MAX_LENGTH, KEYWORD_MIN_LENGTH } from './inputLimits.generated';
import { collapseWhitespace, foldText, splitIntoWords } from './text';

// A comma between digits is a decimal separator, as in `linia 0,4 kV`.
const KEYWORD_PATTERN = /(?:\d,\d|[^,;\t\r\n])+/g;
const LIST_MARKER_PATTERN = /^\s*(?:[-–—•*·]|\d+[.)]\s)/gm;
const ENCLOSING_QUOTES_PATTERN = /^["'„”“ ]+|["'„”“ ]+$/g;

export interface KeywordError {
  reason: 'tooShort' | 'tooLong' | 'tooMany';
  keyword: string;
}

export function includesKeyword(keywords: string[], keyword: string): boolean {
  return keywords.some((existing) => foldText(existing) === foldText(keyword));
}

function splitKeywords(input: string): string[] {
  const items = input.normalize('NFC').replace(LIST_MARKER_PATTERN, '').match(KEYWORD_PATTERN);
  return (items ?? [])
    .map((item) => collapseWhitespace(item).replace(ENCLOSING_QUOTES_PATTERN, ''))
    .filter((keyword) => splitIntoWords(keyword).length > 0);
}

function findKeywordError(keyword: string, keywordCount: number): KeywordError | null {
  if (keyword.length < KEYWORD_MIN_LENGTH) return { reason: 'tooShort', keyword };
  if (keyword.length > KEYWORD_MAX_LENGTH) return { reason: 'tooLong', keyword };
  if (keywordCount >= KEYWORD_MAX_COUNT) return { reason: 'tooMany', keyword };
  return null;
}

/** Appends the keywords of a typed or pasted list. `errors` holds those that were not added. */
export function addKeywords(
  existingKeywords: string[],
  input: string,
): { keywords: string[]; errors: KeywordError[] } {
  const keywords = [...existingKeywords];
  const errors: KeywordError[] = [];
  for (const keyword of splitKeywords(input)) {
    if (includesKeyword(keywords, keyword)) continue;
    const error = findKeywordError(keyword, keywords.length);
    if (error) errors.push(error);
    else keywords.push(keyword);
  }
  return { keywords, errors };
}
