import type { Payee } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import type { TableColumn } from '@/components/console/table/columns';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { Row, SearchField, Tag, Text } from '@/components/ui';
import { useAdminList } from '@/hooks/console/admin/use-admin';
import { useApiQuery } from '@/hooks/use-api';
import { formatPercent } from '@/lib/console/payout-words';
import { whenOnline } from '@/lib/when-online';
import { CommissionSheet } from './CommissionSheet';
import { PayeePane } from './PayeePane';

const views = ['due', 'all'] as const;

function Bank({ payee: { bankAccount } }: { payee: Payee }): ReactElement {
  const { t } = useTranslation('payouts');
  return (
    <Row wrap shrink gap="xs">
      {bankAccount ? <Text variant="small">{bankAccount.bankName}</Text> : <Tag tone="wrong" label={t('noAccount')} />}
      {bankAccount?.isNew && <Tag tone="waiting" label={t('newAccount.tag')} />}
    </Row>
  );
}

export function Payees(): ReactElement {
  const { t } = useTranslation(['payouts', 'admin']);
  const [view = 'due', setView] = useLinkedChoice('show', views);
  const [q, search] = useSearch();
  const usual = useApiQuery('getOperatorSettings').data?.commissionPercent;
  const [setting, setSetting] = useState(false);
  const columns: TableColumn<Payee>[] = [
    { key: 'name', title: t('partner'), width: 185, cell: ({ companyName }) => companyName },
    { key: 'bank', title: t('account.title'), width: 230, cell: (payee) => <Bank payee={payee} /> },
    {
      key: 'rate',
      title: t('commission'),
      width: 105,
      numeric: true,
      cell: ({ commissionPercent }) => formatPercent(commissionPercent),
    },
    ...(['paidOut', 'held', 'payable'] as const).map((key) => ({
      key,
      title: t(key),
      width: 145,
      numeric: true,
      cell: (payee: Payee) => (
        <Text variant={key === 'payable' ? 'label' : 'small'}>{formatRupiah(payee[`${key}Idr`])}</Text>
      ),
    })),
  ];
  return (
    <>
      <ConsoleList
        title={t('admin:sections.payouts')}
        detailTitle={t('admin:sections.payouts')}
        icon="cash"
        action={
          usual === undefined
            ? undefined
            : {
                label: t('rate.is', { percent: formatPercent(usual) }),
                icon: 'pie-chart',
                onPress: whenOnline(() => setSetting(true)),
              }
        }
        query={useAdminList('listPayees', { view, q })}
        table={{ columns, kept: 'payable', filterKey: `${view}${q}` }}
        filters={
          <>
            <ViewChips views={views} labelOf={(name) => t(`views.${name}`)} value={view} onChange={setView} />
            <SearchField label={t('search')} {...search} />
          </>
        }
        searched={q}
        empty={t('nobodyDue', { returnObjects: true })}
        renderItem={(payee, choice) => (
          <ItemCard
            {...choice}
            title={payee.companyName}
            caption={`${t('held')} ${formatRupiah(payee.heldIdr)}`}
            trailing={<Text variant="label">{formatRupiah(payee.payableIdr)}</Text>}
          >
            <Bank payee={payee} />
          </ItemCard>
        )}
        renderDetail={(id) => <PayeePane id={id} />}
      />
      {setting && <CommissionSheet percent={usual} onClose={() => setSetting(false)} />}
    </>
  );
}
