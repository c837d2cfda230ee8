import { isRefusal, type Offering } from '@sesafar/contract';
import { type Category, salesCloseAt } from '@sesafar/rules';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/hooks/use-api';
import { showRefusal, useSchemaForm } from '@/hooks/use-schema-form';
import {
  blankOffering,
  offeringForm,
  type OfferingToSave,
  type OfferingValues,
  sameValues,
  valuesOf,
} from '@/lib/console/partner/offering-form';
import { describeError } from '@/lib/describe-error';
import { serverNow } from '@/lib/server-clock';
import { keepOfferingDraft, NEW_OFFERING, useOfferingDrafts } from '@/stores/offering-drafts';
import { toast } from '@/stores/toasts';

type Intent = 'save' | 'publish';

interface OfferingEditor {
  form: UseFormReturn<OfferingValues, unknown, OfferingToSave>;
  /** The form began from what an earlier visit left unsaved. */
  resumed: boolean;
  discard: () => void;
  submit: (intent: Intent) => void;
  submitting: Intent | undefined;
}

/** The form of a new or a saved offering. Every keystroke is kept on the device until it is saved or discarded. */
export function useOfferingEditor(
  category: Category,
  saved: Offering | undefined,
  onSaved: (id: string) => void,
): OfferingEditor {
  const { t } = useTranslation(['ownOfferings', 'departures']);
  const draftId = saved?.id ?? NEW_OFFERING;
  const [untouched] = useState(() => (saved ? valuesOf(saved) : blankOffering(category)));
  const [draft, setDraft] = useState(() => useOfferingDrafts.getState().drafts[draftId]);
  const [submitting, setSubmitting] = useState<Intent>();
  const form = useSchemaForm(offeringForm, draft ?? untouched);
  const create = useApiMutation('createOffering');
  const update = useApiMutation('updateOffering');
  const publish = useApiMutation('publishOffering');

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) =>
          name && keepOfferingDraft(draftId, sameValues(values, untouched) ? undefined : values),
      }),
    [form, draftId, untouched],
  );

  async function save({ details, slots }: OfferingToSave, intent: Intent): Promise<void> {
    if (slots.some((slot) => salesCloseAt(category, slot).getTime() <= serverNow()))
      return form.setError('series.startDate', { message: t('departures:add.tooSoon') });
    const { id } = await (saved
      ? update.mutateAsync({ ...details, id: saved.id })
      : create.mutateAsync({ ...details, slots }));
    // It is saved by now, so a failure to publish must not leave a form that would create it twice.
    const failure = intent === 'publish' && (await publish.mutateAsync({ id }).then(() => undefined, describeError));
    toast(failure || t(intent === 'publish' ? 'publish.done' : 'form.saved'), { tone: failure ? 'wrong' : 'plain' });
    keepOfferingDraft(draftId, undefined);
    onSaved(id);
  }

  function explain(error: unknown): void {
    if (isRefusal(error, 'invalid_request') && error.details?.field === 'lat')
      form.setError('position', { message: t('form.positionFar') }, { shouldFocus: true });
    else showRefusal(form, error);
  }

  return {
    form,
    submitting,
    resumed: draft !== undefined,
    discard() {
      form.reset(untouched);
      keepOfferingDraft(draftId, undefined);
      setDraft(undefined);
    },
    submit(intent) {
      setSubmitting(intent);
      void form
        .handleSubmit((values) => save(values, intent).catch(explain))()
        .finally(() => setSubmitting(undefined));
    },
  };
}
