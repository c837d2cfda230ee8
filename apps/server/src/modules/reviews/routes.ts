import type { Handlers } from '../../http/handler';
import { reviewOrder } from './review-order';

export const reviewsHandlers = { reviewOrder } satisfies Partial<Handlers>;
