import { type DepartureDetail, newAnnouncement } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Quote } from '@/components/order/orders/Quote';
import { Button, FormSheet, Section, TextField, toast, useField } from '@/components/ui';
import { useAnnouncements } from '@/hooks/console/partner/use-partner-console';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';

export function AnnounceSheet({ slotId, onClose }: { slotId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('departures', { keyPrefix: 'announce' });
  const form = useSchemaForm(newAnnouncement, { text: '' });
  const announce = useApiMutation('sendAnnouncement');

  async function send({ text }: { text: string }): Promise<void> {
    const { recipients } = await announce.mutateAsync({ id: slotId, text });
    toast(t('sentTo', { count: recipients }));
  }

  return (
    <FormSheet form={form} title={t('sheet')} submitLabel={t('send')} onSubmit={send} onClose={onClose}>
      <TextField multiline autoFocus label={t('label')} hint={t('hint')} {...useField(form.control, 'text')} />
    </FormSheet>
  );
}

export function Announcements({
  departure: { id, activeOrders },
}: {
  departure: DepartureDetail;
}): ReactElement | null {
  const { t } = useTranslation('departures', { keyPrefix: 'announce' });
  const { data, hasNextPage, fetchNextPage } = useAnnouncements(id);
  const [writing, setWriting] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const sent = data?.items ?? [];
  const shown = unfolded ? sent : sent.slice(0, 1);
  if (activeOrders === 0 && sent.length === 0) return null;

  const write = { icon: 'megaphone-outline', label: t('action'), onPress: whenOnline(() => setWriting(true)) } as const;
  return (
    <Section
      title={t('title')}
      hint={sent.length === 0 ? t('none') : undefined}
      action={activeOrders > 0 ? write : undefined}
    >
      {shown.map((each) => (
        <Quote
          key={each.id}
          from={dotted(formatMoment(each.createdAt), t('sentTo', { count: each.recipients }))}
          text={each.text}
        />
      ))}
      {(shown.length < sent.length || hasNextPage) && (
        <Button
          variant="link"
          label={t('earlier')}
          onPress={() => (unfolded ? void fetchNextPage() : setUnfolded(true))}
        />
      )}
      {writing && <AnnounceSheet slotId={id} onClose={() => setWriting(false)} />}
    </Section>
  );
}
