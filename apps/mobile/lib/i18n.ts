import type { Language } from '@sesafar/rules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '@/locales/en';
import type * as consoleOnly from '@/locales/en/console-only';
import * as id from '@/locales/id';
import { useDeviceSettings } from '@/stores/device-settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en & typeof consoleOnly;
  }
}

/** The saved choice, else Indonesian on an Indonesian device and English on any other. */
export function currentLanguage(): Language {
  // Android before 15 still reports Indonesian by its old code, "in".
  return useDeviceSettings.getState().language ?? (/^i[dn]$/.test(getLocales()[0].languageCode ?? '') ? 'id' : 'en');
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, id: { ...id } satisfies typeof en },
  lng: currentLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text already.
  interpolation: { escapeValue: false },
});

useDeviceSettings.subscribe(({ language }, before) => {
  if (language !== before.language) void i18n.changeLanguage(currentLanguage());
});
