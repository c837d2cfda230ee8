import { crashReport } from '../installed-app';
import type { RouteTable } from '../route';

export const crashesRoutes = {
  reportCrash: {
    method: 'POST',
    path: '/crashes',
    summary: 'Reports an app crash. Only standard error phrases and code locations are stored',
    access: 'public',
    whileOutdated: true,
    changes: [],
    input: crashReport,
  },
} as const satisfies RouteTable;
