import { Refusal, type Parsed } from '@sesafar/contract';
import { fileNameOf, MINUTE_MS, PDF } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import type { Issue } from '../../pdf/order-paper';
import type { Receipt } from '../../pdf/receipt';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { readPayment } from '../payments/attempts';
import { readReceipt } from './receipts';
import { readVoucherOrder, voucherLink } from './voucher';

// Everyone's papers are laid out in turn.
const PRINTS: RateLimit = { name: 'print', times: 60, perMs: MINUTE_MS };

async function issue(
  { db, clock }: Services,
  { id, language }: Viewer,
  { kind, name }: { kind: 'voucher' | 'receipt'; name: string },
  print: (issue: Issue) => Promise<Buffer>,
): Promise<Download> {
  await countUse(db, PRINTS, id);
  const body = await print({ language, issuedAt: clock.now() });
  return { mediaType: PDF, body, fileName: fileNameOf(`${words[language].papers[kind]} ${name}`, PDF) };
}

export async function getVoucherPdf(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'getVoucherPdf'>,
): Promise<Download> {
  const order = await readVoucherOrder(services, viewer, id);
  return issue(services, viewer, { kind: 'voucher', name: order.code }, (issued) =>
    services.workshop.print('voucherPdf', { ...issued, order, link: voucherLink(services, order) }),
  );
}

function issueReceipt(services: Services, viewer: Viewer, receipt: Receipt): Promise<Download> {
  return issue(services, viewer, { kind: 'receipt', name: receipt.order?.code ?? receipt.title }, (issued) =>
    services.workshop.print('receiptPdf', { ...issued, ...receipt }),
  );
}

export async function getReceiptPdf(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'getReceiptPdf'>,
): Promise<Download> {
  return issueReceipt(services, viewer, await readReceipt(services, viewer, id));
}

export async function getPaymentReceiptPdf(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'getPaymentReceiptPdf'>,
): Promise<Download> {
  const { orderId } = await readPayment(services, id);
  if (!orderId) throw new Refusal('not_found');
  return issueReceipt(services, viewer, await readReceipt(services, viewer, orderId, id));
}
