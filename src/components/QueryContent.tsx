import type { ReactNode } from 'react';

import { describeError } from '../i18n/describeError';
import { useLocale } from '../i18n/useLocale';
import type { QueryState } from '../queries/queryState';
import { ConnectionError } from '../services/api/errors';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeletonHeights: readonly number[];
}

/** The error state or the skeleton of a query that has no data. */
export function QueryFallback({ query, skeletonHeights }: QueryFallbackProps): ReactNode {
  const locale = useLocale();
  if (!query.error) return <Skeleton heights={skeletonHeights} />;
  return (
    <EmptyState
      icon={query.error instanceof ConnectionError ? 'wifi-off' : 'alert-triangle'}
      title={locale.t('errors.loadFailed')}
      description={describeError(locale, query.error)}
      action={{ label: locale.t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

interface QueryContentProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders cached data even when its latest refetch failed. */
export function QueryContent<Data>({ children, ...props }: QueryContentProps<Data>): ReactNode {
  const { data } = props.query;
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}
