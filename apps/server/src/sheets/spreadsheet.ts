import writeExcelFile, { type CellObject, type FileContent, type Sheet } from 'write-excel-file/node';
import { colors } from '@sesafar/design-tokens';
import { type CalendarDate } from '@sesafar/rules';

/** A string is always text, so `=SUM(A1)` is never run and `007` keeps its zeros. */
export type Cell = string | number | { idr: number } | { date: CalendarDate | null } | null;

export interface Column<Row> {
  heading: string;
  /** In characters. */
  width: number;
  cell: (row: Row, index: number) => Cell;
}

function typed(cell: Cell): CellObject | null {
  if (cell === null) return null;
  // The text format keeps it text even after someone edits the cell.
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  if (typeof cell === 'number') return { type: Number, value: cell };
  if ('idr' in cell) return { type: Number, value: cell.idr, format: '#,##0' };
  return cell.date === null ? null : { type: Date, value: new Date(cell.date), format: 'dd mmm yyyy', align: 'left' };
}

/** One sheet, with its headings frozen. Excel limits what `name` may hold, so it is never a user's text. */
export function table<Row>(name: string, rows: readonly Row[], columns: Column<Row>[]): Sheet<FileContent> {
  const headings = columns.map(({ heading }): CellObject => ({
    value: heading,
    fontWeight: 'bold',
    textColor: colors.white,
    backgroundColor: colors.olive,
  }));
  return {
    sheet: name,
    orientation: 'landscape',
    stickyRowsCount: 1,
    columns: columns.map(({ width }) => ({ width })),
    data: [headings, ...rows.map((row, index) => columns.map(({ cell }) => typed(cell(row, index))))],
  };
}

export function spreadsheet(...tables: Sheet<FileContent>[]): Promise<Buffer> {
  return writeExcelFile(tables).toBuffer();
}
