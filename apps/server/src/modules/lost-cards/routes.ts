import type { Handlers } from '../../http/handler';
import { listLostCards } from './fill-cards';
import { printLostCard } from './print-card';

export const lostCardsHandlers = { listLostCards, printLostCard } satisfies Partial<Handlers>;
