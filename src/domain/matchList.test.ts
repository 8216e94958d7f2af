import { buildBidSecurity, buildMatch, getTimestampInDays, NOW } from '../../test/factories';

import type { MatchSummary } from './api.generated';
import { filterMatches, indexMatches, SORT_ORDERS, sortMatches, type SortOrder } from './matchList';

function listSortedIds(matches: MatchSummary[], order: SortOrder, now = NOW) {
  return sortMatches(indexMatches(matches, now), order).map(({ match }) => match.tenderId);
}

function applyFilter(
  matches: MatchSummary[],
  searchText: string,
  thresholdPln: number | null = null,
) {
  return filterMatches(indexMatches(matches, NOW), { searchText, thresholdPln });
}

describe('search', () => {
  test.each([
    ['drog', 'Remont dróg powiatowych'],
    ['lodz', 'Sprzątanie urzędu, ŁÓDŹ'],
    ['DRÓG', 'Przebudowa drogi'],
    ['dro\u0301g', 'Remont dróg'],
    ['  gminnej   remont ', 'Remont drogi gminnej'],
    ['„pieszo-rowerowej”, budowa', 'Budowa ścieżki pieszo – rowerowej'],
    ['(etap 2', 'Budowa szkoły (etap 2)'],
    ['', 'Budowa szkoły'],
  ])('%j finds %j', (searchText, title) => {
    expect(applyFilter([buildMatch({ title })], searchText).matches).toHaveLength(1);
  });

  test('requires every word', () => {
    expect(applyFilter([buildMatch({ title: 'Remont drogi' })], 'remont mostu').matches).toEqual(
      [],
    );
  });

  test('ignores the name of the authority', () => {
    expect(
      applyFilter([buildMatch({ authorityName: 'Gmina Brzezie' })], 'brzezie').matches,
    ).toEqual([]);
  });
});

describe('sort', () => {
  const matches = [
    buildMatch({
      tenderId: 'a',
      score: 90,
      deadlineAt: getTimestampInDays(9),
      publishedAt: getTimestampInDays(-1),
    }),
    buildMatch({
      tenderId: 'b',
      score: 70,
      deadlineAt: getTimestampInDays(2),
      publishedAt: getTimestampInDays(-3),
    }),
    buildMatch({
      tenderId: 'c',
      score: 90,
      deadlineAt: getTimestampInDays(5),
      publishedAt: getTimestampInDays(-2),
    }),
  ];

  test('by relevance breaks ties by deadline', () => {
    expect(listSortedIds(matches, 'relevance')).toEqual(['c', 'a', 'b']);
  });

  test('by deadline puts the earliest first', () => {
    expect(listSortedIds(matches, 'deadline')).toEqual(['b', 'c', 'a']);
  });

  test('by publication puts the newest first', () => {
    expect(listSortedIds(matches, 'publication')).toEqual(['a', 'c', 'b']);
  });

  test.each(SORT_ORDERS)('by %s puts cancelled and expired tenders last', (order) => {
    const fields = { score: 100, publishedAt: getTimestampInDays(0) };
    const expired = buildMatch({
      ...fields,
      tenderId: 'expired',
      deadlineAt: getTimestampInDays(0),
    });
    const cancelled = buildMatch({
      ...fields,
      tenderId: 'cancelled',
      deadlineAt: getTimestampInDays(1),
      isCancelled: true,
    });

    expect(listSortedIds([expired, cancelled, ...matches], order).slice(-2)).toEqual([
      'cancelled',
      'expired',
    ]);
  });

  test('moves an already indexed tender last when its deadline passes', () => {
    indexMatches(matches, NOW);

    expect(listSortedIds(matches, 'deadline', Date.parse(getTimestampInDays(3)))).toEqual([
      'c',
      'a',
      'b',
    ]);
  });
});

describe('small-company filter at 20000', () => {
  test.each([
    ['equal to the threshold', buildBidSecurity(20_000)],
    ['not stated', buildBidSecurity(null)],
    ['higher in only some lots', buildBidSecurity(50_000, 'some_lots')],
  ])('keeps a tender whose bid security is %s', (_name, bidSecurity) => {
    expect(applyFilter([buildMatch({ bidSecurity })], '', 20_000).matches).toHaveLength(1);
  });

  test.each([
    ['higher', buildBidSecurity(20_000.01)],
    ['higher in every lot', buildBidSecurity(50_000, 'every_lot')],
  ])('hides a tender whose bid security is %s', (_name, bidSecurity) => {
    expect(applyFilter([buildMatch({ bidSecurity })], '', 20_000).matches).toEqual([]);
  });

  test('counts only the hidden tenders that the search finds', () => {
    const bidSecurity = buildBidSecurity(50_000);
    const matches = ['Remont drogi', 'Remont mostu'].map((title) =>
      buildMatch({ title, bidSecurity }),
    );

    expect(applyFilter(matches, 'most', 20_000).overThresholdCount).toBe(1);
  });
});

test('a threshold of 0 hides every stated bid security', () => {
  expect(applyFilter([buildMatch({ bidSecurity: buildBidSecurity(1) })], '', 0).matches).toEqual(
    [],
  );
});
