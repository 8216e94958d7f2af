/** The system settings that every test phone shares. `setup.ts` resets them before each test. */
declare function setProcessTimeZone(timeZone: string): void;

let deviceLocales = [{ languageCode: 'en' }];

export function getDeviceLocales() {
  return deviceLocales;
}

/** Takes effect at the app's next launch. */
export function setDeviceLanguage(languageCode: string) {
  deviceLocales = [{ languageCode }];
}

export function setDeviceTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
