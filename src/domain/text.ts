export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns `text` in lower case without diacritics. Unicode has no decomposition for `ł`. */
export function foldLetters(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}

export function foldText(text: string): string {
  return foldLetters(collapseWhitespace(text));
}

export function splitIntoWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function getFirstClause(sentence: string): string {
  return sentence.replace(/; .*|\.$/, '');
}

/** Returns the first letters of the first two words, or the first two letters of a single word. */
export function getInitials(name: string): string {
  const [firstWord = '', secondWord] = splitIntoWords(name);
  const initials = secondWord ? firstWord.charAt(0) + secondWord.charAt(0) : firstWord.slice(0, 2);
  return initials.toUpperCase();
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/\S+$/i.test(url);
}
