import { createReadStream } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { Refusal } from '@sesafar/contract';
import { PDF } from '@sesafar/rules';
import type { PdfFault } from '../../pdf/inspect';
import type { Services } from '../../services';
import { redrawPicture } from './pictures';

/** Readers look this far for a PDF's header, and some programs write a line break before it. */
const PDF_HEADER_WITHIN_BYTES = 1024;

const pdfAdvice: Record<PdfFault, string> = {
  damaged_pdf: 'The PDF is damaged or cut off. Download or save it again',
  password: 'The PDF needs a password. Save a copy without one, or send a picture',
};

async function typeOf(path: string): Promise<{ mime: string; ext: string } | undefined> {
  const type = await fileTypeFromFile(path).catch(() => undefined);
  if (type) return type;
  const start = await buffer(createReadStream(path, { end: PDF_HEADER_WITHIN_BYTES }));
  return start.includes('%PDF-') ? { mime: PDF, ext: 'pdf' } : undefined;
}

async function copyPdf({ workshop }: Services, path: string, toPath: string): Promise<void> {
  const reason = await workshop.findPdfFault(path);
  if (reason) throw new Refusal('file_type', { reason }, pdfAdvice[reason]);
  await copyFile(path, toPath);
}

/** Writes the version of an upload that is kept, and gives the media type that its bytes show. */
export async function cleanUpload(services: Services, path: string, toPath: string): Promise<string> {
  const type = await typeOf(path);
  if (!type) throw new Refusal('file_type');
  const found = type.ext.toUpperCase();
  if (type.mime === 'image/jpeg') await redrawPicture(path, 'jpeg', toPath);
  else if (type.mime === 'image/png') await redrawPicture(path, 'png', toPath);
  else if (type.mime === PDF) await copyPdf(services, path, toPath);
  else throw new Refusal('file_type', { found }, `The file is ${found}, and must be JPEG, PNG or PDF`);
  return type.mime;
}
