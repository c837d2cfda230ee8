import { pillars, type Step } from '@sesafar/companion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressSteps, useLargeText } from '@/components/ui';

/** Where a step lies among the four pillars. */
export function PillarSteps({ step: { part } }: { step: Step }): ReactElement | null {
  const { t } = useTranslation('manasik');
  const names = useLargeText() ? undefined : pillars.map((pillar) => t(`parts.${pillar}`));
  if (part === 'afterwards') return null;
  return <ProgressSteps label={t('progress')} done={pillars.indexOf(part) + 1} total={pillars.length} names={names} />;
}
