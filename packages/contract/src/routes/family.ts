import { z } from 'zod';
import { byId, pageOf, pageQuery, target } from '../fields';
import { familyLink } from '../people';
import type { RouteTable } from '../route';

export const familyRoutes = {
  listFamilyLinks: {
    method: 'GET',
    path: '/family/links',
    summary: 'Active family links and open invitations, sent or received',
    access: 'user',
    reads: ['family'],
    input: pageQuery,
    output: pageOf(familyLink),
  },
  inviteFamily: {
    method: 'POST',
    path: '/family/links',
    summary: "Invites an e-mail address or phone to follow the user's orders, or returns their existing link",
    access: 'booker',
    changes: ['family'],
    input: z.object({ target, canBook: z.boolean().default(false) }),
    output: familyLink,
    creates: true,
  },
  acceptFamilyLink: {
    method: 'POST',
    path: '/family/links/:id/accept',
    summary: 'Accepts an invitation',
    access: 'booker',
    changes: ['family', 'account'],
    input: byId,
    output: familyLink,
  },
  revokeFamilyLink: {
    method: 'POST',
    path: '/family/links/:id/revoke',
    summary: 'Ends a link, or withdraws or declines an invitation',
    access: 'user',
    changes: ['family'],
    input: byId,
    output: familyLink,
  },
  updateFamilyLink: {
    method: 'PATCH',
    path: '/family/links/:id',
    summary: 'Grants or revokes permission to book',
    access: 'booker',
    changes: ['family'],
    input: byId.extend({ canBook: z.boolean() }),
    output: familyLink,
  },
} as const satisfies RouteTable;
