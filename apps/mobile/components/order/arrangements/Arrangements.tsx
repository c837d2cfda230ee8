import type { Arrangement } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileViewer } from '@/components/account/files/FileViewer';
import { Button, Column, Fact, Row, Text } from '@/components/ui';
import { useKeptFiles } from '@/hooks/account/use-private-files';
import { type ArrangedOrder, visaOf } from '@/hooks/order/use-arrangements';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { MinistrySheet } from './MinistrySheet';

/** Goes under a traveller's name in the tracker: their rooms and bus, their visa's file, and the way to correct their details. */
export function Arrangements({ order, traveller }: { order: ArrangedOrder; traveller: Arrangement }): ReactElement {
  const { t } = useTranslation(['arrangements', 'catalog']);
  const { name, rooms, bus, ministry } = traveller;
  const [open, setOpen] = useState<'visa' | 'details'>();
  const close = (): void => setOpen(undefined);
  const visa = visaOf(order, traveller);
  const isGiven = ministry?.missing.length === 0;
  // It is asked for at the border, where there may be no signal.
  useKeptFiles(visa ? [visa] : []);
  return (
    <Column gap="sm">
      {rooms.map(({ key, city, hotelName, number, mates }) => (
        <Fact
          key={key}
          value={dotted(t('room', { number }), hotelName ?? t(`catalog:cities.${city}`))}
          label={mates.length > 0 ? t('sharing', { names: mates.join(', ') }) : t('alone')}
        />
      ))}
      {bus !== null && <Text variant="label">{t('bus', { bus })}</Text>}
      {(visa ?? isGiven) && (
        <Row wrap gap="lg">
          {visa && (
            <Button
              small
              variant="outline"
              icon="document-text"
              label={t('openVisa')}
              accessibilityLabel={`${t('openVisa')} ${name}`}
              onPress={() => setOpen('visa')}
            />
          )}
          {isGiven && (
            <Button
              variant="link"
              label={t('task.correct')}
              accessibilityLabel={`${t('task.correct')} ${name}`}
              onPress={whenOnline(() => setOpen('details'))}
            />
          )}
        </Row>
      )}
      {open === 'visa' && visa && <FileViewer file={visa} onClose={close} />}
      {open === 'details' && <MinistrySheet orderId={order.id} traveller={traveller} onClose={close} />}
    </Column>
  );
}

export const hasArrangements = ({ visaFile, rooms, bus, ministry }: Arrangement): boolean =>
  visaFile !== null || rooms.length > 0 || bus !== null || ministry?.missing.length === 0;
