import type { BidSecurity, MatchSummary } from './api.generated';
import { isClosed } from './countdown';
import { foldLetters, splitIntoWords } from './text';

export const SORT_ORDERS = ['relevance', 'deadline', 'publication'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** A match with its search and sort keys, which are computed once and not per keystroke. */
export interface IndexedMatch {
  match: MatchSummary;
  foldedTitle: string;
  deadlineTime: number;
  publicationTime: number;
  isClosed: boolean;
}

// Folding is most of the cost of the index, which is rebuilt each minute.
const foldedTitles = new WeakMap<MatchSummary, string>();

const COMPARATORS: Record<SortOrder, (a: IndexedMatch, b: IndexedMatch) => number> = {
  relevance: (a, b) => b.match.score - a.match.score || a.deadlineTime - b.deadlineTime,
  deadline: (a, b) => a.deadlineTime - b.deadlineTime,
  publication: (a, b) => b.publicationTime - a.publicationTime,
};

function getFoldedTitle(match: MatchSummary): string {
  const foldedTitle = foldedTitles.get(match) ?? foldLetters(match.title);
  foldedTitles.set(match, foldedTitle);
  return foldedTitle;
}

export function indexMatches(matches: MatchSummary[], now: number): IndexedMatch[] {
  return matches.map((match) => ({
    match,
    foldedTitle: getFoldedTitle(match),
    deadlineTime: Date.parse(match.deadlineAt),
    publicationTime: Date.parse(match.publishedAt),
    isClosed: isClosed(match, now),
  }));
}

/** Closed tenders come last in every order, the most recently closed first. */
export function sortMatches(items: IndexedMatch[], order: SortOrder): IndexedMatch[] {
  const openItems = items.filter((item) => !item.isClosed).sort(COMPARATORS[order]);
  const closedItems = items
    .filter((item) => item.isClosed)
    .sort(COMPARATORS.deadline)
    .reverse();
  return openItems.concat(closedItems);
}

/** A tender with a lot that has no known bid security never exceeds the threshold. */
function exceedsThreshold({ amountPln, coverage }: BidSecurity, thresholdPln: number): boolean {
  return coverage !== 'some_lots' && amountPln !== null && amountPln > thresholdPln;
}

/**
 * Keeps the titles that contain every word of `searchText`. `thresholdPln` is null when the
 * small-company filter is off; `overThresholdCount` counts the search results that it hides.
 */
export function filterMatches(
  items: IndexedMatch[],
  { searchText, thresholdPln }: { searchText: string; thresholdPln: number | null },
): { matches: MatchSummary[]; overThresholdCount: number } {
  const words = splitIntoWords(foldLetters(searchText));
  const searchResults = items
    .filter(({ foldedTitle }) => words.every((word) => foldedTitle.includes(word)))
    .map(({ match }) => match);
  const matches = searchResults.filter(
    ({ bidSecurity }) => thresholdPln === null || !exceedsThreshold(bidSecurity, thresholdPln),
  );
  return { matches, overThresholdCount: searchResults.length - matches.length };
}
