import { typeScale } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconDisc, Row, Skeleton, Text, useLargeText } from '@/components/ui';
import { whenOnline } from '@/lib/when-online';
import { TopUpSheet } from './TopUpSheet';

/** A longer amount than this leaves no room for the picture on a small phone. */
const ROOMY_BELOW_IDR = 100_000_000;

export function BalanceCard({ balanceIdr }: { balanceIdr: number | undefined }): ReactElement {
  const { t } = useTranslation(['wallet', 'payment']);
  const largeText = useLargeText();
  const [toppingUp, setToppingUp] = useState(false);
  return (
    <Card variant="cream" padding="lg" gap="md">
      <Row>
        <Column grow gap="none">
          <Text variant="small">{t('balance')}</Text>
          {balanceIdr === undefined ? (
            <Skeleton width="60%" height={typeScale.hero.lineHeight} />
          ) : (
            <Text variant={largeText ? 'heading' : 'hero'} level={2} aria-live="polite">
              {formatRupiah(balanceIdr)}
            </Text>
          )}
        </Column>
        {!largeText && (balanceIdr ?? 0) < ROOMY_BELOW_IDR && <IconDisc icon="wallet" large />}
      </Row>
      <Button icon="add" label={t('payment:topUp.action')} onPress={whenOnline(() => setToppingUp(true))} />
      {toppingUp && <TopUpSheet returnPath="/wallet" onClose={() => setToppingUp(false)} />}
    </Card>
  );
}
