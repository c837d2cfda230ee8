import { type Order, routes } from '@sesafar/contract';
import { isActive } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Quote } from '@/components/order/orders/Quote';
import { Button, FormSheet, TextField, toast, useField } from '@/components/ui';
import { useOrderAnnouncements } from '@/hooks/order/use-orders';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';

function NoteSheet({ order: { id, partnerNote }, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'note' });
  const form = useSchemaForm(routes.writePartnerNote.input, { id, partnerNote });
  const write = useApiMutation('writePartnerNote');
  return (
    <FormSheet
      form={form}
      title={t('title')}
      submitLabel={t('save')}
      onSubmit={(note) => write.mutateAsync(note).then(() => toast(t('saved')))}
      onClose={onClose}
    >
      <TextField multiline autoFocus label={t('label')} hint={t('hint')} {...useField(form.control, 'partnerNote')} />
    </FormSheet>
  );
}

/** What the partner wrote for this order and announced to its departure. The partner writes the note here. */
export function PartnerMessages({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'note' });
  const { id, status, relation, partnerNote, partnerName: partner } = order;
  const underWay = isActive(status) && status !== 'awaiting_payment';
  const announcements = useOrderAnnouncements(id, underWay).data?.items;
  const [writing, setWriting] = useState(false);
  return (
    <>
      {underWay &&
        announcements?.map(({ id, text, createdAt }) => (
          <Quote key={id} from={dotted(t('announced', { partner }), formatMoment(createdAt))} text={text} />
        ))}
      {partnerNote ? <Quote from={t('from', { partner })} text={partnerNote} /> : null}
      {underWay && relation === 'partner' && (
        <Button
          variant="outline"
          icon="create-outline"
          label={t(partnerNote ? 'change' : 'write')}
          onPress={whenOnline(() => setWriting(true))}
        />
      )}
      {writing && <NoteSheet order={order} onClose={() => setWriting(false)} />}
    </>
  );
}
