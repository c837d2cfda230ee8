import type { Language } from '@sesafar/rules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type * as en from '@/locales/en';
import type * as consoleOnly from '@/locales/en/console-only';
import type * as umrahOnly from '@/locales/en/umrah';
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

const REWORD = 'reword';

void i18n.use(initReactI18next).init({
  resources: {},
  lng: currentLanguage(),
  initAsync: false,
  // React shows text as text already.
  interpolation: { escapeValue: false },
  react: { bindI18n: `languageChanged ${REWORD}` },
});

/** Draws all text again, as a change of language does. */
export function rewordScreens(): void {
  i18n.emit(REWORD);
}

const locales: Record<Language, () => Promise<typeof en>> = {
  en: () => import('@/locales/en'),
  id: () => import('@/locales/id'),
};

function addNamespaces(language: string, namespaces: object): void {
  for (const [namespace, texts] of Object.entries(namespaces)) i18n.addResourceBundle(language, namespace, texts);
}

/** A browser fetches only the language that it speaks. */
export async function speakCurrentLanguage(): Promise<void> {
  const language = currentLanguage();
  addNamespaces(language, await locales[language]());
  if (language === currentLanguage()) await i18n.changeLanguage(language);
}

useDeviceSettings.subscribe(({ language }, before) => {
  // A language that cannot be fetched is not left chosen.
  if (language !== before.language)
    speakCurrentLanguage().catch(() => useDeviceSettings.setState({ language: i18n.language as Language }));
});

/** For words that only some screens use, and that come with them, which spares the first load. */
export function addWords<Words extends object>(words: { en: Words; id: NoInfer<Words> }): void {
  for (const [language, namespaces] of Object.entries(words)) addNamespaces(language, namespaces);
}
