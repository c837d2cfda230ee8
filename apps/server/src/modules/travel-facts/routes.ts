import type { Handlers } from '../../http/handler';
import {
  addEmergencyNumber,
  deleteEmergencyNumber,
  listEmergencyNumbers,
  updateEmergencyNumber,
} from './emergency-numbers';
import { listExchangeRates, setExchangeRate } from './exchange-rates';

export const travelFactsHandlers = {
  listEmergencyNumbers,
  addEmergencyNumber,
  updateEmergencyNumber,
  deleteEmergencyNumber,
  listExchangeRates,
  setExchangeRate,
} satisfies Partial<Handlers>;
