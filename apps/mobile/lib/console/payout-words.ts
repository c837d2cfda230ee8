import type { BankAccount } from '@sesafar/contract';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

export function describeAccount({ bankName, accountNo, accountName }: BankAccount): string {
  return dotted(bankName, accountNo, accountName);
}

/** 2.75%, which Indonesian writes 2,75% */
export function formatPercent(percent: number): string {
  return `${percent.toLocaleString(i18n.language)}%`;
}
