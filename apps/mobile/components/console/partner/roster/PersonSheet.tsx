import { type OfficeField, officeFields, type RosterPerson } from '@sesafar/contract';
import { hasVisaDesk } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentTags } from '@/components/order/orders/ManifestCard';
import { Button, CardList, FactRow, ListRow, Row, Section, Sheet, Tag } from '@/components/ui';
import { hotelLabel } from '@/lib/console/partner/roster-words';
import { dotted } from '@/lib/figures';
import { statusName } from '@/lib/order/order-words';
import { whenOnline } from '@/lib/when-online';
import type { RosterSheetProps } from './open-roster';
import { PersonForm } from './PersonForm';
import { PersonVisa } from './PersonVisa';
import { RemoveDialog } from './RemoveDialog';
import { Balance } from './Standing';
import { useFieldWords } from './use-field-words';

export function PersonSheet({ roster, person, onClose }: RosterSheetProps & { person: RosterPerson }): ReactElement {
  const { t } = useTranslation(['roster', 'catalog']);
  const { nameOf, valueOf } = useFieldWords();
  const [open, setOpen] = useState<'edit' | 'remove'>();
  const close = (): void => setOpen(undefined);
  const { order, orderId, familyId, copies, missingDetails } = person;
  const visaDesk = hasVisaDesk(roster.departure.category);
  const family = roster.people.filter((other) => familyId && other.familyId === familyId && other !== person);

  function drawField(field: OfficeField): ReactElement | null {
    const value = valueOf(person, field);
    if (field === 'name' || (!value && !missingDetails.some((missing) => missing === field))) return null;
    const isShort = field === 'passportExpiry' && person.passport === 'expires_too_soon';
    const shown = isShort ? <Tag tone="wrong" label={dotted(value, t('passport.expires_too_soon'))} /> : value;
    return (
      <FactRow key={field} label={nameOf(field)} value={shown || <Tag tone="waiting" label={t('person.missing')} />} />
    );
  }

  function openOrder(): void {
    onClose();
    router.push(`/partner/orders?id=${orderId}`);
  }

  const footer = (!order || visaDesk) && (
    <Row wrap>
      {!order && (
        <Button
          grow
          variant="dangerOutline"
          label={t('remove.confirm')}
          onPress={whenOnline(() => setOpen('remove'))}
        />
      )}
      <Button grow label={t('person.edit')} onPress={whenOnline(() => setOpen('edit'))} />
    </Row>
  );

  return (
    <Sheet visible title={person.name} footer={footer} onClose={onClose}>
      {order && (
        <CardList>
          <ListRow
            title={order.code}
            subtitle={dotted(statusName(order), order.notes)}
            trailing={<Balance person={person} />}
            onPress={openOrder}
          >
            {(person.documents.length > 0 || person.changedTo) && <DocumentTags traveller={person} />}
          </ListRow>
        </CardList>
      )}
      {visaDesk && <PersonVisa roster={roster} person={person} />}
      <Section title={t('person.details')}>
        <CardList>
          {!order && <FactRow label={t('columns.booked')} value={t('office')} />}
          {officeFields.map(drawField)}
          {roster.hotels.map((hotel) => (
            <FactRow key={hotel.key} label={hotelLabel(hotel)} value={person.rooms[hotel.key] ?? t('rooms.none')} />
          ))}
          {person.bus !== null && <FactRow label={t('columns.bus')} value={person.bus} />}
          {family.length > 0 && <FactRow label={t('family.with')} value={family.map(({ name }) => name).join(', ')} />}
          {copies.length > 0 && (
            <FactRow
              label={t('person.copies')}
              value={copies.map((type) => t(`catalog:documents.${type}`)).join(', ')}
            />
          )}
        </CardList>
      </Section>
      {open === 'edit' && <PersonForm roster={roster} person={person} onClose={close} />}
      {open === 'remove' && <RemoveDialog roster={roster} people={[person]} onClose={close} />}
    </Sheet>
  );
}
