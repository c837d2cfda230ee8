import { LONGEST_SEARCH } from '@sesafar/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { TextFieldProps } from '@/components/ui';

const SEARCH_AFTER_MS = 300;

/** What to search for once typing pauses, and the props of its `SearchField`. */
export function useSearch(): [q: string | undefined, field: Pick<TextFieldProps, 'value' | 'onChange' | 'maxLength'>] {
  const [value, onChange] = useState('');
  const [q] = useDebounce(value.trim() || undefined, SEARCH_AFTER_MS);
  return [q, { value, onChange, maxLength: LONGEST_SEARCH }];
}

/** One of these values, kept in the link. Choosing another closes the open item, and clears the parameters in `under`. */
export function useLinkedChoice<Value extends string>(
  name: string,
  values: readonly Value[],
  under: readonly string[] = [],
): [Value | undefined, (value: Value | undefined) => void] {
  const linked = useLocalSearchParams()[name];
  const cleared = Object.fromEntries(['id', ...under].map((other) => [other, undefined]));
  return [values.find((value) => value === linked), (value) => router.setParams({ ...cleared, [name]: value })];
}
