import type { Handlers } from '../../http/handler';
import { addTraveller, changeTraveller, listTravellers } from './travellers';
import { changeUser, readUser } from './users';

export const peopleHandlers = {
  getMe: ({ db }, viewer) => readUser(db, viewer.id),
  updateMe: ({ transact }, viewer, { language, ...details }) =>
    transact(async (tx) => {
      if (language) await changeUser(tx, viewer.id, { language });
      await changeTraveller(tx, viewer, { ...details, id: viewer.id });
      return readUser(tx, viewer.id);
    }),
  listTravellers,
  addTraveller,
  updateTraveller: ({ transact }, viewer, details) => transact((tx) => changeTraveller(tx, viewer, details)),
} satisfies Partial<Handlers>;
