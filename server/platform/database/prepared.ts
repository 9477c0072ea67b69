// Statements that are built and planned once. Building one costs more than running it.

import { sql, type SQL } from 'drizzle-orm';
import { isStaff, type Viewer } from '@domain/rules/roles';
import type { Db } from './connection';

/** A `Call` or a `Tx`. */
export interface StatementScope {
  db: Db;
  now?: Date;
  member?: Viewer | null;
}

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

export function oncePerDb<Made extends object>(make: (db: Db) => Made) {
  const made = new WeakMap<Db, Made>();
  return (db: Db) => made.get(db) ?? (made.set(db, make(db)).get(db) as Made);
}

let statementCount = 0;

/** Besides the values that it is given, a statement has `callerId`, `callerIsStaff` and `callTime`. */
export function prepared<Result>(build: (db: Db) => { prepare(name: string): Statement<Result> }) {
  const name = `statement_${++statementCount}`;
  const statementFor = oncePerDb(db => build(db).prepare(name));
  return ({ db, now, member }: StatementScope, values?: object) => {
    const caller = { callerId: member?.id, callerIsStaff: member && isStaff(member.role) };
    return statementFor(db).execute({ callTime: now, ...values, ...caller });
  };
}

/** A value supplied when a prepared statement runs. It goes to the driver as it is. */
export const arg = <Value = never>(name: string): SQL<Value> => sql`${sql.placeholder(name)}`;

/** For an insert or update: gives each of these columns the argument of the same name. */
export const args = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map(name => [name, arg(name)])) as Record<Name, SQL<never>>;

export const callerId = arg('callerId');
export const callerIsStaff = arg('callerIsStaff');
export const callTime = arg('callTime');

/** For `eq(column, anyOf('ids'))`, where the argument is an array. */
export const anyOf = (name: string) => sql`any(${arg(name)})`;

/** The row of a statement that always gives one, such as an insert. */
export function only<Row>([row]: Row[]) {
  if (!row) throw new Error('The statement gave no row');
  return row;
}
