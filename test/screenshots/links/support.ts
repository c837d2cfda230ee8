import { idIn, type SampleLinks } from '../sample-links';

export const supportLinks: SampleLinks = async ({ pilgrim, admin }) => ({
  '/help/tickets/[id]': `/help/tickets/${await idIn(pilgrim.listTickets())}`,
  '/groups/[id]': `/groups/${await idIn(pilgrim.listGroups())}`,
  '/admin/chats/chosen': `/admin/chats?id=${await idIn(admin.listInboxThreads())}`,
  '/admin/tickets/chosen': `/admin/tickets?id=${await idIn(admin.listInboxTickets())}`,
});
