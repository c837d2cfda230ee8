import { z } from 'zod';
import { MAX_PRICE_IDR } from '@sesafar/rules';
import { rupiah } from './fields';

export const operatorSettings = z.object({
  /** A package that costs less carries a caution. */
  referencePriceIdr: rupiah(0, MAX_PRICE_IDR),
});
export type OperatorSettings = z.output<typeof operatorSettings>;
