import { useEffect } from 'react';

import { useAppRuntime, useAuthentication } from '../runtime/contexts';

import { useRetryTriggers } from './useRetryTriggers';

/** Runs the background work that needs no signed-in account. */
export function AppSynchronization(): null {
  const { services, status, sessionManager } = useAppRuntime();
  const { tokensToRevoke } = useAuthentication();

  useEffect(
    () =>
      services.deviceEvents.subscribeToConnectivity((isConnected) =>
        status.setState({ isOffline: !isConnected }),
      ),
    [services, status],
  );

  useEffect(() => void sessionManager.revokePendingTokens(), [sessionManager]);
  useRetryTriggers(() => void sessionManager.revokePendingTokens(), tokensToRevoke.length > 0);

  return null;
}
