import type { Language } from '@sesafar/rules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '@/locales/en';
import type * as consoleOnly from '@/locales/en/console-only';
import type * as umrahOnly from '@/locales/en/umrah';
import * as id from '@/locales/id';
import { useDeviceSettings } from '@/stores/device-settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en & typeof consoleOnly & typeof umrahOnly;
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

/** For words that only some screens use, and that come with them, which spares the first load. */
export function addWords<Words extends object>(words: { en: Words; id: NoInfer<Words> }): void {
  for (const [language, namespaces] of Object.entries(words))
    for (const [namespace, texts] of Object.entries(namespaces)) i18n.addResourceBundle(language, namespace, texts);
}
