import { eq, sql, type Column } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import { descending, paged, rowsWanted } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { auditEntries } from './tables';

const { id, action, summary, at, actorId, recordId } = auditEntries;
const entryFields = { id, action, summary, at, actor: personOf(actorId) };
const newestFirst = descending({ at, id });

const pageOfAll = paged(entryFields, newestFirst, (select, after) =>
  select.from(auditEntries).where(after)
);

const pageForMember = paged(entryFields, newestFirst, (select, after) => {
  // A page from each index. With a plain OR, the planner walks the whole trail for a quiet member.
  const idsBy = (column: Column) =>
    sql`array(select ${id} from ${auditEntries} where ${column} = ${arg('memberId')} and ${after}
      order by ${at} desc, ${id} desc limit ${rowsWanted})`;
  return select.from(auditEntries).where(eq(id, sql`any(${idsBy(actorId)} || ${idsBy(recordId)})`));
});

export const listAuditEntries = (call: Call, query: PageQuery & { memberId?: string }) =>
  (query.memberId ? pageForMember : pageOfAll)(call, query);
