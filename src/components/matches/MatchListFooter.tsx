import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocale } from '../../i18n/useLocale';
import { useLoadedMatches } from '../../queries/matches';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Stack';

import type { MatchList } from './useMatchList';

export function MatchListFooter({ list }: { list: MatchList }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { hasOlderMatches, isLoadingOlderMatches, loadOlderMatches } = useLoadedMatches();
  return (
    <Column gap="sm">
      {list.matches.length > 0 && list.overThresholdCount > 0 && (
        <AppText variant="label" color="textTertiary" isCentered>
          {t('matches.filterHides', { count: list.overThresholdCount })}
        </AppText>
      )}
      {hasOlderMatches && (
        <Button
          variant="outline"
          label={t('matches.showOlder')}
          isLoading={isLoadingOlderMatches}
          onPress={() => loadOlderMatches().catch(showError)}
        />
      )}
      {list.dismissedCount > 0 && (
        <Button
          variant="plain"
          icon="eye-off"
          label={t('dismissed.link', { dismissedCount: list.dismissedCount })}
          onPress={() => navigation.navigate('Dismissed')}
        />
      )}
    </Column>
  );
}
