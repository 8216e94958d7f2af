import { useEffect } from 'react';

import { useAppRuntime, useAuthentication } from '../runtime/contexts';

import { useConnectivityListener } from './useConnectivityListener';
import { useRetryTriggers } from './useRetryTriggers';

/** Runs the background work that needs no signed-in account. */
export function AppSynchronization(): null {
  const { status, sessionManager } = useAppRuntime();
  const { tokensToRevoke } = useAuthentication();

  useConnectivityListener((isConnected) => status.setState({ isOffline: !isConnected }));

  useEffect(() => void sessionManager.revokePendingTokens(), [sessionManager]);
  useRetryTriggers(() => void sessionManager.revokePendingTokens(), tokensToRevoke.length > 0);

  return null;
}
