// The rule of `maySee` as a condition, for queries.

import { sql } from 'drizzle-orm';
import { isStaff } from '@domain/rules/roles';
import { arg } from '@server/platform/database/prepared';
import type { Actor } from '@server/platform/scope';
import type { posts, threads } from './tables';

/** Needs `viewerArgs`. */
export const visible = (table: typeof posts | typeof threads) =>
  sql`(not ${table.hidden} or ${table.authorId} = ${arg('viewerId')} or ${arg('viewerIsStaff')})`;

export const viewerArgs = ({ id, role }: Actor) => ({ viewerId: id, viewerIsStaff: isStaff(role) });
