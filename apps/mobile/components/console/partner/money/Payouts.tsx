import { bankAccount, type Partner, type Payee } from '@sesafar/contract';
import { sizes, widths } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Balance } from '@/components/console/payouts/Balance';
import { BankFields } from '@/components/console/payouts/BankFields';
import { PayoutHistory } from '@/components/console/payouts/PayoutHistory';
import {
  CardList,
  Column,
  FormSheet,
  Grid,
  IconText,
  ListRow,
  Loaded,
  Notice,
  Section,
  Skeleton,
  SkeletonRows,
  Text,
  toast,
} from '@/components/ui';
import { usePayee } from '@/hooks/console/use-payouts';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatPercent } from '@/lib/console/payout-words';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { MoneyPage } from './MoneyPage';

function AccountSheet({ payee, onClose }: { payee: Payee; onClose: () => void }): ReactElement {
  const { t } = useTranslation('payouts', { keyPrefix: 'account' });
  const form = useSchemaForm(
    bankAccount,
    payee.bankAccount ?? { bankName: '', accountNo: '', accountName: payee.companyName },
  );
  const save = useApiMutation('setBankAccount');
  return (
    <FormSheet
      form={form}
      title={t('title')}
      submitLabel={t('save')}
      onSubmit={(typed) => save.mutateAsync(typed).then(() => toast(t('saved')))}
      onClose={onClose}
    >
      <Text variant="small">{t('body')}</Text>
      <BankFields control={form.control} />
    </FormSheet>
  );
}

function Account({ payee }: { payee: Payee }): ReactElement {
  const { t } = useTranslation('payouts', { keyPrefix: 'account' });
  const [editing, setEditing] = useState(false);
  const [account, onPress] = [payee.bankAccount, whenOnline(() => setEditing(true))];
  return (
    <Section title={t('title')} action={account ? { label: t('change'), onPress } : undefined}>
      {account ? (
        <CardList>
          <ListRow icon="business" title={account.accountNo} subtitle={dotted(account.bankName, account.accountName)} />
        </CardList>
      ) : (
        <Notice tone="waiting" body={t('needed')} action={{ label: t('add'), onPress }} />
      )}
      {editing && <AccountSheet payee={payee} onClose={() => setEditing(false)} />}
    </Section>
  );
}

export function Payouts({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation('payouts');
  const query = usePayee(partner.id);
  const skeleton = (
    <>
      <Skeleton height={sizes.hero} radius="banner" />
      <SkeletonRows count={3} />
    </>
  );
  return (
    <MoneyPage part="payouts" query={query}>
      <Loaded query={query} skeleton={skeleton}>
        {(payee) => (
          <Grid minItemWidth={widths.listPane} maxColumns={2} gap="xl">
            <Column gap="lg">
              <Balance payee={payee} />
              <IconText icon="information-circle-outline">
                {t('how', { percent: formatPercent(payee.commissionPercent) })}
              </IconText>
              <Account payee={payee} />
            </Column>
            <PayoutHistory payee={payee} />
          </Grid>
        )}
      </Loaded>
    </MoneyPage>
  );
}
