import { and, eq, max, not } from 'drizzle-orm';
import { ascending, paged } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import { isoText, lookUp, presented } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Scope } from '@server/platform/scope';
import { forums, threads } from './tables';

const itsShownThreads = and(eq(threads.forumId, forums.id), not(threads.hidden));

const forumFields = {
  id: forums.id,
  name: forums.name,
  description: forums.description,
  order: forums.order,
  lastPostAt: lookUp(isoText(max(threads.lastPostAt)), threads, itsShownThreads),
};

const selectForum = presented(forumFields, select =>
  select.from(forums).where(eq(forums.id, arg('id')))
);

export const loadForum = async (scope: Scope, id: string) =>
  found(await selectForum(scope, { id }), 'forum');

export const listForums = paged(forumFields, ascending({ rank: forums.order }), (select, after) =>
  select.from(forums).where(after)
);
