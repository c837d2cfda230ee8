import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser's tab after the screen on show, and tells screen readers which language it is in. */
export function useDocumentTitle(title?: string): void {
  const {
    t,
    i18n: { language },
  } = useTranslation('shell');
  const appName = t('appName');
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = title && title !== appName ? `${title} · ${appName}` : appName;
      // Setting it restyles the whole page, even to the same value.
      if (document.documentElement.lang !== language) document.documentElement.lang = language;
    }, [title, appName, language]),
  );
}
