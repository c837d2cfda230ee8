import { hasAccess, type Offering } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useUser } from '@/hooks/use-session';
import { isBookable } from '@/lib/browse/availability';
import { asChosen, type Choice } from '@/lib/browse/choice';
import { describePriceBasis } from '@/lib/browse/price-words';

interface BookBarProps {
  offering: Offering;
  choice: Choice;
  onDatesNeeded: () => void;
}

export function BookBar({ offering, choice, onDatesNeeded }: BookBarProps): ReactElement {
  const { t } = useTranslation(['offering', 'kit', 'catalog']);
  const user = useUser();
  const online = useOnline();

  const { slot, quote, room, priceIdr } = choice;
  const { id: offeringId, category, daily, unit, slots, facts } = asChosen(offering, choice);
  const open = slots.filter(isBookable);
  const varies =
    !quote &&
    open.some(({ extraIdr, days }) => extraIdr !== open[0]?.extraIdr || days?.some((day) => day.extraIdr > 0));

  function obstacle(): string | undefined {
    if (!slots.some(({ onSale }) => onSale)) return t('catalog:offSale');
    if (quote ? quote.seatsLeft <= 0 : open.length === 0) return t('catalog:full');
    if (user && !hasAccess('booker', user)) return t('onlyPilgrimsBook');
    return online ? undefined : t('kit:offline.title');
  }

  function basis(): string {
    if (category === 'hotel' && !quote) return t(daily ? 'priceFor.night' : 'priceFor.room');
    const lasts = quote && quote.endDate > quote.startDate && (daily || category === 'hotel');
    return lasts ? describePriceBasis(offering, quote) : t(`priceFor.${facts.roomSharing ?? unit}`);
  }

  function book(): void {
    if (!slot || !quote) return onDatesNeeded();
    router.push({
      pathname: '/checkout',
      params: { offeringId, slotId: slot.id, ...(room && { room }), ...(daily && choice.stay) },
    });
  }

  const why = obstacle();
  return (
    <Row wrap justify="between">
      <Column gap="none" style={styles.price}>
        <Text variant="caption" tone={why ? 'waiting' : 'muted'} strong={Boolean(why)}>
          {why ?? basis()}
        </Text>
        <Text variant="amount">
          {varies && (
            <Text variant="caption" tone="muted">
              {t('priceFrom')}{' '}
            </Text>
          )}
          {formatRupiah(priceIdr)}
        </Text>
      </Column>
      <Column style={styles.book}>
        <Button variant="featured" label={t('book')} disabled={Boolean(why)} onPress={book} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, flexShrink: 1 },
  book: { flexGrow: 2, maxWidth: widths.form },
});
