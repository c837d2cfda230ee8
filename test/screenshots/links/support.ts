import { chatPath } from '@sesafar/rules';
import { idIn, type SampleLinks } from '../sample-links';

export const supportLinks: SampleLinks = async ({ pilgrim, partner, admin }) => ({
  '/help/tickets/[id]': `/help/tickets/${await idIn(pilgrim.listTickets())}`,
  '/groups/[id]': `/groups/${await idIn(pilgrim.listGroups())}`,
  '/help/chat/partner': chatPath((await pilgrim.listThreads({ with: 'partner' })).items[0]?.orderId, 'partner'),
  '/partner/chats/chosen': `/partner/chats?id=${await idIn(partner.listPartnerThreads())}`,
  '/admin/reports/chosen': `/admin/reports?id=${await idIn(admin.listReports())}`,
  '/admin/chats/chosen': `/admin/chats?id=${await idIn(admin.listInboxThreads())}`,
  '/admin/tickets/chosen': `/admin/tickets?id=${await idIn(admin.listInboxTickets())}`,
});
