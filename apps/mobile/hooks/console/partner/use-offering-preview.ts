import type { Offering, Partner } from '@sesafar/contract';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import type { OfferingControl, OfferingValues } from '@/lib/console/partner/offering-form';
import { previewOf } from '@/lib/console/partner/offering-preview';

const PREVIEW_AFTER_MS = 300;

/** The offering that a form would make, a moment after typing stops. */
export function useOfferingPreview(control: OfferingControl, partner: Partner, saved?: Offering): Offering {
  const [values] = useDebounce(useWatch({ control }) as OfferingValues, PREVIEW_AFTER_MS);
  return useMemo(() => previewOf(values, partner, saved), [values, partner, saved]);
}
