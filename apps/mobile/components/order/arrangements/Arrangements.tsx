import type { Arrangement } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileViewer } from '@/components/account/files/FileViewer';
import { Button, CardList, Column, Fact, Row, Section, Text } from '@/components/ui';
import { useKeptFiles } from '@/hooks/account/use-private-files';
import { type ArrangedOrder, useArrangements, visaOf } from '@/hooks/order/use-arrangements';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { MinistrySheet } from './MinistrySheet';
import { VisaTag } from './VisaTag';

function Arranged({ order, traveller }: { order: ArrangedOrder; traveller: Arrangement }): ReactElement {
  const { t } = useTranslation(['arrangements', 'catalog']);
  const { name, visaState, rooms, bus, ministry } = traveller;
  const [open, setOpen] = useState<'visa' | 'details'>();
  const close = (): void => setOpen(undefined);
  const visa = visaOf(order, traveller);
  const isGiven = ministry?.missing.length === 0;
  // It is asked for at the border, where there may be no signal.
  useKeptFiles(visa ? [visa] : []);
  return (
    <Column gap="sm" paddingY="md">
      <Row wrap justify="between">
        <Text variant="label">{dotted(name, bus !== null && t('bus', { bus }))}</Text>
        <VisaTag state={visaState} />
      </Row>
      {rooms.map(({ key, city, hotelName, number, mates }) => (
        <Fact
          key={key}
          value={dotted(t('room', { number }), hotelName ?? t(`catalog:cities.${city}`))}
          label={mates.length > 0 ? t('sharing', { names: mates.join(', ') }) : t('alone')}
        />
      ))}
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

const hasNews = ({ visaState, rooms, bus, ministry }: Arrangement): boolean =>
  visaState !== 'not_started' || rooms.length > 0 || bus !== null || ministry?.missing.length === 0;

/** Each traveller's visa, rooms and bus. It shows once there is something to say. */
export function Arrangements({ order }: { order: ArrangedOrder }): ReactElement | null {
  const { t } = useTranslation('arrangements');
  const party = useArrangements(order);
  if (!party.some(hasNews)) return null;
  return (
    <Section title={t(order.category === 'package' ? 'title' : 'visa')}>
      <CardList>
        {party.map((traveller) => (
          <Arranged key={traveller.travellerId} order={order} traveller={traveller} />
        ))}
      </CardList>
    </Section>
  );
}
