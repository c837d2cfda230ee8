import { Refusal, type Parsed } from '@sesafar/contract';
import { fileNameOf, MINUTE_MS, PDF } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import type { OrderPaper } from '../../pdf/order-paper';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { getOrderAsPayer } from '../orders/read-orders';
import type { OrderView } from '../orders/show-order';
import { readVoucherOrder, voucherLink } from './voucher';

// Everyone's papers are laid out in turn.
const PRINTS: RateLimit = { name: 'print', times: 60, perMs: MINUTE_MS };

async function issue(
  { db, clock }: Services,
  { id, language }: Viewer,
  { kind, order }: { kind: 'voucher' | 'receipt'; order: OrderView },
  print: (paper: OrderPaper) => Promise<Buffer>,
): Promise<Download> {
  await countUse(db, PRINTS, id);
  const body = await print({ order, language, issuedAt: clock.now() });
  return { mediaType: PDF, body, fileName: fileNameOf(`${words[language].papers[kind]} ${order.code}`, PDF) };
}

export async function getVoucherPdf(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'getVoucherPdf'>,
): Promise<Download> {
  const order = await readVoucherOrder(services, viewer, id);
  return issue(services, viewer, { kind: 'voucher', order }, (paper) =>
    services.workshop.print('voucherPdf', { ...paper, link: voucherLink(services, order) }),
  );
}

export async function getReceiptPdf(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'getReceiptPdf'>,
): Promise<Download> {
  const order = await getOrderAsPayer(services, viewer, id);
  const payment = order.payments.find(({ applied }) => applied);
  if (!payment) throw new Refusal('not_found', { status: order.status }, 'Only a paid order has a receipt');
  return issue(services, viewer, { kind: 'receipt', order }, (paper) =>
    services.workshop.print('receiptPdf', { ...paper, payment }),
  );
}
