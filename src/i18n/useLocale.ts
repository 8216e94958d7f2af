import { getLocales } from 'expo-localization';
import { createContext, use } from 'react';

import { locales, selectLanguage, type Locale } from './locale';

// The default serves the crash screen, which renders outside every provider.
export const LocaleContext = createContext(locales[selectLanguage(getLocales())]);

export function useLocale(): Locale {
  return use(LocaleContext);
}
