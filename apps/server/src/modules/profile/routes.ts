import type { Handlers } from '../../http/handler';
import { changeContact } from './change-contact';
import { removeTraveller } from './remove-traveller';

export const profileHandlers = { changeContact, removeTraveller } satisfies Partial<Handlers>;
