import type { BankAccount } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, IconButton, ListRow, Section, toast } from '@/components/ui';
import { describeAccount } from '@/lib/console/payout-words';
import { dotted } from '@/lib/figures';
import { toastError } from '@/lib/toast-error';

/** The admin may be away at the bank with these details, so a change never replaces them unnoticed. */
export function useSeenAccount(
  named: BankAccount | null,
  settled = false,
): { account: BankAccount | null; changed: boolean; showNew: () => void } {
  const [account, setAccount] = useState(named);
  const changed = (account && describeAccount(account)) !== (named && describeAccount(named));
  if (changed && (!account || settled)) setAccount(named);
  return { account, changed, showNew: () => setAccount(named) };
}

interface TransferDetailsProps {
  account: BankAccount;
  amountIdr: number;
  children?: ReactNode;
}

/** What to copy into the bank's form. */
export function TransferDetails({ account, amountIdr, children }: TransferDetailsProps): ReactElement {
  const { t } = useTranslation(['allOrders', 'tracker']);
  const copyButton = (what: string, text: string): ReactElement => (
    <IconButton
      icon="copy-outline"
      label={t('refunds.copy', { what })}
      onPress={() => void setStringAsync(text).then(() => toast(t('refunds.copied')), toastError)}
    />
  );
  const [number, amount] = [t('tracker:bank.accountNo'), t('refunds.amount')];
  return (
    <Section title={t('refunds.sendTo')}>
      <CardList>
        <ListRow
          title={dotted(account.bankName, account.accountName)}
          subtitle={dotted(t('tracker:bank.bankName'), t('tracker:bank.accountName'))}
        />
        <ListRow title={account.accountNo} subtitle={number} action={copyButton(number, account.accountNo)} />
        {amountIdr > 0 && (
          <ListRow title={formatRupiah(amountIdr)} subtitle={amount} action={copyButton(amount, String(amountIdr))} />
        )}
        {children}
      </CardList>
    </Section>
  );
}
