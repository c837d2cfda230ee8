import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDepartureCities } from '@/hooks/browse/use-catalog';
import { describeLength, describeStars } from '@/lib/browse/filter-labels';
import { formatDistance } from '@/lib/figures';
import { type DraftProps, FilterChips } from './FilterChips';

const lengths = [{ maxDays: 9 }, { minDays: 10, maxDays: 12 }, { minDays: 13 }];
const leastStars = [3, 4, 5];
const distancesMetres = [300, 500, 1000, 2000];

export function DepartureCityFilter(props: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  const presets = (useDepartureCities().data?.items ?? []).map(({ name }) => ({ departureCity: name, label: name }));
  return <FilterChips {...props} label={t('departureCity')} names={['departureCity']} presets={presets} />;
}

export function LengthFilter(props: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  const presets = lengths.map((length) => ({ ...length, label: describeLength(length) ?? '' }));
  return <FilterChips {...props} label={t('length')} names={['minDays', 'maxDays']} presets={presets} />;
}

export function HotelFilters(props: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <>
      <FilterChips
        {...props}
        label={t('stars')}
        names={['stars']}
        presets={leastStars.map((stars) => ({ stars, label: describeStars(stars) }))}
      />
      <FilterChips
        {...props}
        label={t('distance')}
        names={['maxDistanceMetres']}
        presets={distancesMetres.map((metres) => ({
          maxDistanceMetres: metres,
          label: t('within', { distance: formatDistance(metres) }),
        }))}
      />
    </>
  );
}
