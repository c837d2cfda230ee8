import { detailsOf, isRefusal, type Offering } from '@sesafar/contract';
import type { Category } from '@sesafar/rules';
import { useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { showRefusal } from '@/hooks/use-schema-form';
import { findDateProblem } from '@/lib/console/partner/date-problems';
import { changesFor, clashingParts, editedParts, type Part } from '@/lib/console/partner/offering-edits';
import { blankOffering, type OfferingToSave, type OfferingValues, valuesOf } from '@/lib/console/partner/offering-form';
import { describeError } from '@/lib/describe-error';
import { keepOfferingDraft, NEW_OFFERING } from '@/stores/offering-drafts';
import { toast } from '@/stores/toasts';
import { type OfferingDraft, useOfferingDraft } from './use-offering-draft';

type Intent = 'save' | 'publish';

/** Parts that were edited here and saved differently elsewhere. */
export interface Conflict {
  parts: Part[];
  mine: OfferingValues;
  theirs: OfferingValues;
}

interface OfferingEditor extends Pick<OfferingDraft, 'form' | 'resumed'> {
  discard: () => void;
  submit: (intent: Intent) => void;
  submitting: Intent | undefined;
  conflict: Conflict | undefined;
  /** Puts their version of these parts in the form, and keeps mine of the rest. Without a list it decides nothing. */
  settle: (takeTheirs?: Part[]) => void;
}

export function useOfferingEditor(
  category: Category,
  saved: Offering | undefined,
  onSaved: (id: string) => void,
): OfferingEditor {
  const { t } = useTranslation('ownOfferings');
  const draftId = saved?.id ?? NEW_OFFERING;
  const current = saved ? valuesOf(saved) : blankOffering(category);
  const { form, seen, resumed, restartFrom } = useOfferingDraft(draftId, current);
  const [submitting, setSubmitting] = useState<Intent>();
  const [conflict, setConflict] = useState<Conflict>();
  const api = useApi();
  const create = useApiMutation('createOffering');
  const update = useApiMutation('updateOffering');
  const publish = useApiMutation('publishOffering');
  const mark = (name: FieldPath<OfferingValues>, message: string): undefined =>
    void form.setError(name, { message }, { shouldFocus: true });

  async function saveNew({ details, slots }: OfferingToSave): Promise<Offering | undefined> {
    const problem = slots[0] && findDateProblem({ category, daily: details.daily }, slots[0]);
    return problem ? mark(`series.${problem.field}`, problem.message) : create.mutateAsync({ ...details, slots });
  }

  async function saveEdits(id: string, { details }: OfferingToSave): Promise<Offering | undefined> {
    const latest = await api.getOwnOffering({ id });
    const [mine, theirs] = [form.getValues(), valuesOf(latest)];
    const parts = clashingParts(seen, mine, theirs);
    if (parts.length > 0) return void setConflict({ parts, mine, theirs });
    return update.mutateAsync({ id, ...changesFor(editedParts(seen, mine), details, latest) });
  }

  async function save(values: OfferingToSave, intent: Intent): Promise<void> {
    const { id } = (await (saved ? saveEdits(saved.id, values) : saveNew(values))) ?? {};
    if (!id) return;
    if (intent === 'save') toast(t('form.saved'));
    // It is saved by now, so a failure to publish must not leave a form that would create it twice.
    else
      await publish.mutateAsync({ id }).then(
        ({ slots }) => toast(t(slots.some(({ onSale }) => onSale) ? 'publish.done' : 'publishUndated.done')),
        (error: unknown) => toast(describeError(error), { tone: 'wrong' }),
      );
    keepOfferingDraft(draftId);
    onSaved(id);
  }

  function explain(error: unknown): void {
    const field = detailsOf(error, 'invalid_request')?.field;
    if (field === 'lat') mark('position', t('form.positionFar'));
    else if (field?.endsWith('.lat')) mark(field as `facts.stays.${number}.lat`, t('form.positionFar'));
    else if (field === 'depositIdr') mark(field, t('form.deposit.tooHigh'));
    else if (isRefusal(error, 'dates_taken')) mark('daily', t('form.sold.overlapping'));
    else if (isRefusal(error, 'dates_frozen')) mark('daily', t('form.sold.frozen'));
    else showRefusal(form, error);
  }

  return {
    form,
    resumed,
    submitting,
    conflict,
    discard: () => restartFrom(current, []),
    settle(takeTheirs) {
      if (conflict && takeTheirs)
        restartFrom(
          conflict.theirs,
          editedParts(seen, conflict.mine).filter((part) => !takeTheirs.includes(part)),
        );
      setConflict(undefined);
    },
    submit(intent) {
      setSubmitting(intent);
      void form
        .handleSubmit((values) => save(values, intent).catch(explain))()
        .finally(() => setSubmitting(undefined));
    },
  };
}
