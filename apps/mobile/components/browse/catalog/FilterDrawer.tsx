import { type ComponentType, Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Drawer } from '@/components/ui';
import { type CatalogView, type Narrowing, noFilters, type Shelf } from '@/lib/browse/catalog-link';
import { ApplyFilters } from './ApplyFilters';
import { CityFilter, PriceFilter, RatingFilter, SeatsFilter, SwitchFilters } from './CommonFilters';
import { DatesFilter, NightsFilter } from './DateFilters';
import { DepartureCityFilter, HotelFilters, LengthFilter } from './FactFilters';
import type { DraftProps } from './FilterChips';

const usualFilters = [DatesFilter, CityFilter, PriceFilter, RatingFilter, SeatsFilter, SwitchFilters];

/** In the order in which a family asks. */
const filtersOf: Partial<Record<Shelf, ComponentType<DraftProps>[]>> = {
  package: [
    DepartureCityFilter,
    DatesFilter,
    PriceFilter,
    LengthFilter,
    HotelFilters,
    SwitchFilters,
    SeatsFilter,
    CityFilter,
    RatingFilter,
  ],
  hotel: [CityFilter, NightsFilter, SeatsFilter, PriceFilter, HotelFilters, SwitchFilters, RatingFilter],
};

export interface FilterEditorProps {
  view: CatalogView;
  onApply: (filters: Narrowing) => void;
  onClose: () => void;
}

export function FilterDrawer({ view, onApply, onClose }: FilterEditorProps): ReactElement {
  const { t } = useTranslation('filters');
  const [draft, setDraft] = useState(view);
  const change = (filters: Narrowing): void => setDraft((before) => ({ ...before, ...filters }));
  const footer = <ApplyFilters draft={draft} onClear={() => change(noFilters)} onApply={onApply} />;
  return (
    <Drawer visible title={t('title')} onClose={onClose} footer={footer}>
      {(filtersOf[view.category] ?? usualFilters).map((Filter, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Filter draft={draft} change={change} />
        </Fragment>
      ))}
    </Drawer>
  );
}
