import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Button, Row } from '@/components/ui';
import { useFirstOfferings } from '@/hooks/browse/use-catalog';
import {
  type CatalogView,
  datesReversed,
  type Narrowing,
  stayProblem,
  toCatalogQuery,
} from '@/lib/browse/catalog-link';

const COUNT_AFTER_MS = 200;

interface ApplyFiltersProps {
  draft: CatalogView;
  onClear: () => void;
  onApply: (filters: Narrowing) => void;
}

/** Counts what a copy of the filters would show, before they are applied. */
export function ApplyFilters({ draft, onClear, onApply }: ApplyFiltersProps): ReactElement {
  const { t } = useTranslation('filters');
  const { category, sort, q, ...filters } = draft;
  const { minPrice = 0, price = Infinity } = filters;
  // An amount that could not be read is NaN, which fails this too.
  const valid = minPrice <= price && !datesReversed(filters) && !stayProblem(filters);
  const [settled] = useDebounce(draft, COUNT_AFTER_MS, { leading: true });
  const count = useFirstOfferings(toCatalogQuery(draft), 1, valid && settled === draft).data?.total;
  return (
    <Row wrap>
      <Button grow variant="outline" label={t('clear')} onPress={onClear} />
      <Button
        grow
        disabled={!valid}
        label={count === undefined ? t('show') : t('showCount', { count })}
        onPress={() => onApply(filters)}
      />
    </Row>
  );
}
