import readExcelFile from 'read-excel-file/node';

/** Each sheet's rows, as objects keyed by its headings. */
export async function sheetsOf(file: Blob | string) {
  const sheets = await readExcelFile(typeof file === 'string' ? file : Buffer.from(await file.arrayBuffer()));
  return sheets.map(({ data: [headings = [], ...rows] }) =>
    rows.map((row): Record<string, unknown> =>
      Object.fromEntries(headings.map((heading, column) => [heading, row[column]])),
    ),
  );
}
