import type { Order, SharedDocument, TravelDocument } from '@sesafar/contract';
import { hasVisaDesk, isActive } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow, Notice, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useDocuments } from '@/hooks/use-party';
import { whenOnline } from '@/lib/when-online';
import { ReceivedCopy } from './ReceivedCopy';
import { SendCopiesSheet } from './SendCopiesSheet';
import { SentCopy } from './SentCopy';

interface SideProps {
  order: Order;
  copies: SharedDocument[];
}

function Received({ copies }: SideProps): ReactElement | null {
  const { t } = useTranslation('copies');
  if (copies.length === 0) return null;
  return (
    <Section title={t('title')} hint={t('receivedHint')}>
      <CardList>
        {copies.map((copy) => (
          <ReceivedCopy key={copy.id} copy={copy} />
        ))}
      </CardList>
    </Section>
  );
}

function Sent({ order, copies }: SideProps): ReactElement | null {
  const { t } = useTranslation('copies');
  const [choosing, setChoosing] = useState(false);
  const { status, category, requiredDocs, laterDocs, travellerIds, partnerName: partner } = order;
  // A driver or a shop has no use for a passport.
  const wanted = isActive(status) && (hasVisaDesk(category) || requiredDocs.length + laterDocs.length > 0);
  const isUnsent = ({ id, travellerId }: TravelDocument): boolean =>
    travellerIds.includes(travellerId) && !copies.some(({ documentId }) => documentId === id);
  const unsent = useDocuments().data?.filter((document) => wanted && isUnsent(document)) ?? [];
  if (copies.length + unsent.length === 0) return null;
  return (
    <Section title={t('title')}>
      <CardList>
        {copies.map((copy) => (
          <SentCopy key={copy.id} copy={copy} />
        ))}
        {unsent.length > 0 && (
          <ListRow
            icon="paper-plane"
            title={t('send', { partner })}
            subtitle={t('sendHint')}
            onPress={whenOnline(() => setChoosing(true))}
          />
        )}
      </CardList>
      {choosing && <SendCopiesSheet order={order} documents={unsent} onClose={() => setChoosing(false)} />}
    </Section>
  );
}

/** An order's copies of documents: those that the viewer sent or can send, or those that a partner or an admin can open. */
export function DocumentCopies({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('copies');
  const enabled = order.timeline.some(({ status }) => status === 'paid');
  const { data, isError, refetch } = useApiQuery('listSharedDocuments', { id: order.id }, { enabled });
  const Side = order.relation === 'partner' || order.relation === 'admin' ? Received : Sent;
  if (data) return <Side order={order} copies={data.items} />;
  return isError ? (
    <Notice tone="waiting" body={t('failed')} action={{ label: t('reload'), onPress: () => void refetch() }} />
  ) : null;
}
