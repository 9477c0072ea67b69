// The figures on the Services hub.

import { and, eq } from 'drizzle-orm';
import type { CaseState } from '@domain/rules/cases';
import type { RequestState } from '@domain/rules/requests';
import { callerId, only } from '@server/platform/database/prepared';
import { countOf, fromOneRow, presented } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { cases } from '../cases/tables';
import { myTotalWhere } from '../expenses/queries';
import { expenses, isPending } from '../expenses/tables';
import { requests } from '../requests/tables';

const mineIn = (table: typeof requests | typeof cases, state: RequestState | CaseState) =>
  countOf(table, and(eq(table.userId, callerId), eq(table.state, state)));

const selectSummary = presented(
  {
    requestsSubmitted: mineIn(requests, 'submitted'),
    requestsInProgress: mineIn(requests, 'in_progress'),
    casesOpen: mineIn(cases, 'open'),
    casesAwaitingMe: mineIn(cases, 'awaiting_member'),
    totalPendingCents: myTotalWhere(isPending(expenses)),
  },
  fromOneRow
);

export const loadServicesSummary = async (call: Call) => only(await selectSummary(call));
