import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useUser } from '@/hooks/use-session';
import { useSignedIn } from './use-signed-in';

/** The press of a heart or a bookmark. A guest signs in first, and comes back to this screen with the thing saved. */
export function useSavePress({ saved, toggle }: { saved: boolean; toggle: () => void }): () => void {
  const user = useUser();

  const navigation = useNavigation<{ setParams: (params: { save: undefined }) => void }>();
  // The wish travels in the link, since a phone may drop the page while its owner fetches the code.
  const wished = useLocalSearchParams().save !== undefined;
  const due = wished && user !== null;

  const finish = useEffectEvent(() => {
    navigation.setParams({ save: undefined });
    if (!saved) toggle();
  });
  useEffect(() => {
    if (due) finish();
  }, [due]);

  return useSignedIn(wished ? undefined : 'save=1')(toggle);
}
