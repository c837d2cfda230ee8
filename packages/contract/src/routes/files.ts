import { z } from 'zod';
import { id } from '../fields';
import { download, upload, type RouteTable } from '../route';

export const filesRoutes = {
  uploadFile: {
    method: 'POST',
    path: '/files',
    summary: 'Stores a JPEG, PNG or PDF of at most 10 MB',
    access: 'user',
    changes: [],
    body: 'file',
    input: z.object({ file: upload }),
    output: z.object({ fileKey: z.string() }),
    creates: true,
  },
  getFile: {
    method: 'GET',
    path: '/files/:key',
    summary: 'A file, for its owner or an admin',
    access: 'user',
    input: z.object({ key: id }),
    output: download,
  },
} as const satisfies RouteTable;
