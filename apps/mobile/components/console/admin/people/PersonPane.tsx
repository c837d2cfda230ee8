import { type AccountRecord, hasAccess } from '@sesafar/contract';
import { formatPhone, formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/console/admin/AccountLinks';
import { DetailPane } from '@/components/console/DetailPane';
import { Avatar, Banner, CardList, FactRow, type IconName, ListRow, Loaded, Row, Tag } from '@/components/ui';
import { useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useUser } from '@/hooks/use-session';
import { nameAccount } from '@/lib/console/admin/admin-words';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { ReplacePhoneSheet } from './ReplacePhoneSheet';
import { SuspendButton } from './SuspendButton';

export function AccountTag({ account: { role, status, staff } }: { account: AccountRecord }): ReactElement {
  const { t } = useTranslation(['accounts', 'inbox']);
  if (status === 'active')
    return <Tag tone={role === 'admin' ? 'solid' : 'neutral'} label={staff ? t('staff') : t(`inbox:roles.${role}`)} />;
  return <Tag tone={status === 'suspended' ? 'wrong' : 'waiting'} label={t(`statuses.${status}`)} />;
}

function Person({ account }: { account: AccountRecord }): ReactElement {
  const { t } = useTranslation(['accounts', 'inbox', 'auth', 'verification', 'wallet', 'allOrders']);
  const { id, role, status, email, phone, birthDate, partnerId, walletEnabled, balanceIdr } = account;
  const [replacing, setReplacing] = useState(false);
  const books = hasAccess('booker', account);
  const wallet = dotted(t(walletEnabled ? 'wallets.on' : 'wallets.off'), formatRupiah(balanceIdr));
  const link = (icon: IconName, title: string, href: string, subtitle?: string): ReactElement => (
    <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => router.push(href)} />
  );
  return (
    <>
      <Banner
        eyebrow={account.staff ? t('staff') : t(`inbox:roles.${role}`)}
        title={nameAccount(account)}
        trailing={<Avatar large name={account.name} />}
      >
        {status !== 'active' && (
          <Row>
            <AccountTag account={account} />
          </Row>
        )}
      </Banner>
      <CardList>
        {phone ? <FactRow label={t('auth:phone')} value={formatPhone(phone)} /> : null}
        {email ? <FactRow label={t('auth:email')} value={email} /> : null}
        {birthDate ? <FactRow label={t('verification:facts.born')} value={formatDate(birthDate)} /> : null}
        <FactRow label={t('joined')} value={formatDate(account.createdAt)} />
      </CardList>
      <CardList>
        {books && link('receipt', t('orders'), `/admin/orders?person=${id}`)}
        {books && link('wallet', t('wallet:title'), `/admin/wallets?id=${id}`, wallet)}
        {partnerId ? link('briefcase', t('allOrders:partner'), `/admin/partners?id=${partnerId}`) : null}
        {role === 'admin' && link('finger-print', t('acts'), `/admin/audit?admin=${id}`)}
        {link('time', t('history'), `/admin/audit?person=${id}`)}
        {role !== 'admin' && (
          <ListRow icon="call" title={t('lostPhone.action')} onPress={whenOnline(() => setReplacing(true))} />
        )}
      </CardList>
      {replacing && <ReplacePhoneSheet account={account} onClose={() => setReplacing(false)} />}
    </>
  );
}

export function PersonPane({ id }: { id: string }): ReactElement {
  const query = useAdminRecord('getAccount', id);
  const account = useUser()?.id === id ? undefined : query.data;
  const suspended = account?.status === 'suspended';
  const footer = account && (
    <Row wrap gap="md">
      {!suspended && account.role !== 'admin' && <ChatButton userId={id} />}
      <SuspendButton
        userId={id}
        partnerId={account.staff ? null : account.partnerId}
        name={nameAccount(account)}
        suspended={suspended}
      />
    </Row>
  );
  return (
    <DetailPane onRefresh={query.refetch} footer={footer}>
      <Loaded query={query}>{(loaded) => <Person account={loaded} />}</Loaded>
    </DetailPane>
  );
}
