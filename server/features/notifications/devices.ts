import { sql, type Column } from 'drizzle-orm';
import { pushTokens } from './tables';

export const hasDevice = (memberId: Column) =>
  sql<boolean>`exists (select from ${pushTokens} where ${pushTokens.userId} = ${memberId})`;
