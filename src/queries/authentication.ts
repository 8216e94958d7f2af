import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SignInRequest } from '../domain/api.generated';
import { useLocale } from '../i18n/useLocale';
import { useAppRuntime } from '../runtime/contexts';

export type AuthenticationMode = 'signIn' | 'signUp';

export function useAuthenticate(
  mode: AuthenticationMode,
): UseMutationResult<void, Error, SignInRequest> {
  const { sessionManager } = useAppRuntime();
  const { language } = useLocale();
  return useMutation({
    async mutationFn(credentials) {
      await sessionManager.startSession(() =>
        mode === 'signIn'
          ? sessionManager.publicApi.signIn(credentials)
          : sessionManager.publicApi.signUp({ ...credentials, language }),
      );
    },
  });
}

export function useRequestMagicLink(): UseMutationResult<void, Error, string> {
  const { publicApi } = useAppRuntime().sessionManager;
  const { language } = useLocale();
  return useMutation({ mutationFn: (email) => publicApi.requestMagicLink({ email, language }) });
}

export function useConsumeMagicLink(): UseMutationResult<void, Error, string> {
  const { sessionManager, status } = useAppRuntime();
  return useMutation({
    async mutationFn(token) {
      const grant = await sessionManager.startSession(() =>
        sessionManager.publicApi.consumeMagicLink({ token }),
      );
      if (grant.passwordRevoked) status.setState({ passwordPrompt: 'revoked' });
      else if (grant.account.hasPassword) status.setState({ passwordPrompt: 'resettable' });
    },
  });
}
