import type { Handlers } from '../../http/handler';
import { inviteFamily } from './invitations';
import { listFamilyLinks, revokeFamilyLink, updateFamilyLink } from './links';

export const familyHandlers = {
  listFamilyLinks,
  inviteFamily,
  revokeFamilyLink,
  updateFamilyLink,
} satisfies Partial<Handlers>;
