import type { RosterPerson } from '@sesafar/contract';
import { hasVisaDesk, visaStates } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkBar } from '@/components/console/table/BulkBar';
import type { Selection } from '@/components/console/table/use-selection';
import { Button, ChoiceSheet, type MenuItem, MenuSheet, useWide } from '@/components/ui';
import { whenOnline } from '@/lib/when-online';
import { BusSheet } from './BusSheet';
import { idsOf, type RosterProps } from './open-roster';
import { RemindDialog } from './RemindDialog';
import { RemoveDialog } from './RemoveDialog';
import { RoomNumberSheet } from './RoomNumberSheet';
import { useRosterAct } from './use-roster-act';

export function BulkActions({ roster, selection }: RosterProps & { selection: Selection<RosterPerson> }): ReactElement {
  const { t } = useTranslation(['roster', 'arrangements']);
  const { chosen: people } = selection;
  const wide = useWide();
  const [open, setOpen] = useState<'more' | 'remind' | 'visa' | 'bus' | 'room' | 'remove'>();
  const sheet = { roster, people, onClose: () => setOpen(undefined) };
  const opens = (next: typeof open): (() => void) => whenOnline(() => setOpen(next));
  const marking = useRosterAct('markRoster', () => t('saved'));
  const whom = { id: roster.departure.id, personIds: idsOf(people) };
  const isTrip = roster.hotels.length > 0;

  const offered: [boolean, MenuItem][] = [
    [isTrip && !wide, { icon: 'bus', label: t('buses.set'), onPress: opens('bus') }],
    [isTrip, { icon: 'bed', label: t('rooms.put'), onPress: opens('room') }],
    [
      isTrip && people.length > 1,
      { icon: 'people', label: t('family.mark'), onPress: () => marking.mutate({ ...whom, family: true }) },
    ],
    [
      people.some(({ familyId }) => familyId),
      { icon: 'person', label: t('family.unmark'), onPress: () => marking.mutate({ ...whom, family: false }) },
    ],
    [
      people.every(({ order }) => !order),
      { icon: 'trash', danger: true, label: t('remove.action'), onPress: opens('remove') },
    ],
  ];
  const more = offered.flatMap(([applies, item]) => (applies ? item : []));
  const states = visaStates.map((value) => ({
    value,
    label: t(`arrangements:visaStates.${value}`),
    hint: value === 'issued' || value === 'refused' ? t('visa.tells') : undefined,
  }));

  return (
    <BulkBar selection={selection}>
      {more.length > 0 && <Button small variant="outline" label={t('more')} onPress={() => setOpen('more')} />}
      <Button small variant="outline" label={t('remind.action')} onPress={opens('remind')} />
      {isTrip && wide && <Button small variant="outline" label={t('buses.set')} onPress={opens('bus')} />}
      {hasVisaDesk(roster.departure.category) && (
        <Button
          small
          label={t(wide ? 'visa.set' : 'columns.visa')}
          accessibilityLabel={t('visa.set')}
          busy={marking.isPending}
          onPress={opens('visa')}
        />
      )}
      <MenuSheet
        visible={open === 'more'}
        title={t('people', { count: people.length })}
        items={more}
        onClose={sheet.onClose}
      />
      <ChoiceSheet
        visible={open === 'visa'}
        label={t('visa.set')}
        options={states}
        value={undefined}
        onChange={(visaState) => marking.mutate({ ...whom, visaState })}
        onClose={sheet.onClose}
      />
      {open === 'remind' && <RemindDialog {...sheet} />}
      {open === 'bus' && <BusSheet {...sheet} />}
      {open === 'room' && <RoomNumberSheet {...sheet} />}
      {open === 'remove' && <RemoveDialog {...sheet} />}
    </BulkBar>
  );
}
