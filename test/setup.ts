import { setDeviceLanguage, setDeviceTimeZone } from './deviceSettings';

// Hermes lacks these constructors, and Node's would hide code that depends on them.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `namiar://${path}` }));
jest.mock('expo-localization', () => {
  const { getDeviceLocales } = jest.requireActual('./deviceSettings');
  return { getLocales: getDeviceLocales, useLocales: getDeviceLocales };
});

beforeEach(() => {
  setDeviceLanguage('en');
  setDeviceTimeZone('Europe/Warsaw');
});
