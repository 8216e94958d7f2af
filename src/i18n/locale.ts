// Hermes has no Intl.PluralRules, and i18next would silently select wrong Polish plural forms.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../domain/api.generated';

import { en } from './en';
import { pl } from './pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface Locale {
  language: Language;
  t: TFunction;
}

const i18n = createInstance();
void i18n.init({
  lng: 'pl',
  resources: { pl: { translation: pl }, en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});

export const locales: Record<Language, Locale> = {
  pl: { language: 'pl', t: i18n.getFixedT('pl') },
  en: { language: 'en', t: i18n.getFixedT('en') },
};

/** Returns the phone's most preferred language among those that the app has, or English. */
export function selectLanguage(deviceLocales: { languageCode: string | null }[]): Language {
  const codes = deviceLocales.map(({ languageCode }) => languageCode);
  return codes.find((code) => code === 'pl' || code === 'en') ?? 'en';
}
