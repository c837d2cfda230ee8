import type { Order } from '@sesafar/contract';
import { amountProblem, dueNowIdr, formatRupiah, MIN_PART_IDR } from '@sesafar/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface PartAmount {
  value: number | undefined;
  onChange: (amountIdr: number | undefined) => void;
  error: string | undefined;
  /** Goes on with an amount that the order can take, and otherwise shows why not. */
  submit: (goOn: (amountIdr: number) => void) => void;
}

/** It is checked against the order as it now is, since someone else may pay while it is being typed. */
export function usePartAmount(order: Order, startIdr = dueNowIdr(order)): PartAmount {
  const { t } = useTranslation('balance', { keyPrefix: 'amount' });
  const [value, onChange] = useState<number | undefined>(startIdr);
  const [tried, setTried] = useState(false);
  const problem = value ? amountProblem(order, value) : 'missing';
  const limitIdr = problem === 'too_little' ? MIN_PART_IDR : dueNowIdr(order);
  return {
    value,
    onChange,
    error: problem && (tried || problem === 'too_much') ? t(problem, { amount: formatRupiah(limitIdr) }) : undefined,
    submit: (goOn) => (value && !problem ? goOn(value) : setTried(true)),
  };
}
