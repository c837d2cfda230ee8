import { readFile } from 'node:fs/promises';
import { getDocumentProxy } from 'unpdf';

export type PdfFault = 'damaged_pdf' | 'password';

/** PDF.js shows what it can of a file that was cut off, so the mark that follows the last object is looked for too. */
function isCutOff(bytes: Buffer): boolean {
  return bytes.lastIndexOf('%%EOF') <= Math.max(bytes.lastIndexOf('endobj'), bytes.lastIndexOf(' 0 obj'));
}

/** Opens the file as a reader would. One that only forbids printing or copying needs no password. */
export async function findPdfFault(path: string): Promise<PdfFault | undefined> {
  const bytes = await readFile(path);
  if (isCutOff(bytes)) return 'damaged_pdf';
  try {
    const pdf = await getDocumentProxy(new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length), { verbosity: 0 });
    await pdf.getPage(pdf.numPages).finally(() => pdf.loadingTask.destroy());
    return undefined;
  } catch (error) {
    return (error as Error).name === 'PasswordException' ? 'password' : 'damaged_pdf';
  }
}
