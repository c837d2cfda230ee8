import type { Departure } from '@sesafar/contract';
import { colors, radii, sizes } from '@sesafar/design-tokens';
import { dayInRiyadh, formatRupiah, MINUTE_MS, seatsLeft } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row, Tag, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';

export const seatColors = { office: colors.disabled, paid: colors.olive, held: colors.gold, free: colors.rule };
export const seatKinds = ['office', 'paid', 'held', 'free'] as const;

export function seatsOf(departure: Departure): Record<(typeof seatKinds)[number], number> {
  const { booked, held, office = 0 } = departure;
  return { office, paid: booked - held - office, held, free: seatsLeft(departure) };
}

export const describeExtra = ({ extraIdr }: Departure): string => (extraIdr > 0 ? `+${formatRupiah(extraIdr)}` : '');

/** Only a picture: the figures beside it say the same. */
export function SeatsBar({ departure }: { departure: Departure }): ReactElement {
  const seats = seatsOf(departure);
  return (
    <View aria-hidden style={styles.bar}>
      {seatKinds.map((kind) => (
        <View key={kind} style={{ flexGrow: seats[kind], backgroundColor: seatColors[kind] }} />
      ))}
    </View>
  );
}

export function SalesTag({ departure }: { departure: Departure }): ReactElement {
  const { t } = useTranslation('departures', { keyPrefix: 'sales' });
  const today = dayInRiyadh(new Date(useServerNow(MINUTE_MS)));
  const { onSale, booked, startDate, endDate, offeringStatus } = departure;
  const states = [
    [endDate < today, 'over', 'neutral'],
    [!onSale && startDate <= today && booked > 0, 'underWay', 'solid'],
    [offeringStatus !== 'published', 'unlisted', 'neutral'],
    [!onSale, 'closed', 'waiting'],
    [seatsLeft(departure) === 0, 'full', 'solid'],
  ] as const;
  const [, state, tone] = states.find(([applies]) => applies) ?? ([true, 'onSale', 'good'] as const);
  return <Tag label={t(state)} tone={tone} />;
}

interface DepartureCardProps {
  departure: Departure;
  onPress: () => void;
  chosen?: boolean;
  /** Among the dates of one offering, whose name needs no repeating. */
  untitled?: boolean;
}

export function DepartureCard({ departure, onPress, chosen, untitled }: DepartureCardProps): ReactElement {
  const { t } = useTranslation('departures');
  const { title, startDate, endDate, booked, quota, daily } = departure;
  const about = dotted(!untitled && title, describeExtra(departure));
  return (
    <Card variant={chosen ? 'chosen' : 'hairline'} aria-current={chosen} onPress={onPress}>
      <Column gap="xxs">
        <Row wrap justify="between">
          <Text variant="label">{formatDateRange(startDate, endDate)}</Text>
          <SalesTag departure={departure} />
        </Row>
        {about ? <Text variant="small">{about}</Text> : null}
      </Column>
      {daily ? (
        <Text variant="caption" tone="muted">
          {t('seasonLine', { quota, count: booked })}
        </Text>
      ) : (
        <>
          <SeatsBar departure={departure} />
          <Row wrap justify="between">
            <Text variant="caption" tone="muted">
              {dotted(
                Boolean(departure.office) && t('officeSeats', { office: departure.office ?? 0 }),
                t('seatLine', seatsOf(departure)),
              )}
            </Text>
            <Text variant="caption" strong>
              {t('filled', { booked, quota })}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: sizes.progress,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.rule,
  },
});
