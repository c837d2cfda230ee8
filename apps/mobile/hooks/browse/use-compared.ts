import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/stores/toasts';

/** Which of these are ticked to be compared, in their own order. */
export function useCompared(
  offerings: readonly { id: string }[],
  most: number,
): { ticked: string[]; toggle: (id: string) => void } {
  const { t } = useTranslation('saved');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const ticked = offerings.map(({ id }) => id).filter((id) => tickedIds.includes(id));
  function toggle(id: string): void {
    if (ticked.includes(id)) setTickedIds(ticked.filter((other) => other !== id));
    else if (ticked.length < most) setTickedIds([...ticked, id]);
    else toast(t('compareLimit'));
  }
  return { ticked, toggle };
}
