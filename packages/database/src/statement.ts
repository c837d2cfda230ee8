import { fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './client';

/** What stands for each of a statement's values while it is built. They go to the driver as given, so JSON must be text. */
export type Args<Values> = { readonly [Name in keyof Values]-?: SQL<Values[Name]> };

export type Statement<Values, Result> = (db: Database, values: Values) => Promise<Result>;

interface Prepared<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}

export function argsOf<Values>(): Args<Values> {
  return new Proxy({} as Args<Values>, { get: (_args, name: string) => sql`${sql.placeholder(name)}` });
}

/** A list of ids whose length the planner cannot see. If it could, it would plan the statement anew for every short list. */
export const idList = (ids: SQL<string[]>): SQL => sql`(select ${ids}::uuid[])::uuid[]`;

let statementCount = 0;

/**
 * A query that is built and planned once for each connection. Building a query costs Drizzle more than running it costs
 * PostgreSQL, so the busiest paths use this.
 */
export function statement<Values extends object, Result>(
  build: (db: Database, args: Args<Values>) => { prepare: (name: string) => Prepared<Result> },
): Statement<Values, Result> {
  const name = `statement_${++statementCount}`;
  const built = new WeakMap<Database['$client'], Prepared<Result>>();
  return (db, values) => {
    const prepared = built.get(db.$client) ?? build(db, argsOf()).prepare(name);
    built.set(db.$client, prepared);
    return prepared.execute(values as Record<string, unknown>);
  };
}

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * A `statement` in SQL, for what the query builder cannot say. Its rows come as the driver gives them. In a transaction
 * it is sent as it is called, so whatever is called next runs after it, awaited or not.
 */
export function sqlStatement<Values extends object, Row extends object = never>(
  build: (args: Args<Values>) => SQL,
): Statement<Values, Row[]> {
  const name = `statement_${++statementCount}`;
  const { sql: text, params } = dialect.sqlToQuery(build(argsOf()));
  return (db, values) =>
    db.$client
      .query<Row>({ name, text, values: fillPlaceholders(params, values as Record<string, unknown>) })
      .then(({ rows }) => rows);
}

/** Runs SQL that was written with `Args`, and keeps no plan for it. */
export async function runOnce<Row extends object>(db: Database, query: SQL, values: object): Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return (await db.$client.query<Row>(text, fillPlaceholders(params, values as Record<string, unknown>))).rows;
}
