import type { SharedDocument } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { documentIcons } from '@/components/account/documents/document-icons';
import {
  Button,
  CardList,
  ConfirmButton,
  FactRow,
  ListRow,
  Loaded,
  Row,
  Sheet,
  SkeletonRows,
  Tag,
  Text,
} from '@/components/ui';
import { useApiList, useApiMutation } from '@/hooks/use-api';
import { formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { titleOfCopy } from './copy-title';

function Openings({ copy: { id, partnerName } }: { copy: SharedDocument }): ReactElement {
  const { t } = useTranslation(['copies', 'chat']);
  const openings = useApiList('listCopyOpenings', { id }, { staleTime: 0 });
  return (
    <Loaded query={openings} skeleton={<SkeletonRows count={1} />}>
      {({ items }) => (
        <>
          <Text variant="label">{t(items.length > 0 ? 'openedBy' : 'unopened')}</Text>
          {items.length > 0 && (
            <CardList>
              {items.map(({ id: key, at, byName, byTeam }) => (
                <FactRow key={key} label={formatDateTime(at)} value={byTeam ? t('chat:team') : byName || partnerName} />
              ))}
            </CardList>
          )}
          {openings.hasNextPage && (
            <Button
              variant="link"
              label={t('earlier')}
              busy={openings.isFetchingNextPage}
              onPress={() => void openings.fetchNextPage()}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

/** A row that leads to who opened the copy, and to taking it back. */
export function SentCopy({ copy, withPartner }: { copy: SharedDocument; withPartner?: boolean }): ReactElement {
  const { t } = useTranslation('copies');
  const [open, setOpen] = useState(false);
  const takeBack = useApiMutation('takeBackDocument');
  const { orderId: id, documentId, live, openCount: count, partnerName: partner } = copy;
  const title = titleOfCopy(copy);
  const close = (): void => setOpen(false);
  const footer = live && documentId && (
    <Row>
      <ConfirmButton
        {...t('takeBack', { returnObjects: true, partner })}
        danger
        variant="dangerOutline"
        onConfirm={() => takeBack.mutateAsync({ id, documentId }).then(close)}
      />
    </Row>
  );
  return (
    <>
      <ListRow
        icon={documentIcons[copy.type]}
        title={title}
        subtitle={dotted(withPartner && partner, count > 0 ? t('opened', { count }) : t('unopened'))}
        trailing={!live && <Tag label={t('ended')} />}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} footer={footer} onClose={close}>
        <Text variant="small" tone="muted">
          {t(live ? 'liveBody' : 'endedBody', { partner, when: formatDateTime(copy.sharedAt) })}
        </Text>
        <Openings copy={copy} />
      </Sheet>
    </>
  );
}
