import type { Output } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Notice, Text } from '@/components/ui';
import type { CatalogControls } from '@/hooks/browse/use-catalog-view';
import { noFilters } from '@/lib/browse/catalog-link';
import { formatNumber } from '@/lib/figures';

/** Says when a search found only the nearest, and which other categories have something. */
export function SearchNotes({
  view,
  change,
  found,
}: CatalogControls & { found: Output<'listOfferings'> }): ReactElement {
  const { t } = useTranslation('catalog');
  const { nearest, elsewhere, total } = found;
  const lead = t(total > 0 && !nearest ? 'alsoIn' : 'foundIn');
  return (
    <>
      {nearest && total > 0 && (
        <Notice icon="search" title={t('nearest.title', { words: view.q })} body={t('nearest.body')} />
      )}
      {elsewhere.length > 0 && (
        <ChipRow role="group" aria-label={lead}>
          <Text variant="small">{lead}</Text>
          {elsewhere.map(({ category, total: count }) => (
            <Chip
              key={category}
              label={`${t(`categories.${category}`)} (${formatNumber(count)})`}
              onPress={() => change({ ...noFilters, category })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
