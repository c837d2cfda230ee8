import type { Handlers } from '../../http/handler';
import { changeContact, removePhone } from './change-contact';
import { acceptFamilyLink } from './join-family';
import { removeTraveller } from './remove-traveller';
import { updateUser } from './standing';

// These need sign-in codes, documents or orders, which all stand on the people module.
export const accountsHandlers = {
  changeContact,
  removePhone,
  removeTraveller,
  acceptFamilyLink,
  updateUser,
} satisfies Partial<Handlers>;
