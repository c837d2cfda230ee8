import { widths } from '@sesafar/design-tokens';
import { cities, dayInRiyadh, MAX_QUANTITY, MINUTE_MS } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Button, DateField, Divider, Drawer, Field, Grid, MoneyField, Row, Stepper } from '@/components/ui';
import { useFirstOfferings } from '@/hooks/browse/use-catalog';
import { useServerNow } from '@/hooks/use-server-now';
import { type CatalogView, datesReversed, type Narrowing, noFilters, toCatalogQuery } from '@/lib/browse/catalog-link';
import { dateShortcuts } from '@/lib/browse/filter-labels';
import { formatNumber } from '@/lib/figures';
import { HotelFilters, PackageFilters } from './CategoryFilters';
import { FilterChips } from './FilterChips';

const COUNT_AFTER_MS = 200;
const leastRatings = [3, 4, 4.5];

interface FilterDrawerProps {
  view: CatalogView;
  onApply: (view: CatalogView) => void;
  onClose: () => void;
}

/** Edits a copy of the filters, and counts what they would show before they are applied. */
export function FilterDrawer({ view, onApply, onClose }: FilterDrawerProps): ReactElement {
  const { t } = useTranslation(['filters', 'catalog']);
  const today = dayInRiyadh(new Date(useServerNow(MINUTE_MS)));
  const [draft, setDraft] = useState(view);
  const change = (filters: Narrowing): void => setDraft((before) => ({ ...before, ...filters }));
  const editing = { draft, change };

  const { minPrice = 0, price = Infinity } = draft;
  // An amount that could not be read is NaN, which fails this too.
  const valid = minPrice <= price && !datesReversed(draft);
  const [settled] = useDebounce(draft, COUNT_AFTER_MS, { leading: true });
  const count = useFirstOfferings(toCatalogQuery(draft), 1, valid && settled === draft).data?.total;

  const footer = (
    <Row wrap>
      <Button grow variant="outline" label={t('clear')} onPress={() => change(noFilters)} />
      <Button
        grow
        disabled={!valid}
        label={count === undefined ? t('show') : t('showCount', { count })}
        onPress={() => onApply(draft)}
      />
    </Row>
  );

  return (
    <Drawer visible title={t('title')} onClose={onClose} footer={footer}>
      <FilterChips {...editing} label={t('date')} names={['date', 'dateTo']} presets={dateShortcuts(today)} />
      <Field label={t('date')} hideLabel error={datesReversed(draft) ? t('datesReversed') : undefined}>
        <Grid minItemWidth={widths.tile} gap="sm">
          <DateField label={t('from')} value={draft.date} onChange={(date) => change({ date })} />
          <DateField
            label={t('until')}
            value={draft.dateTo}
            min={draft.date}
            onChange={(dateTo) => change({ dateTo })}
          />
        </Grid>
      </Field>
      <Divider />
      <FilterChips
        {...editing}
        label={t('city')}
        names={['city']}
        presets={cities.map((city) => ({ city, label: t(`catalog:cities.${city}`) }))}
      />
      <Divider />
      <Field label={t('price')} error={price < minPrice ? t('pricesReversed') : undefined}>
        <Grid minItemWidth={widths.tile} gap="sm">
          <MoneyField
            hideLabel
            label={t('lowestPrice')}
            placeholder={t('min')}
            value={draft.minPrice}
            onChange={(amount) => change({ minPrice: amount })}
          />
          <MoneyField
            hideLabel
            label={t('highestPrice')}
            placeholder={t('max')}
            value={draft.price}
            onChange={(amount) => change({ price: amount })}
          />
        </Grid>
      </Field>
      <Divider />
      <FilterChips
        {...editing}
        label={t('rating')}
        names={['rating']}
        presets={leastRatings.map((rating) => ({ rating, label: `${formatNumber(rating)}+` }))}
      />
      <Divider />
      <Stepper
        label={t(`needed.${view.category}`)}
        value={draft.seats ?? 1}
        max={MAX_QUANTITY}
        onChange={(seats) => change({ seats: seats > 1 ? seats : undefined })}
      />
      {view.category === 'package' && <PackageFilters {...editing} />}
      {view.category === 'hotel' && <HotelFilters {...editing} />}
    </Drawer>
  );
}
