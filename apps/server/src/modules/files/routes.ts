import type { Handlers } from '../../http/handler';
import { getFile } from './download-file';
import { uploadFile } from './upload-file';

export const filesHandlers = { uploadFile, getFile } satisfies Partial<Handlers>;
