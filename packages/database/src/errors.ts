import pg from 'pg';

/** PostgreSQL's own error, which Drizzle keeps as the cause of another. */
export function databaseError(error: unknown): pg.DatabaseError | undefined {
  return [error, error instanceof Error && error.cause].find((each) => each instanceof pg.DatabaseError);
}

export function violates(error: unknown, constraint: string): boolean {
  return databaseError(error)?.constraint === constraint;
}

/** The row of a query that cannot come back empty, such as an insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query returned no row');
  return row;
}
