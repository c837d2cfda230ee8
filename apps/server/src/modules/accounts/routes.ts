import type { Handlers } from '../../http/handler';
import { acceptFamilyLink } from './join-family';
import { suspendPartner, updateUser } from './standing';

export const accountsHandlers = { acceptFamilyLink, updateUser, suspendPartner } satisfies Partial<Handlers>;
