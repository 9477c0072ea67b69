// Requests opened and resolved by week. A week runs from Monday in the college's zone.

import { sql, type SQLWrapper } from 'drizzle-orm';
import { arg, prepared } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { requests } from './tables';

const WEEKS_SHOWN = 6;

const zone = sql`${arg('zone')}::text`;
const thisMonday = sql`date_trunc('week', ${arg('now')}::timestamptz at time zone ${zone})`;
const monday = sql`(${thisMonday} - weeks_ago * interval '1 week')`;

const countBy = (at: SQLWrapper) =>
  sql<number>`(select count(*)::int from ${requests} where ${at} >= ${monday} at time zone ${zone}
    and ${at} < (${monday} + interval '1 week') at time zone ${zone})`;

const selectWeeks = prepared(db =>
  db
    .select({
      monday: sql<string>`to_char(${monday}, 'YYYY-MM-DD')`,
      opened: countBy(requests.createdAt),
      resolved: countBy(requests.resolvedAt),
    })
    .from(sql.raw(`generate_series(0, ${WEEKS_SHOWN - 1}) as weeks_ago`))
    .orderBy(sql`weeks_ago desc`)
);

export const loadWeeks = async ({ db, now, college }: Call) => ({
  weeks: await selectWeeks(db, { now, zone: college.timeZone }),
});
