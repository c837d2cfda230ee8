import type { TicketState } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Signal, Tag } from '@/components/ui';

const tones: Record<TicketState, Signal> = { open: 'waiting', answered: 'good', closed: 'neutral' };

export function TicketStateTag({ state }: { state: TicketState }): ReactElement {
  const { t } = useTranslation('tickets');
  return <Tag label={t(`states.${state}`)} tone={tones[state]} />;
}
