import { z } from 'zod';
import { byId, target } from '../fields';
import { user } from '../people';
import type { RouteTable } from '../route';
import { signInCode } from '../sessions';

export const profileRoutes = {
  changeContact: {
    method: 'POST',
    path: '/me/contact',
    summary: 'Adds or changes the e-mail address or phone, with a code that `POST /auth/otp/request` sent to it',
    access: 'user',
    input: z.object({ target, code: signInCode }),
    output: user,
  },
  removeTraveller: {
    method: 'DELETE',
    path: '/travellers/:id',
    summary: "Removes a traveller from the user's care, with their documents",
    access: 'booker',
    input: byId,
  },
} as const satisfies RouteTable;
