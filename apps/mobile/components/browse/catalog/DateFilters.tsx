import { widths } from '@sesafar/design-tokens';
import { MAX_STAY_DAYS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Field, Grid } from '@/components/ui';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { datesReversed, type Narrowing, stayProblem, unset } from '@/lib/browse/catalog-link';
import { dateShortcuts, describeNights } from '@/lib/browse/filter-labels';
import { type DraftProps, FilterChips } from './FilterChips';

export function DatesFilter({ draft, change }: DraftProps): ReactElement {
  const { t } = useTranslation('filters');
  const label = t(draft.category === 'package' ? 'leavingIn' : 'date');
  return (
    <>
      <FilterChips {...{ draft, change, label }} names={['date', 'dateTo']} presets={dateShortcuts(useSaleDay())} />
      <Field label={label} hideLabel error={datesReversed(draft) ? t('datesReversed') : undefined}>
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
    </>
  );
}

export function NightsFilter({ draft, change }: DraftProps): ReactElement {
  const { t } = useTranslation(['filters', 'stay']);
  const today = useSaleDay();
  const problem = stayProblem(draft);
  const changeStay = (stay: Narrowing): void => change({ ...unset(['date', 'dateTo']), ...stay });
  return (
    <Field
      label={t('nights')}
      hideLabel
      hint={describeNights(draft)}
      error={problem && t(`stayProblems.${problem}`, { most: MAX_STAY_DAYS })}
    >
      <Grid minItemWidth={widths.tile} gap="sm">
        <DateField
          label={t('stay:checkIn')}
          value={draft.checkIn}
          min={today}
          onChange={(checkIn) => changeStay({ checkIn })}
        />
        <DateField
          label={t('stay:checkOut')}
          value={draft.checkOut}
          min={draft.checkIn ?? today}
          onChange={(checkOut) => changeStay({ checkOut })}
        />
      </Grid>
    </Field>
  );
}
