import { fillPlaceholders, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './client';

type Values = Record<string, unknown>;

interface Prepared<Result> {
  execute: (values?: Values) => Promise<Result>;
}

let statementCount = 0;

/**
 * A query that is built and planned once for each connection. Building a query costs Drizzle more than running it costs
 * PostgreSQL, so the busiest paths use this.
 */
export function statement<Result>(
  build: (db: Database) => { prepare: (name: string) => Prepared<Result> },
): (db: Database, values?: Values) => Promise<Result> {
  const name = `statement_${++statementCount}`;
  const built = new WeakMap<Database['$client'], Prepared<Result>>();
  return (db, values) => {
    const prepared = built.get(db.$client) ?? build(db).prepare(name);
    built.set(db.$client, prepared);
    return prepared.execute(values);
  };
}

/** A `statement` of several writes, in one round trip. None of them sees what another writes. */
export function together(build: (db: Database) => SQLWrapper[]): (db: Database, values: Values) => Promise<unknown> {
  return statement((db) =>
    db
      .with(...build(db).map((write, index) => db.$with(`write_${index}`, {}).as(write.getSQL())))
      .select({})
      .from(sql`(select) nothing`),
  );
}

const dialect = new PgDialect({ casing: 'snake_case' });

/** A `statement` in SQL, for what the query builder cannot say. Its rows come as the driver gives them. */
export function sqlStatement<Row extends object = never>(
  query: SQL,
): (db: Database, values?: Values) => Promise<Row[]> {
  const name = `statement_${++statementCount}`;
  const { sql: text, params } = dialect.sqlToQuery(query);
  return async (db, values = {}) =>
    (await db.$client.query<Row>({ name, text, values: fillPlaceholders(params, values) })).rows;
}

/** A named value of a `statement`. It goes to the driver as given, so JSON must already be text. */
export function arg(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** The row of an insert or an update whose values are named like its columns. */
export function args<Name extends string>(...names: Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, arg(name)])) as Record<Name, SQL>;
}
