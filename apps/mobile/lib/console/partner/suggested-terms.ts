import { type Category, DEFAULT_DUE_DAYS, type FeeTier } from '@sesafar/rules';

const DEPOSIT_SHARE = 0.15;

/** A round figure: Rp 5 jt of Rp 32 jt. */
export function suggestedDeposit(priceIdr: number | undefined): number | undefined {
  return Math.floor(Number(((priceIdr || 0) * DEPOSIT_SHARE).toPrecision(1))) || undefined;
}

const SHORT_DUE_DAYS = 7;

/** Flights and visas are bought weeks ahead. */
export const suggestedDueDays = (category: Category): number =>
  category === 'package' ? DEFAULT_DUE_DAYS : SHORT_DUE_DAYS;

const usualFees: Partial<Record<Category, FeeTier[]>> = {
  package: [
    { daysBefore: 45, percent: 10 },
    { daysBefore: 21, percent: 50 },
    { daysBefore: 7, percent: 90 },
  ],
  hotel: [
    { daysBefore: 7, percent: 25 },
    { daysBefore: 1, percent: 100 },
  ],
};

export const suggestedFees = (category: Category): FeeTier[] => usualFees[category] ?? [{ daysBefore: 2, percent: 50 }];
