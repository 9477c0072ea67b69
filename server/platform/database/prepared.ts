// Queries that are built and planned once. Building one costs more than running it.

import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './connection';

interface Statement<Result> {
  execute(values?: Record<string, unknown>): Promise<Result>;
}

let statementCount = 0;

export function prepared<Result>(build: (db: Db) => { prepare(name: string): Statement<Result> }) {
  const name = `statement_${++statementCount}`;
  const statements = new WeakMap<Db, Statement<Result>>();
  return (db: Db, values?: Record<string, unknown>) => {
    let statement = statements.get(db);
    if (!statement) statements.set(db, (statement = build(db).prepare(name)));
    return statement.execute(values);
  };
}

/** A value supplied when a prepared query runs. It goes to the driver as it is. */
export const arg = <Value = never>(name: string): SQL<Value> => sql`${sql.placeholder(name)}`;

/** For an insert or update: gives each of these columns the argument of the same name. */
export const args = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map(name => [name, arg(name)])) as Record<Name, SQL<never>>;

/** The row of a statement that always gives one, such as an insert. */
export function only<Row>([row]: Row[]) {
  if (!row) throw new Error('The statement gave no row');
  return row;
}

export type RowOf<Query extends (db: Db) => Promise<unknown[]>> = Awaited<
  ReturnType<Query>
>[number];
