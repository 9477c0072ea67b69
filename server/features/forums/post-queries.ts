import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { Post } from '@domain/contract/forums';
import { postAbilities } from '@domain/rules/forums';
import type { Db } from '@server/platform/database/connection';
import { isoText, jsonOf } from '@server/platform/database/json';
import { byPosition, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Actor, Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { viewerArgs } from '../accounts/policy';
import { users } from '../accounts/tables';
import { visible } from './policy';
import { posts, threads } from './tables';
import { loadThread } from './thread-queries';

const postRows = (db: Db) =>
  db
    .select({
      row: jsonOf({
        ...getTableColumns(posts),
        createdAt: isoText(posts.createdAt),
        editedAt: sql<string | null>`${isoText(posts.editedAt)}`,
        author: jsonOf(personColumns(users)),
      }),
    })
    .from(posts)
    .innerJoin(threads, and(eq(threads.id, posts.threadId), visible(threads), visible(posts)))
    .innerJoin(users, eq(users.id, posts.authorId));

const selectPost = prepared(db => postRows(db).where(eq(posts.id, arg('id'))));

const selectPage = prepared(db =>
  postRows(db)
    .where(and(eq(posts.threadId, arg('threadId')), gt(posts.position, arg('position'))))
    .orderBy(posts.position)
    .limit(pageLimit)
);

const presentPost = (viewer: Actor, { row }: RowOf<typeof selectPost>): Post => ({
  id: row.id,
  threadId: row.threadId,
  authorId: row.authorId,
  author: presentPerson(row.author),
  body: row.body,
  createdAt: row.createdAt,
  editedAt: row.editedAt,
  isOpening: row.position === 0,
  hidden: row.hidden,
  deleted: row.deleted,
  can: postAbilities(viewer, row),
});

export const loadPost = async ({ db, member }: Call, id: string) =>
  presentPost(member, found(await selectPost(db, { id, ...viewerArgs(member) }), 'post'));

export async function listPosts(call: Call, threadId: string, query: PageQuery) {
  const { db, member } = call;
  const rows = await selectPage(db, { threadId, ...viewerArgs(member), ...byPosition.args(query) });
  // Tells the end of a thread from a missing or hidden one.
  if (!rows.length) await loadThread(call, threadId);
  return byPosition.page(
    rows,
    query,
    ({ row }) => ({ position: row.position }),
    row => presentPost(member, row)
  );
}
