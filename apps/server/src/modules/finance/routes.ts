import type { Handlers } from '../../http/handler';
import { exportLedger, getMonthBooks } from './month-books';

export const financeHandlers = { getMonthBooks, exportLedger } satisfies Partial<Handlers>;
