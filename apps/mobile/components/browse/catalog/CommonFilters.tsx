import { widths } from '@sesafar/design-tokens';
import { cities, MAX_QUANTITY } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Field, Grid, MoneyField, Stepper, SwitchRow } from '@/components/ui';
import type { Shelf } from '@/lib/browse/catalog-link';
import { describePrices } from '@/lib/browse/filter-labels';
import { formatNumber, formatShortRupiah } from '@/lib/figures';
import { type DraftProps, FilterChips } from './FilterChips';

const leastRatings = [3, 4, 4.5];
const packageBudgets = [{ price: 30_000_000 }, { price: 35_000_000 }, { price: 45_000_000 }];
const switchesOf: Partial<Record<Shelf, ('directFlight' | 'accessible')[]>> = {
  package: ['directFlight', 'accessible'],
  hotel: ['accessible'],
};

export function CityFilter(props: DraftProps): ReactElement {
  const { t } = useTranslation(['filters', 'catalog']);
  const presets = cities.map((city) => ({ city, label: t(`catalog:cities.${city}`) }));
  return <FilterChips {...props} label={t('city')} names={['city']} presets={presets} />;
}

export function PriceFilter({ draft, change }: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  const { category, checkIn, minPrice = 0, price = Infinity } = draft;
  return (
    <>
      {category === 'package' && (
        <FilterChips
          {...{ draft, change }}
          label={t('price')}
          names={['minPrice', 'price']}
          presets={packageBudgets.map((budget) => ({
            ...budget,
            label: describePrices(budget, formatShortRupiah) ?? '',
          }))}
        />
      )}
      <Field
        label={t(checkIn ? 'priceOfStay' : 'price')}
        hideLabel={category === 'package'}
        error={price < minPrice ? t('pricesReversed') : undefined}
      >
        <Grid minItemWidth={widths.fact} gap="sm">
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
    </>
  );
}

export function RatingFilter(props: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  const presets = leastRatings.map((rating) => ({ rating, label: `${formatNumber(rating)}+` }));
  return <FilterChips {...props} label={t('rating')} names={['rating']} presets={presets} />;
}

export function SeatsFilter({ draft, change }: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <Stepper
      label={t(`needed.${draft.category}`)}
      value={draft.seats ?? 1}
      max={MAX_QUANTITY}
      onChange={(seats) => change({ seats: seats > 1 ? seats : undefined })}
    />
  );
}

export function SwitchFilters({ draft, change }: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <Column gap="none">
      {[...(switchesOf[draft.category] ?? []), 'deposit' as const].map((name) => (
        <SwitchRow
          key={name}
          label={t(name === 'directFlight' ? 'directOnly' : name)}
          value={draft[name]}
          onChange={(on) => change({ [name]: on || undefined })}
        />
      ))}
    </Column>
  );
}
