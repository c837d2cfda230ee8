import type { SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';

/** Whose data is being downloaded or erased. */
export interface Subject {
  id: string;
  name: string;
  /** Their e-mail address and phone. */
  targets: string[];
}

/** Some rows of one table, and what a download and a deletion do with them. */
export interface Holding<Table extends PgTable = PgTable> {
  table: Table;
  rows: (subject: Subject) => SQL | undefined;
  /** The columns that a download leaves out, or `all` for rows that it does not hold. */
  withheld?: PgColumn[] | 'all';
  /** `delete` removes the rows, `keep` leaves them, and values overwrite those columns. */
  erase: 'delete' | 'keep' | PgUpdateSetSource<Table>;
  /** A column of file keys. Those files go too, bytes and all. */
  file?: PgColumn;
}

export function holding<Table extends PgTable>(table: Table, terms: Omit<Holding<Table>, 'table'>): Holding {
  return { table, ...terms };
}
