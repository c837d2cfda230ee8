import { useLocalSearchParams, useNavigation } from 'expo-router';
import { readCatalogLink, toLinkParams, type CatalogView } from '@/lib/browse/catalog-link';

export interface CatalogControls {
  view: CatalogView;
  change: (view: Partial<CatalogView>) => void;
}

export function useCatalogView(): CatalogControls {
  // Not the router's setParams: a search that lands after the user has moved on must still change this screen.
  const navigation = useNavigation<{ setParams: (params: Record<string, string | undefined>) => void }>();
  return {
    view: readCatalogLink(useLocalSearchParams()),
    change: (view) => navigation.setParams(toLinkParams(view)),
  };
}
