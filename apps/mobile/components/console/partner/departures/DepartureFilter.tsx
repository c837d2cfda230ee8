import type { Departure } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui';
import { useCurrentDepartures, useDeparture } from '@/hooks/console/partner/use-partner-console';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { DepartureSteps } from './DepartureSteps';

interface DepartureFilterProps {
  slotId: string | undefined;
  onChange: (slotId: string | undefined) => void;
}

const nameOf = ({ startDate, title }: Departure): string => dotted(formatDay(startDate), title);

/** Narrows a list of orders to one departure, and then offers the steps for all of it. */
export function DepartureFilter({ slotId, onChange }: DepartureFilterProps): ReactElement {
  const { t } = useTranslation(['partner', 'departures']);
  const booked = useCurrentDepartures().data?.filter((departure) => departure.booked > departure.held) ?? [];
  const chosen = useDeparture(slotId).data;
  return (
    <>
      <SelectField
        hideLabel
        label={t('orders.date')}
        options={[
          { value: undefined, label: t('orders.anyDate') },
          ...booked.map((each) => ({
            value: each.id,
            label: nameOf(each),
            hint: t('departures:filled', { booked: each.booked, quota: each.quota }),
          })),
        ]}
        // A past departure is reached from Quota, and is none of the options.
        placeholder={chosen && nameOf(chosen)}
        value={slotId}
        onChange={onChange}
      />
      {chosen && <DepartureSteps key={chosen.id} departure={chosen} />}
    </>
  );
}
