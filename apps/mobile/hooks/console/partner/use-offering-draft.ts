import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { editedParts, type Part, withParts } from '@/lib/console/partner/offering-edits';
import {
  offeringForm,
  type OfferingToSave,
  type OfferingValues,
  saleTermParts,
} from '@/lib/console/partner/offering-form';
import { keepOfferingDraft, useOfferingDrafts } from '@/stores/offering-drafts';

export type OfferingForm = UseFormReturn<OfferingValues, unknown, OfferingToSave>;

interface Draft {
  values: OfferingValues;
  /** What the partner saw before editing. Whatever differs from it is an edit. */
  seen: OfferingValues;
}

export interface OfferingDraft extends Pick<Draft, 'seen'> {
  form: OfferingForm;
  /** What an earlier visit edited and left unsaved. */
  resumed: Part[];
  /** Goes on from these values, and keeps the edits of the given parts. */
  restartFrom: (latest: OfferingValues, kept: Part[]) => void;
}

/** A number that could not be read is kept as `null`, which only a deposit may be. It comes back as an empty field. */
function withoutUnreadable(kept: OfferingValues): OfferingValues {
  return JSON.parse(JSON.stringify(kept), (name, value: unknown) =>
    name === 'depositIdr' ? value : (value ?? undefined),
  ) as OfferingValues;
}

/** Only what was edited comes back. The rest is as it now stands. */
function resume(id: string, current: OfferingValues): Draft {
  const { drafts, seen } = useOfferingDrafts.getState();
  const [kept = current, before] = [drafts[id] && withoutUnreadable(drafts[id]), seen[id]];
  const typed = before ? kept : withParts(kept, saleTermParts, current);
  const edited = editedParts(before ?? current, typed);
  return { values: withParts(current, edited, typed), seen: withParts(current, edited, before ?? current) };
}

function keep(id: string, draft: Draft): void {
  keepOfferingDraft(id, editedParts(draft.seen, draft.values).length > 0 ? draft : undefined);
}

/** An offering's form, whose every keystroke is kept on the device until it is saved or discarded. */
export function useOfferingDraft(id: string, current: OfferingValues): OfferingDraft {
  const [begun] = useState(() => resume(id, current));
  const [seen, setSeen] = useState(begun.seen);
  const form = useSchemaForm(offeringForm, begun.values);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && keep(id, { values, seen }),
      }),
    [form, id, seen],
  );

  return {
    form,
    seen,
    resumed: seen === begun.seen ? editedParts(seen, begun.values) : [],
    restartFrom(latest, kept) {
      const values = withParts(latest, kept, form.getValues());
      form.reset(values);
      setSeen(latest);
      keep(id, { values, seen: latest });
    },
  };
}
