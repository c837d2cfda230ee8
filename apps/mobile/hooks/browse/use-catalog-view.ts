import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo } from 'react';
import { readCatalogLink, toLinkParams, type CatalogView } from '@/lib/browse/catalog-link';

export interface CatalogControls {
  view: CatalogView;
  change: (view: Partial<CatalogView>) => void;
}

/** The same object for as long as the link says the same. */
export function useCatalogView(): CatalogControls {
  // Not the router's setParams: a search that lands after the user has moved on must still change this screen.
  const navigation = useNavigation<{ setParams: (params: Record<string, string | undefined>) => void }>();
  const params = JSON.stringify(useLocalSearchParams());
  return useMemo(
    () => ({
      view: readCatalogLink(JSON.parse(params) as Record<string, unknown>),
      change: (view) => navigation.setParams(toLinkParams(view)),
    }),
    [params, navigation],
  );
}
