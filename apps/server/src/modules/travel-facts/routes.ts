import type { Handlers } from '../../http/handler';
import { listEmergencyNumbers, numbersEditor } from './emergency-numbers';
import { listExchangeRates, setExchangeRate } from './exchange-rates';

export const travelFactsHandlers = {
  listEmergencyNumbers,
  addEmergencyNumber: numbersEditor.add,
  updateEmergencyNumber: numbersEditor.update,
  deleteEmergencyNumber: numbersEditor.delete,
  listExchangeRates,
  setExchangeRate,
} satisfies Partial<Handlers>;
