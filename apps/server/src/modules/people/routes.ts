import type { Handlers } from '../../http/handler';
import { addTraveller, listTravellers } from './travellers';
import { readUser } from './users';

export const peopleHandlers = {
  getMe: ({ db }, viewer) => readUser(db, viewer.id),
  listTravellers,
  addTraveller,
} satisfies Partial<Handlers>;
