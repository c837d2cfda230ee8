import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const ROOM_FOR_THE_PAGE = 4000;

/** A PDF of one page, whose title is in its bytes as plain text. With `sizeBytes`, an attachment fills it to that size. */
export async function passportPdf({ sizeBytes, ...options }: PDFKit.PDFDocumentOptions & { sizeBytes?: number } = {}) {
  const document = new PDFDocument({ compress: false, info: { Title: 'Passport C1234567' }, ...options });
  document.text('Republik Indonesia');
  if (sizeBytes) document.file(randomBytes(sizeBytes - ROOM_FOR_THE_PAGE), { name: 'scan' });
  document.end();
  const bytes = await buffer(document);
  return sizeBytes ? Buffer.concat([bytes, Buffer.alloc(sizeBytes - bytes.length, '\n')]) : bytes;
}
