import { z } from 'zod';
import { byId, optionalText, target } from '../fields';
import { user } from '../people';
import type { RouteTable } from '../route';
import { signInCode } from '../sessions';

export const accountsRoutes = {
  changeContact: {
    method: 'POST',
    path: '/me/contact',
    summary:
      'Adds or changes the e-mail address or phone, with a code that `POST /auth/otp/request` sent to it. A change ends the other sessions',
    access: 'user',
    changes: ['account', 'family', 'sessions'],
    input: z.object({ target, code: signInCode }),
    output: user,
  },
  removePhone: {
    method: 'DELETE',
    path: '/me/phone',
    summary: 'Removes the phone of an account that has an e-mail address, and ends the other sessions',
    access: 'user',
    changes: ['account', 'family', 'sessions'],
    output: user,
  },
  removeTraveller: {
    method: 'DELETE',
    path: '/travellers/:id',
    summary: "Removes a traveller from the user's care, with their documents",
    access: 'booker',
    changes: ['travellers', 'documents'],
    input: byId,
    once: true,
  },
  updateUser: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: "Suspends or restores an account (including a partner's), or enables or disables its wallet",
    access: 'admin',
    changes: ['account', 'partners', 'orders'],
    input: byId.extend({
      walletEnabled: z.boolean().optional(),
      status: z.enum(['active', 'suspended']).optional(),
      note: optionalText(1000).default(''),
    }),
    output: user,
  },
} as const satisfies RouteTable;
