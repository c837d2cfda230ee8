import { hasAccess, type Offering, type Slot } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useUser } from '@/hooks/use-session';
import { describeAvailability, isBookable } from '@/lib/browse/availability';

export function BookBar({ offering, slot }: { offering: Offering; slot: Slot | undefined }): ReactElement {
  const { t } = useTranslation(['offering', 'kit']);
  const user = useUser();
  const online = useOnline();

  function obstacle(): string | undefined {
    if (!slot || !isBookable(slot)) return describeAvailability(offering, slot).label;
    if (user && !hasAccess('booker', user)) return t('onlyPilgrimsBook');
    return online ? undefined : t('kit:offline.title');
  }

  const why = obstacle();
  return (
    <Row wrap justify="between">
      <Column gap="none" style={styles.price}>
        <Text variant="caption" tone={why ? 'waiting' : 'muted'} strong={Boolean(why)}>
          {why ?? t(`priceFor.${offering.facts.roomSharing ?? offering.unit}`)}
        </Text>
        <Text variant="amount">{formatRupiah(offering.priceIdr)}</Text>
      </Column>
      <Column style={styles.book}>
        <Button
          variant="featured"
          label={t('book')}
          disabled={Boolean(why)}
          onPress={() => router.push({ pathname: '/checkout', params: { offeringId: offering.id, slotId: slot?.id } })}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, flexShrink: 1 },
  book: { flexGrow: 2, maxWidth: widths.form },
});
