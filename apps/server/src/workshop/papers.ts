export { lostCardPdf, lostCardsPdf } from '../pdf/lost-card';
export { receiptPdf } from '../pdf/receipt';
export { voucherPdf } from '../pdf/voucher';
