import type { Handlers } from '../../http/handler';
import { attachOrderFile, getOrderFile, removeOrderFile } from './order-files';
import { getReceiptPdf } from './receipt-pdf';
import { getVoucher } from './voucher';
import { getVoucherPdf } from './voucher-pdf';

export const vouchersHandlers = {
  getVoucher,
  getVoucherPdf,
  getReceiptPdf,
  attachOrderFile,
  removeOrderFile,
  getOrderFile,
} satisfies Partial<Handlers>;
