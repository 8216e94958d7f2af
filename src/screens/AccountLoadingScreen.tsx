import type { ReactNode } from 'react';

import { SignOutRow } from '../components/account/SignOutRow';
import { DividedCard } from '../components/DividedList';
import { Logo } from '../components/Logo';
import { MATCH_SKELETON_HEIGHTS } from '../components/matches/EmptyMatches';
import { QueryFallback } from '../components/QueryContent';
import { ScrollScreen } from '../components/Screen';
import type { QueryState } from '../queries/queryState';

/** Shown after a sign-in until the profile tells which screen comes first. */
export function AccountLoadingScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  return (
    <ScrollScreen gap="lg">
      <Logo />
      <QueryFallback query={query} skeletonHeights={MATCH_SKELETON_HEIGHTS} />
      {query.error && (
        <DividedCard>
          <SignOutRow />
        </DividedCard>
      )}
    </ScrollScreen>
  );
}
