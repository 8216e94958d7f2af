import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { synchronizeAccount } from '../sync/useSynchronization';
import { colors } from '../theme';

import { useErrorToast } from './useErrorToast';

/** Returns a list's pull-to-refresh control. `topOffset` moves it below the status bar. */
export function useRefreshControl(topOffset = 0): ReactElement<RefreshControlProps> {
  const showError = useErrorToast();
  const runtime = useAccountRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await synchronizeAccount(runtime);
    setIsRefreshing(false);
    const error = runtime.queryClient.getQueryState([queryKeys.matches])?.error;
    if (error) showError(error);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.textPrimary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      progressViewOffset={topOffset}
    />
  );
}
