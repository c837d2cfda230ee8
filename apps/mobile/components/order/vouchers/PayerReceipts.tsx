import type { Receipt } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Section } from '@/components/ui';
import { dotted } from '@/lib/figures';
import { ReceiptRow } from './ReceiptRow';

export function PayerReceipt({ receipt: { id, code, title, amountIdr } }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('voucher');
  const subtitle = dotted(`${t('receipt')} ${code}`.trim(), formatRupiah(amountIdr));
  return <ReceiptRow paymentId={id} name={code || title} title={title} subtitle={subtitle} />;
}

/** They stay the payer's when the orders themselves no longer open. */
export function PayerReceipts({ receipts }: { receipts: Receipt[] }): ReactElement {
  const { t } = useTranslation('family', { keyPrefix: 'paid' });
  return (
    <Section title={t('title')} hint={t('hint')}>
      <CardList>
        {receipts.map((receipt) => (
          <PayerReceipt key={receipt.id} receipt={receipt} />
        ))}
      </CardList>
    </Section>
  );
}
