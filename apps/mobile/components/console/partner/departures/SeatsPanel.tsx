import { type Departure } from '@sesafar/contract';
import { colors, radii, space, strokes } from '@sesafar/design-tokens';
import { MINUTE_MS } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Column, ConfirmButton, IconText, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDateRange, formatMoment } from '@/lib/dates';
import { dotted, formatNumber } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { describeExtra, SalesTag, seatColors, seatKinds, SeatsBar, seatsOf } from './DepartureCard';
import { QuotaSheet } from './QuotaSheet';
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

function SeatFigures({ departure }: { departure: Departure }): ReactElement {
  const { t } = useTranslation('departures');
  const seats = seatsOf(departure);
  return (
    <>
      <Row wrap justify="between" gap="lg" paddingX="xs">
        {seatKinds
          .filter((kind) => kind !== 'office' || seats.office > 0)
          .map((kind) => (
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
    </>
  );
}

/** How full a departure is, with the controls for its quota and its sales. */
export function SeatsPanel({ departure, onDeleted }: { departure: Departure; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation('departures');
  const [changing, setChanging] = useState(false);
  const { id, title, startDate, endDate, salesCloseAt, onSale, daily, quota, booked } = departure;
  const inTime = Date.parse(salesCloseAt) > useServerNow(MINUTE_MS);
  const remove = useApiMutation('deleteSlot', { onSuccess: onDeleted });
  return (
    <Banner title={formatDateRange(startDate, endDate)} body={dotted(title, describeExtra(departure))}>
      <Card gap="md">
        {daily ? (
          <Text variant="label">{t('seasonLine', { quota, count: booked })}</Text>
        ) : (
          <SeatFigures departure={departure} />
        )}
        <Row wrap justify="between">
          <SalesTag departure={departure} />
          {onSale && <IconText icon="time-outline">{t('salesUntil', { when: formatMoment(salesCloseAt) })}</IconText>}
        </Row>
      </Card>
      <Row wrap style={styles.buttons}>
        {(inTime || booked === 0) && (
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
        {booked === 0 && (
          <ConfirmButton
            {...t('remove', { returnObjects: true })}
            danger
            grow
            small
            variant="dangerOutline"
            onConfirm={() => remove.mutateAsync({ id })}
          />
        )}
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
