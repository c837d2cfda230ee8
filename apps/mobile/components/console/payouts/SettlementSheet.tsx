import type { SettledOrder, Settlement } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreButton } from '@/components/console/MoreButton';
import { Banner, CardList, Column, FactRow, Loaded, Row, Section, Sheet, Text } from '@/components/ui';
import { useSettlement } from '@/hooks/console/use-payouts';
import { describeAccount } from '@/lib/console/payout-words';
import { formatDateTime, formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';

function Sums({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation('payouts');
  const { payout, broughtForwardIdr, paidIdr, refundedIdr, commissionIdr, carriedForwardIdr } = settlement;
  return (
    <>
      {payout && (
        <Banner
          eyebrow={dotted(formatDateTime(payout.at), payout.transferRef)}
          title={formatRupiah(payout.amountIdr)}
          body={payout.bankAccount ? describeAccount(payout.bankAccount) : undefined}
        />
      )}
      <CardList>
        {broughtForwardIdr !== 0 && <FactRow label={t('broughtForward')} value={formatRupiah(broughtForwardIdr)} />}
        <FactRow label={t('paid')} value={formatRupiah(paidIdr)} />
        <FactRow label={t('refunded')} value={formatRupiah(-refundedIdr)} />
        <FactRow label={t('commission')} value={formatRupiah(-commissionIdr)} />
        {payout && <FactRow label={t('transferred')} value={formatRupiah(-payout.amountIdr)} />}
        <FactRow label={t(payout ? 'carriedForward' : 'payable')} value={formatRupiah(carriedForwardIdr)} />
      </CardList>
    </>
  );
}

function OrderLine({ order }: { order: SettledOrder }): ReactElement {
  const { t } = useTranslation('payouts');
  const parts = (['paid', 'refunded', 'commission'] as const).filter((part) => order[`${part}Idr`] !== 0);
  return (
    <Column gap="xxs" paddingY="md">
      <Row wrap justify="between">
        <Text variant="label" selectable>
          {order.code}
        </Text>
        <Text variant="label">{formatRupiah(order.netIdr)}</Text>
      </Row>
      <Text variant="small">{dotted(order.title, formatDay(order.startDate))}</Text>
      {parts.map((part) => (
        <Row key={part} wrap justify="between">
          <Text variant="caption" tone="muted">
            {t(part)}
          </Text>
          <Text variant="caption" tone="muted">
            {formatRupiah(order[`${part}Idr`] * (part === 'paid' ? 1 : -1))}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** What lies behind a partner's payout, or without `payoutId` behind the next one. */
export function SettlementSheet({
  onClose,
  ...which
}: {
  id: string;
  payoutId?: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('payouts');
  const [settlement, orders] = useSettlement(which);
  const made = settlement.data?.payout?.advance ? 'advance' : 'one';
  return (
    <Sheet visible tall title={t(which.payoutId ? made : 'next')} onClose={onClose}>
      <Loaded query={settlement}>
        {(sums) => (
          <>
            <Sums settlement={sums} />
            {sums.orders === 0 ? (
              <Text variant="small" tone="muted">
                {t('noOrders')}
              </Text>
            ) : (
              <Section title={t('orders', { count: sums.orders })}>
                <Loaded query={orders}>
                  {({ items }) => (
                    <CardList>
                      {items.map((order) => (
                        <OrderLine key={order.id} order={order} />
                      ))}
                    </CardList>
                  )}
                </Loaded>
                <MoreButton query={orders} />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
