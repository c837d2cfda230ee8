import type { Handlers } from '../../http/handler';
import { getCalendarFile } from './calendar-file';
import { getOrderPlan } from './order-plan';

export const scheduleHandlers = { getCalendarFile, getOrderPlan } satisfies Partial<Handlers>;
