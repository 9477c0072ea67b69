// The rule of `maySee` as a condition, for queries.

import { sql } from 'drizzle-orm';
import { callerId, callerIsStaff } from '@server/platform/database/prepared';
import type { posts, threads } from './tables';

export const visible = (table: typeof posts | typeof threads) =>
  sql`(not ${table.hidden} or ${table.authorId} = ${callerId} or ${callerIsStaff})`;
