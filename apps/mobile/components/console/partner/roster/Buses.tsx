import { busForm, type RosterPerson } from '@sesafar/contract';
import { groupedBy } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FormSheet, NumberField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { whenOnline } from '@/lib/when-online';
import { BusSheet } from './BusSheet';
import type { RosterProps, RosterSheetProps } from './open-roster';
import { PlaceCard } from './PlaceCard';

const COACH_SEATS = 45;

function FillSheet({ roster, onClose }: RosterSheetProps): ReactElement {
  const { t } = useTranslation('roster', { keyPrefix: 'buses' });
  const form = useSchemaForm(busForm, { seats: COACH_SEATS });
  const propose = useApiMutation('proposeBuses');

  async function fill({ seats }: { seats: number }): Promise<void> {
    const { placed } = await propose.mutateAsync({ id: roster.departure.id, seats });
    toast(t('filled', { count: placed }));
  }

  return (
    <FormSheet form={form} title={t('fill')} submitLabel={t('fill')} onSubmit={fill} onClose={onClose}>
      <NumberField label={t('seats')} hint={t('how')} {...useField(form.control, 'seats')} />
    </FormSheet>
  );
}

export function Buses({ roster }: RosterProps): ReactElement {
  const { t } = useTranslation(['roster', 'arrangements']);
  const [open, setOpen] = useState<'fill' | RosterPerson>();
  const close = (): void => setOpen(undefined);
  const people = [...roster.people].sort((one, other) => one.name.localeCompare(other.name));
  const buses = [...groupedBy(people, ({ bus }) => bus)].sort(([one], [other]) => one - other);
  const waiting = people.filter(({ bus }) => bus === null);
  if (people.length === 0) return <EmptyState icon="bus" {...t('empty', { returnObjects: true })} />;
  const fill = <Button small icon="sparkles" label={t('buses.fill')} onPress={whenOnline(() => setOpen('fill'))} />;
  return (
    <>
      {waiting.length > 0 && (
        <PlaceCard
          broad
          waiting
          roster={roster}
          title={t('buses.waiting')}
          trailing={fill}
          people={waiting}
          onMove={setOpen}
        />
      )}
      {buses.map(([bus, riders]) => (
        <PlaceCard
          key={bus}
          broad
          roster={roster}
          title={t('arrangements:bus', { bus })}
          people={riders}
          onMove={setOpen}
        />
      ))}
      {open === 'fill' ? (
        <FillSheet roster={roster} onClose={close} />
      ) : (
        open && <BusSheet roster={roster} people={[open]} onClose={close} />
      )}
    </>
  );
}
