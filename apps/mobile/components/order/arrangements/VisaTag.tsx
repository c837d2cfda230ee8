import type { VisaState } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Signal, Tag } from '@/components/ui';

const tones: Record<VisaState, Signal> = {
  not_started: 'neutral',
  applied: 'waiting',
  issued: 'good',
  refused: 'wrong',
};

/** `bare` leaves out the word "visa", for a column that has it as its heading. */
export function VisaTag({ state, bare }: { state: VisaState; bare?: boolean }): ReactElement {
  const { t } = useTranslation('arrangements');
  const label = t(`visaStates.${state}`);
  return <Tag tone={tones[state]} label={bare ? label : t('visaIs', { state: label.toLowerCase() })} />;
}
