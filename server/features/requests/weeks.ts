// Requests opened and resolved by week. A week runs from Monday in the college's zone.

import { sql, type SQLWrapper } from 'drizzle-orm';
import { arg, callTime } from '@server/platform/database/prepared';
import { countOf, presented } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { requests } from './tables';

const WEEKS_SHOWN = 6;

const zone = sql`${arg('zone')}::text`;
const thisMonday = sql`date_trunc('week', ${callTime}::timestamptz at time zone ${zone})`;
const monday = sql`(${thisMonday} - weeks_ago * interval '1 week')`;

const inTheWeek = (at: SQLWrapper) =>
  sql`${at} >= ${monday} at time zone ${zone}
    and ${at} < (${monday} + interval '1 week') at time zone ${zone}`;

const weekFields = {
  monday: sql<string>`to_char(${monday}, 'YYYY-MM-DD')`,
  opened: countOf(requests, inTheWeek(requests.createdAt)),
  resolved: countOf(requests, inTheWeek(requests.resolvedAt)),
};

const selectWeeks = presented(weekFields, select =>
  select
    .from(sql.raw(`generate_series(0, ${WEEKS_SHOWN - 1}) as weeks_ago`))
    .orderBy(sql`weeks_ago desc`)
);

export const loadWeeks = async (call: Call) => ({
  weeks: await selectWeeks(call, { zone: call.college.timeZone }),
});
