export { manifestSheet } from '../sheets/manifest';
export { ordersSheet } from '../sheets/orders';
export { statementSheet } from '../sheets/statement';

export { ledgerSheet } from '../sheets/ledger';
