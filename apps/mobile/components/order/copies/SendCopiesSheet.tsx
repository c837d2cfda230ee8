import type { Order, TravelDocument } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, CheckboxRow, Column, Notice, Sheet, Text, toast } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { describeError } from '@/lib/describe-error';

interface SendCopiesSheetProps {
  order: Order;
  documents: TravelDocument[];
  onClose: () => void;
}

export function SendCopiesSheet({ order, documents, onClose }: SendCopiesSheetProps): ReactElement {
  const { t } = useTranslation(['copies', 'catalog']);
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const sending = useApiMutation('shareDocuments', {
    onSuccess() {
      toast(t('sent'));
      onClose();
    },
  });
  const documentIds = documents.flatMap(({ id }) => (ticked[id] ? id : []));
  const count = documentIds.length;
  const footer = (
    <>
      {sending.error && <Notice tone="wrong" body={describeError(sending.error)} />}
      <Button
        label={count > 0 ? t('sendChosen', { count }) : t('choose')}
        disabled={count === 0}
        busy={sending.isPending}
        onPress={() => sending.mutate({ id: order.id, documentIds })}
      />
    </>
  );
  return (
    <Sheet visible title={t('sendTitle')} footer={footer} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('terms', { partner: order.partnerName })}
      </Text>
      {order.travellers.map(({ id: travellerId, name }) => {
        const theirs = documents.filter((document) => document.travellerId === travellerId).reverse();
        if (theirs.length === 0) return null;
        return (
          <Column key={travellerId} gap="xs" role="group" aria-label={name}>
            <Text variant="label">{name}</Text>
            <CardList>
              {theirs.map(({ id, type, label, state }) => (
                <CheckboxRow
                  key={id}
                  label={label || t(`catalog:documents.${type}`)}
                  hint={state === 'rejected' ? t('rejected') : undefined}
                  value={ticked[id]}
                  onChange={(value) => setTicked({ ...ticked, [id]: value })}
                />
              ))}
            </CardList>
          </Column>
        );
      })}
    </Sheet>
  );
}
