import { count, type Departure, MAX_QUOTA, newSlot } from '@sesafar/contract';
import { colors, radii, space, strokes } from '@sesafar/design-tokens';
import { daysBetween, MINUTE_MS } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  ConfirmButton,
  FormSheet,
  IconText,
  Row,
  Text,
  toast,
  useField,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDateRange, formatMoment } from '@/lib/dates';
import { formatNumber } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { seatColors, seatKinds, SeatsBar, seatsOf, SalesTag } from './DepartureCard';
import { DateFields, QuotaField } from './SeriesFields';

function QuotaSheet({
  departure: { id, startDate, endDate, quota, booked },
  onClose,
}: {
  departure: Departure;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('departures', { keyPrefix: 'change' });
  const form = useSchemaForm(newSlot.safeExtend({ quota: count(booked, MAX_QUOTA) }), { startDate, endDate, quota });
  const dates = { startDate: useField(form.control, 'startDate'), endDate: useField(form.control, 'endDate') };
  const update = useApiMutation('updateSlot');
  return (
    <FormSheet
      form={form}
      title={t('action')}
      submitLabel={t('save')}
      onSubmit={(slot) => update.mutateAsync({ ...slot, id }).then(() => toast(t('done')))}
      onClose={onClose}
    >
      <QuotaField hint={booked > 0 ? t('booked', { count: booked }) : undefined} {...useField(form.control, 'quota')} />
      {booked === 0 && <DateFields {...dates} days={daysBetween(startDate, endDate) + 1} />}
    </FormSheet>
  );
}

function SalesSwitch({ departure: { id, closed } }: { departure: Departure }): ReactElement {
  const { t } = useTranslation('departures');
  const update = useApiMutation('updateSlot');
  return (
    <ConfirmButton
      {...t(closed ? 'reopen' : 'close', { returnObjects: true })}
      grow
      small
      variant="outline"
      onConfirm={() => update.mutateAsync({ id, closed: !closed })}
    />
  );
}

/** How full a departure is, with the controls for its quota and its sales. */
export function SeatsPanel({ departure }: { departure: Departure }): ReactElement {
  const { t } = useTranslation('departures');
  const [changing, setChanging] = useState(false);
  const { id, title, startDate, endDate, salesCloseAt, onSale } = departure;
  const inTime = Date.parse(salesCloseAt) > useServerNow(MINUTE_MS);
  const seats = seatsOf(departure);
  return (
    <Banner title={formatDateRange(startDate, endDate)} body={title}>
      <Card gap="md">
        <Row wrap justify="between" gap="lg" paddingX="xs">
          {seatKinds.map((kind) => (
            <Column key={kind} gap="none">
              <Text variant="amount">{formatNumber(seats[kind])}</Text>
              <Row gap="xs">
                <View style={[styles.key, { backgroundColor: seatColors[kind] }]} />
                <Text variant="caption" tone="muted">
                  {t(`seats.${kind}`)}
                </Text>
              </Row>
            </Column>
          ))}
        </Row>
        <SeatsBar departure={departure} />
        <Row wrap justify="between">
          <SalesTag departure={departure} />
          {onSale && <IconText icon="time-outline">{t('salesUntil', { when: formatMoment(salesCloseAt) })}</IconText>}
        </Row>
      </Card>
      <Row wrap style={styles.buttons}>
        {inTime && (
          <Button
            grow
            small
            variant="outline"
            label={t('change.action')}
            onPress={whenOnline(() => setChanging(true))}
          />
        )}
        {inTime && <SalesSwitch departure={departure} />}
        <Button
          grow
          small
          variant="outline"
          label={t('orders')}
          onPress={() => router.push(`/partner/orders?slot=${id}`)}
        />
      </Row>
      {changing && <QuotaSheet departure={departure} onClose={() => setChanging(false)} />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  key: {
    width: space.md,
    height: space.md,
    borderRadius: radii.round,
    borderWidth: strokes.hairline,
    borderColor: colors.olive,
  },
  buttons: { rowGap: space.md },
});
