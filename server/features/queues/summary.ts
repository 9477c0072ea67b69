// The figures on the Services hub.

import { sql } from 'drizzle-orm';
import type { CaseState } from '@domain/rules/cases';
import type { RequestState } from '@domain/rules/requests';
import { arg, only, prepared } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { cases } from '../cases/tables';
import { myTotalWhere } from '../expenses/queries';
import { expenses, isPending } from '../expenses/tables';
import { requests } from '../requests/tables';

const mineIn = (table: typeof requests | typeof cases, state: RequestState | CaseState) =>
  sql<number>`(select count(*)::int from ${table}
    where ${table.userId} = ${arg('memberId')} and ${table.state} = ${state})`;

const selectSummary = prepared(db =>
  db
    .select({
      requestsSubmitted: mineIn(requests, 'submitted'),
      requestsInProgress: mineIn(requests, 'in_progress'),
      casesOpen: mineIn(cases, 'open'),
      casesAwaitingMe: mineIn(cases, 'awaiting_member'),
      totalPendingCents: myTotalWhere(isPending(expenses)),
    })
    .from(sql`(select) as one_row`)
);

export const loadServicesSummary = async ({ db, member }: Call) =>
  only(await selectSummary(db, { memberId: member.id }));
