import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { AuditEntry } from '@domain/contract/audit';
import type { PageQuery } from '@domain/contract/fields';
import { newestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { auditEntries } from './tables';

const { id, action, summary, at, actorId, recordId } = auditEntries;

const pageWhere = (which?: SQL) =>
  prepared(db =>
    db
      .select({ id, action, summary, at, actor: personColumns(users) })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, actorId))
      .where(and(which, newestFirst.after(at, id)))
      .orderBy(desc(at), desc(id))
      .limit(pageLimit)
  );

const selectAll = pageWhere();

// A page from each index. With a plain OR, the planner walks the whole trail for a quiet member.
const pageOfIds = (column: Column) =>
  sql`array(select ${id} from ${auditEntries}
    where ${column} = ${arg('memberId')} and ${newestFirst.after(at, id)}
    order by ${at} desc, ${id} desc limit ${pageLimit})`;
const selectForMember = pageWhere(
  sql`${id} = any(${pageOfIds(actorId)} || ${pageOfIds(recordId)})`
);

const presentEntry = (row: RowOf<typeof selectAll>): AuditEntry => ({
  ...row,
  actor: row.actor && presentPerson(row.actor),
  at: row.at.toISOString(),
});

export async function listAuditEntries({ db }: Call, query: PageQuery & { memberId?: string }) {
  const select = query.memberId ? selectForMember : selectAll;
  const rows = await select(db, { memberId: query.memberId, ...newestFirst.args(query) });
  return newestFirst.page(rows, query, row => ({ at: row.at, id: row.id }), presentEntry);
}
