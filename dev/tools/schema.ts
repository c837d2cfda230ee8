/** What the dev tools keep, apart from the product's tables and migrations. Safe to run again, and twice at once. */
export const devToolsSchema = `
  SELECT pg_advisory_xact_lock(hashtext('dev_tools'));
  CREATE SCHEMA IF NOT EXISTS dev_tools;
  CREATE TABLE IF NOT EXISTS dev_tools.clock AS SELECT 0::double precision AS offset_ms;
  CREATE TABLE IF NOT EXISTS dev_tools.charges (reference text PRIMARY KEY, charge jsonb NOT NULL);
  CREATE TABLE IF NOT EXISTS dev_tools.samples (finished boolean NOT NULL);
`;
