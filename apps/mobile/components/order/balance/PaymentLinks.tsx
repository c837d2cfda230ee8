import type { Order, PaymentLink } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Icon, ListRow, Tag } from '@/components/ui';
import { useOpenLinks } from '@/hooks/order/use-payment-links';
import { whenOnline } from '@/lib/when-online';
import { describeLinkEnd, LinkSheet, NewLinkSheet } from './LinkSheets';

/** Rows of a `CardList`: the links that are out, and the way to send another. */
export function PaymentLinks({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('balance', { keyPrefix: 'links' });
  const links = useOpenLinks(order);
  const [shown, setShown] = useState<PaymentLink | 'new'>();
  const close = (): void => setShown(undefined);
  return (
    <>
      {links.map((link) => (
        <Fragment key={link.id}>
          <ListRow
            icon="link"
            title={formatRupiah(link.amountIdr)}
            subtitle={t('until', { when: describeLinkEnd(order, link) })}
            chevron={false}
            trailing={<Tag tone="waiting" label={t('unpaid')} />}
            onPress={() => setShown(link)}
          />
          <Divider />
        </Fragment>
      ))}
      <ListRow leading={<Icon name="link" />} title={t('ask')} onPress={whenOnline(() => setShown('new'))} />
      {shown === 'new' && <NewLinkSheet order={order} onMade={setShown} onClose={close} />}
      {shown && shown !== 'new' && <LinkSheet order={order} link={shown} onClose={close} />}
    </>
  );
}
