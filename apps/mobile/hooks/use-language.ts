import type { Language } from '@sesafar/rules';
import { currentLanguage } from '@/lib/i18n';
import { useDeviceSettings } from '@/stores/device-settings';

/** For content that comes in both languages, and not from the locales. */
export function useLanguage(): Language {
  return useDeviceSettings((settings) => settings.language) ?? currentLanguage();
}
