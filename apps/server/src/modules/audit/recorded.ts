import type { RouteName } from '@sesafar/contract';
import type { Viewer } from '../../http/handler';
import type { Transaction } from '../../transaction';
import { recordAct } from './record-act';

type Recorder<Row> = (tx: Transaction, admin: Viewer, action: RouteName, written: PromiseLike<Row[]>) => Promise<Row[]>;

/** For a table of the operator's own content. The recorder runs a write, and records each row that it returns. */
export function recorderOf<Row extends { id: string }>(labelOf: (row: Row) => string): Recorder<Row> {
  return async (tx, admin, action, written) => {
    const rows = await written;
    for (const row of rows) await recordAct(tx, admin, action, { subjectId: row.id, label: labelOf(row) });
    return rows;
  };
}
