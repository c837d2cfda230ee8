import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { goBack, useWide } from '@/components/ui';

/** Which of a list's items is open, kept in the link as `?id=`. On a phone it is a screen of its own, so Back closes it. */
export function useChosen(): [id: string | undefined, choose: (id: string | undefined) => void] {
  const wide = useWide();
  const pathname = usePathname();
  const params = useLocalSearchParams<{ id?: string }>();

  function choose(id: string | undefined): void {
    if (wide || (id && params.id)) router.setParams({ id });
    else if (id) router.push({ pathname, params: { ...params, id } });
    else if (params.id) goBack(pathname);
  }

  return [params.id || undefined, choose];
}
