import type { Handlers } from '../../http/handler';
import { attachOrderFile, getOrderFile, removeOrderFile } from './order-files';
import { getPaymentReceiptPdf, getReceiptPdf, getVoucherPdf } from './print-papers';
import { getVoucher } from './voucher';

export const vouchersHandlers = {
  getVoucher,
  getVoucherPdf,
  getReceiptPdf,
  getPaymentReceiptPdf,
  attachOrderFile,
  removeOrderFile,
  getOrderFile,
} satisfies Partial<Handlers>;
