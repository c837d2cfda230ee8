import { SECOND_MS } from '@sesafar/rules';
import { useEffect, useState } from 'react';
import { speakCurrentLanguage } from '@/lib/i18n';

/** Nothing can be said without them, so a fetch that fails is simply tried again. */
export function useWordsLoaded(): boolean {
  const [loaded, setLoaded] = useState(false);
  useEffect(function load() {
    speakCurrentLanguage().then(
      () => setLoaded(true),
      () => setTimeout(load, SECOND_MS),
    );
  }, []);
  return loaded;
}
