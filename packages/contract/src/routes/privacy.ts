import { download, type RouteTable } from '../route';

export const privacyRoutes = {
  downloadMyData: {
    method: 'GET',
    path: '/me/data',
    summary: 'Everything stored about the user, as a JSON file. At most 5 an hour',
    access: 'user',
    output: download,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Erases the account. `account_in_use` lists what is still open as `details.open`',
    access: 'user',
    changes: [],
  },
} as const satisfies RouteTable;
