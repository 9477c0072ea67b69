import { and, count, desc, eq, isNull } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { InboxItem } from '@domain/contract/notifications';
import { newestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, only, prepared } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { notifications } from './tables';

const { id, category, title, body, link, isSafety, createdAt, readAt } = notifications;
const mine = eq(notifications.userId, arg('userId'));

const selectInbox = prepared(db =>
  db
    .select({ id, category, title, body, link, isSafety, createdAt, readAt })
    .from(notifications)
    .where(and(mine, newestFirst.after(createdAt, id)))
    .orderBy(desc(createdAt), desc(id))
    .limit(pageLimit)
);

const selectUnreadCount = prepared(db =>
  db
    .select({ count: count() })
    .from(notifications)
    .where(and(mine, isNull(readAt)))
);

export async function listInbox({ db, member }: Call, query: PageQuery) {
  return newestFirst.page(
    await selectInbox(db, { userId: member.id, ...newestFirst.args(query) }),
    query,
    row => ({ at: row.createdAt, id: row.id }),
    (row): InboxItem => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      readAt: row.readAt?.toISOString() ?? null,
    })
  );
}

export const countUnread = async ({ db, member }: Call) =>
  only(await selectUnreadCount(db, { userId: member.id }));
