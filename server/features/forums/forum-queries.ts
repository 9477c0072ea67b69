import { and, eq, gt, max, not, sql } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { Forum } from '@domain/contract/forums';
import type { Db } from '@server/platform/database/connection';
import { byPosition, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Scope } from '@server/platform/scope';
import { forums, threads } from './tables';

function forumRows(db: Db) {
  const latest = db
    .select({ at: max(threads.lastPostAt) })
    .from(threads)
    .where(and(eq(threads.forumId, forums.id), not(threads.hidden)));
  const { id, name, description, order } = forums;
  const lastPostAt = sql`${latest}`.mapWith((value): Date | null => new Date(value));
  return db.select({ id, name, description, order, lastPostAt }).from(forums);
}

const selectForum = prepared(db => forumRows(db).where(eq(forums.id, arg('id'))));

const selectPage = prepared(db =>
  forumRows(db)
    .where(gt(forums.order, arg('position')))
    .orderBy(forums.order)
    .limit(pageLimit)
);

const presentForum = (row: RowOf<typeof selectForum>): Forum => ({
  ...row,
  lastPostAt: row.lastPostAt?.toISOString() ?? null,
});

export const loadForum = async ({ db }: Scope, id: string) =>
  presentForum(found(await selectForum(db, { id }), 'forum'));

export async function listForums({ db }: Scope, query: PageQuery) {
  const rows = await selectPage(db, byPosition.args(query));
  return byPosition.page(rows, query, row => ({ position: row.order }), presentForum);
}
