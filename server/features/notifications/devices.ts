import { eq, exists, type Column } from 'drizzle-orm';
import type { Db } from '@server/platform/database/connection';
import { pushTokens } from './tables';

export const hasDevice = (db: Db, memberId: Column) =>
  exists(db.select().from(pushTokens).where(eq(pushTokens.userId, memberId)));
