import { byId, id } from '../fields';
import { download, type RouteTable } from '../route';
import { orderFileDetails, voucher } from '../vouchers';

export const vouchersRoutes = {
  getVoucher: {
    method: 'GET',
    path: '/orders/:id/voucher',
    summary: "A confirmed order's code, QR code and attached files. Not for family who only follow it",
    access: 'user',
    reads: ['vouchers'],
    input: byId,
    output: voucher,
  },
  getVoucherPdf: {
    method: 'GET',
    path: '/orders/:id/voucher.pdf',
    summary: "The voucher as a PDF, in the user's language",
    access: 'user',
    input: byId,
    output: download,
  },
  getReceiptPdf: {
    method: 'GET',
    path: '/orders/:id/receipt.pdf',
    summary: "The receipt of an order's first payment, or of the viewer's own, with any refund",
    access: 'user',
    input: byId,
    output: download,
  },
  getPaymentReceiptPdf: {
    method: 'GET',
    path: '/payments/:id/receipt.pdf',
    summary: "The receipt of one payment, with any refund, for its payer, its order's buyer or an admin",
    access: 'user',
    input: byId,
    output: download,
  },
  attachOrderFile: {
    method: 'POST',
    path: '/orders/:id/files',
    summary: 'Attaches a file to a confirmed order, as its partner or an admin',
    access: 'user',
    changes: ['vouchers'],
    input: byId.extend({ fileKey: id, ...orderFileDetails.shape }),
    output: voucher,
    creates: true,
  },
  getOrderFile: {
    method: 'GET',
    path: '/orders/:id/files/:key',
    summary: 'An attached file, for the pilgrim, the partner or an admin',
    access: 'user',
    input: byId.extend({ key: id }),
    output: download,
  },
  removeOrderFile: {
    method: 'DELETE',
    path: '/orders/:id/files/:key',
    summary: "Deletes an attached file, as the order's partner or an admin",
    access: 'user',
    changes: ['vouchers'],
    input: byId.extend({ key: id }),
  },
} as const satisfies RouteTable;
