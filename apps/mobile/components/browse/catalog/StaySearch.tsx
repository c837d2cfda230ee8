import { addMonths, MAX_STAY_DAYS } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCalendar } from '@/components/browse/calendar/MonthCalendar';
import { CardList, Field, ListRow, Sheet } from '@/components/ui';
import type { CatalogControls } from '@/hooks/browse/use-catalog-view';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { type FilterName, type Narrowing, stayProblem, unset } from '@/lib/browse/catalog-link';
import { describeNights } from '@/lib/browse/filter-labels';
import { extendRange } from '@/lib/browse/stay';
import { ApplyFilters } from './ApplyFilters';
import { CityFilter } from './CommonFilters';
import type { FilterEditorProps } from './FilterDrawer';

const MONTHS_AHEAD = 24;

export const stayFilters: FilterName[] = ['city', 'checkIn', 'checkOut'];

function StaySheet({ view, onApply, onClose }: FilterEditorProps): ReactElement {
  const { t } = useTranslation('filters');
  const today = useSaleDay();
  const [draft, setDraft] = useState(view);
  const change = (filters: Narrowing): void => setDraft({ ...draft, ...filters });
  const stay = { startDate: draft.checkIn, endDate: draft.checkOut };
  const problem = stayProblem(draft);

  function pick(date: string): void {
    const { startDate, endDate } = extendRange(stay, date);
    change({ ...unset(['date', 'dateTo']), checkIn: startDate, checkOut: endDate === startDate ? undefined : endDate });
  }

  const footer = <ApplyFilters draft={draft} onClear={() => change(unset(stayFilters))} onApply={onApply} />;
  return (
    <Sheet visible title={t('staySearch.title')} onClose={onClose} footer={footer}>
      <CityFilter draft={draft} change={change} />
      <Field
        label={describeNights(draft) ?? t(draft.checkIn ? 'staySearch.tapCheckOut' : 'staySearch.tapCheckIn')}
        error={problem && t(`stayProblems.${problem}`, { most: MAX_STAY_DAYS })}
      >
        <MonthCalendar min={today} max={addMonths(today, MONTHS_AHEAD)} value={stay} onPick={pick} />
      </Field>
    </Sheet>
  );
}

/** Leads the list of hotels, since where and when decide both what can be had and what it costs. */
export function StaySearch({ view, change }: CatalogControls): ReactElement {
  const { t } = useTranslation(['filters', 'catalog']);
  const [open, setOpen] = useState(false);
  const apply = (filters: Narrowing): void => {
    setOpen(false);
    change(filters);
  };
  return (
    <>
      <CardList variant="outlined">
        <ListRow
          icon="calendar"
          title={view.city ? t(`catalog:cities.${view.city}`) : t('staySearch.anyCity')}
          subtitle={describeNights(view) ?? t('staySearch.invitation')}
          onPress={() => setOpen(true)}
        />
      </CardList>
      {open && <StaySheet view={view} onApply={apply} onClose={() => setOpen(false)} />}
    </>
  );
}
