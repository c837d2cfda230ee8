import type { AuditEntry, RouteName, routes } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { formatPercent } from '@/lib/console/payout-words';
import { formatDate, formatMonthInFull } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { audit } from '@/locales/en/audit';
import { nameAccount } from './admin-words';

type AdminChange = {
  [Name in RouteName]: (typeof routes)[Name] extends { access: 'admin'; method: 'POST' | 'PUT' | 'PATCH' | 'DELETE' }
    ? Name
    : never;
}[RouteName];

// A new admin route fails the type check until it has its words.
const worded = audit.actions satisfies Record<AdminChange, string>;
const isWorded = (action: string): action is keyof typeof worded => action in worded;

const t = i18n.getFixedT(null, ['audit', 'catalog']);

export function describeAct({ action, details: { walletEnabled, status, publication } }: AuditEntry): string {
  return (
    dotted(
      status && t(`changes.${status}`),
      publication && t(`changes.${publication}`),
      walletEnabled !== undefined && t(walletEnabled ? 'changes.walletOn' : 'changes.walletOff'),
    ) || t(`actions.${isWorded(action) ? action : 'personal'}`)
  );
}

export function describeSubject({ action, about, details }: AuditEntry): string {
  const { label, holderName, documentType, expiryDate, amountIdr, commissionPercent, month, rows } = details;
  const amount = amountIdr !== undefined && formatRupiah(amountIdr);
  const whose = holderName || (about && nameAccount(about));
  return dotted(
    label,
    documentType && t(`catalog:documents.${documentType}`),
    whose !== label && whose,
    amount && action === 'cancelOrder' ? t('refund', { amount }) : amount,
    expiryDate && t('expiry', { date: formatDate(expiryDate) }),
    commissionPercent !== undefined && t('commission', { percent: formatPercent(commissionPercent) }),
    month && formatMonthInFull(month),
    rows !== undefined && t(month ? 'transfers' : 'rows', { count: rows }),
  );
}
