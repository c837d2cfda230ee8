import { revisionForm, type Stay } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChangeImpact } from '@/components/console/ChangeImpact';
import { ItineraryFields, StayFields } from '@/components/console/partner/offerings/PackageFields';
import { FormSheet, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { OfferingControl } from '@/lib/console/partner/offering-form';
import type { RosterSheetProps } from './open-roster';

const revision = z.object({ facts: revisionForm.omit({ note: true }), note: revisionForm.shape.note });

/** A hotel that was typed over another must not keep that one's whereabouts, or a lost card would lead to the wrong door. */
function withoutOldWhereabouts(stay: Stay, before: Stay[] = []): Stay {
  if (before.some(({ hotelName }) => hotelName === stay.hotelName)) return stay;
  const isOld = (field: keyof Stay): boolean => before.some((old) => old.hotelName && old[field] === stay[field]);
  const stale = (['address', 'arabicName', 'lat', 'lng'] as const).filter(isOld);
  return { ...stay, ...Object.fromEntries(stale.map((field) => [field, undefined])) };
}

export function ReviseSheet({
  roster: { departure, plan },
  part,
  onClose,
}: RosterSheetProps & { part: 'stays' | 'itinerary' }): ReactElement {
  const { t } = useTranslation('departureChanges');
  const form = useSchemaForm(revision, { facts: { [part]: plan[part] ?? [] }, note: '' });
  const revise = useApiMutation('reviseDeparture');
  const Fields = part === 'stays' ? StayFields : ItineraryFields;

  async function send({ facts, note }: z.output<typeof revision>): Promise<void> {
    const stays = facts.stays?.map((stay) => withoutOldWhereabouts(stay, plan.stays));
    await revise.mutateAsync({ id: departure.id, ...facts, stays, note });
    toast(t('revise.done'));
  }

  return (
    <FormSheet form={form} title={t(`revise.${part}`)} submitLabel={t('revise.send')} onSubmit={send} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('revise.intro')}
      </Text>
      {/* The offering's own fields, which touch only `facts`. */}
      <Fields control={form.control as unknown as OfferingControl} />
      <ChangeImpact slotId={departure.id} startDate={departure.startDate} endDate={departure.endDate} />
      <TextField multiline label={t('reason')} hint={t('reasonHint')} {...useField(form.control, 'note')} />
    </FormSheet>
  );
}
