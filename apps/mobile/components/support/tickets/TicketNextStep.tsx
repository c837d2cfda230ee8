import type { Ticket } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useTicketChange } from '@/hooks/support/use-tickets';
import { toastError } from '@/lib/toast-error';

/** Tells a ticket's user whose turn it is. */
export function TicketNextStep({ ticket: { id, state, replyCount } }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('tickets');
  const closing = useTicketChange('closeTicket');
  const close = {
    label: t('solved'),
    busy: closing.isPending,
    onPress: () => closing.mutate({ id, replyCount }, { onError: toastError }),
  };
  return (
    <Notice
      tone={state === 'closed' ? 'good' : 'neutral'}
      body={t(`nextStep.${state}`)}
      action={state === 'answered' ? close : undefined}
    />
  );
}
