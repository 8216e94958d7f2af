import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Language } from '../domain/api.generated';
import { useLocale } from '../i18n/useLocale';
import { useAccountQuery } from '../queries/account';
import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';

/** Sets the account's language to the app's. A failure is retried after the next account fetch. */
export function useAccountLanguage(): void {
  const { api, queryClient } = useAccountRuntime();
  const { language } = useLocale();
  const { data: account, dataUpdatedAt } = useAccountQuery();
  const { mutate: changeLanguage } = useMutation({
    mutationFn: (newLanguage: Language) => api.changeLanguage({ language: newLanguage }),
    onSuccess: (updatedAccount) => queryClient.setQueryData([queryKeys.account], updatedAccount),
  });

  useEffect(() => {
    if (account && account.language !== language) changeLanguage(language);
  }, [account, dataUpdatedAt, language, changeLanguage]);
}
