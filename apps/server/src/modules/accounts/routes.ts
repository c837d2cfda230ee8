import type { Handlers } from '../../http/handler';
import { acceptFamilyLink } from './join-family';
import { updateUser } from './standing';

export const accountsHandlers = { acceptFamilyLink, updateUser } satisfies Partial<Handlers>;
