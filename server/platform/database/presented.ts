// Queries whose rows arrive as the API gives them: under their fields' names, with instants as text.

import { is, sql, type Column, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import type { NodePgPreparedQuery } from 'drizzle-orm/node-postgres';
import { PgTimestamp, type PgSelectBuilder, type PreparedQueryConfig } from 'drizzle-orm/pg-core';
import type { SelectResultField } from 'drizzle-orm/query-builders/select.types';
import { prepared } from './prepared';

type Field = Column | SQL | SQL.Aliased;
export type Fields = Record<string, Field>;

type AsText<Value> = Value extends Date ? string : Value;
type ValueOf<Given extends Field> = AsText<SelectResultField<Given>>;
export type Presented<Given extends Fields> = { [Name in keyof Given]: ValueOf<Given[Name]> };

export type Select = PgSelectBuilder<Record<string, SQL.Aliased>>;
export interface Preparable {
  prepare(name: string): unknown;
}

/** As `toISOString` writes it. A column of instants gets this by itself. */
export const isoText = (instant: SQLWrapper) =>
  sql<string>`to_char(${instant} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const valueOf = (field: Field) => (is(field, PgTimestamp) ? isoText(field) : sql`${field}`);

/** Selects each value under its own name. */
export const named = <Name extends string, Value extends SQLWrapper>(
  values: Record<Name, Value>,
  convert: (value: Value) => SQLWrapper = value => value
) =>
  Object.fromEntries(
    Object.entries<Value>(values).map(([name, value]) => [name, sql`${convert(value)}`.as(name)])
  ) as Record<Name, SQL.Aliased>;

/**
 * A prepared select of these fields. It gives the driver's own rows, because mapping every cell again
 * would cost more than the query. So `mapWith` does nothing here: cast in SQL, as in `count(*)::int`.
 */
export const presented = <Given extends Fields>(
  fields: Given,
  build: (select: Select) => Preparable
) =>
  prepared(db => ({
    prepare(name) {
      const query = build(db.select(named<string, Field>(fields, valueOf)));
      type Config = PreparedQueryConfig & { all: Presented<Given>[] };
      const statement = query.prepare(name) as NodePgPreparedQuery<Config>;
      return { execute: values => statement.all(values) };
    },
  }));

/** A record within a record. */
export function jsonOf<Given extends Fields>(fields: Given) {
  const pairs = Object.entries(fields).map(
    ([name, field]) => sql`${sql.raw(`'${name}'`)}, ${valueOf(field)}`
  );
  return sql<Presented<Given>>`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** A value from another table's row, or null. Unlike a join, it is sought only for the rows served. */
export const lookUp = <Given extends Field>(field: Given, table: Table, where: SQL | undefined) =>
  sql<ValueOf<Given> | null>`(select ${valueOf(field)} from ${table} where ${where})`;

/** For `eq(id, anyIn(…))`, when there are few. Unlike a join, it always finds them first. */
export const anyIn = (column: Column, table: Table, where: SQL | undefined) =>
  sql`any(array(select ${column} from ${table} where ${where}))`;

export const countOf = (table: Table, where: SQL | undefined = sql`true`) =>
  sql<number>`(select count(*)::int from ${table} where ${where})`;

/** For fields that are each a subquery, such as counts. */
export const fromOneRow = (select: Select) => select.from(sql`(select) as one_row`);
