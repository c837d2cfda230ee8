import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, SwitchRow } from '@/components/ui';
import { useDepartureCities } from '@/hooks/browse/use-catalog';
import { describeLength, describeStars } from '@/lib/browse/filter-labels';
import { formatDistance } from '@/lib/figures';
import { type DraftProps, FilterChips } from './FilterChips';

const lengths = [{ maxDays: 9 }, { minDays: 10, maxDays: 12 }, { minDays: 13 }];
const leastStars = [3, 4, 5];
const distancesMetres = [300, 500, 1000, 2000];

export function PackageFilters(props: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  const departures = useDepartureCities().data?.items ?? [];
  return (
    <>
      <Divider />
      <SwitchRow
        label={t('directOnly')}
        value={props.draft.directFlight}
        onChange={(on) => props.change({ directFlight: on || undefined })}
      />
      <Divider />
      <FilterChips
        {...props}
        label={t('length')}
        names={['minDays', 'maxDays']}
        presets={lengths.map((length) => ({ ...length, label: describeLength(length) ?? '' }))}
      />
      {departures.length > 0 && (
        <>
          <Divider />
          <FilterChips
            {...props}
            label={t('departureCity')}
            names={['departureCity']}
            presets={departures.map(({ name }) => ({ departureCity: name, label: name }))}
          />
        </>
      )}
    </>
  );
}

export function HotelFilters(props: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <>
      <Divider />
      <FilterChips
        {...props}
        label={t('stars')}
        names={['stars']}
        presets={leastStars.map((stars) => ({ stars, label: describeStars(stars) }))}
      />
      <Divider />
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
