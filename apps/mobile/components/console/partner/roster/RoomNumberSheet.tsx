import { roomNumber } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, RadioGroup, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { hotelLabel } from '@/lib/console/partner/roster-words';
import type { PeopleSheetProps } from './open-roster';

const roomForm = z.object({ hotel: z.string(), number: roomNumber });

/** Gives these people one room by its number. For those who already share one, that renumbers it. */
export function RoomNumberSheet({
  roster,
  people,
  hotelKey,
  onClose,
}: PeopleSheetProps & { hotelKey?: string }): ReactElement {
  const { t } = useTranslation('roster');
  const form = useSchemaForm(roomForm, {
    hotel: hotelKey ?? roster.hotels[0]?.key,
    number: (hotelKey && people[0]?.rooms[hotelKey]) ?? '',
  });
  const hotelField = useField(form.control, 'hotel');
  const assign = useApiMutation('assignRooms');

  async function save({ hotel, number }: z.output<typeof roomForm>): Promise<void> {
    await assign.mutateAsync({
      id: roster.departure.id,
      hotel,
      places: people.map(({ id }) => ({ personId: id, number })),
    });
    toast(t('saved'));
  }

  return (
    <FormSheet
      form={form}
      title={t(hotelKey ? 'rooms.renumber' : 'rooms.put')}
      submitLabel={t('save')}
      onSubmit={save}
      onClose={onClose}
    >
      <Text variant="small" tone="muted" numberOfLines={3}>
        {people.map(({ name }) => name).join(', ')}
      </Text>
      {!hotelKey && (
        <RadioGroup
          label={t('rooms.hotel')}
          options={roster.hotels.map((hotel) => ({ value: hotel.key, label: hotelLabel(hotel) }))}
          {...hotelField}
        />
      )}
      <TextField
        autoFocus
        autoCapitalize="characters"
        label={t('rooms.number')}
        {...useField(form.control, 'number')}
      />
    </FormSheet>
  );
}
