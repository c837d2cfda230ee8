import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './client';
import { sqlStatement, type Statement } from './statement';

interface WriteKind {
  key: string;
  build: (rowsJson: SQL) => SQL;
}

/** Some rows, and how `writeTogether` saves them. */
export interface Write {
  kind: WriteKind;
  rows: readonly object[];
}

export type Writer<Row> = (rows: readonly Row[]) => Write;

let kindCount = 0;

/** `build` gives one or more named queries of a `with` clause, from the rows as a JSON list. */
export function writer<Row extends object>(build: WriteKind['build']): Writer<Row> {
  const kind = { key: `write_${++kindCount}`, build };
  return (rows) => ({ kind, rows });
}

const list = (parts: string[]): SQL => sql.raw(parts.join(', '));

/** A JSON list as the table `given`, whose columns are named and typed like these. */
export function givenRows(rowsJson: SQL, columns: Record<string, PgColumn>): SQL {
  const typed = Object.entries(columns).map(([name, column]) => `"${name}" ${column.getSQLType()}`);
  return sql`json_to_recordset(${rowsJson}::json) as given(${list(typed)})`;
}

const written = new WeakMap<Date, string>();

/** A null is left out, and read back as one. Most of a change's dates are one and the same, and JSON is slow to write each. */
function inJson(value: unknown): unknown {
  if (!(value instanceof Date)) return value ?? undefined;
  if (!written.has(value)) written.set(value, value.toISOString());
  return written.get(value);
}

/** Every column but a sequence, so that none can be left unsaved. */
type WholeRow<Table extends PgTable> = Omit<Table['$inferSelect'], 'seq'>;

function wholeRowWriter<Table extends PgTable>(table: Table, verb: 'insert' | 'replace'): Writer<WholeRow<Table>> {
  const columns = Object.entries<PgColumn>(getTableColumns(table)).filter(([name]) => name !== 'seq');
  const fields = columns.map(([name]) => name as keyof WholeRow<Table>);
  const names = columns.map(([name]) => `"${toSnakeCase(name)}"`);
  // A conflict finds its row by the key, whereas an update joined to the list may be planned as a scan of the table.
  const overwrite = sql`on conflict (id) do update set ${list(names.map((name) => `${name} = excluded.${name}`))}`;
  const write = writer(
    (rowsJson) => sql`${sql.identifier(`${verb}_${getTableName(table)}`)} as (
      insert into ${table} (${list(names)}) select * from ${givenRows(rowsJson, Object.fromEntries(columns))}
      ${verb === 'replace' ? overwrite : undefined})`,
  );
  function ownFields(row: WholeRow<Table>): object {
    const own: Partial<Record<keyof WholeRow<Table>, unknown>> = {};
    for (const field of fields) own[field] = inJson(row[field]);
    return own;
  }
  return (rows) => write(rows.map(ownFields));
}

export const inserter = <Table extends PgTable>(table: Table): Writer<WholeRow<Table>> =>
  wholeRowWriter(table, 'insert');

/** Overwrites the rows that have these ids. The caller holds their locks. */
export const replacer = <Table extends PgTable & { id: PgColumn }>(table: Table): Writer<WholeRow<Table>> =>
  wholeRowWriter(table, 'replace');

const statements = new Map<string, Statement<Record<string, string>, unknown>>();

function statementFor(kinds: WriteKind[]): Statement<Record<string, string>, unknown> {
  const key = kinds.map((kind) => kind.key).join();
  const build = (): SQL[] => kinds.map((kind) => kind.build(sql`${sql.placeholder(kind.key)}`));
  const built = statements.get(key) ?? sqlStatement(() => sql`with ${sql.join(build(), sql`, `)} select`);
  statements.set(key, built);
  return built;
}

/** Makes one statement of writes of different kinds. None of them sees what another writes. */
export function writeTogether(db: Database, writes: Write[]): Promise<unknown> {
  const needed = writes.filter(({ rows }) => rows.length > 0);
  if (needed.length === 0) return Promise.resolve();
  const values = Object.fromEntries(needed.map(({ kind, rows }) => [kind.key, JSON.stringify(rows)]));
  return statementFor(needed.map(({ kind }) => kind))(db, values);
}
