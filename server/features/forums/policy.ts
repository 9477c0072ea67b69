// The rule of `maySee` as a condition, for queries.

import { sql } from 'drizzle-orm';
import { arg } from '@server/platform/database/prepared';
import type { posts, threads } from './tables';

/** Needs `viewerArgs`. */
export const visible = (table: typeof posts | typeof threads) =>
  sql`(not ${table.hidden} or ${table.authorId} = ${arg('viewerId')} or ${arg('viewerIsStaff')})`;
