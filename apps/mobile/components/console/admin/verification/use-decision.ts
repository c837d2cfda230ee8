import { isRefusal, type QueuedDocument } from '@sesafar/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { toast } from '@/components/ui';
import { useKeptFiles } from '@/hooks/account/use-private-files';
import { useApiMutation } from '@/hooks/use-api';
import { toastError } from '@/lib/toast-error';
import { dateWarningOf, fileOf } from './queued-file';

export const stockReasons = ['blurred', 'cutOff', 'nameDiffers', 'wrong'] as const;

/** A double press must not verify the document that follows. */
const LEAST_LOOK_MS = 400;

interface Draft {
  reason?: (typeof stockReasons)[number] | 'other';
  typedReason?: string;
  /** Set once the admin starts to correct it. */
  expiryDate?: string;
  lacksReason?: boolean;
  /** The admin is being asked whether to verify it despite its dates. */
  asked?: boolean;
}

export interface Decision {
  draft: Draft;
  edit: (changes: Draft) => void;
  /** The file is on screen. */
  seen: boolean;
  busy: 'verify' | 'reject' | undefined;
  /** What is wrong with its dates. */
  warning: string | undefined;
  /** Asks first where there is a warning. */
  verify: () => void;
  verifyAnyway: () => void;
  reject: () => void;
}

export function useDecision(document: QueuedDocument, onDecided: (id: string) => void): Decision {
  const { t } = useTranslation('verification');
  const [verifying, rejecting] = [useApiMutation('verifyDocument'), useApiMutation('rejectDocument')];
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});
  const { id, owner } = document;
  const draft = drafts[id] ?? {};
  const file = fileOf(document);
  const [lookedAtId] = useDebounce(id, LEAST_LOOK_MS);
  const seen = useKeptFiles([file]) === 'saved' && lookedAtId === id;
  const busy = verifying.isPending ? 'verify' : rejecting.isPending ? 'reject' : undefined;

  const edit = (changes: Draft): void =>
    setDrafts({ ...drafts, [id]: { ...draft, lacksReason: false, asked: false, ...changes } });
  const version = { id, seenState: 'uploaded' } as const;
  const warning = dateWarningOf({ ...document, expiryDate: draft.expiryDate || document.expiryDate });

  // By the promise, since another admin's decision may have closed this pane before the answer comes.
  function follow(request: Promise<unknown>, outcome: 'verified' | 'rejected'): void {
    request.then(
      () => {
        toast(t(outcome, { file: file.title }));
        onDecided(id);
      },
      (error: Error) =>
        isRefusal(error, 'already_decided') ? toast(t('clash'), { tone: 'wrong' }) : toastError(error),
    );
  }

  function verifyAnyway(): void {
    edit({});
    const expiryDate = draft.expiryDate === document.expiryDate ? undefined : draft.expiryDate || undefined;
    if (seen && !busy) follow(verifying.mutateAsync({ ...version, expiryDate }), 'verified');
  }

  function reject(): void {
    const { reason, typedReason } = draft;
    // A stock reason goes out in the language of whoever will read it.
    const rejectReason =
      reason === 'other' ? typedReason?.trim() : reason && t(`told.${reason}`, { lng: owner.language });
    if (!rejectReason) edit({ lacksReason: true });
    else if (!busy) follow(rejecting.mutateAsync({ ...version, rejectReason }), 'rejected');
  }

  const verify = warning ? () => edit({ asked: seen }) : verifyAnyway;
  return { draft, edit, seen, busy, warning, verify, verifyAnyway, reject };
}
