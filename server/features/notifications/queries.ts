import { and, eq, isNull } from 'drizzle-orm';
import { descending, paged } from '@server/platform/database/paging';
import { callerId, only } from '@server/platform/database/prepared';
import { countOf, fromOneRow, presented } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { notifications } from './tables';

const { id, category, title, body, link, isSafety, createdAt, readAt } = notifications;
const mine = eq(notifications.userId, callerId);

export const listInbox = paged(
  { id, category, title, body, link, isSafety, createdAt, readAt },
  descending({ at: createdAt, id }),
  (select, after) => select.from(notifications).where(and(mine, after))
);

const selectUnread = presented(
  { count: countOf(notifications, and(mine, isNull(readAt))) },
  fromOneRow
);

export const countUnread = async (call: Call) => only(await selectUnread(call));
