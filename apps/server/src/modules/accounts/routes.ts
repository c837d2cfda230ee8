import type { Handlers } from '../../http/handler';
import { changeContact, removePhone } from './change-contact';
import { updateMe, updateTraveller } from './change-traveller';
import { acceptFamilyLink } from './join-family';
import { removeTraveller } from './remove-traveller';
import { updateUser } from './suspension';

// These need sign-in codes, documents or orders, which all stand on the people module.
export const accountsHandlers = {
  changeContact,
  removePhone,
  updateMe,
  updateTraveller,
  removeTraveller,
  acceptFamilyLink,
  updateUser,
} satisfies Partial<Handlers>;
