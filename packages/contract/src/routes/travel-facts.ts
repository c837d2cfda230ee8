import { emergencyNumber, emergencyNumberDetails, exchangeRate, typedRates } from '../content';
import { byId, id, pageOf } from '../fields';
import type { RouteTable } from '../route';

export const travelFactsRoutes = {
  listEmergencyNumbers: {
    method: 'GET',
    path: '/emergency-numbers',
    summary: 'Every emergency number, the urgent ones first',
    access: 'public',
    reads: ['emergencyNumbers'],
    output: pageOf(emergencyNumber),
  },
  addEmergencyNumber: {
    method: 'POST',
    path: '/admin/emergency-numbers',
    summary: 'Adds an emergency number',
    access: 'admin',
    changes: ['emergencyNumbers'],
    input: emergencyNumberDetails,
    output: emergencyNumber,
    creates: true,
  },
  updateEmergencyNumber: {
    method: 'PUT',
    path: '/admin/emergency-numbers/:id',
    summary: 'Updates an emergency number',
    access: 'admin',
    changes: ['emergencyNumbers'],
    input: emergencyNumberDetails.extend({ id }),
    output: emergencyNumber,
  },
  deleteEmergencyNumber: {
    method: 'DELETE',
    path: '/admin/emergency-numbers/:id',
    summary: 'Deletes an emergency number',
    access: 'admin',
    changes: ['emergencyNumbers'],
    input: byId,
  },
  listExchangeRates: {
    method: 'GET',
    path: '/rates',
    summary: 'The last ten exchange rates, newest first',
    access: 'public',
    reads: ['rates'],
    output: pageOf(exchangeRate),
  },
  setExchangeRate: {
    method: 'PUT',
    path: '/admin/rates',
    summary: "Sets today's exchange rates. An omitted dollar rate is derived from the riyal's peg",
    access: 'admin',
    changes: ['rates'],
    input: typedRates,
    output: exchangeRate,
  },
} as const satisfies RouteTable;
