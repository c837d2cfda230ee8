export { manifestSheet } from '../sheets/manifest';
export { ordersSheet } from '../sheets/orders';
export { flightSheet, roomingSheet } from '../sheets/roster';
export { siskopatuhSheet } from '../sheets/siskopatuh';
export { statementSheet } from '../sheets/statement';

export { ledgerSheet } from '../sheets/ledger';
