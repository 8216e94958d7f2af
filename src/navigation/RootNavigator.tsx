import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccountRuntimeContext, useAppRuntime } from '../runtime/contexts';
import { createQueryClient } from '../runtime/queryCache';
import { AccountSynchronization } from '../sync/AccountSynchronization';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactNode {
  const { runtime } = useStore(useAppRuntime().sessionManager.activeAccount);
  const [signedOutQueryClient] = useState(createQueryClient);
  if (!runtime) {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <SignedOutNavigator />
      </QueryClientProvider>
    );
  }
  return (
    <AccountRuntimeContext key={runtime.accountId} value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <AccountSynchronization />
        <SignedInNavigator />
      </QueryClientProvider>
    </AccountRuntimeContext>
  );
}
