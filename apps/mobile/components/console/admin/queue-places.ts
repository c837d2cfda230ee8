import type { QueueName } from '@sesafar/contract';
import { DAY_MS, HOUR_MS } from '@sesafar/rules';
import type { IconName } from '@/components/ui';

/** Where each queue is worked on, and the wait from which it shows as late. */
export const queuePlaces: Record<QueueName, { href: string; icon: IconName; lateAfterMs?: number }> = {
  documents: { href: '/admin/verification', icon: 'shield-checkmark', lateAfterMs: DAY_MS },
  applications: { href: '/admin/verification?part=applications', icon: 'briefcase', lateAfterMs: 3 * DAY_MS },
  company_changes: { href: '/admin/partners?show=changing', icon: 'create', lateAfterMs: 3 * DAY_MS },
  payouts: { href: '/admin/payouts', icon: 'cash' },
  balance_overdue: { href: '/admin/orders?show=balance_overdue', icon: 'card', lateAfterMs: 3 * DAY_MS },
  chats: { href: '/admin/chats', icon: 'chatbubbles', lateAfterMs: HOUR_MS },
  tickets: { href: '/admin/tickets', icon: 'help-buoy', lateAfterMs: DAY_MS },
  reports: { href: '/admin/reports', icon: 'flag', lateAfterMs: DAY_MS },
  cancel_requests: { href: '/admin/orders?show=cancel_requests', icon: 'close-circle', lateAfterMs: DAY_MS },
  document_trouble: { href: '/admin/orders?show=document_trouble', icon: 'document-text', lateAfterMs: 3 * DAY_MS },
  overdue: { href: '/admin/orders?show=overdue', icon: 'alarm', lateAfterMs: 7 * DAY_MS },
  suspended_partner: { href: '/admin/orders?show=suspended_partner', icon: 'ban' },
  to_transfer: { href: '/admin/refunds', icon: 'arrow-undo', lateAfterMs: 3 * DAY_MS },
  stuck: { href: '/admin/refunds?show=stuck', icon: 'hourglass-outline', lateAfterMs: 3 * DAY_MS },
  needs_account: { href: '/admin/refunds?show=needs_account', icon: 'business', lateAfterMs: 7 * DAY_MS },
  stray: { href: '/admin/refunds?show=stray', icon: 'cash', lateAfterMs: 3 * DAY_MS },
  flagged: { href: '/admin/partners?part=offerings&show=flagged', icon: 'flag' },
  stranded: { href: '/admin/wallets?show=stranded', icon: 'wallet' },
};
