import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Account, PasswordChange, Plan } from '../domain/api.generated';
import { useAccountRuntime, useAppRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';

export function useAccountQuery(): UseQueryResult<Account> {
  const { api } = useAccountRuntime();
  return useQuery({ queryKey: [queryKeys.account], queryFn: () => api.getAccount() });
}

export function usePlanQuery(): UseQueryResult<Plan> {
  const { api } = useAccountRuntime();
  return useQuery({ queryKey: [queryKeys.plan], queryFn: () => api.refreshPlan() });
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const { api } = useAccountRuntime();
  const { sessionManager } = useAppRuntime();
  return useMutation({
    mutationFn: async (change) => {
      await sessionManager.startSession(() => api.changePassword(change));
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useAccountRuntime();
  const { sessionManager } = useAppRuntime();
  return useMutation({
    mutationFn: () => api.deleteAccount(),
    onSuccess: () => sessionManager.endSession(),
  });
}
