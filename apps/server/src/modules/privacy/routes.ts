import type { Handlers } from '../../http/handler';
import { deleteMe } from './delete-account';
import { downloadMyData } from './download-data';

export const privacyHandlers = { deleteMe, downloadMyData } satisfies Partial<Handlers>;
