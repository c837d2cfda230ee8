export type { OrderChange } from './change';
export type { Acting, CheckoutFacts, OrderAct, OrderCommand, OrderRefusal, UnpaidOrder } from './command';
export * from './decide';
export { keptIdr, owesRefund, paymentTermsOf } from './money';
export * from './payment-records';
export * from './permission';
export * from './record';
export { unacceptedIdentity } from './travellers';
