import { describeError } from '../i18n/describeError';
import { useLocale } from '../i18n/useLocale';
import { useAppRuntime } from '../runtime/contexts';

export function useErrorToast(): (error: unknown) => void {
  const locale = useLocale();
  const { showToast } = useAppRuntime();
  return (error) => showToast({ message: describeError(locale, error) });
}
