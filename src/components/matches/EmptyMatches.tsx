import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MatchStatus } from '../../domain/api.generated';
import { formatNumber } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { useProfileQuery } from '../../queries/profile';
import { usePreference } from '../../runtime/contexts';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';

import type { MatchList } from './useMatchList';

export const MATCH_SKELETON_HEIGHTS = [156, 156, 156];

interface EmptyMatchesProps {
  list: MatchList;
  status: MatchStatus;
  onClearSearch(): void;
}

/** Says why the list is empty, and offers the action that would fill it. */
export function EmptyMatches({ list, status, onClearSearch }: EmptyMatchesProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const profile = useProfileQuery().data;
  const [, setIsFilterEnabled] = usePreference('isSmallFirmFilterEnabled');
  const editAction = {
    label: t('profile.edit'),
    onPress: (): void => navigation.navigate('ProfileEdit'),
  };

  if (!profile) {
    return (
      <EmptyState
        icon="briefcase"
        title={t('matches.empty.noProfile')}
        action={{ label: t('profile.setUp'), onPress: () => navigation.navigate('ProfileSetup') }}
      />
    );
  }
  if (list.overThresholdCount > 0) {
    return (
      <EmptyState
        icon="filter"
        title={t('matches.empty.filtered', { count: list.overThresholdCount })}
        action={{
          label: t('matches.empty.disableFilter'),
          onPress: () => setIsFilterEnabled(false),
        }}
      />
    );
  }
  if (list.undismissedCount > 0) {
    return (
      <EmptyState
        icon="search"
        title={t('matches.empty.noSearchResults')}
        action={{ label: t('matches.empty.showAll'), onPress: onClearSearch }}
      />
    );
  }
  if (status.isChecking) return <Skeleton heights={MATCH_SKELETON_HEIGHTS} />;
  if (status.checkedTenderCount === null) {
    return <EmptyState icon="sunrise" title={t('matches.empty.noImport')} action={editAction} />;
  }
  if (list.dismissedCount > 0) {
    return (
      <EmptyState
        icon="check"
        title={t('matches.empty.allDismissed')}
        description={t('matches.empty.nextCheck')}
        action={editAction}
      />
    );
  }
  return (
    <EmptyState
      icon="target"
      title={t('matches.empty.noneFit', {
        count: status.checkedTenderCount,
        number: formatNumber(locale, status.checkedTenderCount),
      })}
      description={t('matches.empty.nextCheck')}
      action={editAction}
    />
  );
}
