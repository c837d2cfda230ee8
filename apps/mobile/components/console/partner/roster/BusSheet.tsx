import { groupedBy } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui';
import { idsOf, type PeopleSheetProps } from './open-roster';
import { useRosterAct } from './use-roster-act';

export function BusSheet({ roster, people, onClose }: PeopleSheetProps): ReactElement {
  const { t } = useTranslation(['roster', 'arrangements']);
  const marking = useRosterAct('markRoster', () => t('saved'));
  const riders = groupedBy(roster.people, ({ bus }) => bus);
  const buses = Array.from({ length: Math.max(0, ...riders.keys()) + 1 }, (_, index) => ({
    value: index + 1,
    label: t('arrangements:bus', { bus: index + 1 }),
    hint: t('people', { count: riders.get(index + 1)?.length ?? 0 }),
  }));
  return (
    <ChoiceSheet<number | null>
      visible
      label={t('buses.set')}
      options={[...buses, { value: null, label: t('buses.none') }]}
      value={people.length === 1 ? people[0]?.bus : undefined}
      onChange={(bus) => marking.mutate({ id: roster.departure.id, personIds: idsOf(people), bus })}
      onClose={onClose}
    />
  );
}
