import { crashReport } from '../installed-app';
import type { RouteTable } from '../route';

export const crashesRoutes = {
  reportCrash: {
    method: 'POST',
    path: '/crashes',
    summary: "Counts a crash of the app. Only known phrases and places in the app's code are kept. At most 30 an hour",
    access: 'public',
    whileOutdated: true,
    changes: [],
    input: crashReport,
  },
} as const satisfies RouteTable;
