import { Refusal } from '@sesafar/contract';

/** The first row of a look-up, or 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

/** 403 unless the viewer has the right. */
export function permit(allowed: unknown): asserts allowed {
  if (!allowed) throw new Refusal('forbidden');
}
