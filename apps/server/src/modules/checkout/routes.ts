import type { Handlers } from '../../http/handler';
import { prepareCheckout } from './party';
import { placeOrder, recoverCheckout } from './place-order';

export const checkoutHandlers = { prepareCheckout, placeOrder, recoverCheckout } satisfies Partial<Handlers>;
