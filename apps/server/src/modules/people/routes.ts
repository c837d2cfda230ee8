import type { Handlers } from '../../http/handler';
import { addTraveller, changeTraveller, listTravellers } from './travellers';
import { updateMe } from './update-me';
import { readUser } from './users';

export const peopleHandlers = {
  getMe: ({ db }, viewer) => readUser(db, viewer.id),
  updateMe,
  listTravellers,
  addTraveller,
  updateTraveller: ({ transact }, viewer, details) => transact((tx) => changeTraveller(tx, viewer, details)),
} satisfies Partial<Handlers>;
