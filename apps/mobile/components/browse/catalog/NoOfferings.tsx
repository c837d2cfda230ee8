import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import type { CatalogControls } from '@/hooks/browse/use-catalog-view';
import { noFilters } from '@/lib/browse/catalog-link';
import { activeFilters } from '@/lib/browse/filter-labels';

export function NoOfferings({ view, change }: CatalogControls): ReactElement {
  const { t } = useTranslation('catalog');
  const narrowed = view.q !== undefined || activeFilters(view).length > 0;
  const clear = { label: t('noMatch.action'), onPress: () => change({ ...noFilters, q: undefined }) };
  return (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      body={t(narrowed ? 'noMatch.body' : 'nothingOnSale')}
      action={narrowed ? clear : undefined}
    />
  );
}
