import { deserialize, serialize } from 'node:v8';

/** Reading or copying more rows than this in one go holds up other requests noticeably. */
export const ROWS_AT_ONCE = 500;

/** Rows as bytes, which pass to another thread at next to no cost. */
export type Batch<Row> = Uint8Array & { rows?: Row[] };

export const pack = <Row>(rows: Row[]): Batch<Row> => serialize(rows);
export const unpack = <Row>(batches: Batch<Row>[]): Row[] => batches.flatMap((batch) => deserialize(batch) as Row[]);
