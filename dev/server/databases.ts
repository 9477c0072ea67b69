// Creates and drops databases on the PostgreSQL server that DATABASE_URL names.

import { randomBytes } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import { openDatabase } from '@server/platform/database/connection';
import { describeUnreachable } from '@server/platform/database/faults';
import { createLog } from '@server/platform/log';

export const devDatabaseUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/verandah_dev';

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));
const urlOf = (name: string) => Object.assign(new URL(devDatabaseUrl), { pathname: name }).href;

async function onServer(statement: SQL) {
  const { db, close } = openDatabase(urlOf('postgres'), createLog('silent'));
  try {
    return await db.execute(statement);
  } catch (error) {
    throw new Error(describeUnreachable(devDatabaseUrl, error));
  } finally {
    await close();
  }
}

const create = (name: string, template = 'template0') =>
  onServer(
    sql`create database ${sql.identifier(name)} template ${sql.identifier(template)} encoding 'UTF8'`
  );

export async function ensureDevDatabase() {
  const name = nameOf(devDatabaseUrl);
  const { rowCount } = await onServer(sql`select from pg_database where datname = ${name}`);
  if (!rowCount) await create(name);
}

/** An empty database, or a copy of one, with a name of its own. */
export async function createScratchDatabase(templateUrl?: string) {
  const name = `verandah_scratch_${randomBytes(6).toString('hex')}`;
  await create(name, templateUrl && nameOf(templateUrl));
  return {
    url: urlOf(name),
    drop: async () =>
      void (await onServer(sql`drop database ${sql.identifier(name)} with (force)`)),
  };
}

/** An empty database whose owner, as in production, is no superuser. */
export async function createOwnedDatabase() {
  const scratch = await createScratchDatabase();
  const { rows } = await onServer(sql`show is_superuser`);
  if (rows[0]?.is_superuser !== 'on') return scratch;
  const [username, password] = [nameOf(scratch.url), randomBytes(16).toString('hex')];
  await onServer(
    sql.raw(
      `create role ${username} login password '${password}'; alter database ${username} owner to ${username}`
    )
  );
  return {
    url: Object.assign(new URL(scratch.url), { username, password }).href,
    async drop() {
      await scratch.drop();
      await onServer(sql.raw(`drop role ${username}`));
    },
  };
}

/** Ends one database's connections and refuses new ones, until the function that it gives is called. */
export async function cutOff(url: string) {
  const allow = (allowed: boolean) =>
    onServer(
      sql`alter database ${sql.identifier(nameOf(url))} allow_connections ${sql.raw(String(allowed))}`
    );
  await allow(false);
  await onServer(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${nameOf(url)} and backend_type = 'client backend'`
  );
  return () => allow(true);
}

export async function openMigrated(url: string, log = createLog('error')) {
  const database = openDatabase(url, log);
  await database.applyMigrations('server/migrations');
  return database;
}
