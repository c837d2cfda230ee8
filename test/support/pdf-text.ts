import { extractText } from 'unpdf';

/** Its text comes on one line. */
export async function readPdf(pdf: Blob) {
  const { text, totalPages } = await extractText(new Uint8Array(await pdf.arrayBuffer()), { mergePages: true });
  return { text: text.replace(/\s+/g, ' '), totalPages };
}

export const textOfPdf = async (pdf: Blob) => (await readPdf(pdf)).text;
